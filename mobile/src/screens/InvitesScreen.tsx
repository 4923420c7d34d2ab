import { useInvites } from '../api/invites';
import { InviteCard } from '../components/friends/InviteCard';
import { EmptyState, Page, QueryView, StaleNotice } from '../components/ui';

export function InvitesScreen() {
  const query = useInvites();
  return (
    <Page onRefresh={query.refetch} testID="invites-screen">
      <StaleNotice query={query} />
      <QueryView query={query} skeletonRows={2}>
        {(invites) =>
          invites.length === 0 ? (
            <EmptyState
              icon="mail-open-outline"
              title="No invites to answer"
              hint="When a friend invites you, it shows up here. To invite someone yourself, just say so in Chat."
            />
          ) : (
            invites.map((invite) => <InviteCard key={invite.itemId} invite={invite} />)
          )
        }
      </QueryView>
    </Page>
  );
}
