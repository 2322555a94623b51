import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TaskView } from '../../../entities/task';
import { SPACING } from '../../../shared/config';
import { useDetailState } from '../../../shared/navigation';
import { Button, ButtonRow, Gutter, Sheet, ToggleRow } from '../../../shared/ui';
import { DraftField, useDraftText } from '../../../widgets/comment-composer';
import { useTaskTransition } from '../model/useTaskTransition';

export type ClosingAction = 'closePositive' | 'closeNegative';

interface CloseTaskSheetProps {
  task: TaskView;
  action: ClosingAction;
  onClose(): void;
}

/** The comment is the task's draft, so dismissing the sheet loses no text. */
export function CloseTaskSheet({ task, action, onClose }: CloseTaskSheetProps) {
  const { t } = useTranslation();
  const sendTransition = useTaskTransition(task);
  const { isBlank, isTooLong } = useDraftText(task);
  const [notifyManager, setNotifyManager] = useDetailState('notifyManager', false);
  const [isCommentMissing, setIsCommentMissing] = useState(false);

  async function closeTask() {
    setIsCommentMissing(isBlank);
    if (isBlank || isTooLong) return;
    if (await sendTransition({ action, notifyManager })) onClose();
  }

  return (
    <Sheet
      title={t(`tasks.action.${action}`)}
      description={t(`tasks.close.description.${action}`)}
      onClose={onClose}
    >
      <View style={styles.content}>
        <Gutter>
          <DraftField
            record={task}
            label={t('tasks.close.comment')}
            placeholder={t(`tasks.close.placeholder.${action}`)}
            error={isCommentMissing && isBlank ? t('tasks.close.commentRequired') : undefined}
          />
        </Gutter>
        <ToggleRow
          icon="people"
          title={t('tasks.close.notifyManager')}
          subtitle={t('tasks.close.notifyManagerDescription')}
          isOn={notifyManager}
          onChange={setNotifyManager}
        />
        <Gutter>
          <ButtonRow>
            <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
            <Button label={t('tasks.close.confirm')} onPress={closeTask} />
          </ButtonRow>
        </Gutter>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
