import type { DeviceServices } from '../../src/shared/device';

export function createFakeDialogServices() {
  const sharedTexts: string[] = [];
  const services: Pick<DeviceServices, 'DatePicker' | 'pickAudioFile' | 'shareText'> = {
    DatePicker: () => null,
    pickAudioFile: async () => undefined,
    shareText: async (_title, text) => void sharedTexts.push(text),
  };
  return { ...services, sharedTexts };
}
