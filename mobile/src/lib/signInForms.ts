import { z } from 'zod';
import { displayName, username } from './shared';

const email = z.string().trim().toLowerCase().pipe(z.email('Enter an e-mail address like you@example.com.'));

export const emailForm = z.object({ email });
export const passwordForm = z.object({ email, password: z.string().min(1, 'Enter your password.') });
export const nameForm = z.object({ displayName, username });
export const signUpForm = nameForm.extend({
  email,
  password: z.string().min(8, 'Use at least 8 characters.').max(72, 'Use at most 72 characters.'),
});
/** A project can lengthen its codes, and people paste them with spaces. */
export const codeForm = z.object({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6,10}$/, 'Enter all the digits of the code.'),
});
