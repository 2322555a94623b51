import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.js';

// Two seconds of H.264, rendered from camera-scene.svg with a moving figure.
const SEGMENT_URL = new URL('camera-segment.mpegts', import.meta.url);
const SEGMENT_DURATION_SEC = 2;
const WINDOW_SEGMENT_COUNT = 6;

function createPlaylist(firstSequence: number): string {
  const segments = Array.from({ length: WINDOW_SEGMENT_COUNT }, (_, index) => [
    '#EXT-X-DISCONTINUITY',
    `#EXTINF:${SEGMENT_DURATION_SEC},`,
    `${firstSequence + index}.ts`,
  ]);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${firstSequence}`,
    ...segments.flat(),
    '',
  ].join('\n');
}

/** A camera whose live HLS stream repeats one segment. */
export async function startCamera() {
  const segment = await readFile(SEGMENT_URL);
  const startedAtMs = Date.now();
  const server = createServer((request, response) => {
    const isPlaylist = request.url?.endsWith('.m3u8');
    const sequence = Math.floor((Date.now() - startedAtMs) / 1000 / SEGMENT_DURATION_SEC);
    response.writeHead(200, {
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
      'content-type': isPlaylist ? 'application/vnd.apple.mpegurl' : 'video/mp2t',
    });
    response.end(isPlaylist ? createPlaylist(sequence) : segment);
  });
  const listener = await listenOnLoopback(server);
  return { ...listener, url: `http://${LOOPBACK_HOST}:${listener.port}/live.m3u8` };
}
