import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { type ChatMessage, type ChatRow, isQueuedMessage } from './chatRows';
import { HistoryStart } from './HistoryStart';
import { MessageActionSheet } from './MessageActionSheet';
import { MessageRow } from './MessageRow';
import { spacing } from '../../constants/theme';
import { loadNextPage, type PagedQuery } from '../../hooks/usePagedQuery';

// A new message scrolls into view only for a reader who is this close to the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const MOUNTED_VIEWPORT_COUNT = 7;
const INITIAL_ROW_COUNT = 16;

interface MessageListProps {
  rows: ChatRow[];
  query: PagedQuery<unknown>;
  counterpartyName: string;
}

/** A FlatList, because only an inverted list stays on the newest message as the keyboard moves. */
export function MessageList({ rows, query, counterpartyName }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatRow>>(null);
  // The message outlives `isVisible`, so the actions stay during the closing animation.
  const [sheet, setSheet] = useState<{ message: ChatMessage; isVisible: boolean }>();
  const openActions = useCallback(
    (message: ChatMessage) => setSheet({ message, isVisible: true }),
    [],
  );

  const [newestRow] = rows;
  const newestQueuedKey = newestRow && isQueuedMessage(newestRow.message) ? newestRow.key : null;
  useEffect(() => {
    if (newestQueuedKey) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newestQueuedKey]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={({ item: { key, ...row } }) => (
          <MessageRow
            key={key}
            {...row}
            counterpartyName={counterpartyName}
            onOpenActions={openActions}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListFooterComponent={<HistoryStart query={query} />}
      />
      {sheet && (
        <MessageActionSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
