import type { Phone } from './Phone';

export async function openSetting(phone: Phone, title: string) {
  await phone.getTab('Settings').click();
  await phone.getRow(title).click();
}

export async function importAudioFile(phone: Phone, path: string) {
  const opening = phone.page.waitForEvent('filechooser');
  await phone.getRow('Import audio file').click();
  await (await opening).setFiles(path);
}
