import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { Emblem } from '../Emblem';
import { Page, Text } from '../ui';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
  /** The other ways on, as plain buttons. */
  links: ReactNode;
}

/** The frame of every step before Chat. */
export function EntryPage({ title, lead, children, links }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Page header={<View style={{ height: insets.top }} />} contentStyle={styles.column}>
      <StatusBar style="auto" />
      <View style={styles.heading}>
        <Emblem size={72} />
        <Text role="heading" variant="title" center style={styles.title}>
          {title}
        </Text>
        <Text color="supporting" center style={styles.lead}>
          {lead}
        </Text>
      </View>
      {children}
      <View>{links}</View>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  column: { justifyContent: 'center', maxWidth: 420, gap: space.lg, padding: space.xl },
  heading: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
  title: { marginTop: space.md },
  lead: { alignSelf: 'stretch' },
}));
