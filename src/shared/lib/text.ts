/** Folds case, accents and full-width forms, so that search treats `Müller` and `muller` alike. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** An abbreviation before the name, such as `Dr.` or `Prof.`. A single letter is an initial. */
const TITLES_PATTERN = /^([^\s.]{2,}\.\s+)+/;

export function getInitials(name: string): string {
  return name
    .trim()
    .replace(TITLES_PATTERN, '')
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
