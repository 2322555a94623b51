import type { TFunction } from 'i18next';
import {
  selectConnectionStatus,
  selectIsOnDutyInAnySystem,
  selectSystems,
} from '../../../entities/system';
import type { BackgroundStatus } from '../../../shared/device';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchLanguage, watchState, type ProcessThunk } from '../../../shared/store';
import type { DeliveryState } from './types';

function selectServiceState(state: DeliveryState) {
  const statuses = selectSystems(state).map(system => selectConnectionStatus(state, system.id));
  if (statuses.some(status => status.state === 'offline')) return 'offline';
  if (statuses.some(status => status.state === 'connecting')) return 'connecting';
  if (!selectIsOnDutyInAnySystem(state)) return 'offDuty';
  return statuses.some(status => status.isFailedOver) ? 'standby' : 'online';
}

function describeService(state: DeliveryState, t: TFunction): BackgroundStatus {
  return {
    title: t(`annunciation.service.${selectServiceState(state)}`),
    text: selectSystems(state)
      .map(system => system.profile.name)
      .join(', '),
  };
}

/** Keeps the text that the OS shows for the app current: the service's state and the channel names. */
export function startServiceStatus(): ProcessThunk<DeliveryState> {
  return (dispatch, getState, { device, i18n }) => {
    const updateStatus = () =>
      device.backgroundService.setStatus(describeService(getState(), i18n.t));

    function applyLanguage() {
      updateStatus();
      device.notifications.setChannelNames(i18n.t('annunciation.channel', { returnObjects: true }));
    }

    applyLanguage();
    return combineUnsubscribes(
      dispatch(watchState(selectServiceState, updateStatus)),
      dispatch(watchState(selectSystems, updateStatus)),
      dispatch(watchLanguage(applyLanguage)),
    );
  };
}
