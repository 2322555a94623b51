import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import { selectSystem, type SystemsState } from '../../../entities/system';
import { startCall } from '../../../features/start-call';
import type { ApiSchemas } from '../../../shared/api';
import { useAppDispatch } from '../../../shared/store';
import { Button, IconButton } from '../../../shared/ui';

export function CallBackButton({ alarm, number }: { alarm: AlarmView; number: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: alarmId, systemId, location } = alarm;
  return (
    <Button
      variant="outline"
      icon="phone"
      label={t('calls.actions.callBack')}
      onPress={() =>
        dispatch(
          startCall({ number, systemId, alarmId, kind: 'bedTerminal', fallbackName: location }),
        )
      }
    />
  );
}

interface ResponderCallButtonProps {
  alarm: AlarmView;
  responder: ApiSchemas['UserSummary'];
}

export function ResponderCallButton({ alarm, responder }: ResponderCallButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: alarmId, systemId } = alarm;
  const { name, extension: number } = responder;
  const ownUserId = useSelector((state: SystemsState) => selectSystem(state, systemId)?.user.id);
  if (!number || responder.id === ownUserId || alarm.state === 'cleared') return null;
  return (
    <IconButton
      isTrailing
      icon="phone"
      label={t('calls.actions.callName', { name })}
      onPress={() => dispatch(startCall({ number, systemId, alarmId, name, kind: 'person' }))}
    />
  );
}
