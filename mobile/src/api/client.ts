// Every request to the backend goes through here, and every failure leaves as a BrollyError.
import {
  FunctionsHttpError,
  isAuthApiError,
  isAuthSessionMissingError,
  type PostgrestSingleResponse,
  type Session,
} from '@supabase/supabase-js';
import {
  BrollyError,
  databaseFailure,
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReply,
  type ScheduleReplies,
  type ScheduleRequest,
} from '../lib/shared';
import { removeStoredToken, supabase } from '../lib/supabase';
import { withTimeout } from '../lib/withTimeout';
import { currentAccountId, SIGNED_OUT, useSession } from '../stores/session';

/** Longer than the server waits for a model, so that a slow model is reported as one. */
const FUNCTION_TIMEOUT_MS = 45_000;
/** Offline, the SDK retries an expired token for 30 s. The refresh continues after this timeout. */
const SESSION_TIMEOUT_MS = 5000;

export const unreachable = (cause?: unknown) =>
  new BrollyError('unavailable', 'Can’t reach Brolly. Check your connection and try again.', { cause });
const signedOut = () => new BrollyError('signed_out', 'You’ve been signed out. Sign in again.');

/** What to show for anything that was thrown. */
export const errorText = (error: unknown): string =>
  error instanceof BrollyError ? error.message : 'Something went wrong. Please try again.';

export const errorCode = (error: unknown): ErrorCode =>
  error instanceof BrollyError ? error.code : 'internal';

/**
 * The SDK sends a request anonymously when it cannot renew the token, and renewing can outlast a
 * change of account. Either would act for the wrong person, so both stop here.
 */
export async function requireSession(): Promise<Session> {
  const accountId = currentAccountId();
  const { data, error } = await withTimeout(supabase.auth.getSession(), SESSION_TIMEOUT_MS).catch((cause) => {
    throw unreachable(cause);
  });
  if (error) throw unreachable(error);
  if (!data.session || data.session.user.id !== accountId) throw signedOut();
  return data.session;
}

/** The server turned the token down. Only Auth can say whether it is merely stale or the session is over. */
async function checkRefusedToken(): Promise<BrollyError> {
  const { error } = await supabase.auth.refreshSession();
  const isOver = isAuthSessionMissingError(error) || (isAuthApiError(error) && error.status !== 429);
  if (!isOver) return unreachable(error);
  await removeStoredToken();
  useSession.setState(SIGNED_OUT);
  return signedOut();
}

export async function callFunction<Reply>(
  name: 'message' | 'schedule' | 'delete-account',
  body: Record<string, unknown>,
): Promise<Reply> {
  const session = await requireSession();
  const { data, error, response } = await supabase.functions.invoke(name, {
    body,
    headers: { Authorization: `Bearer ${session.access_token}` },
    timeout: FUNCTION_TIMEOUT_MS,
  });
  if (!error) return data as Reply;
  if (!(error instanceof FunctionsHttpError)) throw unreachable(error);
  if (response?.status === ERROR_STATUS.signed_out) throw await checkRefusedToken();

  // Any other body comes from a gateway in front of the function.
  const reply: Partial<ErrorReply> | null = await response?.json().catch(() => null);
  throw reply?.error?.code ? new BrollyError(reply.error.code, reply.error.message) : unreachable(error);
}

export const callSchedule = <Request extends ScheduleRequest>(request: Request) =>
  callFunction<ScheduleReplies[Request['op']]>('schedule', request);

export function dataOf<Data>({ data, error, status }: PostgrestSingleResponse<Data>): Data {
  if (error) throw status === 0 ? unreachable(error) : databaseFailure(error, status);
  return data;
}

/** Runs a query as the signed-in user: `callDatabase(supabase.from('personas').select())`. */
export async function callDatabase<Data>(query: PromiseLike<PostgrestSingleResponse<Data>>): Promise<Data> {
  await requireSession();
  const reply = await query;
  if (reply.status === ERROR_STATUS.signed_out) throw await checkRefusedToken();
  return dataOf(reply);
}

export const callRpc = <Reply = void>(name: string, args?: Record<string, unknown>) =>
  callDatabase<Reply>(supabase.rpc(name, args));
