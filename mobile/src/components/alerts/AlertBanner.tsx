import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Delivery } from '../../api/alerts';
import { refreshAll } from '../../api/cache';
import { wasShownLocally } from '../../lib/notifications/local';
import type { Message } from '../../lib/shared';
import { openNotice } from '../../navigation/openNotice';
import { themedStyles } from '../../theme';
import { Icon, IconButton, Tappable, Text } from '../ui';
import { useNewLines } from './useNewLines';

const NEWS_SHOWN_MS = 6000;

/** The banner stands in for a notification, so it leaves out what the system announces itself. */
function needsBanner({ actionJson, createdAt }: Message, delivery?: Delivery): boolean {
  const notice = actionJson?.notice;
  if (!notice || notice.quiet || notice.about === 'new_chat' || delivery === 'push') return false;
  const isLocalAlert = delivery === 'local' && notice.about === 'alert' && Platform.OS !== 'web';
  return !(isLocalAlert && wasShownLocally(notice.itemId, Date.parse(createdAt)));
}

/** Drops in over any screen. An alert stays until it is opened or dismissed; other news leaves by itself. */
export function AlertBanner({ delivery }: { delivery?: Delivery }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [lines, setLines] = useState<Message[]>([]);
  const alert = lines.findLast(({ actionJson }) => actionJson?.notice?.about === 'alert');
  const shown = alert ?? lines.at(-1);

  useNewLines((arrived) => {
    void refreshAll();
    const raised = arrived.filter((line) => needsBanner(line, delivery));
    raised.forEach(({ text }) => AccessibilityInfo.announceForAccessibility(text));
    setLines((earlier) => [...earlier, ...raised]);
  });

  useEffect(() => {
    if (!shown || alert) return;
    const timer = setTimeout(() => setLines([]), NEWS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown, alert]);

  if (!shown) return null;
  const [heading, ...details] = shown.text.split('\n');
  const others = lines.length - 1;
  const open = () => {
    setLines([]);
    openNotice(others > 0 ? undefined : shown.actionJson?.notice);
  };

  return (
    <View style={[styles.frame, { top: insets.top }]}>
      <Animated.View
        entering={FadeInUp.duration(200)}
        role="alert"
        style={styles.banner}
        testID="alert-banner"
      >
        <Tappable onPress={open} style={styles.main}>
          <View style={styles.disc}>
            <Icon name="notifications" size={20} color="accent" />
          </View>
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={3}>
              {heading}
            </Text>
            {details.length > 0 && (
              <Text color="supporting" numberOfLines={4}>
                {details.join('\n')}
              </Text>
            )}
            {others > 0 && (
              <Text variant="captionStrong" color="accent">
                and {others} more in Chat
              </Text>
            )}
          </View>
        </Tappable>
        <IconButton icon="close" label="Dismiss alert" onPress={() => setLines([])} />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px -4px ${colors.scrim}`,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.tint },
  words: { flex: 1, gap: 2 },
}));
