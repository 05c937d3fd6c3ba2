import type { ErrorResponse } from '@yaylov/api-client';
import { type AxiosError, isAxiosError } from 'axios';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const REFUSAL_STATUSES = [401, 403];

export type ErrorReason = ErrorResponse['reason'] | 'network' | 'timeout' | 'unknown';

/** Returns the server's `{reason, detail}`, or null when `error` carries none. */
export function getErrorBody(error: unknown): ErrorResponse | null {
  const body = isAxiosError<unknown>(error) ? error.response?.data : null;
  return typeof body === 'object' && body !== null && 'reason' in body
    ? (body as ErrorResponse)
    : null;
}

export function getErrorStatus(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/**
 * React Native on Android reports OkHttp's call timeout as a network error, and leaves the
 * exception's message in `responseText`, which is readable only while `responseType` is empty.
 */
function isTimeout(error: AxiosError): boolean {
  const request = error.request as { responseType?: string; responseText?: string } | undefined;
  return (
    TIMEOUT_CODES.includes(error.code ?? '') ||
    (request?.responseType === '' && request.responseText === 'timeout')
  );
}

export function getErrorReason(error: unknown): ErrorReason {
  if (!isAxiosError(error)) {
    return 'unknown';
  }
  if (error.response) {
    return getErrorBody(error)?.reason ?? 'unknown';
  }
  return isTimeout(error) ? 'timeout' : 'network';
}

/** A Wi-Fi login page or a proxy may also answer 401 or 403, but without the API's error body. */
export function isAuthRefusal(error: unknown): boolean {
  return REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0) && getErrorBody(error) !== null;
}
