/** Synthesises the bundled sounds as 16-bit mono PCM WAV, which both platforms' notifications accept. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SOUND_PATTERNS } from './sounds/patterns';
import { encodeWav, renderSamples } from './sounds/synthesis';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/sounds');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, pulses] of Object.entries(SOUND_PATTERNS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(renderSamples(pulses)));
}
