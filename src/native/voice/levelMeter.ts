import { CachesDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { AudioSet, createSound } from 'react-native-nitro-sound';
import type { LevelMeter } from '../../shared/device';

// nitro-sound meters only while it records. One fixed path leaves at most one file after a crash.
const RECORDING_PATH = `${CachesDirectoryPath}/level-meter.m4a`;
const SAMPLE_INTERVAL_SEC = 0.1;

const RECORDING_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 24_000,
  // Turns off the automatic gain control, which would raise a quiet room towards the threshold.
  AVModeIOS: 'measurement',
};

async function deleteRecording(): Promise<void> {
  if (await exists(RECORDING_PATH)) await unlink(RECORDING_PATH);
}

export function createLevelMeter(): LevelMeter {
  const measure = Platform.OS === 'android' ? 'peak' : 'rms';
  let activeRecorder: ReturnType<typeof createSound> | undefined;

  return {
    async start(onSample) {
      const nitroSound = await import('react-native-nitro-sound');
      await deleteRecording();
      const recorder = nitroSound.createSound();
      recorder.setSubscriptionDuration(SAMPLE_INTERVAL_SEC);
      recorder.addRecordBackListener(({ currentMetering }) => {
        if (currentMetering !== undefined) onSample({ dbfs: currentMetering, measure });
      });
      await recorder.startRecorder(RECORDING_PATH, RECORDING_SETTINGS, true);
      activeRecorder = recorder;
    },
    async stop() {
      const recorder = activeRecorder;
      activeRecorder = undefined;
      try {
        recorder?.removeRecordBackListener();
        await recorder?.stopRecorder();
      } finally {
        await deleteRecording();
      }
    },
  };
}
