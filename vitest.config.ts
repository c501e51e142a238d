import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{protocol,client,server,world,scripts}/**/*.test.ts'],
    setupFiles: ['testing/seed-properties.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    ...(mode === 'postgres' && {
      include: ['{client,server}/**/*.test.ts'],
      globalSetup: 'testing/postgres-cluster.ts',
    }),
  },
}));
