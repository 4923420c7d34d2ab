import { View } from 'react-native';
import { useUndo } from '../../api/chat';
import { errorText } from '../../api/client';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { LIMITS, type ActionCard, type Instant } from '../../lib/shared';
import { useSession } from '../../stores/session';
import { themedStyles } from '../../theme';
import { Button, showToast, Text } from '../ui';
import { FactLine, PlanLine } from './CardLines';

function UndoBar({ messageId, until }: { messageId: string; until: Instant }) {
  const styles = useStyles();
  const clockOffsetMs = useSession((session) => session.clockOffsetMs);
  const seconds = Math.min(useSecondsUntil(Date.parse(until) - clockOffsetMs), LIMITS.undoSeconds);
  const undo = useUndo();
  if (seconds === 0 && !undo.isPending) return null;

  const start = () => undo.mutate(messageId, { onError: (error) => showToast(errorText(error), 'danger') });
  return (
    <View style={styles.undo}>
      <View style={styles.track}>
        <View style={[styles.left, { width: `${(100 * seconds) / LIMITS.undoSeconds}%` }]} />
      </View>
      <Text role="timer" variant="captionStrong" color="supporting" style={styles.seconds}>
        {seconds} s
      </Text>
      <Button compact variant="plain" icon="arrow-undo" label="Undo" busy={undo.isPending} onPress={start} />
    </View>
  );
}

interface Props {
  messageId: string;
  card: ActionCard;
  /** Only the last card can be undone. */
  isLast: boolean;
}

/** What one turn saved. */
export function ChangeCard({ messageId, card: { rows, undone, undoUntil }, isLast }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card} testID="action-card">
      {rows.map((row, index) =>
        'itemId' in row ? (
          <PlanLine key={index} plan={row} undone={undone} />
        ) : (
          <FactLine key={index} fact={row} undone={undone} />
        ),
      )}
      {isLast && !undone && <UndoBar key={messageId} messageId={messageId} until={undoUntil} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  // The outline shows through the gaps, as rules between the rows.
  card: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
  },
  undo: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, backgroundColor: colors.inset },
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.outline },
  left: { height: 4, borderRadius: radius.pill, backgroundColor: colors.accent },
  seconds: { minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
