import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { getUnique } from '../lib/collections.js';

const SECRET_KEY_PATTERN = /(secret|password|token)$/i;
const MAX_VALUE_LENGTH = 120;

const namedItemSchema = z.union([
  z.object({ name: z.string() }).transform(item => item.name),
  z.object({ id: z.string() }).transform(item => item.id),
]);

/** Returns undefined for a scalar or a list of scalars, which is compared as one value. */
function getChildren(value: unknown): Map<string, unknown> | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (!Array.isArray(value)) return new Map(Object.entries(value));
  if (value.length > 0 && value.every(item => typeof item !== 'object')) return undefined;
  // Keyed by name where possible, so that one insertion does not change every later item.
  const itemsByName = new Map(
    value.flatMap((item: unknown) => {
      const name = namedItemSchema.safeParse(item).data;
      return name === undefined ? [] : [[name, item] as const];
    }),
  );
  return itemsByName.size === value.length ? itemsByName : new Map(Object.entries(value));
}

function formatValue(path: string, value: unknown): string {
  if (SECRET_KEY_PATTERN.test(path)) return '(hidden)';
  if (getChildren(value)?.size) return '(section)';
  // A URL can hold a credential before its host or in its query.
  return JSON.stringify(value)
    .replace(/(:\/\/)[^/"]*@/g, '$1(hidden)@')
    .replace(/(:\/\/[^?"]*\?)[^"]*/g, '$1(hidden)')
    .slice(0, MAX_VALUE_LENGTH);
}

function formatLine(sign: '+' | '-', path: string, value: unknown): string {
  return getChildren(value) ? `${sign} ${path}` : `${sign} ${path}: ${formatValue(path, value)}`;
}

/** Lists the differences between two site documents, one per line and without secrets. */
export function listSiteChanges(previous: unknown, next: unknown, path = ''): string[] {
  if (isDeepStrictEqual(previous, next)) return [];
  if (previous === undefined) return [formatLine('+', path, next)];
  if (next === undefined) return [formatLine('-', path, previous)];
  const previousChildren = getChildren(previous);
  const nextChildren = getChildren(next);
  if (!previousChildren || !nextChildren) {
    return [`~ ${path}: ${formatValue(path, previous)} -> ${formatValue(path, next)}`];
  }
  const changes = getUnique([...previousChildren.keys(), ...nextChildren.keys()]).flatMap(key =>
    listSiteChanges(
      previousChildren.get(key),
      nextChildren.get(key),
      path ? `${path}.${key}` : key,
    ),
  );
  return changes.length > 0 ? changes : [`~ ${path}: reordered`];
}
