import { useCallback, useMemo, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { useTranscript } from '../api/chat';
import { PermissionPrompts } from '../components/alerts/PermissionPrompts';
import { ChatBar } from '../components/chat/ChatBar';
import { Composer } from '../components/chat/Composer';
import { Conversation } from '../components/chat/Conversation';
import { Welcome } from '../components/chat/Welcome';
import { ZoneOffer } from '../components/chat/ZoneOffer';
import { ErrorState, KeyboardSafe, Skeleton } from '../components/ui';
import { chatRows } from '../lib/chatRows';
import { EMPTY_TRANSCRIPT } from '../lib/transcript';
import { useDevice } from '../stores/device';
import { setDraft, useOutbox } from '../stores/outbox';
import { themedStyles } from '../theme';

function Messages({ onSuggest }: { onSuggest: (text: string) => void }) {
  const styles = useStyles();
  const { data: transcript, isFetched, error, refetch } = useTranscript();
  const entries = useOutbox((outbox) => outbox.entries);
  const stalled = useOutbox((outbox) => outbox.stalled);
  const online = useDevice((device) => device.online);
  const rows = useMemo(
    () => chatRows(transcript ?? EMPTY_TRANSCRIPT, entries, stalled || !online),
    [transcript, entries, stalled, online],
  );

  if (rows.length > 0) {
    const olderBefore = transcript?.hasOlder ? transcript.messages[0]?.seq : undefined;
    return <Conversation rows={rows} olderBefore={olderBefore} onSuggest={onSuggest} />;
  }
  if (transcript) return <Welcome onSuggest={onSuggest} />;
  return (
    <View style={styles.standIn}>
      {isFetched ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton rows={3} />}
    </View>
  );
}

export function ChatScreen() {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const suggest = useCallback((text: string) => {
    setDraft(text);
    input.current?.focus();
  }, []);

  return (
    <View style={styles.screen} testID="chat">
      <ChatBar />
      <PermissionPrompts />
      <ZoneOffer />
      <KeyboardSafe>
        <Messages onSuggest={suggest} />
        <Composer ref={input} />
      </KeyboardSafe>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.chatPage },
  standIn: { flex: 1, justifyContent: 'center', overflow: 'hidden', padding: space.lg },
}));
