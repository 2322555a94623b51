import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOnDuty, selectSystems, type DutyState } from '../../../entities/system';
import { setDuty } from '../../../features/set-duty';
import { useAppDispatch } from '../../../shared/store';
import { StatusStrip } from '../../../shared/ui';

const selectOffDutySystems = (state: DutyState) =>
  selectSystems(state).filter(system => !selectIsOnDuty(state, system.id));

export function OffDutyStrips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSeveralSystems = useSelector(selectSystems).length > 1;

  return useSelector(selectOffDutySystems, shallowEqual).map(({ id, profile }) => (
    <StatusStrip
      key={id}
      icon="mutedBell"
      title={
        hasSeveralSystems
          ? t('alarms.duty.offOnSystem', { system: profile.name })
          : t('alarms.duty.off')
      }
      description={t('alarms.duty.offDescription')}
      onPress={() => dispatch(setDuty(true, id))}
    />
  ));
}
