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
      <View style={styles.words}>
        <Text variant="strong">{fact.text}</Text>
        <Text variant="caption" color="supporting">
          {SOURCES[fact.source]} · {format(fact.createdAt, 'd MMM yyyy')}
        </Text>
      </View>
      <IconButton icon="create-outline" label={`Edit “${fact.text}”`} onPress={() => onEdit(fact)} />
      <IconButton icon="trash-outline" label={`Delete “${fact.text}”`} onPress={() => onDelete(fact)} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, paddingRight: space.xs },
  words: { flex: 1, gap: space.xs },
}));
