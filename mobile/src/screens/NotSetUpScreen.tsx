import { View } from 'react-native';
import { Emblem } from '../components/Emblem';
import { Card } from '../components/ui/Card';
import { Text } from '../components/ui/Text';
import { missingSettings } from '../lib/settings';
import { themedStyles } from '../theme';

/** Shown by a build that was made without its Supabase settings. */
export function NotSetUpScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Emblem size={64} />
      <Text role="heading" variant="title" center>
        Brolly isn’t set up yet
      </Text>
      <Text color="supporting" center>
        This build was made without:
      </Text>
      <Card>
        {missingSettings.map((name) => (
          <Text key={name} variant="captionStrong" selectable>
            {name}
          </Text>
        ))}
      </Card>
      <Text color="supporting" center>
        Set your Supabase project’s URL and publishable key, then build again.
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.page,
  },
}));
