import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { THEME } from './protocol/colors.ts';

// A `.web` twin wins over the phone's file of the same name.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const isArtOrScene = (id: string): boolean => /[\\/](world|three)[\\/]/.test(id);

const variables = Object.entries(THEME).map(([name, color]) => `--${name}:${color}`);
const themeColors: Plugin = {
  name: 'theme-colors',
  transformIndexHtml: () => [
    { tag: 'meta', attrs: { name: 'theme-color', content: THEME.house }, injectTo: 'head' },
    { tag: 'style', children: `:root{${variables.join(';')}}`, injectTo: 'head' },
  ],
};

export default defineConfig(({ mode }) => ({
  plugins: [react(), themeColors],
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
    rolldownOptions: {
      input: { app: 'index.html', world: 'world/index.html' },
      // All that the app and the 3D page share is one download, however it is reached.
      output: {
        codeSplitting: {
          groups: [{ name: 'shared', minShareCount: 2, test: (id) => !isArtOrScene(id) }],
        },
      },
    },
  },
}));
