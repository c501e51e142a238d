import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Visit } from '~/client/visit';
import type { EventView } from '~/protocol/event';
import type { Person } from '~/protocol/people';
import { type Destination, GO_TO } from '~/protocol/socket';
import { venueById } from '~/protocol/venue/catalog';
import { IconButton } from '~/src/components/ui/Button';
import { Panel } from '~/src/components/ui/Panel';
import { MicrophoneHelp } from '~/src/components/venue/ListenOnlyNotice';
import type { microphoneControl } from '~/src/components/venue/microphoneControl';
import { ConnectionNotice } from '~/src/components/venue/VenueNotices';
import { ZoneMap } from '~/src/components/venue/ZoneMap';
import { useAction } from '~/src/hooks/useAction';
import { ChatPanel } from './ChatPanel';
import { HostEndWarning, HostPanel } from './HostPanel';
import { PeoplePanel, PersonPanel } from './PeoplePanel';

export type OpenPanel =
  | { kind: 'chat' | 'people' | 'map' | 'host' | 'microphone' }
  /** `listed` is the row that was tapped in People; a tap on an avatar gives only the id. */
  | { kind: 'person'; id: string; listed?: Person };

interface Props {
  panel: OpenPanel;
  show: (panel: OpenPanel | null) => void;
  event: EventView;
  visit: Visit;
  muteButton: ReturnType<typeof microphoneControl>;
}

/** The one open panel. It covers the dock, so it carries the mute button and urgent notices. */
export function Panels({ panel, show, event, visit, muteButton }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, headcount, standing } = useStore(visit.state);
  const [search, setSearch] = useState('');
  const close = (): void => show(null);
  const goTo = useAction(
    (destination: Destination) => visit.live.request(GO_TO, destination),
    close,
  );
  const venue = venueById(event.scenarioId);
  const takeStage = useAction(() => visit.live.request(GO_TO, { stage: true }), close);
  const people = { event, headcount, goTo };
  const { kind } = panel;
  const warnOfEnd = event.role === 'organizer' && kind !== 'host' && status.state === 'live';

  return (
    <Panel
      title={t(`panels.${kind}`)}
      tall={kind === 'chat' || kind === 'people'}
      onClose={close}
      onBack={kind === 'person' && panel.listed ? () => show({ kind: 'people' }) : undefined}
      action={<IconButton ground="raised" {...muteButton} />}
      notice={
        <>
          <ConnectionNotice state={status.state} />
          {warnOfEnd && <HostEndWarning event={event} />}
        </>
      }
    >
      {kind === 'chat' && <ChatPanel event={event} visit={visit} />}
      {kind === 'people' && (
        <PeoplePanel
          {...people}
          search={search}
          onSearch={setSearch}
          onOpen={(listed) => show({ kind: 'person', id: listed.id, listed })}
        />
      )}
      {kind === 'person' && <PersonPanel {...people} id={panel.id} listed={panel.listed} />}
      {kind === 'map' && (
        <ZoneMap
          venue={venue}
          place={visit.live.place}
          headcount={headcount}
          goTo={goTo}
          takeStage={standing.presenter ? takeStage : null}
        />
      )}
      {kind === 'host' && (
        <HostPanel event={event} roomMuted={standing.roomMuted} takeStage={takeStage} />
      )}
      {kind === 'microphone' && <MicrophoneHelp />}
    </Panel>
  );
}
