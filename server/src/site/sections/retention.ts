import { z } from 'zod';

/** `null` keeps the records indefinitely. */
const daysSchema = z.int().min(1).max(36_500).nullable();

export const retentionSchema = z
  .strictObject({
    alarmDays: daysSchema.default(730),
    taskDays: daysSchema.default(730),
    photoDays: daysSchema.default(90),
  })
  .prefault({});
