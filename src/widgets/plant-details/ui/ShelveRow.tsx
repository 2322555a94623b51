import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlarmView } from '../../../entities/alarm';
import { canShelveAlarm } from '../../../features/shelve-point';
import { SPACING } from '../../../shared/config';
import { useDetailState } from '../../../shared/navigation';
import { ListRow } from '../../../shared/ui';
import { ShelveSheet } from './ShelveSheet';

export function ShelveRow({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useDetailState('isShelveSheetOpen', false);
  const [reason, setReason] = useDetailState('shelvingReason', '');
  return (
    <>
      {canShelveAlarm(alarm) && (
        <View style={styles.row}>
          <ListRow
            icon="archive"
            title={t('building.shelving.shelveRow')}
            subtitle={t('building.shelving.shelveRowDescription')}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <ShelveSheet
          alarm={alarm}
          reason={reason}
          onReasonChange={setReason}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.md } });
