import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '~/client/format/failure-text';
import { type EventView, scheduleOf } from '~/protocol/event';
import { eventStatus } from '~/protocol/event-rules';
import { SECOND } from '~/protocol/limits';
import { can } from '~/protocol/permissions';
import { venueById } from '~/protocol/venue/catalog';
import { InviteCard } from '~/src/components/events/InviteCard';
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
import { useInvitation } from '~/src/hooks/useInvitation';
import { shared } from '~/src/styles/shared';
import type { ScreenProps } from '~/src/types/navigation';
import { PendingScreen } from './PendingScreen';

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(route.params.id, useIsFocused());
  const online = useIsOnline();
  if (!query.data) return <PendingScreen query={query} onHome={() => navigation.popToTop()} />;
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
  const status = eventStatus(scheduleOf(event), useNow(5 * SECOND));
  const invitation = useInvitation(event);
  const calls = useEventCalls();
  const goHome = (): void => navigation.popToTop();
  const publish = useAction(() => calls.publish(id));
  const exits = {
    deleteDraft: useAction(() => calls.deleteDraft(id), goHome),
    end: useAction(() => calls.end(id)),
    leave: useAction(() => calls.leave(id), goHome),
  };

  const hosting = can(event, 'event.run');
  const open = status === 'published' || status === 'live';
  const exit = !hosting ? 'leave' : status === 'draft' ? 'deleteDraft' : open ? 'end' : null;
  const inviting = hosting && status === 'published';
  const disabled = trouble !== null;

  const editButton = hosting && status !== 'ended' && (
    <Button
      compact
      kind="plain"
      icon="edit"
      label={t('event.edit')}
      disabled={disabled}
      onPress={() => navigation.navigate('EditEvent', { id })}
    />
  );
  const exitButton = exit && (
    <ConfirmButton
      key={exit}
      label={t(`event.${exit}`)}
      question={t(`event.questions.${exit}`, { returnObjects: true })}
      action={exits[exit]}
      disabled={disabled}
    />
  );
  const footer = status !== 'ended' && (
    <>
      <ErrorNotice text={open ? null : publish.error} />
      <Button
        kind={inviting ? 'secondary' : 'main'}
        label={t(open ? 'event.toLobby' : 'event.publish')}
        busy={publish.busy}
        disabled={disabled}
        onPress={open ? () => navigation.navigate('Venue', { id }) : publish.run}
      />
    </>
  );

  return (
    <Screen
      onBack={navigation.goBack}
      action={editButton}
      aside={<Poster event={event} status={status} />}
      footer={footer}
      exit={exitButton}
    >
      <Notice text={trouble} />
      {status === 'draft' && <Notice tone="quiet" icon="hide" text={t('event.draftText')} />}
      {open && invitation && <InviteCard {...invitation} main={inviting} />}
      <View style={shared.card}>
        <IconLine icon="people" text={t('event.seats', { taken: seatsTaken, capacity })} />
        <VenueLine venue={venueById(event.scenarioId)} />
      </View>
    </Screen>
  );
}
