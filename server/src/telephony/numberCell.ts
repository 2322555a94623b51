import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { Site } from '../site/siteSchema.js';
import { phoneNumberSchema, removeSeparators } from './phoneNumbers.js';

/** Describes the corruption if a spreadsheet has treated the phone number `text` as a quantity. */
function findNumberCorruption(text: string, { telephony: { dialPlan } }: Site): string | undefined {
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(text)) return 'the spreadsheet has rounded the number';
  if (/^\d{1,3}(,\d{3})+$/.test(text)) return 'the comma can be a thousands separator or a pause';
  if (text.length <= dialPlan.maxExtensionLength || !/^[1-9]\d+$/.test(text)) return undefined;
  const phoneNumber = parsePhoneNumberFromString(text, dialPlan.country);
  const isComplete = phoneNumber?.isPossible() && !phoneNumber.formatNational().startsWith('0');
  return isComplete ? undefined : 'it is longer than maxExtensionLength and has no leading 0 or +';
}

export function createNumberCellSchema(site: Site) {
  return (
    z
      .string()
      // 4100.0 and 4100,00 are what a numeric column makes of an extension.
      .transform(text => text.replace(/^(\d+)[.,]0{1,2}$/, '$1'))
      .superRefine((text, context) => {
        const corruption = findNumberCorruption(text, site);
        const message = `${corruption}; format the column as text and enter the number again`;
        if (corruption) context.addIssue({ code: 'custom', message });
      })
      .pipe(phoneNumberSchema)
      .transform(number => {
        const digits = removeSeparators(number);
        return digits.length <= site.telephony.dialPlan.maxExtensionLength ? digits : number;
      })
      .optional()
  );
}
