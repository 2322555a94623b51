export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that its long edge is at most `maxEdgePx`. */
export function fitImageSize({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
