import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { zoneName } from '~/client/format/zone-name';
import type { Visit } from '~/client/visit';
import { type ChatMessage, EVENT_CHANNEL } from '~/protocol/chat';
import type { EventView } from '~/protocol/event';
import { Composer } from '~/src/components/chat/Composer';
import { MessageList } from '~/src/components/chat/MessageList';
import { ConfirmDialog } from '~/src/components/ui/Confirm';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Tabs } from '~/src/components/ui/Tabs';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useMe } from '~/src/hooks/account/useMe';
import { useAction } from '~/src/hooks/useAction';
import { useChat, useDraft, useUnread } from '~/src/hooks/venue/useChat';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';

export function ChatPanel({ event, visit }: { event: EventView; visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const selfId = useMe().id;
  const { zoneId } = useStore(visit.state);
  const { inZone, setInZone, channel, outbox, loadOlder } = useChat(visit);
  const [hiding, setHiding] = useState<ChatMessage | null>(null);
  const hide = useAction((id: string) => api.hideMessage(event.id, id));
  const zone = zoneName(event, zoneId) ?? '';
  const audience = inZone ? 'zone' : 'event';

  return (
    <View style={shared.fill}>
      <View style={styles.tabs}>
        <Tabs
          tabs={[
            { value: 'event', label: t('chat.everyone'), count: useUnread(visit, EVENT_CHANNEL) },
            { value: 'zone', label: zone, count: useUnread(visit, zoneId) },
          ]}
          value={audience}
          onChange={(value) => setInZone(value === 'zone')}
        />
        <ErrorNotice text={hide.error} />
      </View>
      <MessageList
        key={audience}
        channel={channel}
        outbox={outbox}
        selfId={selfId}
        hostId={event.ownerId}
        emptyText={t(`chat.emptyText.${audience}`, { zone })}
        onLoadOlder={loadOlder}
        onRetry={(id) => visit.chat.retry(id)}
        onDiscard={(id) => visit.chat.discard(id)}
        onHide={event.role === 'organizer' ? setHiding : null}
      />
      <DraftComposer visit={visit} placeholder={t(`chat.placeholder.${audience}`, { zone })} />
      {hiding && (
        <ConfirmDialog
          {...t('chat.questions.hide', { returnObjects: true })}
          onCancel={() => setHiding(null)}
          onConfirm={() => {
            hide.run(hiding.id);
            setHiding(null);
          }}
        />
      )}
    </View>
  );
}

/** Apart from the panel, so that typing does not redraw the list. */
function DraftComposer({ visit, placeholder }: { visit: Visit; placeholder: string }): ReactNode {
  return <Composer {...useDraft(visit)} placeholder={placeholder} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.edge, paddingBottom: space.xs, gap: space.sm },
});
