// This build has no street tiles. `npm run generate:site-tiles` adds them and replaces this file.
globalThis.siteTileset = null;
