import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  icon?: IconName;
  /** A Badge at the end of the heading. */
  trailing?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A card with a heading. */
export function Section({ title, icon, trailing, children, testID }: Props) {
  const styles = useStyles();
  return (
    <Card testID={testID}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={18} color="accent" />}
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
