import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useOlderMessages } from '../../api/chat';
import type { ChatRow } from '../../lib/chatRows';
import { themedStyles, useTheme } from '../../theme';
import { Button, IconButton } from '../ui';
import { DayDivider } from './DayDivider';
import { OwnBubble } from './OwnBubble';
import { Reply } from './Reply';
import { Starters } from './Starters';
import { SystemLine } from './SystemLine';
import { TypingDots } from './TypingDots';
import { useFollowBottom } from './useFollowBottom';

interface Props {
  rows: ChatRow[];
  /** The seq before which there are more messages to load. */
  olderBefore: number | undefined;
  onSuggest: (text: string) => void;
}

const keyOf = (row: ChatRow) => row.key;
const typeOf = (row: ChatRow) => row.type;

function contentOf(row: ChatRow, onSuggest: Props['onSuggest']) {
  switch (row.type) {
    case 'own':
      return <OwnBubble row={row} />;
    case 'reply':
      return <Reply message={row.message} open={row.open} hasLastCard={row.hasLastCard} />;
    case 'system':
      return <SystemLine message={row.message} />;
    case 'typing':
      return <TypingDots />;
    case 'starters':
      return <Starters onSuggest={onSuggest} />;
  }
}

/** Shown while the user reads further up. It says so when something arrives meanwhile. */
function BackToLatest({ latestKey, onPress }: { latestKey?: string; onPress: () => void }) {
  const styles = useStyles();
  const [seenKey] = useState(latestKey);
  return (
    <View style={styles.floating}>
      {latestKey === seenKey ? (
        <IconButton
          variant="primary"
          icon="chevron-down"
          label="Go to the latest message"
          onPress={onPress}
        />
      ) : (
        <Button compact icon="arrow-down" label="New message" onPress={onPress} />
      )}
    </View>
  );
}

export function Conversation({ rows, olderBefore, onSuggest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const { isAway, goToBottom, keepUp, onScroll } = useFollowBottom(list);
  const older = useOlderMessages();

  const loadOlder = () => {
    if (olderBefore !== undefined && !older.isPending) older.mutate(olderBefore);
  };

  const drawRow = useCallback(
    ({ item }: { item: ChatRow }) => (
      <View style={styles.row} testID={item.key}>
        {item.day ? <DayDivider date={item.day} /> : null}
        {contentOf(item, onSuggest)}
      </View>
    ),
    [styles, onSuggest],
  );

  const olderSign = (
    <View style={styles.older}>
      {older.isPending ? (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.faint} />
      ) : (
        <Button
          compact
          variant="plain"
          label={older.isError ? 'Couldn’t load more. Try again' : 'Earlier messages'}
          onPress={loadOlder}
        />
      )}
    </View>
  );

  return (
    <View style={styles.frame} onLayout={keepUp}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={drawRow}
        ListHeaderComponent={olderBefore === undefined ? null : olderSign}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        onContentSizeChange={keepUp}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ web: 'none', default: 'on-drag' })}
        testID="conversation"
      />
      {isAway && <BackToLatest latestKey={rows.at(-1)?.key} onPress={goToBottom} />}
    </View>
  );
}

const useStyles = themedStyles(({ space, touch }) => ({
  frame: { flex: 1 },
  content: { paddingBottom: space.sm },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 720,
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  older: { alignItems: 'center', justifyContent: 'center', height: touch + space.sm },
  floating: { position: 'absolute', right: 10, bottom: space.md },
}));
