import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Columns } from './Columns';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Once it has slid out of sight. */
  onHidden?: () => void;
  /** Asks before closing, so that nothing typed is lost by a stray tap. */
  unsaved?: boolean;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, onHidden, unsaved, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  if (asking && !(visible && unsaved)) setAsking(false);
  const requestClose = unsaved ? () => setAsking(true) : onClose;

  // Asked in the footer: iOS cannot dismiss a dialog and the sheet beneath it at once.
  const question = (
    <>
      <Text role="alert" variant="subheading" center>
        Discard your changes?
      </Text>
      <Columns>
        <Button compact variant="danger" label="Discard" onPress={onClose} />
        <Button compact label="Keep editing" onPress={() => setAsking(false)} />
      </Columns>
    </>
  );
  const bottom = asking ? question : footer;

  return (
    <Overlay visible={visible} label={title} place="bottom" onClose={requestClose} onHidden={onHidden}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.heading}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {bottom ? <View style={styles.footer}>{bottom}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
