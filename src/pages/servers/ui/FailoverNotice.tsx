import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RETURN_TO_PRIMARY_DELAY_MS, type SystemStatus } from '../../../shared/api';
import { SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { useRemainingMs } from '../../../shared/store';
import { Notice, SegmentedBar, useTheme } from '../../../shared/ui';

export function FailoverNotice({ status }: { status: SystemStatus }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const remainingMs = useRemainingMs(status.returnToPrimaryAtMonotonicMs);

  return (
    <Notice
      icon="failover"
      title={t('connection.failover.title')}
      description={
        remainingMs === undefined
          ? t('connection.failover.primaryDown')
          : t('connection.failover.countdown', { time: formatTimer(remainingMs) })
      }
    >
      {remainingMs !== undefined && (
        <View style={styles.bar}>
          <SegmentedBar
            fraction={1 - remainingMs / RETURN_TO_PRIMARY_DELAY_MS}
            color={theme.warning}
          />
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: SPACING.sm } });
