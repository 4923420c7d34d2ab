import { useMutation, useQuery } from '@tanstack/react-query';
import type { Person } from '../lib/shared';
import { refreshAll } from './cache';
import { callRpc } from './client';

export interface FriendList {
  friends: Person[];
  /** They have asked the user. */
  incoming: Person[];
  /** The user has asked them. */
  outgoing: Person[];
}

export interface RequestResult {
  /** "now_friends" when the other had already asked. */
  outcome: 'requested' | 'already_requested' | 'already_friends' | 'now_friends';
  person: Person;
}

export const useFriends = () =>
  useQuery({ queryKey: ['friends'], queryFn: () => callRpc<FriendList>('list_friends') });

export const useRequestFriend = () =>
  useMutation({
    mutationFn: (username: string) => callRpc<RequestResult>('request_friend', { p_username: username }),
    onSuccess: refreshAll,
  });

export const useAnswerFriendRequest = () =>
  useMutation({
    mutationFn: ({ from, accept }: { from: string; accept: boolean }) =>
      callRpc('answer_friend_request', { p_from: from, p_accept: accept }),
    onSettled: refreshAll,
  });

/** Also takes back the user's own request. */
export const useRemoveFriend = () =>
  useMutation({
    mutationFn: (friendId: string) => callRpc('remove_friend', { p_friend: friendId }),
    onSettled: refreshAll,
  });
