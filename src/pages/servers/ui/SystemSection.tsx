import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  describeProblem,
  listServers,
  selectConnectionStatus,
  type AlarmSystem,
  type ConnectionsState,
  type ForcedSignOut,
} from '../../../entities/system';
import { useServices } from '../../../shared/store';
import { ListRow, Notice, RowDisc, SectionLabel } from '../../../shared/ui';
import { useConfirmedSignOut } from '../../../widgets/sign-out';
import { FailoverNotice } from './FailoverNotice';
import { ServerRow } from './ServerRow';

function SignOutRow({ system, subtitle }: { system: AlarmSystem; subtitle?: string }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const confirmSignOut = useConfirmedSignOut();
  return (
    <ListRow
      leading={<RowDisc icon="signOut" fillColor="transparent" />}
      title={t('connection.signOut.action')}
      subtitle={subtitle}
      onPress={() => confirmSignOut(system).catch(device.crashReporter.reportError)}
    />
  );
}

export function SystemSection({ system }: { system: AlarmSystem }) {
  const { t } = useTranslation();
  const { device, realtime } = useServices();
  const status = useSelector((state: ConnectionsState) => selectConnectionStatus(state, system.id));
  const problemText = status.problem && describeProblem(t, status.problem);

  return (
    <>
      <SectionLabel label={system.profile.name} />
      {status.isFailedOver && <FailoverNotice status={status} />}
      {problemText && (
        <Notice
          tone="danger"
          icon="offline"
          title={problemText.title}
          description={`${problemText.advice} ${t('connection.servers.retry')}`}
          onPress={() => {
            device.haptics.play('selection');
            realtime.probeServers();
          }}
        />
      )}
      {listServers(system).map(server => (
        <ServerRow key={server.role} systemId={system.id} server={server} systemStatus={status} />
      ))}
      <SignOutRow
        system={system}
        subtitle={t('connection.servers.signedInAs', { name: system.user.name })}
      />
    </>
  );
}

export function SignedOutSystemSection({ system, reason }: ForcedSignOut) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, advice } = describeProblem(t, reason);
  return (
    <>
      <SectionLabel label={system.profile.name} />
      <Notice tone="danger" icon="warning" title={title} description={advice} />
      <ListRow
        leading={<RowDisc icon="key" />}
        title={t('connection.servers.signInAgain')}
        hasChevron
        onPress={() => navigation.navigate('AddSystem', { address: system.signInUrl })}
      />
      <SignOutRow system={system} />
    </>
  );
}
