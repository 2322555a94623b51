/** Splits `text` into words without case, accents or full-width forms. The app folds alike. */
export function getSearchWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const foldedText = unaccentedText.normalize('NFC').toLowerCase().replaceAll('ß', 'ss');
  return foldedText.split(/\s+/).filter(word => word !== '');
}

export function getSearchText(alarm: { message: string; location: string }): string {
  return getSearchWords(`${alarm.message} ${alarm.location}`).join(' ');
}
