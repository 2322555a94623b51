import { z } from 'zod';
import { normaliseServerAddress } from '../../../shared/api';

const MAX_NAME_LENGTH = 60;

export const SERVER_FORM_ERRORS = [
  'nameRequired',
  'nameTooLong',
  'addressRequired',
  'addressInvalid',
] as const;

function toBaseUrl(address: string, context: z.RefinementCtx): string {
  const url = normaliseServerAddress(address);
  if (!url) context.addIssue({ code: 'custom', message: 'addressInvalid' });
  return url ?? address;
}

/** Each error message is one of `SERVER_FORM_ERRORS`. */
export const serverFormSchema = z.object({
  name: z.string().trim().min(1, 'nameRequired').max(MAX_NAME_LENGTH, 'nameTooLong'),
  url: z.string().trim().min(1, 'addressRequired').transform(toBaseUrl),
  externalUrl: z
    .string()
    .trim()
    .transform((address, context) => (address ? toBaseUrl(address, context) : undefined)),
});

export type ServerFormValues = z.output<typeof serverFormSchema>;
