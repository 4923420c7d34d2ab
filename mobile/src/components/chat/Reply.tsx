import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import type { ReplyRow } from '../../lib/chatRows';
import type { Entry } from '../../lib/shared';
import { queueChoice } from '../../stores/outbox';
import { themedStyles } from '../../theme';
import { EntryRow } from '../EntryRow';
import { Button, Chip, ChipGroup } from '../ui';
import { Bubble } from './Bubble';
import { ChangeCard } from './ChangeCard';

const FIRST_RESULTS = 5;

function Results({ messageId, entries }: { messageId: string; entries: Entry[] }) {
  const [showAll, setShowAll] = useRecyclingState(entries.length <= FIRST_RESULTS + 1, [messageId]);
  return (
    <>
      {(showAll ? entries : entries.slice(0, FIRST_RESULTS)).map((entry, index) => (
        <EntryRow key={index} entry={entry} withDay />
      ))}
      {!showAll && (
        <Button
          compact
          variant="plain"
          icon="chevron-down"
          label={`Show ${entries.length - FIRST_RESULTS} more`}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

/** The assistant's words, with whatever came with them. */
export const Reply = memo(function Reply({
  message,
  open,
  hasLastCard,
}: Pick<ReplyRow, 'message' | 'open' | 'hasLastCard'>) {
  const styles = useStyles();
  const { card, results = [], chips = [] } = message.actionJson ?? {};
  return (
    <>
      <Bubble side="reply" text={message.text} at={message.createdAt} />
      {(card || results.length > 0) && (
        <View style={styles.attached}>
          {card && <ChangeCard messageId={message.id} card={card} isLast={hasLastCard} />}
          <Results messageId={message.id} entries={results} />
        </View>
      )}
      {open && chips.length > 0 && (
        <ChipGroup>
          {chips.map((chip, index) => (
            <Chip key={index} label={chip} onPress={() => queueChoice(chip)} testID="chip" />
          ))}
        </ChipGroup>
      )}
    </>
  );
});

const useStyles = themedStyles(() => ({ attached: { width: '94%', maxWidth: 440, gap: 6 } }));
