import { useTranslation } from 'react-i18next';
import type { PhotoTarget } from '../../../shared/navigation';
import { IconButton } from '../../../shared/ui';
import { usePhotoSources } from '../model/usePhotoSources';

export function AddPhotoButton({ target }: { target: PhotoTarget }) {
  const { t } = useTranslation();
  const { sheet, openSheet } = usePhotoSources(target, 'button');
  return (
    <>
      <IconButton icon="camera" label={t('media.photos.add')} onPress={openSheet} />
      {sheet}
    </>
  );
}
