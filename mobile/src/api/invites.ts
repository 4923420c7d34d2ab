import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshAll } from './cache';
import { callRpc, callSchedule } from './client';

/** The invites that await the user's answer, soonest first. */
export const useInvites = () =>
  useQuery({ queryKey: ['invites'], queryFn: async () => (await callSchedule({ op: 'invites' })).invites });

export const useAnswerInvite = () =>
  useMutation({
    mutationFn: ({ itemId, accept }: { itemId: string; accept: boolean }) =>
      callRpc('answer_invite', { p_item: itemId, p_accept: accept }),
    onSettled: refreshAll,
  });

/** Leaves the item's whole plan. It does not wait for the refresh, since the open item is then gone. */
export const useLeaveItem = () =>
  useMutation({
    mutationFn: (itemId: string) => callRpc('leave_item', { p_item: itemId }),
    onSuccess: () => void refreshAll(),
  });
