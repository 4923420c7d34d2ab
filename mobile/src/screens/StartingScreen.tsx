import { Image, View } from 'react-native';
import { themedStyles } from '../theme';

/** Carries on the splash screen while the session and the cache are read. */
export function StartingScreen() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Opening Brolly" style={styles.screen}>
      <Image aria-hidden source={require('../../assets/splash-icon.png')} style={styles.mark} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.navy },
  mark: { width: 160, height: 160 },
}));
