import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultSound, type SoundRule } from '../../../entities/sound-rule';
import type { Unsubscribe } from '../../../shared/lib';
import { useServices } from '../../../shared/store';

/** Below every alarm, warning and call, so that a preview never delays one. */
const PREVIEW_PRIORITY = 100;
/** The priority whose default sound stands in for a rule that has none. */
const TYPICAL_PRIORITY = 2;

function getBundledSound({ sound, type, level = 1, priority = TYPICAL_PRIORITY }: SoundRule) {
  return sound ?? getDefaultSound({ type, level, priority });
}

/** Plays one sound at a time, and stops it when the screen closes. */
export function useSoundPreview() {
  const { t } = useTranslation();
  const { audio } = useServices();
  const stopRef = useRef<Unsubscribe>(undefined);
  useEffect(() => () => stopRef.current?.(), []);

  return {
    getSoundName: (rule: SoundRule) =>
      rule.file?.name ?? t(`settings.sounds.name.${getBundledSound(rule)}`),
    playSound(rule: SoundRule) {
      stopRef.current?.();
      stopRef.current = audio.startSignal({
        priority: PREVIEW_PRIORITY,
        sound: getBundledSound(rule),
        fileUri: rule.fileUri,
      });
    },
  };
}

export type SoundPreview = ReturnType<typeof useSoundPreview>;
