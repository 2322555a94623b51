import { z } from 'zod';
import { hasUniqueValues, nameSchema } from './common.js';
import { coordinatesSchema } from './map.js';

const BSSID_ERROR = 'must be six hexadecimal octets in quotes, such as "02:4b:4c:00:00:01"';
const NUMBER_ERROR = 'must be a phone number in quotes, such as "+41 44 555 01 12"';

/** Accepts the notations of common Wi-Fi controllers: colons, hyphens, dots or no separator. */
const bssidSchema = z
  .string(BSSID_ERROR)
  .transform(text => text.toLowerCase().replace(/[\s:.-]/g, ''))
  .pipe(z.string().regex(/^[0-9a-f]{12}$/, BSSID_ERROR))
  .transform(digits => digits.replace(/(..)(?!$)/g, '$1:'));

const accessPointSchema = coordinatesSchema.extend({
  bssid: bssidSchema,
  room: nameSchema,
  floor: z.int().min(-99).max(999).optional(),
  accuracyM: z.number().positive().max(1000).default(15),
});

export const loneWorkerSchema = z
  .strictObject({
    graceSec: z.int().min(1).max(60).default(60),
    maxIntervalMin: z.int().min(5).max(60).default(60),
    positionRetentionHours: z.int().min(1).max(8760).default(24),
    // A YAML number would lose a leading zero or plus sign.
    emergencyNumber: z
      .string(NUMBER_ERROR)
      .trim()
      .regex(/^\+?[\d ()./-]{1,30}\d$/, NUMBER_ERROR)
      .optional(),
    accessPoints: z
      .array(accessPointSchema)
      .max(10_000)
      .refine(
        points => hasUniqueValues(points.map(point => point.bssid)),
        'a bssid is listed twice',
      )
      .default([]),
  })
  .prefault({});
