import { useFriends } from '../api/friends';
import { useInvites } from '../api/invites';

/** How many invites and friend requests the user has yet to answer. */
export function useAwaitingAnswer(): number {
  const invites = useInvites().data ?? [];
  const requests = useFriends().data?.incoming ?? [];
  return invites.length + requests.length;
}
