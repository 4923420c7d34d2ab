import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme';
import { Button, type Action } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirm: Action & { danger?: boolean; busy?: boolean; disabled?: boolean };
  cancelLabel?: string;
  onClose: () => void;
  /** A field or a notice between the message and the buttons. */
  children?: ReactNode;
}

/** A question with one way forward and one way back. */
export function Dialog({
  visible,
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const { danger, ...button } = confirm;
  return (
    <Overlay visible={visible} label={title} place="centre" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="supporting">{message}</Text> : null}
          {children}
          <View style={styles.buttons}>
            <Button variant={danger ? 'danger' : 'primary'} {...button} />
            <Button variant="plain" label={cancelLabel} onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginBottom: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  buttons: { gap: space.xs, marginTop: space.sm },
}));
