import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlarmView } from '../../../entities/alarm';
import { startCall } from '../../../features/start-call';
import type { ApiSchemas } from '../../../shared/api';
import { SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Button, StatusLine } from '../../../shared/ui';
import { usePointHistory } from '../model/usePointHistory';
import { EarlierAlarms } from './EarlierAlarms';
import { Instructions } from './Instructions';
import { LiveValue } from './LiveValue';
import { PlantFacts } from './PlantFacts';

interface PlantDetailsProps {
  alarm: AlarmView;
  plant: ApiSchemas['PlantDetails'];
}

/** The technician's part of Alarm Detail. */
export function PlantDetails({ alarm, plant }: PlantDetailsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const history = usePointHistory(alarm);
  const { condition, value, instructions = [] } = plant;
  const isActive = alarm.state !== 'cleared';
  const carExtension = isActive ? plant.lift?.extension : undefined;
  const callNumber = (number: string, kind?: 'lift') =>
    dispatch(startCall({ number, kind, systemId: alarm.systemId, alarmId: alarm.id }));
  // Calls from a bed or a fire panel are points too, but their past tells a responder nothing.
  const hasEarlierAlarms = alarm.type !== 'nurse' && alarm.type !== 'fire';

  return (
    <>
      {isActive && (condition === 'normal' || condition === 'fault') && (
        <View style={styles.block}>
          <StatusLine
            label={t(`building.condition.${condition}`)}
            tone={condition === 'normal' ? 'success' : 'warning'}
          />
        </View>
      )}
      <PlantFacts plant={plant} />
      {carExtension && (
        <View style={styles.block}>
          <Button
            variant="outline"
            icon="phone"
            label={t('building.lift.call')}
            onPress={() => callNumber(carExtension, 'lift')}
          />
        </View>
      )}
      {value !== undefined && (
        <LiveValue alarm={alarm} plant={plant} value={value} history={history} />
      )}
      {instructions.length > 0 && <Instructions instructions={instructions} onCall={callNumber} />}
      {hasEarlierAlarms && history.data && <EarlierAlarms history={history.data} />}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
