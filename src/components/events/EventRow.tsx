import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ticketDate, timeSpan } from '~/client/format/times';
import type { EventView } from '~/protocol/event';
import type { ShownStatus } from '~/protocol/event-rules';
import { can } from '~/protocol/permissions';
import { Icon } from '~/src/components/ui/Icon';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, space } from '~/src/styles/theme';

const STUB_WIDTH = 68;
const NOTCH = 12;

interface Props {
  event: EventView;
  status: ShownStatus;
  onPress: () => void;
}

/** A ticket: the date on its stub, then the title, time and host. */
export function EventRow({ event, status, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { month, day, year } = ticketDate(event.startsAt);
  const live = status === 'live';
  const host = can(event, 'event.run') ? t('home.youHost') : event.organizerName;
  return (
    <Tappable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.ticket, pressed && styles.pressed]}
    >
      <View style={[styles.stub, live && styles.liveStub]}>
        <Text variant="overline" tone={live ? 'house' : status === 'published' ? 'brass' : 'quiet'}>
          {month}
        </Text>
        <Text variant="heading" tone={live ? 'house' : 'text'}>
          {day}
        </Text>
        {year && (
          <Text variant="caption" tone={live ? 'house' : 'quiet'}>
            {year}
          </Text>
        )}
      </View>
      <View style={[styles.notch, { top: -NOTCH / 2 }]} />
      <View style={[styles.notch, { bottom: -NOTCH / 2 }]} />
      <View style={[shared.grow, styles.words]}>
        {status === 'cancelled' && (
          <Text variant="overline" tone="rose">
            {t('event.status.cancelled')}
          </Text>
        )}
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {host ? t('home.timeAndHost', { span: timeSpan(event), host }) : timeSpan(event)}
        </Text>
      </View>
      <Icon name="forward" tone="quiet" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ticket: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingEnd: space.md,
    overflow: 'hidden',
    borderRadius: radius.medium,
    backgroundColor: colors.seat,
  },
  pressed: { backgroundColor: colors.raised },
  stub: {
    minWidth: STUB_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
    backgroundColor: colors.raised,
  },
  liveStub: { backgroundColor: colors.spotlight },
  notch: {
    position: 'absolute',
    start: STUB_WIDTH - NOTCH / 2,
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    backgroundColor: colors.house,
  },
  words: { paddingVertical: space.md, paddingStart: space.lg, paddingEnd: space.sm, gap: 2 },
});
