export * from '@yaylov/common/http';

export { createQueryClient, useIsOnline } from './queryClient';
export { ServerClock } from './serverClock';
export { type ApiConnection } from './types';
export { type PagedQuery, usePagedQuery } from './usePagedQuery';
