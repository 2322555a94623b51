import { z } from 'zod';

export const nameSchema = z.string().trim().min(1).max(100);

/** Every property named `groupNames`, in any section, is checked against `groups`. */
export const groupNamesSchema = z.array(nameSchema).min(1);

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}
