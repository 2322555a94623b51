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

/** The JSON escapes of U+0000 and of surrogates. */
const UNSAFE_ESCAPE_PATTERN = /\\u(0000|d[89a-f])/i;

/** `JSON.stringify` for a json parameter. The replacer is slow, so it runs only when needed. */
export function serialiseJson(value: unknown): string {
  const json = JSON.stringify(value);
  return UNSAFE_ESCAPE_PATTERN.test(json) ? JSON.stringify(value, sanitiseJsonValue) : json;
}

/** Parses UTF-8 and sanitises its strings. The reviver is slow, so it runs only when needed. */
export function parseJson(data: Buffer): unknown {
  const json = data.toString();
  return JSON.parse(json, UNSAFE_ESCAPE_PATTERN.test(json) ? sanitiseJsonValue : undefined);
}
