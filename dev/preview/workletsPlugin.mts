import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;
const WORKLET_SYNTAX = /['"]worklet['"]|useAnimated|useDerivedValue|with(Spring|Timing)|Gesture\./;
const CACHE_DIRECTORY = new URL('../../node_modules/.cache/worklets/', import.meta.url);

function transformWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/** Applies Reanimated's Babel plugin, as Metro does on the phone. It dominates build time, hence the cache. */
export function createWorkletsPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SYNTAX },
      handler(code, id) {
        if (id.includes('node_modules') && !WORKLET_PACKAGES.test(id)) return null;
        const cacheFile = new URL(createHash('sha256').update(code).digest('hex'), CACHE_DIRECTORY);
        if (!existsSync(cacheFile)) writeFileSync(cacheFile, transformWorklets(code, id));
        return readFileSync(cacheFile, 'utf8');
      },
    },
  };
}
