import { View } from 'react-native';
import type { OwnRow } from '../../lib/chatRows';
import { deviceTimeZone } from '../../lib/device';
import { editMessage, removeMessage, retryMessage } from '../../stores/outbox';
import { themedStyles, type ColorName } from '../../theme';
import { Button, Icon, IconButton, Text, type IconName } from '../ui';
import { Bubble } from './Bubble';

const MARKS: Record<OwnRow['status'], { icon: IconName; ink: ColorName; word?: string }> = {
  sending: { icon: 'time-outline', ink: 'supporting' },
  waiting: { icon: 'time-outline', ink: 'supporting', word: 'waiting' },
  sent: { icon: 'checkmark', ink: 'supporting' },
  failed: { icon: 'alert-circle', ink: 'danger', word: 'failed' },
  held: { icon: 'pause-circle-outline', ink: 'supporting', word: 'on hold' },
};

function Mark({ status }: Pick<OwnRow, 'status'>) {
  const { icon, ink, word } = MARKS[status];
  if (!word) {
    return (
      <View accessible role="img" aria-label={status}>
        <Icon name={icon} size={14} color={ink} />
      </View>
    );
  }
  return (
    <>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="tiny" color={ink}>
        {word}
      </Text>
    </>
  );
}

export function OwnBubble({ row }: { row: OwnRow }) {
  const styles = useStyles();
  const { clientId, text, at, status, entry, stored } = row;
  // A message that failed on another device is known only from the server's copy.
  const request = () =>
    entry ?? { clientId, text, sentAt: new Date(at).toISOString(), timeZone: deviceTimeZone() };
  const needsUser = status === 'failed' || status === 'held';
  const canDiscard = !stored && (needsUser || status === 'waiting');
  const reason = status === 'held' ? 'Not sent, as an earlier message failed.' : entry?.reason;

  return (
    <>
      <View style={styles.line}>
        {canDiscard && (
          <IconButton
            icon="trash-outline"
            label="Discard this message"
            onPress={() => removeMessage(clientId)}
          />
        )}
        <Bubble side="own" text={text} at={at} failed={status === 'failed'} mark={<Mark status={status} />} />
      </View>
      {reason && status !== 'sent' ? (
        <Text role="alert" variant="caption" color={MARKS[status].ink} style={styles.reason}>
          {reason}
        </Text>
      ) : null}
      {needsUser && (
        <View style={styles.line}>
          <Button compact variant="plain" label="Edit" onPress={() => editMessage(request())} />
          <Button
            compact
            variant="secondary"
            icon={status === 'held' ? 'arrow-up' : 'refresh'}
            label={status === 'held' ? 'Send anyway' : 'Retry'}
            onPress={() => retryMessage(request())}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  reason: { alignSelf: 'flex-end', maxWidth: '88%', textAlign: 'right' },
}));
