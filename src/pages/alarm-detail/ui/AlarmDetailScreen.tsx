import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraftText, type DraftsState } from '../../../entities/draft';
import type { RecordReference } from '../../../shared/navigation';
import { EmptyState, LoadingState, Page } from '../../../shared/ui';
import { AlarmActionBar } from '../../../widgets/alarm-actions';
import { CommentComposer } from '../../../widgets/comment-composer';
import { OfflineBanner } from '../../../widgets/connection-status';
import { AlarmTasks } from '../../../widgets/launch-task';
import { AddPhotoButton, PhotoGallery } from '../../../widgets/photo-gallery';
import { LiveVideoSection } from '../../../widgets/live-video';
import { PlantDetails, ShelveRow } from '../../../widgets/plant-details';
import { Timeline } from '../../../widgets/timeline';
import { useAlarmDetail } from '../model/useAlarmDetail';
import { AlarmEmergency } from './AlarmEmergency';
import { AlarmFacts } from './AlarmFacts';
import { AlarmHeadline } from './AlarmHeadline';
import { AlarmMap } from './AlarmMap';
import { AlarmProgress } from './AlarmProgress';
import { AlarmResponders } from './AlarmResponders';
import { CallBackButton } from './CallButtons';
import { JoinConferenceButton } from './JoinConferenceButton';
import { ShareReportButton } from './ShareReportButton';

export function AlarmDetailScreen(record: RecordReference) {
  const { t } = useTranslation();
  const { alarm, timelineRows, timelineStatus, remoteKeys } = useAlarmDetail(record);
  // An alarm that clears while the user is typing keeps its comment field.
  const hasDraft = useSelector((state: DraftsState) => selectDraftText(state, record) !== '');
  const scrollViewRef = useRef<ScrollView>(null);
  const title = t('alarms.detail.title');

  if (!alarm) {
    return (
      <Page title={title}>
        {timelineStatus === 'loading' ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="mutedBell"
            title={t('alarms.detail.missing')}
            description={t('alarms.detail.missingDescription')}
          />
        )}
      </Page>
    );
  }

  const isReadOnly = alarm.state === 'cleared';
  const parent = { systemId: alarm.systemId, parentType: 'alarm', parentId: alarm.id } as const;
  const photoTarget = { parent, remoteKeys };
  const contactButtons = [
    alarm.conferenceRoom ? <JoinConferenceButton key="conference" alarm={alarm} /> : null,
    alarm.bedTerminal ? (
      <CallBackButton key="callBack" alarm={alarm} number={alarm.bedTerminal} />
    ) : null,
  ].filter(button => button !== null);
  const footer = (
    <>
      <CommentComposer
        parent={parent}
        onSent={() => scrollViewRef.current?.scrollToEnd()}
        photoButton={<AddPhotoButton target={photoTarget} />}
      />
      {!isReadOnly && <AlarmActionBar alarm={alarm} contactButtons={contactButtons} />}
    </>
  );
  return (
    <Page
      title={title}
      headerActions={
        timelineStatus !== 'loading' && (
          <ShareReportButton
            alarm={alarm}
            entries={timelineRows}
            isIncomplete={timelineStatus === 'unavailable'}
          />
        )
      }
      isScrollable
      scrollViewRef={scrollViewRef}
      footer={(!isReadOnly || hasDraft) && footer}
    >
      <OfflineBanner />
      <AlarmHeadline alarm={alarm} />
      <AlarmProgress alarm={alarm} />
      {alarm.videoUrl && (
        <LiveVideoSection url={alarm.videoUrl} location={alarm.location} isPast={isReadOnly} />
      )}
      <PhotoGallery target={photoTarget} />
      {alarm.details?.plant && <PlantDetails alarm={alarm} plant={alarm.details.plant} />}
      <AlarmEmergency alarm={alarm} />
      <AlarmMap alarm={alarm} />
      <AlarmFacts alarm={alarm} />
      <ShelveRow alarm={alarm} />
      <AlarmResponders alarm={alarm} />
      <AlarmTasks alarm={alarm} />
      <Timeline entries={timelineRows} status={timelineStatus} />
    </Page>
  );
}
