import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SOUND_PATTERNS } from '../sounds/patterns';
import { SAMPLE_RATE_HZ, WAV_HEADER_BYTES } from '../sounds/synthesis';

const SOUND_DIRECTORY = join(__dirname, '../../assets/sounds');
const WINDOW_MS = 20;
const WINDOW_BYTES = (2 * SAMPLE_RATE_HZ * WINDOW_MS) / 1000;

/** Measures the committed file: the durations of its alternating sounding and silent phases. */
function measurePhasesMs(name: string): number[] {
  const samples = readFileSync(join(SOUND_DIRECTORY, `${name}.wav`)).subarray(WAV_HEADER_BYTES);
  const envelope = Array.from({ length: samples.length / WINDOW_BYTES }, (_, index) =>
    samples.subarray(index * WINDOW_BYTES, (index + 1) * WINDOW_BYTES).some(Boolean) ? '1' : '0',
  ).join('');
  return [...envelope.matchAll(/1+|0+/g)].map(([phase]) => phase.length * WINDOW_MS);
}

it('has a committed file for each pattern, and no other', () => {
  const expectedFiles = Object.keys(SOUND_PATTERNS).map(name => `${name}.wav`);

  expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual(expectedFiles.sort());
});

it('sounds fire in the temporal-three pattern', () => {
  expect(measurePhasesMs('fire')).toEqual([500, 500, 500, 500, 500, 1500]);
});

it.each([
  ['high', 10],
  ['medium', 3],
  ['low', 2],
])('sounds %s as a burst of %d pulses', (name, pulseCount) => {
  expect(measurePhasesMs(name)).toHaveLength(2 * pulseCount);
});
