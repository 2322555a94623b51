import { sanitiseText } from './text.js';

/** The JSON escapes of U+0000 and of surrogates. */
const UNSAFE_ESCAPE_PATTERN = /\\u(0000|d[89a-f])/i;

/** A reviver for `JSON.parse` and a replacer for `JSON.stringify`. */
export function sanitiseJsonValue(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? sanitiseText(value) : value;
}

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
