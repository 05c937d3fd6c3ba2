import { QueryClient } from '@tanstack/react-query';

import { invalidateLocalQueries, listCurrentResults } from './localQueries';

async function createClientWithList() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await queryClient.prefetchQuery({
    queryKey: ['local', 'animals', { limit: 50 }],
    queryFn: () => ['0042'],
    meta: { tableNames: ['animals'] },
  });
  return queryClient;
}

test('keeps a result after a write to another table', async () => {
  const queryClient = await createClientWithList();

  invalidateLocalQueries(queryClient, new Set(['groups']));

  expect(listCurrentResults(queryClient, ['animals'])).toEqual([['0042']]);
});

test('omits a result after a write to its table', async () => {
  const queryClient = await createClientWithList();

  invalidateLocalQueries(queryClient, new Set(['animals']));

  expect(listCurrentResults(queryClient, ['animals'])).toEqual([]);
});
