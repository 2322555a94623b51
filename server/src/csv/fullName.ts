interface NameCells {
  name?: string;
  firstName?: string;
  lastName?: string;
}

/** Scripts without letter case, such as Chinese, have no spaces, so each letter is one word. */
function splitIntoWords(text: string): string[] {
  return text.match(/\p{Cased}+|\p{L}/gu) ?? [];
}

function containsWords(text: string, part: string): boolean {
  const words = splitIntoWords(text);
  return splitIntoWords(part).every(word => words.includes(word));
}

/** Beside a first name column, German and French lists use "Name" and "Nom" for the last name. */
export function getFullName({ name, firstName, lastName }: NameCells): string {
  if (name && (lastName || !firstName || containsWords(name, firstName))) return name;
  return [firstName, lastName ?? name].filter(Boolean).join(' ');
}
