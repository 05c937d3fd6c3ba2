export {
  type ErrorReason,
  getErrorBody,
  getErrorReason,
  getErrorStatus,
  isAuthRefusal,
} from './errors';
export { createAuthorizedHttpClient, createHttpClient, DOWNLOAD_TIMEOUT_MS } from './httpClient';
export { createSingleFlight } from './singleFlight';
