import { View } from 'react-native';
import { queueChoice, useOutbox } from '../../stores/outbox';
import { themedStyles } from '../../theme';
import { Card, Icon, Text } from '../ui';

const STARTERS = [
  { icon: 'repeat', color: 'event', text: 'Guitar lesson every Tuesday at 5pm' },
  {
    icon: 'alarm-outline',
    color: 'reminder',
    text: 'Remind me to pay rent on the 1st of every month at 9am',
  },
  {
    icon: 'rainy-outline',
    color: 'shared',
    text: 'Football on Saturday at 10am, and check the weather an hour before',
  },
  { icon: 'help-circle-outline', color: 'accent', text: 'What can you do?' },
] as const;

const isOwnWriting = (draft: string) => draft.trim() !== '' && !STARTERS.some(({ text }) => text === draft);

/** A question is sent at once. A plan goes to the composer, for the user to make it their own. */
export function Starters({ onSuggest }: { onSuggest: (text: string) => void }) {
  const styles = useStyles();

  function choose(text: string): void {
    const { draft } = useOutbox.getState();
    if (text.endsWith('?')) queueChoice(text);
    else onSuggest(isOwnWriting(draft) ? `${draft}\n${text}` : text);
  }

  return (
    <View style={styles.list}>
      {STARTERS.map(({ icon, color, text }) => (
        <Card key={text} onPress={() => choose(text)} style={styles.starter} testID="starter">
          <Icon name={icon} color={color} />
          <Text style={styles.text}>{text}</Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  list: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: space.sm },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    backgroundColor: colors.replyBubble,
  },
  text: { flex: 1 },
}));
