import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { getAlarmMessage, type AlarmView } from '../../../entities/alarm';
import {
  describeShelvingError,
  MAX_SHELVING_REASON_LENGTH,
  shelvePoint,
  SHELVING_DURATIONS_MIN,
} from '../../../features/shelve-point';
import { verifyIdentity } from '../../../features/verify-pin';
import { SPACING } from '../../../shared/config';
import { formatDateTime, formatDuration } from '../../../shared/i18n';
import { useDetailState } from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import {
  Button,
  ButtonRow,
  ChipGroup,
  ErrorText,
  Gutter,
  SectionLabel,
  Sheet,
  showBanner,
  TextField,
} from '../../../shared/ui';

const DEFAULT_DURATION_MIN = 60;
const MINUTE_MS = 60_000;

interface ShelveSheetProps {
  alarm: AlarmView;
  /** Held by the caller, so that closing the sheet loses no text. */
  reason: string;
  onReasonChange(reason: string): void;
  onClose(): void;
}

export function ShelveSheet({ alarm, reason, onReasonChange, onClose }: ShelveSheetProps) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  // One id for all attempts, so that a retry after a lost response is not a second shelving.
  const [id] = useState(() => createUuid());
  const [durationMin, setDurationMin] = useDetailState('shelvingDurationMin', DEFAULT_DURATION_MIN);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isReasonMissing = reason.trim() === '';

  async function submitShelving() {
    setIsSubmitted(true);
    if (isReasonMissing) return;
    const { systemId } = alarm;
    const verificationMethod = alarm.requiresPin
      ? await dispatch(verifyIdentity({ systemId, subject: getAlarmMessage(i18n, alarm) }))
      : undefined;
    if (alarm.requiresPin && !verificationMethod) return;

    setIsBusy(true);
    try {
      const input = { alarmId: alarm.id, durationMin, reason, verificationMethod };
      const { pointName, shelvedUntil } = await dispatch(shelvePoint({ systemId, id }, input));
      const time = formatDateTime(i18n.language, shelvedUntil);
      showBanner({
        icon: 'archive',
        title: t('building.shelving.done', { time }),
        description: pointName,
      });
      onClose();
    } catch (error) {
      setErrorMessage(describeShelvingError(t, error));
      setIsBusy(false);
    }
  }

  return (
    <Sheet
      title={t('building.shelving.sheetTitle')}
      description={t('building.shelving.sheetDescription')}
      onClose={onClose}
    >
      <Gutter>
        <TextField
          label={t('building.shelving.reason')}
          value={reason}
          onChangeText={onReasonChange}
          maxLength={MAX_SHELVING_REASON_LENGTH}
          multiline
          error={isSubmitted && isReasonMissing ? t('building.shelving.reasonRequired') : undefined}
        />
      </Gutter>
      <SectionLabel label={t('building.shelving.duration')} />
      <ChipGroup
        options={SHELVING_DURATIONS_MIN.map(value => ({
          value,
          label: formatDuration(t, value * MINUTE_MS),
        }))}
        selectedValue={durationMin}
        onSelect={setDurationMin}
      />
      <View style={styles.actions}>
        {errorMessage && <ErrorText message={errorMessage} />}
        <ButtonRow>
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('building.shelving.submit')} isBusy={isBusy} onPress={submitShelving} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
});
