import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Channel, Outgoing } from '~/client/chat/chat-log';
import type { ChatMessage } from '~/protocol/chat';
import { LARGEST_COUNT } from '~/src/components/ui/Badge';
import { Button } from '~/src/components/ui/Button';
import { Notice } from '~/src/components/ui/Notice';
import { EmptyState, Loading } from '~/src/components/ui/States';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';

/** Scrolled up by no more than this, the list follows the newest message. */
const FOLLOWS_WITHIN = 80;

interface Props {
  channel: Channel;
  outbox: readonly Outgoing[];
  emptyText: string;
  drawMessage: (message: ChatMessage) => ReactElement;
  drawOutgoing: (outgoing: Outgoing) => ReactElement;
  onLoadOlder: () => void;
  onSeesNewest: (seesNewest: boolean) => void;
}

export function MessageList(props: Props): ReactNode {
  const { channel, outbox, emptyText, drawMessage, drawOutgoing, onLoadOlder, onSeesNewest } =
    props;
  const { t } = useTranslation();
  const { messages, history, unread } = channel;
  const list = useRef<FlatList<ChatMessage | Outgoing>>(null);
  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const rows = [...[...outbox].reverse(), ...messages];

  // Whoever sends while scrolled up is taken to their message, to see whether it went.
  const sending = outbox.filter(({ failure }) => !failure).at(-1)?.id;
  const unsent = outbox.length;
  useEffect(() => {
    if (unsent > 0 || sending) showNewest();
  }, [sending, unsent]);

  if (rows.length === 0 && history === 'ready') {
    return (
      <View style={styles.empty} onLayout={() => onSeesNewest(true)}>
        <EmptyState title={t('chat.empty')} text={emptyText} />
      </View>
    );
  }

  const failed = (
    <Notice tone="rose" text={t('chat.historyFailed')}>
      <Button compact label={t('common.retry')} onPress={onLoadOlder} />
    </Notice>
  );
  const news =
    unread > LARGEST_COUNT
      ? t('chat.manyNews', { count: LARGEST_COUNT })
      : t('chat.news', { count: unread });
  return (
    <View style={shared.fill}>
      <FlatList
        ref={list}
        inverted
        role="log"
        // Older pages would otherwise be read out as if they had just arrived.
        aria-live="off"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => ('seq' in item ? drawMessage(item) : drawOutgoing(item))}
        ListFooterComponent={
          history === 'failed' ? failed : history === 'loading' ? <Loading /> : undefined
        }
        onEndReached={() => history === 'ready' && onLoadOlder()}
        onScroll={({ nativeEvent }) => onSeesNewest(nativeEvent.contentOffset.y <= FOLLOWS_WITHIN)}
        initialNumToRender={12}
        windowSize={7}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOWS_WITHIN,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <View aria-live="polite" style={[styles.news, shared.passThrough]}>
        {unread > 0 && <Button compact kind="main" icon="down" label={news} onPress={showNewest} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It gives way to the keyboard, so that the composer stays in sight.
  empty: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  list: { paddingHorizontal: space.edge, paddingVertical: space.sm },
  news: {
    position: 'absolute',
    bottom: space.sm,
    start: space.edge,
    end: space.edge,
    alignItems: 'center',
  },
});
