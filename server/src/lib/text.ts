/** Removes U+0000 and replaces unpaired surrogates, neither of which PostgreSQL can store. */
export function sanitiseText(text: string): string {
  return text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\uFFFD');
}
