import { join } from 'node:path';

const PREVIEW_DIRECTORY = join(__dirname, '../../dev/preview');

/** Builds the page in `root` for production with the preview's configuration, and serves it. */
export async function servePreview(outDir: string, root = PREVIEW_DIRECTORY) {
  const { build, preview } = await import('vite');
  const config = {
    configFile: join(PREVIEW_DIRECTORY, 'vite.config.mts'),
    root,
    logLevel: 'error' as const,
    build: { outDir, emptyOutDir: true },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  return preview(config);
}
