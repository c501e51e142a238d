import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { offersFor } from '~/client/events/offers';
import type { EventView } from '~/protocol/event';
import { DoorControls } from '~/src/components/events/DoorControls';
import { InviteCard } from '~/src/components/events/InviteCard';
import { IconLine } from '~/src/components/ui/IconLine';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useAction } from '~/src/hooks/useAction';
import { useInvitation } from '~/src/hooks/useInvitation';

interface Props {
  event: EventView;
  /** Inviting is the screen's main action. */
  main?: boolean;
  /** Nothing can be changed now, as when offline. The link can still be copied. */
  disabled?: boolean;
}

/** An open event's code and link, and for its hosts the controls over who else gets in. */
export function InvitationCard({ event, main, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, joinCode, doorsClosed } = event;
  const calls = useEventCalls();
  const invitation = useInvitation(event);
  const changeCode = useAction((code: string) => calls.changeCode(id, code), undefined, joinCode);
  const closeDoors = useAction(
    (closed: boolean) => calls.update(id, { doorsClosed: closed }),
    undefined,
    doorsClosed,
  );
  const { attend, keepDoors } = offersFor(event, event.status);
  if (!attend || !invitation) return null;
  return (
    <InviteCard {...invitation} main={main && !doorsClosed}>
      {keepDoors ? (
        <DoorControls
          closed={doorsClosed}
          close={closeDoors}
          changeCode={{ ...changeCode, run: () => changeCode.run(invitation.code) }}
          disabled={disabled}
        />
      ) : (
        doorsClosed && <IconLine icon="alert" text={t('refusals.doorsClosed')} />
      )}
    </InviteCard>
  );
}
