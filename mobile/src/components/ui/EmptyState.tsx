import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <Text variant="subheading" center style={styles.words}>
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" color="supporting" center style={styles.words}>
          {hint}
        </Text>
      ) : null}
      {action && <Button compact style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  state: { alignItems: 'center', gap: space.sm, padding: space.gutter },
  disc: { padding: 14, marginBottom: space.xs, borderRadius: radius.pill, backgroundColor: colors.tint },
  words: { width: '100%', maxWidth: 280 },
  action: { marginTop: space.sm },
}));
