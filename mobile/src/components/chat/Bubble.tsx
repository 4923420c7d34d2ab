import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime, type Instant } from '../../lib/shared';
import { useDevice } from '../../stores/device';
import { themedStyles } from '../../theme';
import { Text } from '../ui';

export function SentTime({ at }: { at: Instant }) {
  const clock24 = useDevice((device) => device.clock24);
  return (
    <Text variant="tiny" color="supporting">
      {formatTime(format(at, 'HH:mm'), clock24)}
    </Text>
  );
}

interface Props {
  side: 'own' | 'reply';
  text: string;
  at: Instant;
  failed?: boolean;
  /** Follows the time. */
  mark?: ReactNode;
}

export function Bubble({ side, text, at, failed, mark }: Props) {
  const styles = useBubbleStyles();
  return (
    <View style={[styles.bubble, styles[side], failed && styles.failed]} testID={`${side}-bubble`}>
      <Text selectable style={styles.text} testID="words">
        {text}
      </Text>
      <View style={styles.stamp}>
        <SentTime at={at} />
        {mark}
      </View>
    </View>
  );
}

export const useBubbleStyles = themedStyles(({ colors, space, radius }) => ({
  // The time shares the line of a short message, and wraps beneath a long one.
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'flex-end',
    columnGap: space.sm,
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.ownBubble },
  reply: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: colors.replyBubble },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  text: { flexShrink: 1, maxWidth: '100%' },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
}));
