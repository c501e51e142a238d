import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isGone } from '~/client/events/event-cache';
import {
  changedFields,
  type EventFormOutput,
  eventFormSchema,
  eventValues,
  newEventValues,
  posterPreview,
} from '~/client/events/event-form';
import { offersFor } from '~/client/events/offers';
import { deviceZone } from '~/client/format/time-zones';
import type { EventView } from '~/protocol/event';
import { MINUTE } from '~/protocol/limits';
import { DEFAULT_VENUE } from '~/protocol/venue/catalog';
import { EventFields } from '~/src/components/events/EventFields';
import { Poster } from '~/src/components/events/Poster';
import { VenueLine } from '~/src/components/events/VenueLine';
import { DiscardDialog } from '~/src/components/forms/DiscardDialog';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Screen } from '~/src/components/ui/Screen';
import { MessageScreen } from '~/src/components/ui/States';
import { useMe } from '~/src/hooks/account/useMe';
import { useDiscardGuard } from '~/src/hooks/forms/useDiscardGuard';
import { useSchemaForm } from '~/src/hooks/forms/useSchemaForm';
import { useNow } from '~/src/hooks/queries/clock';
import { useEvent, useEventCalls } from '~/src/hooks/queries/events';
import { useCreation } from '~/src/hooks/useCreation';
import { useIsWide } from '~/src/hooks/useIsWide';
import type { ScreenProps } from '~/src/types/navigation';
import { PendingScreen } from './PendingScreen';

interface FormProps {
  /** Missing for a new event. */
  event?: EventView;
  save: (input: EventFormOutput, opened?: EventView) => Promise<EventView>;
  onSaved: (event: EventView) => void;
  onBack: () => void;
}

function EventForm({ event, save, onSaved, onBack }: FormProps): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const now = useNow(MINUTE);
  const organizerName = useMe().displayName;
  // The form stays with the event as it was opened, whatever a refetch brings.
  const [opened] = useState(event);
  const [start] = useState(() =>
    opened ? eventValues(opened) : newEventValues(now, deviceZone()),
  );
  const { form, submit, busy, error } = useSchemaForm(
    eventFormSchema(opened),
    start,
    async (input) => {
      const saved = await save(input, opened);
      guard.release();
      onSaved(saved);
    },
  );
  const guard = useDiscardGuard(form.formState.isDirty);
  const poster = wide && { ...posterPreview(form.watch(), start), organizerName };

  return (
    <Screen
      title={t(opened ? 'eventForm.edit' : 'eventForm.create')}
      onBack={onBack}
      aside={poster && <Poster event={poster} status={opened?.status ?? 'draft'} level={2} />}
      footer={
        <>
          <ErrorNotice text={error} />
          <Button kind="main" label={t('common.save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <EventFields form={form} onSubmit={submit} />
      <VenueLine scenarioId={opened?.scenarioId ?? DEFAULT_VENUE.id} />
      <DiscardDialog {...guard} />
    </Screen>
  );
}

export function CreateEventScreen({ navigation }: ScreenProps<'CreateEvent'>): ReactNode {
  return (
    <EventForm
      save={useCreation(useEventCalls().create)}
      onSaved={({ id }) => navigation.replace('Event', { id })}
      onBack={navigation.goBack}
    />
  );
}

export function EditEventScreen({ navigation, route }: ScreenProps<'EditEvent'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useEvent(id);
  const calls = useEventCalls();
  const event = query.data;
  const goHome = (): void => navigation.popToTop();
  if (!event || isGone(query.error)) return <PendingScreen query={query} onHome={goHome} />;
  // A browser can come here by its address.
  if (!offersFor(event, event.status).edit) {
    const why = t(event.status === 'ended' ? 'refusals.eventEnded' : 'refusals.forbidden');
    return (
      <MessageScreen title={t('eventForm.notEditable')} text={why}>
        <Button label={t('common.home')} onPress={goHome} />
      </MessageScreen>
    );
  }
  return (
    <EventForm
      event={event}
      save={(input, opened = event) => calls.update(id, changedFields(input, opened))}
      onSaved={() => navigation.popTo('Event', { id })}
      onBack={navigation.goBack}
    />
  );
}
