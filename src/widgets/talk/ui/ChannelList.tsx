import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSystems, type AlarmSystem } from '../../../entities/system';
import { voiceRoomJoined } from '../../../entities/voice-room';
import type { ApiClient } from '../../../shared/api';
import { SPACING } from '../../../shared/config';
import { useAppDispatch, useClockValue, useRemoteData, useServices } from '../../../shared/store';
import {
  EmptyState,
  Gutter,
  ListRow,
  LoadingState,
  RowDisc,
  SectionLabel,
  Typography,
} from '../../../shared/ui';

const REFRESH_INTERVAL_MS = 5000;

/** Rejects only if no system answers, so that one offline system hides no other's channels. */
async function loadChannels(api: ApiClient, systems: AlarmSystem[]) {
  const requests = systems.map(async system => {
    const { items } = await api.request(system.id, 'get', '/voice/channels');
    return items.map(channel => ({ ...channel, system }));
  });
  const results = await Promise.allSettled(requests);
  if (results.every(({ status }) => status === 'rejected')) await Promise.all(requests);
  return results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
}

export function ChannelList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const systems = useSelector(selectSystems).filter(({ user }) => !user.isGuest);
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const refreshIndex = useClockValue(nowMs => isFocused && Math.floor(nowMs / REFRESH_INTERVAL_MS));
  const { data: channels, error } = useRemoteData(
    () => loadChannels(api, systems),
    `${refreshIndex}:${retryCount}`,
  );

  if (error) {
    return (
      <EmptyState
        icon="offline"
        title={t('voice.talk.loadFailed')}
        description={t('voice.talk.loadFailedDescription')}
        action={{ label: t('common.retry'), onPress: () => setRetryCount(retryCount + 1) }}
      />
    );
  }
  if (!channels) return <LoadingState />;
  if (channels.length === 0) {
    const description = t('voice.talk.noChannelsDescription');
    return (
      <EmptyState icon="people" title={t('voice.talk.noChannels')} description={description} />
    );
  }
  return (
    <ScrollView>
      <SectionLabel label={t('voice.talk.channels')} />
      {channels.map(({ system, name, participantCount: count }) => (
        <ListRow
          key={`${system.id}:${name}`}
          leading={<RowDisc icon="people" />}
          title={systems.length > 1 ? `${name} · ${system.profile.name}` : name}
          subtitle={count ? t('voice.talk.listenerCount', { count }) : t('voice.talk.channelEmpty')}
          hasChevron
          onPress={() =>
            dispatch(
              voiceRoomJoined({
                systemId: system.id,
                kind: 'channel',
                subjectId: name,
                title: name,
              }),
            )
          }
        />
      ))}
      <Gutter>
        <Typography variant="meta" tone="secondary" style={{ marginVertical: SPACING.md }}>
          {t('voice.talk.channelsDescription')}
        </Typography>
      </Gutter>
    </ScrollView>
  );
}
