import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createMapFilesPlugin } from './mapFilesPlugin.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// Third-party UI libraries ship their browser renderers under these extensions.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env': JSON.stringify({ NODE_ENV: mode }),
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    define,
    plugins: [createWorkletsPlugin(), createMapFilesPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false },
        transform: { jsx: { runtime: 'automatic' } },
      },
    },
  };
});
