import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectSystemLabel,
  useServerClockValue,
  type SystemsState,
} from '../../../entities/system';
import {
  describeShelvingError,
  unshelvePoint,
  type Shelving,
} from '../../../features/shelve-point';
import { SIZES, SPACING } from '../../../shared/config';
import { formatDateTime, formatDuration } from '../../../shared/i18n';
import { useAppDispatch } from '../../../shared/store';
import { Button, ErrorText, RecordRow, RowDisc, StatusLine, Typography } from '../../../shared/ui';

function ShelvingRow({ shelving, children }: { shelving: Shelving; children: ReactNode }) {
  const { t } = useTranslation();
  const { systemId, pointName, location, source, shelvedBy, reason, endedAt } = shelving;
  const systemLabel = useSelector((state: SystemsState) => selectSystemLabel(state, systemId));
  return (
    <RecordRow>
      <RowDisc icon={endedAt ? 'alarmBell' : 'archive'} />
      <View style={styles.text}>
        <Typography variant={endedAt ? 'bodyMedium' : 'bodyBold'}>{pointName}</Typography>
        <Typography variant="small" tone="secondary">
          {[systemLabel, location || source].filter(Boolean).join(' · ')}
        </Typography>
        <Typography variant="small">
          {t('building.shelving.reasonLine', { name: shelvedBy.name, reason })}
        </Typography>
        {children}
      </View>
    </RecordRow>
  );
}

export function ActiveShelvingRow({ shelving, onEnded }: { shelving: Shelving; onEnded(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { condition } = shelving;
  const duration = useServerClockValue(shelving.systemId, nowMs =>
    formatDuration(t, Date.parse(shelving.shelvedUntil) - nowMs),
  );

  async function returnToService() {
    setIsBusy(true);
    try {
      await dispatch(unshelvePoint(shelving));
      onEnded();
    } catch (error) {
      setErrorMessage(describeShelvingError(t, error));
      setIsBusy(false);
    }
  }

  return (
    <ShelvingRow shelving={shelving}>
      <StatusLine
        tone={condition === 'normal' ? 'success' : 'warning'}
        label={`${t(`building.condition.${condition}`)} · ${t('building.shelving.returnsIn', { duration })}`}
      />
      <View style={styles.action}>
        {errorMessage && <ErrorText message={errorMessage} />}
        <Button
          variant="outline"
          label={t('building.shelving.unshelve')}
          isBusy={isBusy}
          onPress={returnToService}
        />
      </View>
    </ShelvingRow>
  );
}

export function EndedShelvingRow({ shelving }: { shelving: Shelving }) {
  const { t, i18n } = useTranslation();
  const { endedBy, endedAt = shelving.shelvedUntil } = shelving;
  const time = formatDateTime(i18n.language, endedAt);
  return (
    <ShelvingRow shelving={shelving}>
      <Typography variant="meta" tone="secondary">
        {endedBy
          ? t('building.shelving.endedBy', { name: endedBy.name, time })
          : t('building.shelving.returned', { time })}
      </Typography>
    </ShelvingRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  action: { gap: SPACING.sm, marginTop: SPACING.sm, maxWidth: SIZES.contentWidth },
});
