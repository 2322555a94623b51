import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { MAX_PHOTO_COUNT, selectParentUploads, type UploadsState } from '../../../entities/upload';
import { selectPhotoIds } from '../../../features/add-photos';
import { SIZES, SPACING } from '../../../shared/config';
import type { PhotoTarget } from '../../../shared/navigation';
import { Icon, SectionLabel, useTheme } from '../../../shared/ui';
import { usePhotoSources } from '../model/usePhotoSources';
import { FailedUploadsNotice } from './FailedUploadsNotice';
import { PhotoTile, tileStyles } from './PhotoTile';

interface PhotoGalleryProps {
  target: PhotoTarget;
  /** Ends the grid with a tile that adds a photo, for a screen that has no composer. */
  hasAddTile?: boolean;
}

function AddPhotoTile({ target }: { target: PhotoTarget }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { sheet, openSheet } = usePhotoSources(target, 'gallery');
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('media.photos.add')}
        onPress={openSheet}
        style={({ pressed }) => [
          tileStyles.tile,
          styles.addTile,
          { borderColor: theme.secondary },
          pressed && tileStyles.pressed,
        ]}
      >
        <Icon name="camera" size={32} />
      </Pressable>
      {sheet}
    </>
  );
}

export function PhotoGallery({ target, hasAddTile }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemId } = target.parent;
  const photoIds = useSelector(
    (state: UploadsState) => selectPhotoIds(state, target),
    shallowEqual,
  );
  const failedUploads = useSelector(
    (state: UploadsState) =>
      selectParentUploads(state, target.parent).filter(upload => upload.state === 'failed'),
    shallowEqual,
  );
  const total = photoIds.length;
  if (total === 0 && !hasAddTile) return null;

  return (
    <>
      <SectionLabel label={t('media.photos.title', { used: total, limit: MAX_PHOTO_COUNT })} />
      <View style={styles.grid}>
        {photoIds.map((id, index) => (
          <PhotoTile
            key={id}
            systemId={systemId}
            id={id}
            label={t('media.photos.position', { position: index + 1, total })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { systemId, photoIds, initialIndex: index })
            }
          />
        ))}
        {hasAddTile && total < MAX_PHOTO_COUNT && <AddPhotoTile target={target} />}
      </View>
      {failedUploads.length > 0 && <FailedUploadsNotice uploads={failedUploads} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  addTile: { borderWidth: SIZES.borderWidth, borderStyle: 'dashed' },
});
