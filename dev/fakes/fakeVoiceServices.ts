import type { DeviceServices, LevelSample, WebRtc } from '../../src/shared/device';

/** A level meter that reports only the samples that a test emits. */
function createFakeLevelMeter() {
  let listener: ((sample: LevelSample) => void) | undefined;
  let startCount = 0;
  return {
    async start(onSample: (sample: LevelSample) => void) {
      listener = onSample;
      startCount += 1;
    },
    async stop() {
      listener = undefined;
    },
    emitSample: (sample: LevelSample) => listener?.(sample),
    isRunning: () => listener !== undefined,
    getStartCount: () => startCount,
  };
}

export function createFakeVoiceServices() {
  let isScreenKeptAwake = false;
  const services = {
    keepScreenAwake: () => {
      isScreenKeptAwake = true;
      return () => (isScreenKeptAwake = false);
    },
    levelMeter: createFakeLevelMeter(),
    loadWebRtc: (): Promise<WebRtc> =>
      Promise.reject(new Error('This device has no WebRTC implementation; override loadWebRtc')),
  } satisfies Partial<DeviceServices>;
  return { ...services, isScreenKeptAwake: () => isScreenKeptAwake };
}
