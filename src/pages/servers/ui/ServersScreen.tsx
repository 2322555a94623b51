import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectForcedSignOuts, selectSystems } from '../../../entities/system';
import { IconButton, Page } from '../../../shared/ui';
import { TestAlarmControl } from '../../../widgets/test-alarm';
import { AddSheet } from './AddSheet';
import { ConnectionLog } from './ConnectionLog';
import { PendingActionList } from './PendingActionList';
import { SignedOutSystemSection, SystemSection } from './SystemSection';

export function ServersScreen() {
  const { t } = useTranslation();
  const systems = useSelector(selectSystems);
  const forcedSignOuts = useSelector(selectForcedSignOuts);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  return (
    <Page
      title={t('connection.servers.title')}
      isScrollable
      footer={<TestAlarmControl />}
      headerActions={
        <IconButton
          icon="plus"
          label={t('connection.servers.add')}
          onPress={() => setIsAddSheetOpen(true)}
        />
      }
    >
      {forcedSignOuts.map(entry => (
        <SignedOutSystemSection key={entry.system.id} {...entry} />
      ))}
      {systems.map(system => (
        <SystemSection key={system.id} system={system} />
      ))}
      <PendingActionList />
      <ConnectionLog />
      {isAddSheetOpen && <AddSheet onClose={() => setIsAddSheetOpen(false)} />}
    </Page>
  );
}
