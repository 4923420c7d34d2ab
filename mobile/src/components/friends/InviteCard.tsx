import { View } from 'react-native';
import { useAnswerInvite } from '../../api/invites';
import { useDateStyle } from '../../hooks/useDateStyle';
import { formatDayTime, formatMinutes, type DateStyle, type Invitation } from '../../lib/shared';
import { themedStyles } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';
import { AnswerButtons } from './AnswerButtons';

function Detail({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="faint" />
      <Text color="supporting" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

/** Null where the schedule line already gives the date on the guest's own clock. */
function nextDateText(next: Invitation['next'], style: DateStyle): string | null {
  if (!next?.repeats && !next?.elsewhere) return null;
  const when = formatDayTime(next.local, style) + (next.elsewhere ? ' your time' : '');
  return next.repeats ? `Next: ${when}` : when;
}

export function InviteCard({ invite }: { invite: Invitation }) {
  const { itemId, title, host, schedule, next, locationText } = invite;
  const styles = useStyles();
  const nextDate = nextDateText(next, useDateStyle());
  const answer = useAnswerInvite();

  return (
    <Card testID="invite">
      <View style={styles.line}>
        <View style={styles.rail} />
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="supporting">
            From {host.displayName} (@{host.username})
          </Text>
        </View>
      </View>
      <View style={styles.details}>
        <Detail icon={next?.repeats ? 'repeat' : 'calendar-outline'} text={schedule.join('\n')} />
        {nextDate ? <Detail icon="time-outline" text={nextDate} /> : null}
        {next?.durationMin ? (
          <Detail icon="hourglass-outline" text={formatMinutes(next.durationMin)} />
        ) : null}
        {locationText ? <Detail icon="location-outline" text={locationText} /> : null}
      </View>
      <AnswerButtons
        subject={title}
        noLabel="Decline"
        confirmation={`“${title}” is in your calendar.`}
        onAnswer={(accept) => answer.mutateAsync({ itemId, accept })}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  // Centred on the icons beneath it.
  rail: { width: 4, marginHorizontal: 7, borderRadius: radius.pill, backgroundColor: colors.shared },
  details: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
}));
