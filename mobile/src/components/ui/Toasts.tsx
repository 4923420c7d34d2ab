import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 4000;
const ICONS = { info: 'information-circle', success: 'checkmark-circle', danger: 'alert-circle' } as const;

interface Content {
  text: string;
  tone: keyof typeof ICONS;
}

let latest: { content: Content; until: number } | null = null;

export function showToast(text: string, tone: Content['tone'] = 'info'): void {
  latest = { content: { text, tone }, until: Date.now() + SHOWN_MS };
  AccessibilityInfo.announceForAccessibility(text);
  resumeToast();
}

/** A toast goes with the modal that it was shown in, so it is shown again for the rest of its time. */
export function resumeToast(): void {
  if (!latest || latest.until <= Date.now()) return;
  Toast.show({ type: 'plain', props: latest.content, visibilityTime: latest.until - Date.now() });
}

function ToastCard({ text, tone }: Content) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.toast, tone === 'danger' && styles.danger]} testID="toast">
      <Icon name={ICONS[tone]} size={22} color="card" />
      <Text variant="strong" color="card" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  plain: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
};

/** Mounted once at the root, after the navigator. Toasts drop in beneath the header's buttons. */
export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} type="plain" topOffset={insets.top + 72} />;
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px -4px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  danger: { backgroundColor: colors.danger },
  text: { flexShrink: 1 },
}));
