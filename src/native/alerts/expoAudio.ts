import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import type { SoundName, SoundSource } from '../../shared/device';

/** A player that has not loaded its file by then counts as failed. */
const LOAD_TIMEOUT_MS = 3000;

export function getBundledSoundUri(name: SoundName | 'silence'): string {
  // On Android, expo-audio resolves a URI without a scheme as a raw resource.
  return Platform.OS === 'ios' ? encodeURI(`file://${MainBundlePath}/${name}.wav`) : name;
}

/** Only a mixable session can be activated from the background on iOS. */
export function setPlaybackAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}

export function createSessionPlayer(uri: string): AudioPlayer {
  // By default, a player that finishes deactivates the iOS session, which would cut off a call.
  return createAudioPlayer({ uri }, { keepAudioSessionActive: true });
}

export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export interface FilePlayback {
  completion: Promise<void>;
  stop(): void;
}

export function startFilePlayback(source: SoundSource, volume: number): FilePlayback {
  const uri = 'name' in source ? getBundledSoundUri(source.name) : source.fileUri;
  const player = createSessionPlayer(uri);
  let stop = () => {};
  const completion = new Promise<void>((resolve, reject) => {
    stop = resolve;
    // iOS reports no status at all for some unreadable files.
    const loadTimer = setTimeout(
      () => reject(new Error(`Sound did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener('playbackStatusUpdate', status => {
      if (status.isLoaded) clearTimeout(loadTimer);
      if (status.error) reject(new Error(`Sound playback failed: ${status.error}`));
      if (status.didJustFinish) resolve();
    });
    player.volume = volume;
    player.play();
  });
  return { completion: completion.finally(() => disposePlayer(player)), stop };
}
