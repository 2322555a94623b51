/** Removes U+0000 and replaces unpaired surrogates, neither of which PostgreSQL can store. */
export function sanitiseText(text: string): string {
  return text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\uFFFD');
}

/** A reviver for `JSON.parse` and a replacer for `JSON.stringify`. */
export function sanitiseJsonValue(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? sanitiseText(value) : value;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** `JSON.stringify` for a json parameter. The replacer is slow, so it runs only when needed. */
export function serialiseJson(value: unknown): string {
  const json = JSON.stringify(value);
  return /\\u(0000|d[89a-f])/.test(json) ? JSON.stringify(value, sanitiseJsonValue) : json;
}
