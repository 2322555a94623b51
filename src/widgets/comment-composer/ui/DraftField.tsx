import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  MAX_COMMENT_LENGTH,
  saveDraft,
  selectDraftText,
  type DraftsState,
} from '../../../entities/draft';
import { SPACING } from '../../../shared/config';
import type { RecordReference, TaskLaunch } from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import { TextField, Typography, type TextFieldProps } from '../../../shared/ui';

const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH - 100;

interface DraftFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  record: RecordReference;
  /** Saved with the text, in the draft of a task to launch. */
  launch?: TaskLaunch;
}

export function useDraftText(record: RecordReference) {
  const text = useSelector((state: DraftsState) => selectDraftText(state, record));
  const { length } = text.trim();
  return { text, length, isBlank: length === 0, isTooLong: length > MAX_COMMENT_LENGTH };
}

/** Edits the draft of a record. Pasted text over the limit is flagged, never cut off. */
export function DraftField({ record, launch, error, ...fieldProps }: DraftFieldProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { text, length, isTooLong } = useDraftText(record);
  const excessMessage = t('media.comment.tooLong', { count: length - MAX_COMMENT_LENGTH });

  return (
    <View style={styles.container}>
      <TextField
        multiline
        {...fieldProps}
        value={text}
        onChangeText={nextText => dispatch(saveDraft(record, { text: nextText, launch }))}
        error={isTooLong ? excessMessage : error}
      />
      {length >= COUNTER_THRESHOLD && !isTooLong && (
        <Typography variant="meta" tone="secondary" style={styles.counter}>
          {`${length} / ${MAX_COMMENT_LENGTH}`}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  counter: { textAlign: 'right' },
});
