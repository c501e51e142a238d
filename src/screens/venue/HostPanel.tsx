import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { clockTime } from '~/client/format/times';
import type { EventView } from '~/protocol/event';
import { InviteCard } from '~/src/components/events/InviteCard';
import { Toggle } from '~/src/components/forms/Toggle';
import { Button } from '~/src/components/ui/Button';
import { ConfirmButton } from '~/src/components/ui/Confirm';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Text } from '~/src/components/ui/Text';
import { StageButton } from '~/src/components/venue/StageButton';
import { EndWarning } from '~/src/components/venue/VenueNotices';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useMuteRoom } from '~/src/hooks/queries/people';
import { useAction } from '~/src/hooks/useAction';
import { useInvitation } from '~/src/hooks/useInvitation';
import { EXTENSION_MINUTES, useExtend } from '~/src/hooks/venue/useExtend';
import { useMinutesLeft } from '~/src/hooks/venue/useMinutesLeft';
import { shared } from '~/src/styles/shared';
import type { Action } from '~/src/types/forms';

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
        question={t('event.questions.end', { returnObjects: true })}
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
