import { Fragment } from 'react';
import { errorText } from '../../api/client';
import { useAnswerFriendRequest, useRemoveFriend } from '../../api/friends';
import type { Person } from '../../lib/shared';
import { Badge, IconButton, Section, showToast } from '../ui';
import { AnswerButtons } from './AnswerButtons';
import { PersonRow } from './PersonRow';

export function IncomingRequests({ people }: { people: Person[] }) {
  const answer = useAnswerFriendRequest();
  if (people.length === 0) return null;
  return (
    <Section title="Friend requests" icon="hand-left-outline" testID="incoming-requests">
      {people.map((person) => (
        <Fragment key={person.id}>
          <PersonRow person={person} />
          <AnswerButtons
            subject={person.displayName}
            noLabel="Reject"
            confirmation={`You and ${person.displayName} are now friends.`}
            onAnswer={(accept) => answer.mutateAsync({ from: person.id, accept })}
          />
        </Fragment>
      ))}
    </Section>
  );
}

export function SentRequests({ people }: { people: Person[] }) {
  const remove = useRemoveFriend();
  if (people.length === 0) return null;
  const takeBack = ({ id }: Person) =>
    remove.mutate(id, { onError: (error) => showToast(errorText(error), 'danger') });
  return (
    <Section
      title="Sent requests"
      icon="paper-plane-outline"
      trailing={<Badge label="Pending" tone="warning" />}
      testID="sent-requests"
    >
      {people.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          trailing={
            <IconButton
              icon="close"
              label={`Cancel the request to ${person.displayName}`}
              disabled={remove.isPending}
              onPress={() => takeBack(person)}
            />
          }
        />
      ))}
    </Section>
  );
}
