import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../theme';
import { KeyboardSafe } from './KeyboardSafe';

interface Props {
  /** Stays in place while the rest scrolls. */
  header?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

/** A screen's body: it scrolls, and stays clear of the keyboard and the home bar. */
export function Page({ header, onRefresh, contentStyle, children, testID }: Props) {
  const styles = useStyles();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    <View style={styles.page} testID={testID}>
      {header}
      <KeyboardSafe>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }, contentStyle]}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.faint} />
            )
          }
        >
          {children}
        </ScrollView>
      </KeyboardSafe>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    gap: space.md,
    padding: space.lg,
  },
}));
