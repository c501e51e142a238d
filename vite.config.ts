import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// A `.web` twin wins over the phone's file of the same name.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    extensions,
    tsconfigPaths: true,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    // Named, since Vite's default moves on with its releases and the phone app's iOS target does not.
    target: ['chrome111', 'edge111', 'firefox114', 'safari16.4', 'ios16.4'],
    outDir: 'dist/web',
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { input: { app: 'index.html', world: 'world/index.html' } },
  },
}));
