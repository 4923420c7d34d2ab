// A function's two ways into Supabase: as the user who called it, and as the service.
import { createClient, isAuthRetryableFetchError, type SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { BrollyError } from '../schemas/errors.ts';

export interface Caller {
  /** Verified by Supabase Auth. */
  id: string;
  /** Carries the caller's JWT. */
  db: SupabaseClient;
}

interface Backend {
  /** Bypasses row-level security. It only calls the rpcs that are granted to the service role. */
  service: SupabaseClient;
  /** Every secret key of the project. */
  secretKeys: string[];
  /** Throws `signed_out` unless the request carries the token of a live account. */
  identify(request: Request): Promise<Caller>;
}

/** The names do not matter: rotating a key replaces the one named "default" with another. */
const keysByName = z
  .string()
  .transform((text) => Object.values<unknown>(JSON.parse(text)))
  .pipe(z.tuple([z.string()], z.string()));

/** Supabase gives these to every function. */
const settings = z.object({
  SUPABASE_URL: z.string(),
  SUPABASE_PUBLISHABLE_KEYS: keysByName,
  SUPABASE_SECRET_KEYS: keysByName,
});

const STATELESS = { auth: { persistSession: false, autoRefreshToken: false } };

export function connectBackend(env: Record<string, string>): Backend {
  const {
    SUPABASE_URL: url,
    SUPABASE_PUBLISHABLE_KEYS: [publishableKey],
    SUPABASE_SECRET_KEYS: secretKeys,
  } = settings.parse(env);
  const { auth } = createClient(url, publishableKey, STATELESS);

  async function identify(request: Request): Promise<Caller> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.get('authorization') ?? '')?.[1];
    if (!token) throw new BrollyError('signed_out', 'Please sign in.');

    const { data, error } = await auth.getUser(token);
    if (!error) {
      const db = createClient(url, publishableKey, { accessToken: async () => token });
      return { id: data.user.id, db };
    }
    // An outage of Auth must never look like a revoked session.
    if (isAuthRetryableFetchError(error) || !error.status || error.status >= 429) {
      throw new BrollyError('unavailable', "Brolly can't be reached. Try again in a moment.", {
        cause: error,
      });
    }
    throw new BrollyError('signed_out', 'Please sign in again.');
  }

  return {
    service: createClient(url, secretKeys[0], STATELESS),
    secretKeys,
    identify,
  };
}
