import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Account {
  id: string;
  email: string;
}

interface SessionState {
  /**
   * Undefined while the app starts. It is saved apart from the token, because the SDK reports no
   * session while it cannot renew one, and a network fault must not look like a sign-out.
   */
  account: Account | null | undefined;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
  /** The device zone that needs no offer: it matched the account's, or the user has answered for it. */
  settledZone: string | null;
}

export const SIGNED_OUT: SessionState = { account: null, clockOffsetMs: 0, settledZone: null };

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ ...SIGNED_OUT, account: undefined }), {
    name: 'brolly.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const currentAccountId = () => useSession.getState().account?.id;
