import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isAwaitingResponse, selectActiveAlarms } from '../../../entities/alarm';
import { selectSystems } from '../../../entities/system';
import { sendTestAlarm, type TestAlarmResult } from '../../../features/check-readiness';
import { respondToAlarm } from '../../../features/respond-to-alarm';
import { useAppDispatch } from '../../../shared/store';
import { Button, Typography } from '../../../shared/ui';

function ResultLine({ result, systemName }: { result: TestAlarmResult; systemName?: string }) {
  const { t, i18n } = useTranslation();
  const text =
    result.status === 'delivered'
      ? t('readiness.test.delivered', {
          seconds: (result.durationMs / 1000).toLocaleString(i18n.language, {
            minimumFractionDigits: 2,
            maximumFractionDigits: 2,
          }),
        })
      : t(`readiness.test.${result.status}`);
  return (
    <Typography
      role="alert"
      variant="smallBold"
      tone={result.status === 'delivered' ? 'success' : 'danger'}
      isCentered
    >
      {systemName ? `${systemName}: ${text}` : text}
    </Typography>
  );
}

/** Tests each signed-in system. */
export function TestAlarmControl() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const systems = useSelector(selectSystems);
  const [isTesting, setIsTesting] = useState(false);
  const [results, setResults] = useState<TestAlarmResult[]>([]);

  const soundingAlarm = useSelector(selectActiveAlarms).find(
    alarm => alarm.details?.isTest && isAwaitingResponse(alarm),
  );

  async function testSystems() {
    setIsTesting(true);
    setResults([]);
    try {
      setResults(await Promise.all(systems.map(system => dispatch(sendTestAlarm(system.id)))));
    } finally {
      setIsTesting(false);
    }
  }

  return (
    <>
      {results.map((result, index) => (
        <ResultLine
          key={index}
          result={result}
          systemName={systems.length > 1 ? systems[index]?.profile.name : undefined}
        />
      ))}
      {soundingAlarm ? (
        <Button
          icon="check"
          label={t('readiness.test.confirm')}
          onPress={() =>
            dispatch(
              respondToAlarm({
                systemId: soundingAlarm.systemId,
                alarmId: soundingAlarm.id,
                type: 'ack',
              }),
            )
          }
        />
      ) : (
        <Button
          icon="alarmBell"
          label={t('readiness.test.send')}
          isBusy={isTesting}
          onPress={testSystems}
        />
      )}
    </>
  );
}
