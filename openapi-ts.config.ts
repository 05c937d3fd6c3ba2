import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'packages/api-client/src',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/sdk',
    { name: 'zod', requests: false, responses: false },
    // The tags let a socket event refetch the queries of its subject.
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
