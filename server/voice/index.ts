import { SIGNAL_VOICE, VOICE_SIGNAL } from '~/protocol/voice';
import type { Feature } from '~/server/core/feature';
import type { Attendee } from '~/server/realtime/attendee';
import { handle } from '~/server/realtime/parts';
import { HostWarnings } from './host-warnings';
import { startVoice } from './service';
import type { VoiceParticipant } from './types';

const participantOf = (attendee: Attendee): VoiceParticipant => ({
  eventId: attendee.eventId,
  userId: attendee.userId,
  voicePlacement(now) {
    const { x, z } = attendee.poseAt(now);
    const { zone, instance } = attendee.room;
    const { holdsStage, standing } = attendee;
    return { x, z, zoneId: zone.id, instance, holdsStage, mutedByHost: standing?.muted ?? true };
  },
  sendVoice: (signal) => attendee.tell(VOICE_SIGNAL, signal),
});

export const voice: Feature = async ({ settings, installation, log }) => {
  const warnings = new HostWarnings();
  const service = await startVoice({
    processPath: installation.voiceProcessPath,
    host: settings.HOST,
    port: settings.VOICE_PORT,
    publicIp: settings.VOICE_PUBLIC_IP,
    iceServers: settings.ICE_SERVERS,
    turnSecret: settings.TURN_SECRET,
    maxStreams: settings.VOICE_STREAMS,
    log,
    onLeftOut: (eventIds) => warnings.note(eventIds),
  });
  /** Those who have asked for voice. */
  const participants = new WeakMap<Attendee, VoiceParticipant>();
  const pass = (change: 'refresh' | 'leave', attendee: Attendee): void => {
    const participant = participants.get(attendee);
    if (participant) service[change](participant);
  };
  return {
    requests: [
      handle(SIGNAL_VOICE, (attendee, request) => {
        const participant = participants.get(attendee) ?? participantOf(attendee);
        participants.set(attendee, participant);
        service.handle(participant, request);
      }),
    ],
    hooks: {
      zone: (attendee) => pass('refresh', attendee),
      standing(attendee) {
        pass('refresh', attendee);
        warnings.review(attendee);
      },
      leave(attendee) {
        pass('leave', attendee);
        warnings.forget(attendee);
      },
    },
    stop: () => service.close(),
  };
};
