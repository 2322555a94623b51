import { FICTIONAL_CONTACTS } from '../../fakes/fictionalContacts';
import type { PermissionStatus } from '../../../src/shared/device';
import type { PanelSection } from '../../panel/types';
import type { PreviewDevice } from '../createPreviewDevice';

const LIMITED_CONTACT_COUNT = 2;

export function createCallSection(getDevice: () => PreviewDevice): PanelSection {
  function setPermission(name: 'contacts' | 'microphone', status: PermissionStatus) {
    const { permissions, appLifecycle } = getDevice();
    permissions.setStatus(name, status);
    // As when the user returns from the system settings.
    appLifecycle.setForeground(true);
  }
  return {
    title: 'Calls (2486 is busy, 2404 unknown, 2603 declines)',
    controls: {
      'A colleague calls': () => getDevice().pbx.ringPhone({ number: '4127' }),
      'An outside number calls': () => getDevice().pbx.ringPhone({ number: '+493023125199' }),
      'The other side hangs up': () =>
        getDevice().pbx.emitCallEvent({ type: 'ended', reason: 'remoteHungUp' }),
      'Stop the PBX': () => getDevice().pbx.setStatus('unreachable'),
      'Start the PBX': () => getDevice().pbx.setStatus('registered'),
      'Deny contacts': () => setPermission('contacts', 'blocked'),
      'Share some contacts': () => {
        getDevice().contacts.setContacts(FICTIONAL_CONTACTS.slice(0, LIMITED_CONTACT_COUNT));
        setPermission('contacts', 'limited');
      },
      'Deny microphone': () => setPermission('microphone', 'blocked'),
    },
  };
}
