import type { Installation } from '../installation';
import { SAMPLE_ALARMS } from '../seed/sampleAlarms';
import { createTaskSection } from './taskSection';
import type { PanelSection } from './types';

function createAlarmSection(installation: Installation): PanelSection {
  const raiseControls = Object.entries(SAMPLE_ALARMS).map(([type, alarm]) => [
    type,
    () => installation.raiseAlarm(alarm),
  ]);
  async function clearAlarms(limit: number | null) {
    const rows = await installation.query(
      'SELECT id FROM alarms WHERE cleared_at IS NULL ORDER BY created_at DESC LIMIT $1',
      [limit],
    );
    await Promise.all(rows.map(row => installation.clearAlarm(row.id)));
  }
  return {
    title: 'Raise an alarm',
    controls: {
      ...Object.fromEntries(raiseControls),
      'Clear newest': () => clearAlarms(1),
      'Clear all': () => clearAlarms(null),
    },
  };
}

function createServerSection({ primary, cli }: Installation): PanelSection {
  return {
    title: 'Servers',
    controls: {
      'Stop primary': () => primary.kill(),
      'Freeze primary': () => primary.freeze(),
      'Start primary': () => primary.start(),
      'Invalidate licence': () => cli.installLicence('expired'),
      'Restore licence': () => cli.installLicence('valid'),
    },
  };
}

/** The dev panel's controls that run in the dev script. */
export function createServerSections(installation: Installation): PanelSection[] {
  // prettier-ignore
  return [
    createAlarmSection(installation),
    createTaskSection(installation),
    createServerSection(installation),
  ];
}
