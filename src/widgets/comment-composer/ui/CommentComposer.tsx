import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addComment } from '../../../features/add-comment';
import type { ParentReference } from '../../../shared/navigation';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { IconButton, useSaveGuard } from '../../../shared/ui';
import { DraftField, useDraftText } from './DraftField';

interface CommentComposerProps {
  parent: ParentReference;
  /** Shown until there is text to send. */
  photoButton?: ReactNode;
  /** Called once the timeline has been laid out with the new comment. */
  onSent(): void;
}

export function CommentComposer({ parent, photoButton, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardSave = useSaveGuard();
  const { haptics } = useDevice();
  const record = { systemId: parent.systemId, id: parent.parentId };
  const { isBlank, isTooLong } = useDraftText(record);

  async function sendComment() {
    haptics.play('impact');
    await guardSave(dispatch(addComment(parent)));
    requestAnimationFrame(onSent);
  }

  const sendButton = (
    <IconButton
      icon="send"
      label={t('media.comment.send')}
      isDisabled={isTooLong}
      onPress={sendComment}
    />
  );
  return (
    <DraftField
      record={record}
      label={t('media.comment.label')}
      isLabelHidden
      placeholder={t('media.comment.placeholder')}
      numberOfLines={isBlank ? 1 : undefined}
      trailing={isBlank ? photoButton : sendButton}
    />
  );
}
