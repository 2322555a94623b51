import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLastFix, selectWorkerSystemId } from '../../../features/protect-lone-worker';
import { PositionRow } from '../../../widgets/lone-worker';
import { PositionMap } from '../../../widgets/map';

export function WorkerPosition({ hasDisc }: { hasDisc?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const systemId = useSelector(selectWorkerSystemId);
  const fix = useSelector(selectLastFix);
  return (
    <>
      <PositionRow
        systemId={systemId}
        fix={fix}
        hasDisc={hasDisc}
        emptyText={t('loneWorker.position.searching')}
      />
      {fix && (
        <PositionMap
          systemId={systemId}
          position={fix}
          onExpand={() => navigation.navigate('Map', { systemId })}
        />
      )}
    </>
  );
}
