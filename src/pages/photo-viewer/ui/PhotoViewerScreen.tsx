import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import { removeUpload, selectUpload, usePhoto, type UploadsState } from '../../../entities/upload';
import type { StackRoutes } from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import {
  EmptyState,
  IconButton,
  LoadingState,
  Page,
  Typography,
  useConfirmation,
} from '../../../shared/ui';
import { ZoomableView } from './ZoomableView';

interface PhotoProps {
  systemId: string;
  id: string;
  label: string;
  onSwipe(step: number): void;
}

function Photo({ systemId, id, label, onSwipe }: PhotoProps) {
  const { t } = useTranslation();
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const { uri, isUnavailable, reload } = usePhoto({ systemId, id, variant: 'full' }, `${isOnline}`);

  if (!uri && isUnavailable) {
    return (
      <EmptyState
        icon="offline"
        title={t('media.viewer.unavailable')}
        description={t('media.viewer.unavailableDescription')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  return (
    <ZoomableView onSwipe={onSwipe}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      ) : (
        <LoadingState />
      )}
    </ZoomableView>
  );
}

/** Only a photo that has not been sent can be removed. */
function RemovePhotoButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const upload = useSelector((state: UploadsState) => selectUpload(state, id));
  if (upload?.state !== 'pending' && upload?.state !== 'failed') return null;

  const removePhoto = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('media.photos.removeTitle', { count: 1 }),
      message: t('media.photos.removeMessage'),
      confirmLabel: t('media.photos.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await dispatch(removeUpload(upload));
  };
  return <IconButton icon="trash" label={t('media.photos.remove')} onPress={removePhoto} />;
}

export function PhotoViewerScreen({
  systemId,
  photoIds,
  initialIndex,
}: StackRoutes['PhotoViewer']) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const id = photoIds[index];
  if (id === undefined) throw new RangeError(`index ${index} is outside photoIds`);
  const total = photoIds.length;
  const label = t('media.photos.position', { position: index + 1, total });
  const moveBy = (step: number) => setIndex(Math.max(0, Math.min(total - 1, index + step)));

  const footer = (
    <View style={styles.pager}>
      <View style={styles.mirrored}>
        <IconButton
          icon="chevronRight"
          label={t('media.viewer.previous')}
          isDisabled={index === 0}
          onPress={() => moveBy(-1)}
        />
      </View>
      <Typography variant="smallBold" aria-live="polite">
        {label}
      </Typography>
      <IconButton
        icon="chevronRight"
        label={t('media.viewer.next')}
        isDisabled={index === total - 1}
        onPress={() => moveBy(1)}
      />
    </View>
  );
  return (
    <Page
      title={t('media.viewer.title')}
      isFullWidth
      headerActions={<RemovePhotoButton id={id} />}
      footer={total > 1 && footer}
    >
      <Photo key={id} systemId={systemId} id={id} label={label} onSwipe={moveBy} />
    </Page>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
