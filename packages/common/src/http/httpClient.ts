import axios, { type AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

const TIMEOUT_MS = 15_000;
/** For a response of tens of kilobytes or more: 15 s carry under 90 KB at 50 kbit/s. */
export const DOWNLOAD_TIMEOUT_MS = 180_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 250;
const TRANSIENT_STATUSES = [502, 503, 504];

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set on the repeat of a request that was answered with 401. */
    isRepeatedAfterRefresh?: boolean;
  }
}

export interface TokenSource {
  readonly accessToken: string;
  refreshAccessToken(): Promise<string>;
}

/** Any method may be repeated: the client supplies the id of whatever it creates. */
function isTransientError(error: AxiosError): boolean {
  return error.response
    ? TRANSIENT_STATUSES.includes(error.response.status)
    : error.code !== 'ERR_CANCELED';
}

/** Creates a client for public routes, with the timeout and the retries with backoff. */
export function createHttpClient(): AxiosInstance {
  const http = axios.create({ timeout: TIMEOUT_MS });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryCondition: isTransientError,
    retryDelay: (retryCount, error) => exponentialDelay(retryCount, error, RETRY_DELAY_FACTOR_MS),
    shouldResetTimeout: true,
  });
  return http;
}

/** Creates a client that sends the token of `tokens`, and after a 401 refreshes it once. */
export function createAuthorizedHttpClient(tokens: TokenSource): AxiosInstance {
  const http = createHttpClient();

  http.interceptors.request.use((request) => {
    request.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return request;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    const request =
      isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
    if (!request || request.isRepeatedAfterRefresh) {
      throw error;
    }
    // A concurrent request may have refreshed the token while this one was in flight.
    if (request.headers.get('Authorization') === `Bearer ${tokens.accessToken}`) {
      await tokens.refreshAccessToken();
    }
    return http.request({ ...request, isRepeatedAfterRefresh: true });
  });

  return http;
}
