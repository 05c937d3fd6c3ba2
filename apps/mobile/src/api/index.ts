export { type ErrorReason, getErrorBody, getErrorReason, getErrorStatus } from './errors';
export { createAuthorizedHttpClient, createHttpClient } from './httpClient';
export { createQueryClient, useIsOnline } from './queryClient';
export { ServerClock } from './serverClock';
export { type ApiConnection } from './types';
export { type PagedQuery, usePagedQuery } from './usePagedQuery';
