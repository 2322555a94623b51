import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PHOTO_COUNT, removeUpload, type Upload } from '../../../entities/upload';
import { retryUpload } from '../../../features/add-photos';
import { SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Button, ButtonRow, Notice, useConfirmation } from '../../../shared/ui';

const EXPLAINED_CODES = [
  'notAnImage',
  'imageTooLarge',
  'payloadTooLarge',
  'tooManyAttachments',
  'taskClosed',
  'notFound',
] as const;

export function FailedUploadsNotice({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const count = uploads.length;
  const cause = EXPLAINED_CODES.find(code => code === uploads[0]?.failureCode) ?? 'other';

  async function removeUploads() {
    const isConfirmed = await requestConfirmation({
      title: t('media.photos.removeTitle', { count }),
      message: t('media.photos.removeMessage'),
      confirmLabel: t('media.photos.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all(uploads.map(upload => dispatch(removeUpload(upload))));
  }

  return (
    <Notice
      tone="danger"
      icon="warning"
      title={t('media.upload.failedCount', { count })}
      description={t(`media.upload.cause.${cause}`, { limit: MAX_PHOTO_COUNT })}
    >
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={() => uploads.forEach(upload => dispatch(retryUpload(upload)))}
          />
          <Button variant="danger" label={t('media.photos.remove')} onPress={removeUploads} />
        </ButtonRow>
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.sm } });
