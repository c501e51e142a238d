import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Outgoing } from '~/client/chat/chat-log';
import { clockTime } from '~/client/format/times';
import type { ChatMessage } from '~/protocol/chat';
import { Button, IconButton } from '~/src/components/ui/Button';
import { Icon } from '~/src/components/ui/Icon';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, space } from '~/src/styles/theme';

const Bubble = ({ body, own }: { body: string; own: boolean }): ReactNode => (
  <View style={[styles.bubble, own && styles.ownBubble]}>
    <Text selectable testID="message" style={styles.body}>
      {body}
    </Text>
  </View>
);

interface MessageProps {
  message: ChatMessage;
  own: boolean;
  fromHost: boolean;
  /** Only the host has it. */
  onHide: ((message: ChatMessage) => void) | null;
}

export const MessageRow = memo(function MessageRow(props: MessageProps): ReactNode {
  const { message, own, fromHost, onHide } = props;
  const { t } = useTranslation();
  const name = own ? t('chat.you') : (message.senderName ?? t('chat.deletedUser'));
  return (
    <View style={[styles.row, own && styles.ownRow]}>
      <View style={[shared.tightRow, styles.byline]}>
        <Text
          variant="label"
          tone={fromHost && !own ? 'brass' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="caption" tone="quiet">
          {clockTime(message.sentAt)}
        </Text>
        {own && (
          <View accessible role="img" aria-label={t('chat.sent')}>
            <Icon name="check" tone="mint" size={14} />
          </View>
        )}
      </View>
      <View style={[styles.line, own && styles.ownLine]}>
        <Bubble body={message.body} own={own} />
        {onHide && (
          <IconButton
            icon="hide"
            tone="line"
            label={t('chat.hide', { name })}
            onPress={() => onHide(message)}
          />
        )}
      </View>
    </View>
  );
});

interface OutgoingProps {
  outgoing: Outgoing;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutgoingRow({ outgoing, onRetry, onDiscard }: OutgoingProps): ReactNode {
  const { t } = useTranslation();
  const { body, failure } = outgoing;
  const cause = failure === 'network' || failure === 'rate_limited' ? failure : 'other';
  return (
    <View style={[styles.row, styles.ownRow]}>
      <Text aria-live="polite" variant="caption" tone={failure ? 'rose' : 'quiet'}>
        {t(failure ? `chat.failed.${cause}` : 'chat.sending')}
      </Text>
      <View style={[styles.line, styles.ownLine]}>
        <Bubble body={body} own />
      </View>
      {failure && (
        <View style={shared.tightRow}>
          <Button compact kind="plain" label={t('chat.discard')} onPress={onDiscard} />
          <Button compact label={t('common.retry')} onPress={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 2, paddingVertical: 6 },
  ownRow: { alignItems: 'flex-end' },
  byline: { maxWidth: '100%', paddingHorizontal: space.xs },
  name: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '92%' },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
    borderTopStartRadius: space.xs,
    backgroundColor: colors.seat,
  },
  ownBubble: {
    borderTopStartRadius: radius.medium,
    borderTopEndRadius: space.xs,
    backgroundColor: colors.raised,
  },
  body: { textAlign: 'auto' },
});
