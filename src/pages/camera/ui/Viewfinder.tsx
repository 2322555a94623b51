import { useIsFocused } from '@react-navigation/native';
import { Suspense, useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PHOTO_EDGE_PX } from '../../../entities/upload';
import type { CameraHandle } from '../../../shared/device';
import { useDevice } from '../../../shared/store';
import { Button, EmptyState, LoadingState, Page, ToggleRow } from '../../../shared/ui';

export function Viewfinder({ onCapture }: { onCapture(uri: string): void }) {
  const { t } = useTranslation();
  const { CameraView, appLifecycle, crashReporter } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');

  const handleReady = useCallback(
    (next: { hasTorch: boolean }) => setCapabilities(current => current ?? next),
    [],
  );

  function handleError(error: unknown) {
    crashReporter.reportError(error);
    setCapabilities(undefined);
    setStatus('failed');
  }

  function capturePhoto() {
    setStatus('capturing');
    cameraRef.current?.capturePhoto(MAX_PHOTO_EDGE_PX).then(onCapture, handleError);
  }

  if (status === 'failed') {
    return (
      <Page title={t('media.camera.title')}>
        <EmptyState
          icon="camera"
          title={t('media.camera.failed')}
          description={t('media.camera.failedDescription')}
          action={{ label: t('common.retry'), onPress: () => setStatus('idle') }}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('media.camera.title')}
      footer={
        <Button
          icon="camera"
          label={t('media.photos.take')}
          isDisabled={!capabilities}
          isBusy={status === 'capturing'}
          onPress={capturePhoto}
        />
      }
    >
      <View style={styles.preview}>
        {!capabilities && <LoadingState />}
        <Suspense>
          <CameraView
            ref={cameraRef}
            isActive={isFocused && isInForeground}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={handleError}
          />
        </Suspense>
      </View>
      {capabilities?.hasTorch && (
        <ToggleRow
          icon="torch"
          title={t('media.camera.torch')}
          isOn={isTorchOn}
          onChange={setIsTorchOn}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
