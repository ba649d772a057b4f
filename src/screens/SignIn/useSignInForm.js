import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  CODE_LENGTH,
  codeSchema,
  emailSchema,
  phoneNumberSchema,
} from '../../../functions/shared/schemas/authSchemas.js';

export const MIN_PASSWORD_LENGTH = 8;

/** Parses with the server's `schema`, but reports a failure in the user's words. */
function withMessage(schema, error) {
  return z
    .string()
    .refine((text) => schema.safeParse(text).success, { error })
    .pipe(schema);
}

const email = withMessage(emailSchema, 'Enter an e-mail address like name@example.com.');

export const FORM_SCHEMAS = {
  email: z.object({ email }),
  password: z.object({ email, password: z.string().min(1, { error: 'Enter your password.' }) }),
  newAccount: z.object({
    email,
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, { error: `Use at least ${MIN_PASSWORD_LENGTH} characters.` }),
  }),
  phoneNumber: z.object({
    phoneNumber: withMessage(phoneNumberSchema, 'Enter your number with + and the country code.'),
  }),
  code: z.object({ code: withMessage(codeSchema, `Enter the ${CODE_LENGTH} digits.`) }),
};

export function useSignInForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
