import type { ServerFrame } from '../types';

/** Returns `undefined` for text that is not a frame. Each consumer ignores unknown types. */
export function parseServerFrame(text: string): ServerFrame | undefined {
  try {
    const frame: ServerFrame | null = JSON.parse(text);
    return typeof frame?.type === 'string' ? frame : undefined;
  } catch {
    return undefined;
  }
}
