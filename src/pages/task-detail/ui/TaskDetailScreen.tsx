import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isTaskReadOnly } from '../../../entities/task';
import type { RecordReference } from '../../../shared/navigation';
import { EmptyState, Page } from '../../../shared/ui';
import { CommentComposer, UnsentDraftNotice } from '../../../widgets/comment-composer';
import { OfflineBanner } from '../../../widgets/connection-status';
import { AddPhotoButton, PhotoGallery } from '../../../widgets/photo-gallery';
import { Timeline } from '../../../widgets/timeline';
import { useTaskDetail } from '../model/useTaskDetail';
import { TaskActionBar } from './TaskActionBar';
import { TaskFacts } from './TaskFacts';
import { TaskHeadline } from './TaskHeadline';

export function TaskDetailScreen(record: RecordReference) {
  const { t } = useTranslation();
  const { task, timelineRows, timelineStatus, remoteKeys } = useTaskDetail(record);
  const scrollViewRef = useRef<ScrollView>(null);
  const title = t('tasks.detail.title');

  if (!task) {
    return (
      <Page title={title}>
        <EmptyState
          icon="wrench"
          title={t('tasks.detail.missing')}
          description={t('tasks.detail.missingDescription')}
        />
      </Page>
    );
  }

  const isReadOnly = isTaskReadOnly(task);
  const parent = { systemId: task.systemId, parentType: 'task', parentId: task.id } as const;
  const photoTarget = { parent, remoteKeys };
  const footer = (
    <>
      <CommentComposer
        parent={parent}
        onSent={() => scrollViewRef.current?.scrollToEnd()}
        photoButton={<AddPhotoButton target={photoTarget} />}
      />
      <TaskActionBar task={task} />
    </>
  );
  return (
    <Page title={title} isScrollable scrollViewRef={scrollViewRef} footer={!isReadOnly && footer}>
      <OfflineBanner />
      <TaskHeadline task={task} />
      {isReadOnly && <UnsentDraftNotice record={record} />}
      <PhotoGallery target={photoTarget} />
      <TaskFacts task={task} />
      <Timeline entries={timelineRows} status={timelineStatus} />
    </Page>
  );
}
