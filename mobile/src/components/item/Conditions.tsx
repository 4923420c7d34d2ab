import { View } from 'react-native';
import { useDateStyle } from '../../hooks/useDateStyle';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { openRules } from '../../lib/item/conditionForm';
import { formatDayTime, type ConditionDetail, type ItemDetail } from '../../lib/shared';
import { themedStyles } from '../../theme';
import { Button, Row, Section, Text } from '../ui';
import { RULE_LOOKS } from './rules';

function ConditionCard({ condition, onPress }: { condition: ConditionDetail; onPress?: () => void }) {
  const styles = useStyles();
  const style = useDateStyle();
  const facts = [
    ['Next check', condition.nextCheck && formatDayTime(condition.nextCheck, style)],
    ['Outlook', condition.outlook],
    ['Last result', condition.lastResult],
  ].filter(([, value]) => value);

  return (
    <View style={styles.condition} testID="condition">
      <Row icon={RULE_LOOKS[condition.rule].icon} title={condition.text} onPress={onPress} />
      {facts.map(([name, value]) => (
        <View key={name} style={styles.fact}>
          <Text variant="caption" color="supporting" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Conditions({ detail, editor }: { detail: ItemDetail; editor: ItemEditor | null }) {
  const { item, conditions, upcoming } = detail;
  const canAdd = editor && upcoming.length > 0 && openRules(item, null).length > 0;
  if (conditions.length === 0 && !canAdd) return null;
  return (
    <Section title="Weather" icon="cloud-outline">
      {conditions.length === 0 && (
        <Text color="supporting">Brolly can check the forecast beforehand and tell you what to take.</Text>
      )}
      {conditions.map((condition) => (
        <ConditionCard
          key={condition.id}
          condition={condition}
          onPress={editor ? () => editor.open({ name: 'condition', condition }) : undefined}
        />
      ))}
      {canAdd && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Add weather check"
          onPress={() => editor.open({ name: 'condition', condition: null })}
        />
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  condition: {
    gap: space.xs,
    padding: space.md,
    paddingTop: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  fact: { flexDirection: 'row', gap: space.sm },
  name: { minWidth: 72 },
  value: { flex: 1 },
}));
