import { format } from 'date-fns/format';
import { View } from 'react-native';
import type { Fact } from '../../lib/shared';
import { themedStyles } from '../../theme';
import { Card, IconButton, Text } from '../ui';

const SOURCES = { chat: 'From chat', manual: 'Added by you' };

interface Props {
  fact: Fact;
  onEdit: (fact: Fact) => void;
  onDelete: (fact: Fact) => void;
}

export function FactCard({ fact, onEdit, onDelete }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card} testID="fact">
      <Text variant="strong" style={styles.text}>
        {fact.text}
      </Text>
      <View style={styles.footer}>
        <Text variant="caption" color="supporting" style={styles.origin}>
          {SOURCES[fact.source]} · {format(fact.createdAt, 'd MMM yyyy')}
        </Text>
        <IconButton icon="create-outline" label={`Edit “${fact.text}”`} onPress={() => onEdit(fact)} />
        <IconButton icon="trash-outline" label={`Delete “${fact.text}”`} onPress={() => onDelete(fact)} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // The buttons bring their own margin.
  card: { gap: 0, paddingRight: space.xs, paddingBottom: space.xs },
  text: { paddingRight: space.md },
  footer: { flexDirection: 'row', alignItems: 'center' },
  origin: { flex: 1 },
}));
