import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import {
  selectUpload,
  selectUploadProgress,
  usePhoto,
  type UploadsState,
} from '../../../entities/upload';
import { ALERT_COLOR, MAX_FONT_SCALE, SIZES, SPACING } from '../../../shared/config';
import { Icon, Typography, useTheme } from '../../../shared/ui';

interface PhotoTileProps {
  systemId: string;
  id: string;
  label: string;
  onPress(): void;
}

const TILE_SIZE = 80;

function useUploadLabel(id: string): string | undefined {
  const { t } = useTranslation();
  const state = useSelector((root: UploadsState) => selectUpload(root, id)?.state);
  const fraction = useSelector((root: UploadsState) => selectUploadProgress(root, id));
  if (state === undefined || state === 'done') return undefined;
  return t(`media.upload.${state}`, { percent: Math.floor(fraction * 100) });
}

export function PhotoTile({ systemId, id, label, onPress }: PhotoTileProps) {
  const theme = useTheme();
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const uploadState = useSelector((state: UploadsState) => selectUpload(state, id)?.state);
  const uploadLabel = useUploadLabel(id);
  // A finished upload moves its file to the cache.
  const { uri, isUnavailable } = usePhoto(
    { systemId, id, variant: 'thumbnail' },
    [isOnline, uploadState === 'done'].join(),
  );
  const isFailed = uploadState === 'failed';

  return (
    <Pressable
      role="button"
      aria-label={[label, uploadLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [
        tileStyles.tile,
        { backgroundColor: theme.fill },
        pressed && tileStyles.pressed,
      ]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isUnavailable ? 'offline' : 'image'} tone="secondary" />
      )}
      {uploadLabel && (
        <View
          style={[
            tileStyles.status,
            { backgroundColor: isFailed ? ALERT_COLOR : theme.foreground },
          ]}
        >
          <Typography
            variant="metaBold"
            tone={isFailed ? 'onAlert' : 'background'}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {uploadLabel}
          </Typography>
        </View>
      )}
    </Pressable>
  );
}

export const tileStyles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: SIZES.radius,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  status: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SPACING.xs },
  pressed: { opacity: 0.7 },
});
