import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Visit } from '~/client/visit';
import type { EventView } from '~/protocol/event';
import { can } from '~/protocol/permissions';
import { Button } from '~/src/components/ui/Button';
import { Notice } from '~/src/components/ui/Notice';
import { ConnectionNotice, NoViewNotice, VoiceNotice } from '~/src/components/venue/VenueNotices';
import { EXTENSION_MINUTES, useExtend } from '~/src/hooks/venue/useExtend';
import { useMinutesLeft } from '~/src/hooks/venue/useMinutesLeft';

interface Props {
  event: EventView;
  visit: Visit;
  floating?: boolean;
}

/** What must be seen over the venue and over any panel alike. */
export function UrgentNotices({
  refusal,
  ...props
}: Props & { refusal: string | null }): ReactNode {
  const { visit, floating } = props;
  const state = useStore(visit.state, ({ status }) => status.state);
  return (
    <>
      <ConnectionNotice floating={floating} state={state} />
      {/* A panel with the keyboard open has room for one of the two. */}
      {(floating || state === 'live') && <EndWarning {...props} />}
      <Notice floating={floating} tone="rose" text={refusal} />
    </>
  );
}

function EndWarning({ event, visit, floating }: Props): ReactNode {
  const { t } = useTranslation();
  const mayExtend = useStore(visit.state, ({ standing }) => can(standing, 'event.run'));
  const minutesLeft = useMinutesLeft(event.endsAt);
  const extend = useExtend(event);
  if (minutesLeft === null) return null;
  return (
    <Notice
      floating={floating}
      icon="clock"
      title={t('venue.endsIn', { count: minutesLeft })}
      text={extend.error}
    >
      {mayExtend && (
        <Button
          compact
          label={t('host.extend', { count: EXTENSION_MINUTES })}
          busy={extend.busy}
          onPress={extend.run}
        />
      )}
    </Notice>
  );
}

/** What is wrong with the 3D page's sound or picture. */
export function WorldNotices({ visit: { world, state } }: { visit: Visit }): ReactNode {
  const { view, voice } = useStore(world.status);
  const isLive = useStore(state, ({ status }) => status.state === 'live');
  const resume = (): void => world.send({ type: 'resumeAudio', data: null });
  return (
    <>
      {isLive && <VoiceNotice voice={voice} onResume={resume} />}
      {view === 'unavailable' && <NoViewNotice />}
    </>
  );
}
