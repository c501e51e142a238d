import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf, startInEventZone, timeSpan } from '~/client/format/times';
import type { EventView } from '~/protocol/event';
import type { ShownStatus } from '~/protocol/event-rules';
import { Tag } from '~/src/components/ui/Badge';
import { Spotlight } from '~/src/components/ui/Spotlight';
import { Heading, Text } from '~/src/components/ui/Text';
import { useIsWide } from '~/src/hooks/useIsWide';
import { colors, radius, space } from '~/src/styles/theme';

export type Billing = Pick<
  EventView,
  'title' | 'type' | 'startsAt' | 'endsAt' | 'timeZone' | 'organizerName'
>;

const STATUS_TONES = {
  draft: 'quiet',
  published: 'mint',
  live: 'spotlight',
  ended: 'quiet',
  cancelled: 'rose',
} as const;

export function StatusTag({ status }: { status: ShownStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`event.status.${status}`)} tone={STATUS_TONES[status]} />;
}

interface PlaybillProps {
  event: Billing;
  variant: 'display' | 'title' | 'heading';
  level?: 1 | 2;
}

/** The words of a poster: date, title, time and host, in the viewer's own time zone. */
export function Playbill({ event, variant, level }: PlaybillProps): ReactNode {
  const { t } = useTranslation();
  const there = startInEventZone(event);
  const type = t(`event.types.${event.type}`);
  return (
    <View style={styles.playbill}>
      <Text variant="overline" tone="brass" center>
        {dayOf(event.startsAt)}
      </Text>
      <Heading variant={variant} level={level} center>
        {event.title}
      </Heading>
      <View>
        <Text variant="strong" center>
          {there ? t('event.yourTime', { span: timeSpan(event) }) : timeSpan(event)}
        </Text>
        {there && (
          <Text variant="caption" tone="quiet" center>
            {there}
          </Text>
        )}
        <Text variant="caption" tone="quiet" center>
          {event.organizerName ? t('event.hostedBy', { type, name: event.organizerName }) : type}
        </Text>
      </View>
    </View>
  );
}

interface PosterProps {
  event: Billing;
  status: ShownStatus;
  level?: 1 | 2;
}

export function Poster({ event, status, level }: PosterProps): ReactNode {
  const wide = useIsWide();
  const over = status === 'ended' || status === 'cancelled';
  return (
    <View style={[styles.poster, wide && styles.tall]}>
      <Spotlight tone={status === 'live' ? 'spotlight' : over ? 'line' : 'brass'} />
      <Playbill event={event} variant={wide ? 'display' : 'title'} level={level} />
      <StatusTag status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  playbill: { alignSelf: 'stretch', gap: space.sm },
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.edge,
    paddingTop: 44,
    paddingBottom: space.xl,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.seat,
  },
  tall: { minHeight: 560, paddingHorizontal: space.xxl },
});
