import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import MessageBubble from '@/components/chat/MessageBubble';
import MessageMenu from '@/components/chat/MessageMenu';
import EmptyState from '@/components/EmptyState';
import QueryFallback from '@/components/QueryFallback';
import {
  useMessageHistory,
  useReadMarker,
  useThreadRows,
} from '@/hooks/thread';
import { loadNextPage } from '@/hooks/usePagedQuery';
import { spacing } from '@/style/theme';
import type { ThreadMessage, ThreadRow } from '@/type/chat';
import type { Conversation } from '@contract/chat';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;
const INITIAL_ROW_COUNT = 16;

/** A new message scrolls into view only if the reader is near the bottom. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function MessageList({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const { owner, other } = conversation;
  const history = useMessageHistory(conversation);
  const rows = useThreadRows(conversation, history.items);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [menu, setMenu] = useState<{
    message: ThreadMessage;
    isOpen: boolean;
  }>();
  const onOpenMenu = useCallback(
    (message: ThreadMessage) => setMenu({ message, isOpen: true }),
    [],
  );
  const sendingId = rows[0]?.status === 'sending' ? rows[0].id : undefined;

  useReadMarker(conversation, history.items[0]?.id);
  useEffect(() => {
    if (sendingId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [sendingId]);

  if (!history.data) {
    return <QueryFallback query={history} />;
  }
  if (rows.length === 0) {
    const canWrite =
      conversation.viewerRole === 'member' && !conversation.pending;
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon={conversation.pending ? 'shield' : 'message-circle'}
          message={
            canWrite
              ? t('chat.thread.sayHello', { name: other.displayName })
              : t('chat.list.noMessages')
          }
        />
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label={t('chat.thread.history')}
        data={rows}
        renderItem={({ item }) => (
          <MessageBubble
            {...item}
            senderName={
              item.status === 'received' ? other.displayName : owner.displayName
            }
            onOpenMenu={onOpenMenu}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadNextPage(history)}
        onEndReachedThreshold={1}
        ListFooterComponent={
          history.hasNextPage ? (
            <QueryFallback
              query={{ ...history, refetch: history.fetchNextPage }}
              isCompact
            />
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {menu && (
        <MessageMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  // The list is inverted, so its bottom padding shows at the top.
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});

export default MessageList;
