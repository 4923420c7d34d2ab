import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { themedStyles } from '../../theme';
import { Card, Columns, IconButton, Row, type IconName } from '../ui';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  onRefuse: () => void;
  /** The answers, as compact buttons. */
  children: ReactNode;
  testID: string;
}

/** A first-run question above the chat. It steps aside for the keyboard, which leaves little room on a small phone. */
export function Question({ icon, title, text, onRefuse, children, testID }: Props) {
  const styles = useStyles();
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (typing) return null;
  return (
    <Card style={styles.card} aria-live="polite" testID={testID}>
      <Row
        icon={icon}
        title={title}
        subtitle={text}
        trailing={<IconButton icon="close" label="Not now" onPress={onRefuse} />}
      />
      <Columns>{children}</Columns>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.sm, margin: space.sm, marginBottom: 0, padding: space.md },
}));
