import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Outgoing } from '~/client/chat/chat-log';
import { piecesOf } from '~/client/chat/links';
import { failureText } from '~/client/format/failure-text';
import { clockTime } from '~/client/format/times';
import type { ChatMessage } from '~/protocol/chat';
import { can } from '~/protocol/permissions';
import { Button, IconButton } from '~/src/components/ui/Button';
import { Icon } from '~/src/components/ui/Icon';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, space } from '~/src/styles/theme';
import { linkProps } from './linkProps';

const Bubble = ({ body, own }: { body: string; own: boolean }): ReactNode => (
  <View style={[styles.bubble, own && styles.ownBubble]}>
    <Text selectable testID="message" style={styles.body}>
      {piecesOf(body).map(({ text, isLink }, at) =>
        isLink ? (
          <Text key={at} tone="brass" style={styles.link} {...linkProps(text)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  </View>
);

interface MessageProps {
  message: ChatMessage;
  own: boolean;
  /** Null unless the user may hide this one. */
  onHide: ((message: ChatMessage) => void) | null;
}

export const MessageRow = memo(function MessageRow(props: MessageProps): ReactNode {
  const { message, own, onHide } = props;
  const fromHost = message.senderRole !== null && can({ role: message.senderRole }, 'event.run');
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
  /** The zone that it is for, if the user is no longer there. */
  otherZone: string | undefined;
  onRetry: () => void;
  onDiscard: () => void;
  onEdit: (() => void) | null;
}

export function OutgoingRow({
  outgoing,
  otherZone,
  onRetry,
  onDiscard,
  onEdit,
}: OutgoingProps): ReactNode {
  const { t } = useTranslation();
  const { body, failure } = outgoing;
  // Without an answer the message may have been stored, and an edited one would then be a second.
  const refused = failure !== null && failure.code !== 'network';
  const status = refused
    ? t('chat.failed.refused', { reason: failureText(failure) })
    : t(failure ? 'chat.failed.network' : 'chat.sending');
  return (
    <View style={[styles.row, styles.ownRow]}>
      {otherZone && <Text variant="label">{t('chat.writtenFor', { zone: otherZone })}</Text>}
      <View style={[styles.line, styles.ownLine]}>
        <Bubble body={body} own />
      </View>
      <Text
        aria-live="polite"
        variant="caption"
        tone={failure ? 'rose' : 'quiet'}
        style={styles.status}
      >
        {status}
      </Text>
      {failure && (
        <View style={[shared.wrap, styles.remedies]}>
          <Button compact kind="plain" label={t('chat.discard')} onPress={onDiscard} />
          {refused && onEdit && <Button compact label={t('chat.edit')} onPress={onEdit} />}
          {!otherZone && <Button compact label={t('common.retry')} onPress={onRetry} />}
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
  link: { textDecorationLine: 'underline' },
  status: { maxWidth: '100%' },
  remedies: { justifyContent: 'flex-end', maxWidth: '100%' },
});
