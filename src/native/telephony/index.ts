import { Linking } from 'react-native';
import type { DeviceServices } from '../../shared/device';
import { SipClient, type SipDevice } from '../../shared/sip';
import { createContactsProvider } from './contacts';

function openSystemDialler(number: string): Promise<boolean> {
  // An unescaped "#" would start the URL's fragment. openURL rejects if no app handles `tel:`.
  return Linking.openURL(`tel:${number.replaceAll('#', '%23')}`).then(
    () => true,
    () => false,
  );
}

export function createTelephonyServices(sipDevice: SipDevice) {
  return {
    contacts: createContactsProvider(),
    createTelephonyClient: options => new SipClient(sipDevice, options),
    openSystemDialler,
    readClipboardText: async () => (await import('expo-clipboard')).getStringAsync(),
  } satisfies Partial<DeviceServices>;
}
