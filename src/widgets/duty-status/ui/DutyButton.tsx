import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAcknowledgedAlarmCount, type AlarmViewsState } from '../../../entities/alarm';
import {
  selectIsOnDuty,
  selectIsOnDutyInAnySystem,
  selectSystems,
  type AlarmSystem,
  type DutyState,
} from '../../../entities/system';
import { getCoverageWarning, setDuty } from '../../../features/set-duty';
import { offerTaskRelease } from '../../../features/transition-task';
import { SIZES, SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Icon, Sheet, ToggleRow, Typography, useConfirmation } from '../../../shared/ui';

function SystemDutyRow({ system, onChanged }: { system: AlarmSystem; onChanged(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isOnDuty = useSelector((state: DutyState) => selectIsOnDuty(state, system.id));
  const count = useSelector((state: AlarmViewsState) =>
    selectAcknowledgedAlarmCount(state, system.id),
  );

  async function confirmGoingOffDuty() {
    const coverageWarning = await dispatch(getCoverageWarning(system.id));
    const withdrawal = count > 0 ? ` ${t('alarms.duty.confirmWithdrawal', { count })}` : '';
    return requestConfirmation({
      title: t('alarms.duty.confirmTitle'),
      message: [coverageWarning, t('alarms.duty.confirmMessage') + withdrawal]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('alarms.duty.confirm'),
      isDestructive: true,
    });
  }

  async function changeDuty(nextIsOnDuty: boolean) {
    if (!nextIsOnDuty && !(await confirmGoingOffDuty())) return;
    if (!nextIsOnDuty) await dispatch(offerTaskRelease(system.id, requestConfirmation));
    await dispatch(setDuty(nextIsOnDuty, system.id));
    onChanged();
  }

  return (
    <ToggleRow
      icon="alarmBell"
      title={t('alarms.duty.on')}
      subtitle={[system.profile.name, ...system.user.groupNames].join(' · ')}
      isOn={isOnDuty}
      onChange={changeDuty}
    />
  );
}

export function DutyButton() {
  const { t } = useTranslation();
  const systems = useSelector(selectSystems);
  const isOnDuty = useSelector(selectIsOnDutyInAnySystem);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Typography variant="meta" tone="secondary">
          {t(isOnDuty ? 'alarms.duty.on' : 'alarms.duty.off')}
        </Typography>
        <Icon name="chevronDown" size={18} tone="secondary" />
      </Pressable>
      {isSheetOpen && (
        <Sheet
          title={t('alarms.duty.title')}
          description={t('alarms.duty.description')}
          onClose={closeSheet}
        >
          {systems.map(system => (
            <SystemDutyRow key={system.id} system={system} onChanged={closeSheet} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
  },
  pressed: { opacity: 0.6 },
});
