import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Channel, Outgoing } from '~/client/chat/chat-log';
import type { ChatMessage } from '~/protocol/chat';
import { Button } from '~/src/components/ui/Button';
import { Notice } from '~/src/components/ui/Notice';
import { EmptyState, Loading } from '~/src/components/ui/States';
import { space } from '~/src/styles/theme';
import { MessageRow, OutgoingRow } from './MessageRows';

interface Props {
  channel: Channel;
  outbox: readonly Outgoing[];
  selfId: string;
  hostId: string | null;
  emptyText: string;
  onLoadOlder: () => void;
  onRetry: (id: string) => void;
  onDiscard: (id: string) => void;
  onHide: ((message: ChatMessage) => void) | null;
}

export function MessageList(props: Props): ReactNode {
  const { channel, outbox, selfId, hostId, emptyText, onLoadOlder, onRetry, onDiscard } = props;
  const { t } = useTranslation();
  const { messages, history } = channel;
  const rows = [...[...outbox].reverse(), ...messages];
  if (rows.length === 0 && history === 'ready') {
    return (
      <View style={styles.empty}>
        <EmptyState title={t('chat.empty')} text={emptyText} />
      </View>
    );
  }

  const failed = (
    <Notice tone="rose" text={t('chat.historyFailed')}>
      <Button compact label={t('common.retry')} onPress={onLoadOlder} />
    </Notice>
  );
  return (
    <FlatList
      inverted
      role="log"
      // Older pages would otherwise be read out as if they had just arrived.
      aria-live="off"
      aria-label={t('chat.messages')}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) =>
        'seq' in item ? (
          <MessageRow
            message={item}
            own={item.senderId === selfId}
            fromHost={item.senderId !== null && item.senderId === hostId}
            onHide={props.onHide}
          />
        ) : (
          <OutgoingRow
            outgoing={item}
            onRetry={() => onRetry(item.id)}
            onDiscard={() => onDiscard(item.id)}
          />
        )
      }
      ListFooterComponent={
        history === 'failed' ? failed : history === 'loading' ? <Loading /> : undefined
      }
      onEndReached={() => history === 'ready' && onLoadOlder()}
      initialNumToRender={12}
      windowSize={7}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // It gives way to the keyboard, so that the composer stays in sight.
  empty: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  list: { paddingHorizontal: space.edge, paddingVertical: space.sm },
});
