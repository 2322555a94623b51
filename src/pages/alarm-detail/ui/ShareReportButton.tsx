import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectIsOnline,
  selectSystem,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { useDevice } from '../../../shared/store';
import { IconButton, showBanner } from '../../../shared/ui';
import { createAlarmReport, type ReportContent } from '../model/createAlarmReport';

export function ShareReportButton(content: ReportContent) {
  const { t, i18n } = useTranslation();
  const { shareText, crashReporter } = useDevice();
  const { systemId } = content.alarm;
  const system = useSelector((state: SystemsState) => selectSystem(state, systemId));
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));

  async function shareReport() {
    const title = t('history.report.title', { system: system?.profile.name });
    const isIncomplete = content.isIncomplete || !isOnline;
    try {
      await shareText(title, createAlarmReport(i18n, title, { ...content, isIncomplete }));
    } catch (error) {
      crashReporter.reportError(error);
      showBanner({ icon: 'warning', title: t('history.report.failed') });
    }
  }

  return <IconButton icon="share" label={t('history.report.share')} onPress={shareReport} />;
}
