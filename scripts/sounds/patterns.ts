import type { SoundName } from '../../src/shared/device';
import type { Pulse } from './synthesis';

/** Four harmonics within 15 dB of the fundamental make a sound easy to locate. */
const HARMONIC_AMPLITUDES = [1, 0.7, 0.6, 0.45, 0.35];
const ALARM_GAIN = 0.95;
const TONE_GAIN = 0.4;

function createAlarmPulse(fundamentalHz: number, durationMs: number, gapMs: number): Pulse {
  const partials = HARMONIC_AMPLITUDES.map((amplitude, index) => ({
    frequencyHz: fundamentalHz * (index + 1),
    amplitude,
  }));
  return { partials, gain: ALARM_GAIN, durationMs, gapMs };
}

function createTonePulse(frequenciesHz: number[], durationMs: number, gapMs = 0): Pulse {
  const partials = frequenciesHz.map(frequencyHz => ({ frequencyHz, amplitude: 1 }));
  return { partials, gain: TONE_GAIN, durationMs, gapMs };
}

function createMelody(fundamentalsHz: number[], durationMs: number, gapMs: number): Pulse[] {
  return fundamentalsHz.map(fundamentalHz => createAlarmPulse(fundamentalHz, durationMs, gapMs));
}

function createDtmfTone(rowHz: number, columnHz: number): Pulse[] {
  return [createTonePulse([rowHz, columnHz], 120)];
}

/** Three pulses and two, the half of a high priority burst in IEC 60601-1-8. */
const HIGH_PRIORITY_GROUP = [
  createAlarmPulse(784, 120, 80),
  createAlarmPulse(784, 120, 80),
  createAlarmPulse(784, 120, 280),
  createAlarmPulse(784, 120, 80),
  createAlarmPulse(784, 120, 500),
];

export const SOUND_PATTERNS: Record<SoundName | 'silence', Pulse[]> = {
  // The temporal-three pattern of ISO 8201: a cycle of 4 s.
  fire: [500, 500, 1500].map(gapMs => createAlarmPulse(520, 500, gapMs)),
  emergency: createMelody([960, 720, 960, 720, 960, 720, 960, 720], 300, 0),
  intrusion: createMelody([600, 750, 900, 600, 750, 900, 600, 750, 900], 160, 20),
  high: [...HIGH_PRIORITY_GROUP, ...HIGH_PRIORITY_GROUP],
  medium: createMelody([523, 659, 784], 200, 180),
  low: createMelody([659, 523], 220, 180),
  information: createMelody([587], 250, 100),
  warning: createMelody([698, 554, 440, 698, 554, 440], 280, 60),
  reminder: createMelody([880, 880], 100, 100),
  ringtone: createMelody([659, 831, 988, 831, 659, 831, 988, 831, 659, 831, 988, 831], 100, 20),
  attention: [createTonePulse([1400], 120, 80), createTonePulse([1400], 120)],
  granted: [createTonePulse([880], 70, 20), createTonePulse([1320], 90)],
  busy: [250, 250, 0].map(gapMs => createTonePulse([425], 250, gapMs)),
  ended: [createTonePulse([660], 100, 20), createTonePulse([440], 160)],
  ringback: [createTonePulse([425], 1000)],
  dtmf_1: createDtmfTone(697, 1209),
  dtmf_2: createDtmfTone(697, 1336),
  dtmf_3: createDtmfTone(697, 1477),
  dtmf_4: createDtmfTone(770, 1209),
  dtmf_5: createDtmfTone(770, 1336),
  dtmf_6: createDtmfTone(770, 1477),
  dtmf_7: createDtmfTone(852, 1209),
  dtmf_8: createDtmfTone(852, 1336),
  dtmf_9: createDtmfTone(852, 1477),
  dtmf_star: createDtmfTone(941, 1209),
  dtmf_0: createDtmfTone(941, 1336),
  dtmf_pound: createDtmfTone(941, 1477),
  // Looped by the iOS background audio session.
  silence: [createTonePulse([], 0, 5000)],
};
