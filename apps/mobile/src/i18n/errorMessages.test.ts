import { AxiosError } from 'axios';

import openApi from '../../../../server/openapi.json';
import { findReasonMessage, getErrorMessage } from './errorMessages';
import { i18n } from './instance';
import { LOCALES } from './locale';

test.each(LOCALES)('%s has a sentence for every reason of the server', (locale) => {
  const reasons = openApi.components.schemas.ErrorReason.enum;

  expect(reasons.filter((reason) => !findReasonMessage(reason, locale))).toEqual([]);
});

test('explains a request that got no response', () => {
  expect(getErrorMessage(new AxiosError('Network Error'))).toBe(i18n.t('errors.network'));
});

test("finds a reason in a feature's namespace", () => {
  expect(getErrorMessage({ reason: 'duplicate_tag' })).toBe(i18n.t('farm:errors.duplicate_tag'));
});

test('never shows the text of an unexpected error', () => {
  expect(getErrorMessage(new Error('SQLITE_BUSY'))).toBe(i18n.t('errors.unknown'));
});
