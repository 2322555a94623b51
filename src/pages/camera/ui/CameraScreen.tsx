import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { addPhotos } from '../../../features/add-photos';
import type { PhotoTarget } from '../../../shared/navigation';
import { useAppDispatch, useDevice, usePermission } from '../../../shared/store';
import {
  Button,
  ButtonRow,
  EmptyState,
  LoadingState,
  Page,
  useSaveGuard,
} from '../../../shared/ui';
import { Viewfinder } from './Viewfinder';

interface PhotoReviewProps {
  target: PhotoTarget;
  uri: string;
  onRetake(): void;
}

function PhotoReview({ target, uri, onRetake }: PhotoReviewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const guardSave = useSaveGuard();
  const { photoLibrary, crashReporter } = useDevice();
  const [isSaving, setIsSaving] = useState(false);

  function retakePhoto() {
    photoLibrary.deleteTemporaryPhoto(uri).catch(crashReporter.reportError);
    onRetake();
  }

  async function savePhoto() {
    setIsSaving(true);
    if ((await guardSave(dispatch(addPhotos(target, [uri])))) === undefined) setIsSaving(false);
    else navigation.goBack();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('media.camera.retake')}
        isDisabled={isSaving}
        onPress={retakePhoto}
      />
      <Button label={t('media.camera.use')} isBusy={isSaving} onPress={savePhoto} />
    </ButtonRow>
  );
  return (
    <Page title={t('media.camera.title')} footer={footer}>
      <Image
        accessible
        aria-label={t('media.camera.preview')}
        source={{ uri }}
        resizeMode="contain"
        style={styles.photo}
      />
    </Page>
  );
}

export function CameraScreen(target: PhotoTarget) {
  const { t } = useTranslation();
  const { status, requestAccess } = usePermission('camera');
  const [photoUri, setPhotoUri] = useState<string>();

  if (photoUri) {
    return <PhotoReview target={target} uri={photoUri} onRetake={() => setPhotoUri(undefined)} />;
  }
  if (status === 'granted' || status === 'limited') return <Viewfinder onCapture={setPhotoUri} />;

  const isBlocked = status === 'blocked';
  return (
    <Page title={t('media.camera.title')}>
      {status === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="camera"
          title={t(isBlocked ? 'media.camera.blocked' : 'media.camera.permission')}
          description={t('media.camera.permissionDescription')}
          action={{
            label: t(isBlocked ? 'common.openSettings' : 'media.camera.allow'),
            onPress: requestAccess,
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
