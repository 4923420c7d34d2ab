import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** In place of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** A Badge or buttons. They stand outside the tappable part, and replace its chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** With onPress, makes the row one of several choices. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** One line of a Card, a Section or a Sheet, which give it its side padding. */
export function Row(props: Props) {
  const { title, subtitle, icon, leading, trailing, onPress, selected, danger, disabled, testID } = props;
  const styles = useStyles();
  const isChoice = selected !== undefined;
  const content = (
    <>
      {icon ? <Icon name={icon} color={danger ? 'danger' : 'accent'} /> : leading}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="supporting">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Tappable
          role={isChoice ? 'radio' : 'button'}
          aria-checked={selected}
          onPress={onPress}
          disabled={disabled}
          style={styles.main}
        >
          {content}
          {selected && <Icon name="checkmark-circle" size={22} color="accent" />}
          {!isChoice && !trailing && !danger && <Icon name="chevron-forward" size={18} color="faint" />}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ space, touch }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch },
  words: { flex: 1, gap: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
