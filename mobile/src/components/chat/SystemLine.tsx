import { memo } from 'react';
import { View } from 'react-native';
import type { Message } from '../../lib/shared';
import { openerOf } from '../../navigation/openNotice';
import { themedStyles } from '../../theme';
import { Icon, Tappable, Text } from '../ui';
import { SentTime } from './Bubble';

const LOOKS = {
  alert: { name: 'notifications', color: 'reminder' },
  invite: { name: 'mail', color: 'shared' },
  friend: { name: 'person-add', color: 'accent' },
  change: { name: 'information-circle', color: 'event' },
} as const;

/** An alert, news of a friend or a shared plan, or the start of a new chat. */
export const SystemLine = memo(function SystemLine({ message }: { message: Message }) {
  const styles = useStyles();
  const notice = message.actionJson?.notice;
  const about = notice?.about ?? 'change';
  const open = openerOf(notice);

  if (about === 'new_chat') {
    return (
      <View style={styles.break} testID="chat-break">
        <View style={styles.rule} />
        <Text variant="captionStrong" color="supporting" center style={styles.breakText}>
          {message.text}
        </Text>
        <View style={styles.rule} />
      </View>
    );
  }

  const Frame = open ? Tappable : View;
  return (
    <Frame onPress={open} style={styles.line} testID="notice-line">
      <Icon size={18} {...LOOKS[about]} />
      <View style={styles.words}>
        <Text variant="caption">{message.text}</Text>
        <SentTime at={message.createdAt} />
      </View>
      {open && <Icon name="chevron-forward" size={16} color="faint" />}
    </Frame>
  );
});

const useStyles = themedStyles(({ colors, space, radius }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 10,
    width: '90%',
    maxWidth: 420,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  words: { flex: 1, gap: 2 },
  break: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  breakText: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
