import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { audienceOf } from '~/client/chat/drafts';
import { chatPart } from '~/client/chat/part';
import { zoneName } from '~/client/format/zone-name';
import { type ChatMessage, EVENT_CHANNEL, mayHide } from '~/protocol/chat';
import { can } from '~/protocol/permissions';
import { Composer } from '~/src/components/chat/Composer';
import { MessageList } from '~/src/components/chat/MessageList';
import { MessageRow, OutgoingRow } from '~/src/components/chat/MessageRows';
import { LARGEST_COUNT } from '~/src/components/ui/Badge';
import { Button } from '~/src/components/ui/Button';
import { ConfirmDialog } from '~/src/components/ui/Confirm';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { Panel } from '~/src/components/ui/Panel';
import { Tabs } from '~/src/components/ui/Tabs';
import { Text } from '~/src/components/ui/Text';
import { Dismissible } from '~/src/components/venue/VenueNotices';
import { useAction } from '~/src/hooks/useAction';
import { useChannel, useDraft, useUnread, useZoneChannel } from '~/src/hooks/venue/useChat';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { HudRow, RowPanelProps, RowProps } from '~/src/types/hud';

export const chatRow: HudRow = {
  place: 'dock',
  part: chatPart,
  useControl({ event, visit, open }) {
    const { t } = useTranslation();
    const count = useUnread(visit, EVENT_CHANNEL) + useUnread(visit, useZoneChannel(event, visit));
    const unread =
      count > LARGEST_COUNT
        ? t('chat.manyUnread', { count: LARGEST_COUNT })
        : t('chat.unread', { count });
    return {
      icon: 'chat',
      caption: t('chat.title'),
      label: count > 0 ? unread : undefined,
      count,
      onPress: open,
    };
  },
  Panel: ChatPanel,
  Notices: SilencedNotice,
};

const useMaySend = ({ state }: RowProps['visit']): boolean =>
  useStore(state, ({ standing }) => can(standing, 'chat.send'));

function SilencedNotice({ visit }: RowProps): ReactNode {
  const { t } = useTranslation();
  if (useMaySend(visit)) return null;
  return <Dismissible icon="chat" {...t('chat.silenced', { returnObjects: true })} />;
}

function ChatPanel({ event, visit, frame }: RowPanelProps): ReactNode {
  const { t } = useTranslation();
  const { drafts } = visit.get(chatPart);
  const audience = useStore(drafts, ({ open }) => open);
  const zoneId = useZoneChannel(event, visit);
  const shown = { event, visit, name: audience === 'zone' ? zoneId : EVENT_CHANNEL };
  return (
    <Panel {...frame} tall title={t('chat.title')}>
      <View style={styles.top}>
        <Tabs
          tabs={[
            { value: 'event', label: t('chat.everyone'), count: useUnread(visit, EVENT_CHANNEL) },
            {
              value: 'zone',
              label: zoneName(event, zoneId) ?? '',
              count: useUnread(visit, zoneId),
            },
          ]}
          value={audience}
          onChange={(open) => drafts.setState({ open })}
        />
        {audience === 'zone' && (
          <Text variant="caption" tone="quiet" center>
            {t('chat.notPrivate')}
          </Text>
        )}
      </View>
      <Messages key={shown.name} {...shown} />
      <DraftComposer {...shown} />
    </Panel>
  );
}

interface ChannelProps extends Pick<RowProps, 'event' | 'visit'> {
  name: string;
}

function Messages({ event, visit, name }: ChannelProps): ReactNode {
  const { t } = useTranslation();
  const chat = visit.get(chatPart);
  const { userId, api } = visit;
  const role = useStore(visit.state, ({ standing }) => standing.role);
  const [seesNewest, setSeesNewest] = useState(true);
  const { channel, outbox, takeBack } = useChannel(chat, name, seesNewest);
  const [hiding, setHiding] = useState<ChatMessage | null>(null);
  const hide = useAction((id: string) => api.hideMessage(event.id, id));
  return (
    <View style={shared.fill}>
      <View style={styles.top}>
        <ErrorNotice text={hide.error} />
      </View>
      <MessageList
        channel={channel}
        outbox={outbox}
        emptyText={t(`chat.emptyText.${audienceOf(name)}`, { zone: zoneName(event, name) })}
        onLoadOlder={() => void chat.log.loadOlder(name)}
        onSeesNewest={setSeesNewest}
        drawMessage={(message) => (
          <MessageRow
            message={message}
            own={message.senderId === userId}
            onHide={mayHide({ userId, role }, message) ? setHiding : null}
          />
        )}
        drawOutgoing={(outgoing) => (
          <OutgoingRow
            outgoing={outgoing}
            otherZone={outgoing.channel === name ? undefined : zoneName(event, outgoing.channel)}
            onRetry={() => chat.log.retry(outgoing.id)}
            onDiscard={() => chat.log.discard(outgoing.id)}
            onEdit={takeBack && (() => takeBack(outgoing))}
          />
        )}
      />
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

/** Apart from the list, so that typing does not redraw that. */
function DraftComposer({ event, visit, name }: ChannelProps): ReactNode {
  const { t } = useTranslation();
  const { draft, readdress, ...writing } = useDraft(visit.get(chatPart), name);
  const zones = { written: zoneName(event, draft.channel), zone: zoneName(event, name) };
  if (!useMaySend(visit)) {
    return (
      <View style={styles.silenced}>
        <Notice icon="chat" {...t('chat.silenced', { returnObjects: true })} />
      </View>
    );
  }
  return (
    <Composer
      {...writing}
      text={draft.text}
      placeholder={t(`chat.placeholder.${audienceOf(name)}`)}
    >
      {draft.channel !== name && (
        <Notice text={t('chat.stranded.text', zones)}>
          <Button compact label={t('chat.stranded.readdress')} onPress={readdress} />
        </Notice>
      )}
    </Composer>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.edge, paddingBottom: 2, gap: space.sm },
  silenced: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
