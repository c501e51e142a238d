import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  resolve: { tsconfigPaths: true },
  build: {
    ssr: true,
    target: 'node20',
    outDir: 'dist/server',
    rolldownOptions: { input: { cli: 'server/cli.ts', voice: 'server/voice/process.ts' } },
  },
});
