import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Plugin } from 'vite';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

/** Maps each path in the Android app's assets to its source file. */
function listMapFiles(): Map<string, string> {
  const assetsDirectory = join(PROJECT_DIRECTORY, 'assets');
  const assetPaths = readdirSync(join(assetsDirectory, 'map'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(path => extname(path) in CONTENT_TYPES)
    .map(path => `map/${path.replaceAll('\\', '/')}`)
    .concat('fonts/JetBrainsMono-Medium.ttf');
  return new Map([
    ...assetPaths.map(path => [path, join(assetsDirectory, path)] as const),
    ...['leaflet.js', 'leaflet.css'].map(
      name => [name, join(PROJECT_DIRECTORY, 'node_modules/leaflet/dist', name)] as const,
    ),
  ]);
}

/** Serves the map page unprocessed, in the layout that the native projects give it. */
export function createMapFilesPlugin(): Plugin {
  const files = listMapFiles();
  return {
    name: 'klaxa-map-files',
    configureServer(server) {
      server.middlewares.use((request, response, next) => {
        const path = files.get(request.url?.slice(1) ?? '');
        if (!path) return next();
        response.setHeader('Content-Type', CONTENT_TYPES[extname(path)] ?? '');
        response.end(readFileSync(path));
      });
    },
    generateBundle() {
      for (const [fileName, path] of files) {
        this.emitFile({ type: 'asset', fileName, source: readFileSync(path) });
      }
    },
  };
}
