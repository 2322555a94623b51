import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AlarmView } from '../../../entities/alarm';
import { MAX_RESPONSE_COMMENT_LENGTH } from '../../../features/respond-to-alarm';
import { SPACING } from '../../../shared/config';
import { Button, ButtonRow, ChipGroup, Gutter, Sheet, TextField } from '../../../shared/ui';
import { ACTION_LABEL_KEYS } from '../model/availableActions';
import { useAlarmResponse } from '../model/useAlarmResponse';

interface ResponseSheetProps {
  alarm: AlarmView;
  type: 'reject' | 'resolve';
  /** Held by the caller, so that closing the sheet loses no text. */
  comment: string;
  onCommentChange(comment: string): void;
  onClose(): void;
}

/** Asks for the reason of a rejection or the note on a resolution, and sends the response. */
export function ResponseSheet({
  alarm,
  type,
  comment,
  onCommentChange,
  onClose,
}: ResponseSheetProps) {
  const { t } = useTranslation();
  const sendResponse = useAlarmResponse();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isRejection = type === 'reject';
  const isCommentRequired = !isRejection && alarm.type === 'emergency';
  const isCommentMissing = isCommentRequired && comment.trim() === '';
  const noteLabel = t(
    isCommentRequired ? 'alarms.action.resolveRequiredNote' : 'alarms.action.resolveNote',
  );
  const commonReasons = [
    t('alarms.action.reasonBusy'),
    t('alarms.action.reasonTooFar'),
    t('alarms.action.reasonOnBreak'),
  ];

  async function submitResponse() {
    setIsSubmitted(true);
    if (isCommentMissing || !(await sendResponse(alarm, type, comment))) return;
    onCommentChange('');
    onClose();
  }

  return (
    <Sheet
      title={t(ACTION_LABEL_KEYS[type])}
      description={t(
        isRejection ? 'alarms.action.rejectDescription' : 'alarms.action.resolveDescription',
      )}
      onClose={onClose}
    >
      <View style={{ gap: SPACING.md }}>
        {isRejection && (
          <ChipGroup
            options={commonReasons.map(reason => ({ value: reason, label: reason }))}
            selectedValue={comment}
            onSelect={onCommentChange}
          />
        )}
        <Gutter gap={SPACING.lg}>
          <TextField
            label={isRejection ? t('alarms.action.rejectReason') : noteLabel}
            value={comment}
            onChangeText={onCommentChange}
            maxLength={MAX_RESPONSE_COMMENT_LENGTH}
            multiline
            error={isSubmitted && isCommentMissing ? t('alarms.action.noteRequired') : undefined}
          />
          <ButtonRow>
            <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
            <Button
              variant={isRejection ? 'danger' : 'primary'}
              label={t(ACTION_LABEL_KEYS[type])}
              onPress={submitResponse}
            />
          </ButtonRow>
        </Gutter>
      </View>
    </Sheet>
  );
}
