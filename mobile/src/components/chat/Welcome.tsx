import { ScrollView } from 'react-native';
import { useProfile } from '../../api/profile';
import { themedStyles } from '../../theme';
import { Text } from '../ui';
import { Starters } from './Starters';

/** The empty chat. */
export function Welcome({ onSuggest }: { onSuggest: (text: string) => void }) {
  const styles = useStyles();
  const firstName = useProfile().data?.displayName.split(' ')[0];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="empty-chat"
    >
      <Text role="heading" variant="title" center>
        {firstName ? `What’s the plan, ${firstName}?` : 'What’s the plan?'}
      </Text>
      <Text color="supporting" center style={styles.lead}>
        Say it as you would to a friend, or start from one of these.
      </Text>
      <Starters onSuggest={onSuggest} />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.gutter },
  lead: { alignSelf: 'center', maxWidth: 260, marginBottom: space.md },
}));
