import { Linking } from 'react-native';
import type { IncomingLinks } from '../shared/device';

export function createIncomingLinks(): IncomingLinks {
  return {
    getLaunchUrl: async () => (await Linking.getInitialURL()) ?? undefined,
    subscribe: listener => {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
