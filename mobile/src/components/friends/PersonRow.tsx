import type { ReactNode } from 'react';
import type { Person } from '../../lib/shared';
import { Avatar, Row } from '../ui';

export function PersonRow({ person, trailing }: { person: Person; trailing?: ReactNode }) {
  const { displayName, username } = person;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={`@${username}`}
      trailing={trailing}
    />
  );
}
