import { defineConfig } from 'vite';

export default defineConfig({
  build: { outDir: 'dist/web', rolldownOptions: { input: ['world/index.html'] } },
});
