import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { EventView } from '../../../protocol/event';
import { InviteCard } from '../../components/events/InviteCard';
import { Toggle } from '../../components/forms/Toggle';
import { Button } from '../../components/ui/Button';
import { ConfirmButton } from '../../components/ui/Confirm';
import { ErrorNotice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { StageButton } from '../../components/venue/StageButton';
import { EndWarning } from '../../components/venue/VenueNotices';
import { useEventCalls } from '../../hooks/queries/events';
import { useMuteRoom } from '../../hooks/queries/people';
import { clockTime } from '../../hooks/text/times';
import { useAction } from '../../hooks/useAction';
import { useInvitation } from '../../hooks/useInvitation';
import { EXTENSION_MINUTES, useExtend } from '../../hooks/venue/useExtend';
import { useMinutesLeft } from '../../hooks/venue/useMinutesLeft';
import { shared } from '../../styles/shared';
import type { Action } from '../../types/forms';

interface Props {
  event: EventView;
  roomMuted: boolean;
  takeStage: Action;
}

export function HostPanel({ event, roomMuted, takeStage }: Props): ReactNode {
  const { t } = useTranslation();
  const calls = useEventCalls();
  const muteRoom = useMuteRoom(event.id);
  const extend = useExtend(event);
  const end = useAction(() => calls.end(event.id));
  const invitation = useInvitation(event);
  return (
    <ScrollView contentContainerStyle={[shared.panelBody, shared.tightStack]}>
      <View style={shared.card}>
        <Toggle
          label={t('host.muteRoom')}
          hint={t('host.muteRoomHint')}
          value={roomMuted}
          onChange={muteRoom.run}
        />
        <View style={shared.row}>
          <Text style={shared.grow}>{t('host.endsAt', { time: clockTime(event.endsAt) })}</Text>
          <Button
            compact
            label={t('host.extend', { count: EXTENSION_MINUTES })}
            busy={extend.busy}
            onPress={extend.run}
          />
        </View>
        <StageButton action={takeStage} />
        <ErrorNotice text={muteRoom.error ?? extend.error} />
      </View>
      {invitation && <InviteCard {...invitation} />}
      <ConfirmButton
        label={t('event.end')}
        question={t('questions.end', { returnObjects: true })}
        action={end}
      />
    </ScrollView>
  );
}

export function HostEndWarning({
  event,
  floating,
}: {
  event: EventView;
  floating?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const minutesLeft = useMinutesLeft(event.endsAt);
  const extend = useExtend(event);
  if (minutesLeft === null) return null;
  return (
    <EndWarning
      floating={floating}
      minutesLeft={minutesLeft}
      extendLabel={t('host.extend', { count: EXTENSION_MINUTES })}
      extend={extend}
    />
  );
}
