import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  build: {
    ssr: true,
    target: 'node20',
    outDir: 'dist/server',
    rolldownOptions: { input: { cli: 'server/cli.ts', voice: 'server/voice/process.ts' } },
  },
});
