import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  countFailedChecks,
  useReadiness,
  type ReadinessCheck,
} from '../../../features/check-readiness';
import { useDevice } from '../../../shared/store';
import { Button, LoadingState, Notice, Page, SectionLabel } from '../../../shared/ui';
import { TestAlarmControl } from '../../../widgets/test-alarm';
import { CheckRow } from './CheckRow';

function Summary({ failedCount }: { failedCount: number }) {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  return (
    <>
      {failedCount === 0 ? (
        <Notice
          tone="success"
          icon="check"
          title={t('readiness.ready')}
          description={t('readiness.readyDescription')}
        />
      ) : (
        <Notice
          icon="readiness"
          title={t('readiness.notReady', { count: failedCount })}
          description={t('readiness.notReadyDescription')}
        />
      )}
      {!systemSettings.canRestartApp && (
        <Notice
          tone="secondary"
          icon="information"
          title={t('readiness.restartLimit.title')}
          description={t('readiness.restartLimit.description')}
        />
      )}
    </>
  );
}

interface CheckSectionProps {
  label: string;
  checks: ReadinessCheck[];
  onFix(check: ReadinessCheck): void;
}

function CheckSection({ label, checks, onFix }: CheckSectionProps) {
  if (checks.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      {checks.map(check => (
        <CheckRow key={check.name} check={check} onFix={() => onFix(check)} />
      ))}
    </>
  );
}

export function ReadinessScreen({ isFirstRun }: { isFirstRun?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checks, fixCheck } = useReadiness();

  async function handleFix({ name }: ReadinessCheck) {
    if (name === 'connection') navigation.navigate('Servers');
    else await fixCheck(name);
  }

  const footer = (
    <>
      <TestAlarmControl />
      {isFirstRun && (
        <Button variant="outline" label={t('readiness.done')} onPress={navigation.goBack} />
      )}
    </>
  );

  return (
    <Page title={t('readiness.title')} isScrollable footer={footer}>
      {checks ? (
        <>
          <Summary failedCount={countFailedChecks(checks)} />
          <CheckSection
            label={t('readiness.toFix')}
            checks={checks.filter(check => check.state !== 'passed')}
            onFix={handleFix}
          />
          <CheckSection
            label={t('readiness.inOrder')}
            checks={checks.filter(check => check.state === 'passed')}
            onFix={handleFix}
          />
        </>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
