import { AxiosError } from 'axios';

import { getErrorReason } from './errors';

test.each([
  ['timeout', 'timeout'],
  ['Unable to resolve host "api.test"', 'network'],
])("Android's network error %j has the reason %s", (responseText, expected) => {
  const request = { responseType: '', responseText };
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request);

  expect(getErrorReason(error)).toBe(expected);
});
