import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isGone } from '~/client/events/event-cache';
import { type Exit, offersFor } from '~/client/events/offers';
import { failureText } from '~/client/format/failure-text';
import { type EventView, scheduleOf } from '~/protocol/event';
import { eventStatus, shownStatus } from '~/protocol/event-rules';
import { SECOND } from '~/protocol/limits';
import { Poster } from '~/src/components/events/Poster';
import { VenueLine } from '~/src/components/events/VenueLine';
import { Button } from '~/src/components/ui/Button';
import { ConfirmButton } from '~/src/components/ui/Confirm';
import { IconLine } from '~/src/components/ui/IconLine';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { Screen } from '~/src/components/ui/Screen';
import { useIsOnline } from '~/src/hooks/device/useIsOnline';
import { useNow } from '~/src/hooks/queries/clock';
import { useEvent, useEventCalls } from '~/src/hooks/queries/events';
import { useAction } from '~/src/hooks/useAction';
import { shared } from '~/src/styles/shared';
import type { Action } from '~/src/types/forms';
import type { ScreenProps } from '~/src/types/navigation';
import { InvitationCard } from './InvitationCard';
import { PendingScreen } from './PendingScreen';

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(route.params.id, useIsFocused());
  const online = useIsOnline();
  if (!query.data || isGone(query.error)) {
    return <PendingScreen query={query} onHome={() => navigation.popToTop()} />;
  }
  const trouble = online ? query.error && failureText(query.error) : t('home.offlineText');
  return <EventDetails navigation={navigation} event={query.data} trouble={trouble} />;
}

interface Props extends Pick<ScreenProps<'Event'>, 'navigation'> {
  event: EventView;
  /** Why what is shown may be out of date. Nothing can be changed meanwhile. */
  trouble: string | null;
}

function EventDetails({ navigation, event, trouble }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, seatsTaken, capacity } = event;
  const now = useNow(5 * SECOND);
  const status = eventStatus(scheduleOf(event), now);
  const offers = offersFor(event, status);
  const calls = useEventCalls();
  const goHome = (): void => navigation.popToTop();
  const publish = useAction(() => calls.publish(id), undefined, event.endsAt);
  const end = useAction(() => calls.end(id));
  const erase = useAction(() => calls.erase(id), goHome);
  const leave = useAction(() => calls.leave(id), goHome);
  const exits: Record<Exit, Action> = { end, deleteDraft: erase, erase, leave, leavePast: leave };

  const inviting = offers.keepDoors && status === 'published' && !event.doorsClosed;
  const disabled = trouble !== null;

  const editButton = offers.edit && (
    <Button
      compact
      kind="plain"
      icon="edit"
      label={t('event.edit')}
      disabled={disabled}
      onPress={() => navigation.navigate('EditEvent', { id })}
    />
  );
  const exitButtons = offers.exits.map((exit) => (
    <ConfirmButton
      key={exit}
      label={t(`event.${exit}`)}
      question={t(`event.questions.${exit}`, { returnObjects: true })}
      action={exits[exit]}
      disabled={disabled}
    />
  ));
  const footer = (offers.attend || offers.publish) && (
    <>
      <ErrorNotice text={offers.publish ? publish.error : null} />
      <Button
        kind={inviting ? 'secondary' : 'main'}
        label={t(offers.publish ? 'event.publish' : 'event.toLobby')}
        busy={publish.busy}
        disabled={disabled}
        onPress={offers.publish ? publish.run : () => navigation.navigate('Venue', { id })}
      />
    </>
  );

  return (
    <Screen
      onBack={navigation.goBack}
      action={editButton}
      aside={<Poster event={event} status={shownStatus(scheduleOf(event), now)} />}
      footer={footer}
      exit={exitButtons}
    >
      <Notice text={trouble} />
      {offers.publish && <Notice tone="quiet" icon="hide" text={t('event.draftText')} />}
      {offers.attend && <InvitationCard event={event} main={inviting} disabled={disabled} />}
      <View style={shared.card}>
        <IconLine icon="people" text={t('event.seats', { taken: seatsTaken, capacity })} />
        <VenueLine scenarioId={event.scenarioId} />
      </View>
    </Screen>
  );
}
