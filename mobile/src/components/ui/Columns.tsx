import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** Fields or buttons side by side, in equal widths. */
export function Columns({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.column}>{child}</View> : null))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
}));
