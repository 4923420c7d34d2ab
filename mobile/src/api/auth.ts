// The ways in. Success needs no handling here: the session store hears of it from the SDK.
import { isAuthRetryableFetchError, type AuthError } from '@supabase/supabase-js';
import type { z } from 'zod';
import { deviceTimeZone } from '../lib/device';
import { BrollyError } from '../lib/shared';
import type { passwordForm, signUpForm } from '../lib/signInForms';
import { supabase } from '../lib/supabase';
import { dataOf, unreachable } from './client';

/** A refusal that belongs beside one field. */
export class FieldRefusal extends BrollyError {
  readonly field: string;

  constructor(field: string, message: string) {
    super('invalid', message);
    this.field = field;
  }
}

const EMAIL_TAKEN = 'This e-mail address already has an account. Sign in instead.';

const REFUSALS: Record<string, [field: string, message: string]> = {
  invalid_credentials: ['root', 'That e-mail and password don’t match. Try again, or sign in with a code.'],
  user_already_exists: ['email', EMAIL_TAKEN],
  email_exists: ['email', EMAIL_TAKEN],
  email_address_invalid: ['email', 'That e-mail address can’t be used. Try another.'],
  weak_password: [
    'password',
    'That password is too easy to guess. Use a longer one, with capitals, digits and symbols.',
  ],
  otp_expired: ['code', 'That code is wrong or has expired. Check it, or send a new one.'],
  over_email_send_rate_limit: ['root', 'Too many e-mails have been sent. Wait a minute, then try again.'],
  over_request_rate_limit: ['root', 'Too many tries. Wait a few minutes, then try again.'],
};

function throwIfRefused({ error }: { error: AuthError | null }): void {
  if (!error) return;
  const known = REFUSALS[error.code ?? ''];
  if (known) throw new FieldRefusal(...known);
  const refusal = new BrollyError('refused', error.message, { cause: error });
  throw isAuthRetryableFetchError(error) ? unreachable(error) : refusal;
}

/** "confirm" where the project wants the address confirmed, and a code is on its way. */
type Entrance = 'signed_in' | 'confirm';

export async function resendConfirmation(email: string): Promise<void> {
  throwIfRefused(await supabase.auth.resend({ type: 'signup', email }));
}

export async function signInByPassword(form: z.output<typeof passwordForm>): Promise<Entrance> {
  const reply = await supabase.auth.signInWithPassword(form);
  if (reply.error?.code === 'email_not_confirmed') {
    await resendConfirmation(form.email);
    return 'confirm';
  }
  throwIfRefused(reply);
  return 'signed_in';
}

export async function requireFreeUsername(username: string): Promise<void> {
  const { free } = dataOf<{ free: boolean }>(await supabase.rpc('username_free', { p_username: username }));
  if (!free) throw new FieldRefusal('username', 'That username is taken. Try another.');
}

export async function createAccount(form: z.output<typeof signUpForm>): Promise<Entrance> {
  const { email, password, displayName, username } = form;
  await requireFreeUsername(username);
  const data = { display_name: displayName, username, time_zone: deviceTimeZone() };
  const reply = await supabase.auth.signUp({ email, password, options: { data } });
  throwIfRefused(reply);
  // With confirmation on, a known address comes back as a user with no identities, and no mail is sent.
  if (reply.data.user?.identities?.length === 0) throw new FieldRefusal('email', EMAIL_TAKEN);
  return reply.data.session ? 'signed_in' : 'confirm';
}

export async function sendCode(email: string): Promise<void> {
  throwIfRefused(await supabase.auth.signInWithOtp({ email }));
}

export async function signInByCode(email: string, code: string): Promise<void> {
  throwIfRefused(await supabase.auth.verifyOtp({ type: 'email', email, token: code }));
}
