import { View } from 'react-native';
import { themedStyles, TONES, useTheme, type Tone } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

/** A banner that stays for as long as what it says is true. */
export function Notice({
  text,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  onDismiss,
  testID,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]} testID={testID}>
      <Icon name={icon} size={18} color={ink} />
      <Text role={tone === 'danger' ? 'alert' : 'status'} variant="caption" color={ink} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={ink} center style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, touch }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  text: { flex: 1, padding: space.sm },
  action: { justifyContent: 'center', minWidth: touch, maxWidth: '40%', paddingHorizontal: space.sm },
  link: { textDecorationLine: 'underline' },
}));
