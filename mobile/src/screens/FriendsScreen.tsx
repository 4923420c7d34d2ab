import { useNavigation } from '@react-navigation/native';
import { refreshAll } from '../api/cache';
import { useFriends } from '../api/friends';
import { useInvites } from '../api/invites';
import { useProfile } from '../api/profile';
import { AddFriend } from '../components/friends/AddFriend';
import { FriendRows } from '../components/friends/FriendRows';
import { IncomingRequests, SentRequests } from '../components/friends/Requests';
import { Card, LargeHeader, Page, QueryView, Row, StaleNotice } from '../components/ui';
import { countOf } from '../lib/shared';

function InboxLink() {
  const navigation = useNavigation();
  const count = useInvites().data?.length ?? 0;
  return (
    <Card selected={count > 0}>
      <Row
        icon={count > 0 ? 'mail-unread' : 'mail-outline'}
        title="Invites"
        subtitle={count > 0 ? `${countOf(count, 'invite')} to answer` : 'Events that friends ask you to'}
        onPress={() => navigation.navigate('Invites')}
      />
    </Card>
  );
}

export function FriendsScreen() {
  const query = useFriends();
  const username = useProfile().data?.username;

  return (
    <Page
      header={<LargeHeader title="Friends" subtitle={username && `You are @${username}`} />}
      onRefresh={refreshAll}
      testID="friends-screen"
    >
      <StaleNotice query={query} />
      <InboxLink />
      <IncomingRequests people={query.data?.incoming ?? []} />
      <AddFriend />
      <QueryView query={query} skeletonRows={3}>
        {({ friends, outgoing }) => (
          <>
            <SentRequests people={outgoing} />
            <FriendRows friends={friends} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
