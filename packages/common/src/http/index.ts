export {
  type ErrorReason,
  getErrorBody,
  getErrorReason,
  getErrorStatus,
  isAuthRefusal,
} from './errors';
export { createAuthorizedHttpClient, createHttpClient } from './httpClient';
export { createSingleFlight } from './singleFlight';
