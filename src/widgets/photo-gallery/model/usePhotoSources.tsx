import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_PHOTO_COUNT, type UploadsState } from '../../../entities/upload';
import { pickPhotos, selectRemainingPhotoCount } from '../../../features/add-photos';
import { useDetailState, type PhotoTarget } from '../../../shared/navigation';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { ListRow, Sheet, showBanner } from '../../../shared/ui';

/** The choice between the camera and the library. The caller renders `sheet`. */
export function usePhotoSources(target: PhotoTarget, opener: 'button' | 'gallery') {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter } = useDevice();
  const [isOpen, setIsOpen] = useDetailState(`isPhotoSheetOpen:${opener}`, false);
  const remainingCount = useSelector((state: UploadsState) =>
    selectRemainingPhotoCount(state, target),
  );

  function showLimit() {
    showBanner({ icon: 'image', title: t('media.photos.limit', { count: MAX_PHOTO_COUNT }) });
  }

  function openCamera() {
    setIsOpen(false);
    navigation.navigate('Camera', target);
  }

  async function openLibrary() {
    setIsOpen(false);
    try {
      if ((await dispatch(pickPhotos(target))) > 0) showLimit();
    } catch (error) {
      crashReporter.reportError(error);
      showBanner({
        icon: 'warning',
        title: t('media.photos.addFailed'),
        description: t('media.photos.addFailedDescription'),
      });
    }
  }

  const sheet = isOpen && (
    <Sheet
      title={t('media.photos.add')}
      description={t('media.photos.remaining', { count: remainingCount })}
      onClose={() => setIsOpen(false)}
    >
      <ListRow icon="camera" title={t('media.photos.take')} onPress={openCamera} />
      <ListRow icon="image" title={t('media.photos.choose')} onPress={openLibrary} />
    </Sheet>
  );
  return { sheet, openSheet: () => (remainingCount > 0 ? setIsOpen(true) : showLimit()) };
}
