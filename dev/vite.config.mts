import babel from '@rolldown/plugin-babel';
import { resolve } from 'node:path';
import { defineConfig } from 'vite';

const fromHere = (path: string) => resolve(import.meta.dirname, path);

// The `.web` endings pick the libraries' own browser builds; we write none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const worklets = () =>
  babel({
    include: /\.[jt]sx?$/,
    exclude:
      /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/|@shopify\/react-native-skia\/)/,
    plugins: ['react-native-worklets/plugin'],
  });

export default defineConfig({
  root: fromHere('preview'),
  publicDir: fromHere('../node_modules/canvaskit-wasm/bin/full'),
  plugins: [worklets()],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [worklets()],
      resolve: { extensions },
      // The audio library's browser build re-exports one name that it lacks.
      shimMissingExports: true,
    },
  },
});
