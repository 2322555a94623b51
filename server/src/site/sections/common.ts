import { z } from 'zod';

export const nameSchema = z.string().trim().min(1).max(100);

/** Every property named `groupNames`, in any section, is checked against `groups`. */
export const groupNamesSchema = z.array(nameSchema).min(1);

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export function requireUnique<Item>(fieldName: string, getValue: (item: Item) => string | number) {
  return (items: Item[], context: z.RefinementCtx): void => {
    const seenValues = new Set<string | number>();
    items.forEach((item, index) => {
      const value = getValue(item);
      if (seenValues.has(value)) {
        const message = `${fieldName} must be unique, received "${value}" twice`;
        context.addIssue({ code: 'custom', path: [index, fieldName], message });
      }
      seenValues.add(value);
    });
  };
}
