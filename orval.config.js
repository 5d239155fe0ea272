module.exports = {
  swoop: {
    input: {
      target: 'server/api/openapi.yaml',
      filters: { mode: 'exclude', tags: ['system'] },
    },
    output: {
      target: 'src/api/generated/api.ts',
      client: 'axios-functions',
      mode: 'split',
      clean: true,
      headers: true,
      prettier: true,
      urlEncodeParameters: true,
      override: {
        header: () => [
          'Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.',
        ],
        mutator: { path: 'src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
};
