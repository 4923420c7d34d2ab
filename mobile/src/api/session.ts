// Keeps the session store in step with Supabase Auth, and ends a session.
import { hasStoredToken, removeStoredToken, supabase } from '../lib/supabase';
import { claimOutbox, clearOutbox, releaseOutbox, useOutbox } from '../stores/outbox';
import { currentAccountId, SIGNED_OUT, useSession } from '../stores/session';
import { clearDeviceAlerts, releasePushToken } from './alerts';
import { clearCache } from './cache';
import { requireSession } from './client';

/** How long a sign-out waits for the server before it goes ahead without it. */
const FAREWELL_MS = 4000;

// However a session ends, nothing of it stays on screen, in the cache or among the notifications.
useSession.subscribe((now, before) => {
  if (!before.account || before.account.id === now.account?.id) return;
  void clearCache();
  void clearDeviceAlerts();
  if (!now.account) releaseOutbox();
});

/** Opens the app from what the phone holds, without waiting for the network. Returns the function that stops it. */
export async function restoreSession(): Promise<() => void> {
  const hasToken = await hasStoredToken();
  await useOutbox.persist.rehydrate();
  await useSession.persist.rehydrate();
  if (!hasToken) useSession.setState(SIGNED_OUT);

  const { data } = supabase.auth.onAuthStateChange((event, session) => {
    if (session) {
      const { id, email = '' } = session.user;
      claimOutbox(id);
      if (id !== currentAccountId()) useSession.setState({ ...SIGNED_OUT, account: { id, email } });
    } else if (event === 'SIGNED_OUT' || !currentAccountId()) {
      useSession.setState(SIGNED_OUT);
    }
  });
  return () => data.subscription.unsubscribe();
}

async function tellServer(): Promise<void> {
  const { user } = await requireSession();
  await releasePushToken().catch(() => {});
  if (currentAccountId() === user.id) await supabase.auth.signOut({ scope: 'local' });
}

/** Always succeeds, also offline or when the account is already gone. */
export async function signOut(): Promise<void> {
  await clearOutbox();
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, FAREWELL_MS);
    tellServer()
      .then(resolve, resolve)
      .finally(() => clearTimeout(timer));
  });
  await removeStoredToken();
  await useSession.setState(SIGNED_OUT);
}
