import { readFileSync } from 'node:fs';
import { parse, type Font } from 'opentype.js';

const SOURCE_VARIANTS: Record<string, string> = { ja: 'jp', zh: 'sc' };

/** Reads the Fusion Pixel variant that the title font of `language` is a subset of. */
export function readSourceFont(language: string): Font {
  const name = `fusion-pixel-12px-proportional-${SOURCE_VARIANTS[language]}`;
  const path = require.resolve(`@fontsource/${name}/files/${name}-latin-400-normal.woff`);
  return parse(new Uint8Array(readFileSync(path)).buffer);
}
