// The rows of an action card: one for each plan or fact.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateStyle } from '../../hooks/useDateStyle';
import { MARK_LABELS } from '../../lib/entry';
import {
  dateOf,
  formatDay,
  formatDayTime,
  type DateStyle,
  type FactSummary,
  type LocalDateTime,
  type PlanSummary,
} from '../../lib/shared';
import { themedStyles, useTheme, type ColorName, type Tone } from '../../theme';
import { Badge, Icon, Tappable, Text, type IconName } from '../ui';

type Action = (PlanSummary | FactSummary)['action'] | 'undone';

const BADGES: Record<Action, { label: string; tone: Tone }> = {
  created: { label: 'Created', tone: 'success' },
  changed: { label: 'Changed', tone: 'info' },
  deleted: { label: 'Deleted', tone: 'danger' },
  invited: { label: 'Invite sent', tone: 'success' },
  remembered: { label: 'Saved', tone: 'success' },
  forgot: { label: 'Forgotten', tone: 'danger' },
  undone: { label: 'Undone', tone: 'neutral' },
};

interface FrameProps {
  action: Action;
  kind: string;
  icon: IconName;
  color: ColorName;
  onPress?: () => void;
  children: ReactNode;
}

function Frame({ action, kind, icon, color, onPress, children }: FrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = action === 'undone' ? 'faint' : color;
  const content = (
    <>
      <View style={styles.top}>
        <Icon name={icon} size={16} color={ink} />
        <Text variant="captionStrong" color="supporting" style={styles.grow}>
          {kind}
        </Text>
        <Badge {...BADGES[action]} />
        {onPress && <Icon name="chevron-forward" size={16} color="faint" />}
      </View>
      {children}
    </>
  );
  return (
    <View style={styles.frame}>
      <View style={[styles.stripe, { backgroundColor: colors[ink] }]} />
      {onPress ? (
        <Tappable onPress={onPress} style={styles.content}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </View>
  );
}

function Details({
  icon,
  lines,
  color = 'supporting',
}: {
  icon: IconName;
  lines: (string | null)[];
  color?: ColorName;
}) {
  const styles = useStyles();
  return lines.filter(Boolean).map((line, index) => (
    <View key={index} style={styles.detail}>
      <Icon name={icon} size={16} color="faint" />
      <Text variant={color === 'text' ? 'captionStrong' : 'caption'} color={color} style={styles.grow}>
        {line}
      </Text>
    </View>
  ));
}

/** Days alone, unless two fall on one day. */
function firstDatesText(dates: LocalDateTime[], style: DateStyle): string {
  const daysDiffer = new Set(dates.map(dateOf)).size === dates.length;
  return dates
    .map((date) => (daysDiffer ? formatDay(date, style.today) : formatDayTime(date, style)))
    .join(', ');
}

export function PlanLine({ plan, undone }: { plan: PlanSummary; undone: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const style = useDateStyle();
  const isGone = plan.action === (undone ? 'created' : 'deleted');
  const repeats = plan.firstDates.length > 0;

  return (
    <Frame
      action={undone ? 'undone' : plan.action}
      kind={MARK_LABELS[plan.kind]}
      icon={plan.kind === 'event' ? 'calendar' : 'alarm'}
      color={plan.action === 'invited' ? 'shared' : plan.kind}
      onPress={isGone ? undefined : () => navigation.navigate('ItemDetail', { itemId: plan.itemId })}
    >
      <Text variant="subheading" color={isGone ? 'supporting' : 'text'} style={isGone && styles.gone}>
        {plan.title}
      </Text>
      <Details
        icon={repeats ? 'repeat' : 'time-outline'}
        lines={plan.schedule}
        color={undone || isGone ? 'supporting' : 'text'}
      />
      <Details icon="calendar-outline" lines={[firstDatesText(plan.firstDates, style)]} />
      <Details icon="location-outline" lines={[plan.locationText]} />
      <Details icon="cloud-outline" lines={plan.weather} />
      <Details icon="people-outline" lines={[plan.guests.join(', ')]} />
      <Details icon="information-circle-outline" lines={plan.notes} />
    </Frame>
  );
}

export function FactLine({ fact, undone }: { fact: FactSummary; undone: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isGone = fact.action === (undone ? 'remembered' : 'forgot');
  return (
    <Frame
      action={undone ? 'undone' : fact.action}
      kind="Memory"
      icon="bookmark"
      color="accent"
      onPress={() => navigation.navigate('Memory')}
    >
      <Text variant="strong" color={isGone ? 'supporting' : 'text'} style={isGone && styles.gone}>
        {fact.text}
      </Text>
    </Frame>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  frame: { flexDirection: 'row', backgroundColor: colors.card },
  stripe: { width: 4 },
  content: { flex: 1, gap: 6, padding: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  grow: { flex: 1 },
  detail: { flexDirection: 'row', gap: 6 },
  gone: { textDecorationLine: 'line-through' },
}));
