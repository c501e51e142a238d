import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{protocol,client,server,world}/**/*.test.ts'],
    setupFiles: ['testing/seed-properties.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
