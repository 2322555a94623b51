import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { numberTextSchema, removeSeparators } from '../../telephony/phoneNumbers.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const digitsSchema = numberTextSchema.regex(/^\d{1,15}$/, 'must consist of 1 to 15 digits');

const e164Schema = numberTextSchema
  .transform(text => removeSeparators(text.replace('(0)', '')))
  .pipe(z.string().regex(/^\+[1-9]\d{4,14}$/, 'must be international, such as "+49 30 1234 000"'));

const numberRangeSchema = z
  .strictObject({ firstNumber: e164Schema, lastNumber: e164Schema, firstExtension: digitsSchema })
  .refine(
    ({ firstNumber, lastNumber }) =>
      firstNumber.length === lastNumber.length && firstNumber <= lastNumber,
    'lastNumber must have the length of firstNumber, and must not be lower',
  )
  .transform(({ firstNumber, lastNumber, firstExtension }) => ({
    firstNumber,
    firstExtension,
    count: Number(lastNumber) - Number(firstNumber) + 1,
  }));

const dialPlanSchema = z
  .strictObject({
    country: z
      .string()
      .toUpperCase()
      .transform((code, context) => {
        if (isSupportedCountry(code)) return code;
        context.addIssue({ code: 'custom', message: 'must be an ISO 3166 code such as DE or GB' });
        return z.NEVER;
      })
      .optional(),
    trunkPrefix: numberTextSchema.regex(/^[\d*#]{0,8}$/, 'must be up to 8 dial keys').default(''),
    maxExtensionLength: z.int().min(1).max(12).default(5),
    externalFormat: z.enum(['national', 'e164']).default('national'),
    numberRanges: z.array(numberRangeSchema).max(10).default([]),
    /** In addition to those of `country`. */
    emergencyNumbers: z.array(digitsSchema).max(30).default([]),
    /** Emergency numbers that are extensions at this site. */
    extensions: z.array(digitsSchema).max(30).default([]),
  })
  .refine(plan => plan.externalFormat !== 'e164' || (plan.country && !plan.trunkPrefix), {
    path: ['externalFormat'],
    error: 'e164 needs a country and no trunkPrefix',
  })
  .refine(
    plan =>
      plan.numberRanges.every(({ firstExtension, count }) => {
        const lastExtension = String(Number(firstExtension) + count - 1);
        return Math.max(firstExtension.length, lastExtension.length) <= plan.maxExtensionLength;
      }),
    { path: ['numberRanges'], error: 'an extension of a range is longer than maxExtensionLength' },
  );

// The SDP carries the fingerprints that secure the audio, so the signalling needs TLS.
const webSocketUrlSchema = z
  .url({ protocol: /^wss?$/, error: 'must be a wss:// URL', abort: true })
  .refine(
    url => url.startsWith('wss:') || LOOPBACK_HOSTS.includes(new URL(url).hostname),
    'must use wss://, except on loopback',
  );

const pbxSchema = z
  .strictObject({
    /** On site first, then from outside. */
    webSocketUrls: z.array(webSocketUrlSchema).min(1).max(3),
    domain: z.string().regex(/^[a-z\d.-]{1,253}$/i, 'must be a host name or an IPv4 address'),
    realm: z.string().min(1).max(253).optional(),
  })
  .transform(pbx => ({ ...pbx, realm: pbx.realm ?? pbx.domain }));

export const telephonySchema = z
  .strictObject({ pbx: pbxSchema.optional(), dialPlan: dialPlanSchema.prefault({}) })
  .refine(({ pbx, dialPlan }) => !pbx || dialPlan.country, {
    path: ['dialPlan', 'country'],
    error: 'is required with a pbx, because it selects the emergency numbers',
  })
  .prefault({});
