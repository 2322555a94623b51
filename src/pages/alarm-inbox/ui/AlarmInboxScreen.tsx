import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsGuest } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { IconButton, LimitedFontScale, Page } from '../../../shared/ui';
import { ConnectionLine, OfflineBanner } from '../../../widgets/connection-status';
import { DutyButton } from '../../../widgets/duty-status';
import { RaiseAlarmButton, RaisedAlarmStatus } from '../../../widgets/raise-alarm';
import { HeldStateContext, useHeldState } from '../model/heldState';
import { FilteredAlarms } from './FilteredAlarms';

export function AlarmInboxScreen({ selectedId, onSelect }: RecordListProps) {
  const { t } = useTranslation();
  const isGuest = useSelector(selectIsGuest);
  const navigation = useNavigation();
  const { heldState, setIsHeld } = useHeldState();

  return (
    <Page
      title={t('alarms.inbox.title')}
      headerActions={
        !isGuest && (
          <>
            <RaiseAlarmButton />
            <IconButton
              icon="archive"
              label={t('building.shelving.open')}
              onPress={() => navigation.navigate('ShelvedPoints')}
            />
            <IconButton
              icon="history"
              label={t('history.title')}
              onPress={() => navigation.navigate('History')}
            />
          </>
        )
      }
    >
      <View style={styles.statusLine}>
        <LimitedFontScale>
          <ConnectionLine />
          {!isGuest && <DutyButton />}
        </LimitedFontScale>
      </View>
      <OfflineBanner isHeld={heldState !== undefined} />
      <RaisedAlarmStatus />
      <HeldStateContext value={heldState}>
        <FilteredAlarms selectedId={selectedId} onSelect={onSelect} onPressChange={setIsHeld} />
      </HeldStateContext>
    </Page>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
