import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { listServers, selectSystems, SERVER_ROLES } from '../../../entities/system';
import { ListRow, Sheet } from '../../../shared/ui';

const ADD_SERVER_KEYS = {
  primary: 'connection.servers.addPrimary',
  standby: 'connection.servers.addStandby',
} as const;

export function AddSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingServers = useSelector(selectSystems).flatMap(system =>
    SERVER_ROLES.filter(role => listServers(system).every(server => server.role !== role)).map(
      role => ({ system, role }),
    ),
  );

  return (
    <Sheet title={t('connection.servers.addTitle')} onClose={onClose}>
      <ListRow
        icon="siteMap"
        title={t('connection.servers.addSystem')}
        subtitle={t('connection.servers.addSystemDescription')}
        hasChevron
        onPress={() => {
          onClose();
          navigation.navigate('AddSystem');
        }}
      />
      {missingServers.map(({ system, role }) => (
        <ListRow
          key={`${system.id}:${role}`}
          icon="server"
          title={t(ADD_SERVER_KEYS[role])}
          subtitle={system.profile.name}
          hasChevron
          onPress={() => {
            onClose();
            navigation.navigate('ServerEditor', { systemId: system.id, role });
          }}
        />
      ))}
    </Sheet>
  );
}
