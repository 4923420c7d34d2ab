// Decides how alerts reach this phone: by push or by its own notifications, and never by both.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { scheduleLocally } from '../lib/notifications/local';
import { notifier } from '../lib/notifications/notifier';
import { MINUTE } from '../lib/shared';
import { NOTHING_ANSWERED, useAnswered } from '../stores/answered';
import { useDevice } from '../stores/device';
import { currentAccountId, useSession } from '../stores/session';
import { queryClient } from './cache';
import { callRpc, callSchedule } from './client';

/** The token that the server may hold for this phone. */
const TOKEN_KEY = 'brolly.pushToken';

export type Delivery = 'push' | 'local' | 'in_app';

let lastJob: Promise<unknown> = Promise.resolve();

/** Overlapping syncs, or a sync and a sign-out, would undo each other's work. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job, job);
  lastJob = result;
  return result;
}

async function syncAlerts({ signal }: { signal: AbortSignal }): Promise<Delivery> {
  const accountId = currentAccountId();
  if ((await notifier.permission()) !== 'granted') {
    await inTurn(notifier.clear);
    return 'in_app';
  }
  // While the system has no token to give, the server still pushes to the one that it holds.
  const claimed = await AsyncStorage.getItem(TOKEN_KEY);
  const token = (await notifier.pushToken()) ?? claimed;
  const reply = await callSchedule({ op: 'alerts', hasToken: token !== null });

  await inTurn(async () => {
    if (signal.aborted || currentAccountId() !== accountId) return;
    // The server gets the token only once it pushes, or turning push on would double what is scheduled here.
    if (reply.push && token) {
      await AsyncStorage.setItem(TOKEN_KEY, token);
      await callRpc('claim_push_token', { p_token: token });
    }
    await scheduleLocally(reply);
    if (!reply.push) await releasePushToken();
  });
  return reply.push ? 'push' : 'local';
}

/** Runs again after every change, like any query. The interval retries a failure and renews the forecasts. */
export const deliveryQuery = queryOptions({
  queryKey: ['alerts', 'delivery'],
  queryFn: syncAlerts,
  refetchInterval: ({ state }) => (state.status === 'error' ? MINUTE / 2 : 15 * MINUTE),
  meta: { persist: false },
});

export const useNotificationPermission = () =>
  useQuery({ queryKey: ['alerts', 'permission'], queryFn: notifier.permission, meta: { persist: false } })
    .data;

export const useAskForNotifications = () =>
  useMutation({
    mutationFn: notifier.askPermission,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['alerts'] }),
  });

/** Releases this phone's token alone, so that signing out here leaves the user's other phone its pushes. */
export async function releasePushToken(): Promise<void> {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  if (!token) return;
  await callRpc('release_push_token', { p_token: token });
  await AsyncStorage.removeItem(TOKEN_KEY);
}

async function dropUnreleasedToken(): Promise<void> {
  if (!(await AsyncStorage.getItem(TOKEN_KEY))) return;
  try {
    await notifier.dropPushToken();
    await AsyncStorage.removeItem(TOKEN_KEY);
  } catch {
    // Android needs a connection for this. The stored token makes the subscription below try again.
  }
}

/** For when a session ends, however it does. */
export function clearDeviceAlerts(): Promise<void> {
  useAnswered.setState(NOTHING_ANSWERED);
  return inTurn(async () => {
    await notifier.clear();
    await dropUnreleasedToken();
  });
}

useDevice.subscribe(({ online }) => {
  if (online && useSession.getState().account === null) void inTurn(dropUnreleasedToken);
});
