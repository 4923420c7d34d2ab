import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Card } from './Card';

/** Holds the place of a list while it loads. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.bars}>
            <View style={[styles.bar, styles.short]} />
            <View style={styles.bar} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, touch }) => ({
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  disc: { width: touch, height: touch, borderRadius: radius.pill, backgroundColor: colors.hairline },
  bars: { flex: 1, gap: space.sm },
  bar: { width: '80%', height: 12, borderRadius: radius.pill, backgroundColor: colors.hairline },
  short: { width: '40%' },
}));
