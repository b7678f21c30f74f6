import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/services/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@tanstack/react-query', queryKeys: { tags: true }, infiniteQueryOptions: false },
    { name: 'zod', dates: { offset: true }, responses: false },
  ],
});
