import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAlarmPosition, type AlarmView } from '../../../entities/alarm';
import { SectionLabel } from '../../../shared/ui';
import { PositionMap } from '../../../widgets/map';

export function AlarmMap({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemId } = alarm;
  const position = getAlarmPosition(alarm);
  if (!position) return null;
  return (
    <>
      {/* In an emergency, the map continues the worker's section. */}
      {!alarm.details?.emergency && <SectionLabel label={t('map.title')} />}
      <PositionMap
        systemId={systemId}
        position={position}
        onExpand={() => navigation.navigate('Map', { systemId, alarm })}
      />
    </>
  );
}
