import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { deviceClock24, deviceTimeZone } from '../lib/device';
import type { Profile } from '../lib/shared';
import { currentAccountId } from '../stores/session';
import { queryClient, refreshAll } from './cache';
import { callRpc } from './client';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'named'>>;

const writeProfile = (changes: ProfileChanges) => callRpc<Profile>('save_profile', { p_changes: changes });

/** A new account takes the device's zone before any screen sees it. */
async function readProfile(): Promise<Profile> {
  const profile = await callRpc<Profile>('my_profile');
  if (profile.timeZone) return profile;
  return writeProfile({ timeZone: deviceTimeZone(), clock24: deviceClock24() });
}

export const profileQuery = queryOptions({ queryKey: ['profile'], queryFn: readProfile });

export const useProfile = () => useQuery(profileQuery);

export const useSaveProfile = () =>
  useMutation({
    mutationFn: writeProfile,
    // One at a time, so that the last choice is the one that stays.
    scope: { id: 'profile' },
    onSuccess: (profile) => {
      if (profile.id !== currentAccountId()) return;
      queryClient.setQueryData(profileQuery.queryKey, profile);
      void refreshAll();
    },
  });
