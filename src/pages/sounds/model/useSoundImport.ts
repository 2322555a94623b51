import { useEffect, useRef, useState } from 'react';
import {
  deleteUnusedFiles,
  importSoundFile,
  type ImportFailure,
  type StoredSound,
} from '../../../features/customise-sounds';
import { useAppDispatch, useDevice } from '../../../shared/store';

/** Imports audio files. When the screen closes, it deletes those that no saved rule uses. */
export function useSoundImport(onImported: (sound: StoredSound) => void) {
  const dispatch = useAppDispatch();
  const { pickAudioFile, crashReporter } = useDevice();
  const [importFailure, setImportFailure] = useState<ImportFailure>();
  const importedSoundsRef = useRef<StoredSound[]>([]);

  useEffect(() => {
    const importedSounds = importedSoundsRef.current;
    return () => void dispatch(deleteUnusedFiles(importedSounds)).catch(crashReporter.reportError);
  }, [dispatch, crashReporter]);

  async function importSound() {
    setImportFailure(undefined);
    try {
      const pickedFile = await pickAudioFile();
      if (!pickedFile) return;
      const result = await dispatch(importSoundFile(pickedFile));
      if (typeof result === 'string') return setImportFailure(result);
      importedSoundsRef.current.push(result);
      onImported(result);
    } catch (error) {
      crashReporter.reportError(error);
      setImportFailure('unreadable');
    }
  }

  return { importSound, importFailure };
}
