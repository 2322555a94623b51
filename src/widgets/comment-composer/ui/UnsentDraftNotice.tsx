import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { saveDraft } from '../../../entities/draft';
import { SPACING } from '../../../shared/config';
import type { RecordReference } from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import { Button, Notice, Typography } from '../../../shared/ui';
import { useDraftText } from './DraftField';

/** Keeps text that a read-only record can no longer take, so that the user can copy it. */
export function UnsentDraftNotice({ record }: { record: RecordReference }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { text, isBlank } = useDraftText(record);
  if (isBlank) return null;

  return (
    <Notice icon="comment" title={t('media.comment.unsent')}>
      <View style={styles.content}>
        <Typography variant="small" selectable>
          {text}
        </Typography>
        <Button
          variant="outline"
          label={t('media.comment.discard')}
          onPress={() => dispatch(saveDraft(record, { text: '' }))}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, marginTop: SPACING.xs } });
