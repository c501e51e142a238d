import { MINUTE } from '~/protocol/limits';
import { distance } from '~/protocol/venue/floor';
import type { VoiceRequest } from '~/protocol/voice';
import type { Report } from './ipc';
import { Supervisor } from './supervisor';
import { withTurnCredentials } from './turn';
import type { VoiceOptions, VoiceParticipant, VoicePlacement, VoiceService } from './types';

const POLL_INTERVAL_MS = 250;
/** Places only decide who is in range; the page sets the volume from its own, exact ones. */
const MIN_MOVE = 0.25;

interface Call {
  id: number;
  participant: VoiceParticipant;
  attempt: number | undefined;
  /** As the voice process knows it. */
  placement: VoicePlacement;
}

const differs = (a: VoicePlacement, b: VoicePlacement): boolean =>
  distance(a, b) >= MIN_MOVE ||
  a.zoneId !== b.zoneId ||
  a.instance !== b.instance ||
  a.holdsStage !== b.holdsStage ||
  a.mutedByHost !== b.mutedByHost;

/** The main process's side of voice: it relays signalling and places, and never touches audio. */
class Voice implements VoiceService {
  private readonly calls = new Map<VoiceParticipant, Call>();
  private readonly callsById = new Map<number, Call>();
  private readonly supervisor: Supervisor;
  private poller: NodeJS.Timeout | undefined;
  private nextId = 1;
  private warnedAt = -Infinity;

  constructor(private readonly options: VoiceOptions) {
    this.supervisor = new Supervisor(options, {
      onReport: (report) => this.onReport(report),
      onLost: () => {
        for (const call of this.calls.values()) {
          this.forget(call);
          this.sayUnavailable(call.participant, call.attempt);
        }
      },
    });
  }

  async start(): Promise<void> {
    await this.supervisor.start();
    this.poller = setInterval(() => {
      const now = performance.now();
      for (const call of this.calls.values()) this.place(call, now);
    }, POLL_INTERVAL_MS);
  }

  handle(participant: VoiceParticipant, offer: VoiceRequest): void {
    this.leave(participant);
    if (!this.supervisor.isReady) return this.sayUnavailable(participant, offer.attempt);
    const { eventId, userId } = participant;
    const id = this.nextId++;
    const placement = { ...participant.voicePlacement(performance.now()) };
    const call = { id, participant, attempt: offer.attempt, placement };
    this.calls.set(participant, call);
    this.callsById.set(id, call);
    this.supervisor.send({ type: 'join', id, eventId, userId, offer, placement });
    if (placement.mutedByHost) participant.sendVoice({ kind: 'muted', muted: true });
  }

  refresh(participant: VoiceParticipant): void {
    const call = this.calls.get(participant);
    if (call) this.place(call, performance.now());
  }

  leave(participant: VoiceParticipant): void {
    const call = this.calls.get(participant);
    if (!call) return;
    this.forget(call);
    this.supervisor.send({ type: 'leave', id: call.id });
  }

  close(): Promise<void> {
    clearInterval(this.poller);
    return this.supervisor.stop();
  }

  private place(call: Call, now: number): void {
    const placement = call.participant.voicePlacement(now);
    if (!differs(call.placement, placement)) return;
    if (placement.mutedByHost !== call.placement.mutedByHost) {
      call.participant.sendVoice({ kind: 'muted', muted: placement.mutedByHost });
    }
    call.placement = { ...placement };
    this.supervisor.send({ type: 'place', id: call.id, placement: call.placement });
  }

  private onReport(report: Report): void {
    if (report.type === 'heartbeat') this.onHeartbeat(report);
    if (report.type !== 'signal') return;
    const call = this.callsById.get(report.id);
    if (!call) return;
    const { participant, attempt } = call;
    if (report.signal.kind === 'answer') {
      const { iceServers: servers, turnSecret } = this.options;
      const iceServers = withTurnCredentials(servers, turnSecret, participant.userId);
      participant.sendVoice({ ...report.signal, attempt, iceServers });
    } else {
      this.forget(call);
      participant.sendVoice({ ...report.signal, attempt });
    }
  }

  private onHeartbeat({ streams, leftOut }: Extract<Report, { type: 'heartbeat' }>): void {
    this.options.onLeftOut(Object.keys(leftOut));
    const total = Object.values(leftOut).reduce((sum, count) => sum + count, 0);
    if (total === 0 || performance.now() - this.warnedAt < MINUTE) return;
    this.warnedAt = performance.now();
    this.options.log.warn(
      { leftOutByEvent: leftOut },
      `Voice is at its limit: it forwards ${streams} streams and leaves out ${total}.`,
    );
  }

  private forget(call: Call): void {
    this.calls.delete(call.participant);
    this.callsById.delete(call.id);
  }

  private sayUnavailable(participant: VoiceParticipant, attempt: number | undefined): void {
    const message = 'The voice server is restarting.';
    participant.sendVoice({ kind: 'closed', reason: 'unavailable', message, attempt });
  }
}

/** Rejects with a one-line message when the voice server cannot start, as with a busy port. */
export async function startVoice(options: VoiceOptions): Promise<VoiceService> {
  const voice = new Voice(options);
  await voice.start();
  return voice;
}
