import type { Ref } from 'react';
import { TextInput, View } from 'react-native';
import { LIMITS, messageText } from '../../lib/shared';
import { queueMessage, setDraft, useOutbox } from '../../stores/outbox';
import { themedStyles, useTheme } from '../../theme';
import { IconButton, Text } from '../ui';
import { growWithText, sendKeyProps } from './composerKeys';

const COUNT_FROM = LIMITS.messageLength - 200;

const grouped = (count: number) => count.toLocaleString('en');

/** Reads the store, not a prop, so that a double tap sends once. */
function sendDraft(): void {
  const text = messageText.safeParse(useOutbox.getState().draft);
  if (!text.success) return;
  queueMessage(text.data);
  setDraft('');
}

export function Composer({ ref }: { ref: Ref<TextInput> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const draft = useOutbox((outbox) => outbox.draft);
  // There is no maxLength, which would cut a pasted message short without a word.
  const { length } = draft.trim();
  const tooLong = length > LIMITS.messageLength;

  return (
    <View style={styles.bar}>
      {length >= COUNT_FROM && (
        <Text
          role={tooLong ? 'alert' : undefined}
          variant="captionStrong"
          color={tooLong ? 'danger' : 'supporting'}
          style={styles.counter}
          testID="counter"
        >
          {tooLong && 'Too long to send · '}
          {grouped(length)} / {grouped(LIMITS.messageLength)}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          ref={ref}
          aria-label="Message"
          placeholder="Message Brolly"
          placeholderTextColor={colors.faint}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={[styles.field, growWithText, tooLong && styles.invalid]}
          {...sendKeyProps(sendDraft)}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={length === 0 || tooLong}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, touch }) => ({
  bar: {
    gap: 6,
    padding: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.composer,
  },
  counter: { alignSelf: 'flex-end', fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    minHeight: touch,
    maxHeight: 126,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
    lineHeight: 21,
  },
  invalid: { borderColor: colors.danger },
}));
