import { z } from 'zod';
import { normaliseServerAddress } from '../../../shared/api';

const MAX_USERNAME_LENGTH = 100;
const MAX_ENROLMENT_CODE_LENGTH = 50;

// NFKC converts the full-width digits of Japanese and Chinese keyboards.
const typedText = z.string().normalize('NFKC').trim();

/** The rules of the Sign-in form. Each error message is the name of a rule, not display text. */
export const signInInputSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, { error: 'required', abort: true })
    .refine(address => normaliseServerAddress(address) !== undefined, 'invalid'),
  username: z.string().trim().min(1, 'required').max(MAX_USERNAME_LENGTH, 'invalid'),
  pin: typedText.min(1, { error: 'required', abort: true }).regex(/^\d{4,6}$/, 'invalid'),
  enrolmentCode: typedText.max(MAX_ENROLMENT_CODE_LENGTH, 'invalid').optional(),
});

export type SignInInput = z.input<typeof signInInputSchema> & {
  /** The user has agreed to send the PIN to an `http://` address. */
  isCleartextConfirmed?: boolean;
};
