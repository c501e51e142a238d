import { predictWithin, type Pose } from '~/protocol/motion';
import type { Peer, Standing } from '~/protocol/socket';
import type { VoiceSignal } from '~/protocol/voice';
import { shownAvatar, shownName } from '~/server/account/accounts';
import type { MembershipRow, UserRow } from '~/server/storage/tables';
import type { VoiceParticipant, VoicePlacement } from '~/server/voice/types';
import type { Line } from './audience';
import type { Occupant, Room, RoomSnapshot } from './room';

export interface Visit {
  line: Line;
  user: UserRow;
  member: MembershipRow;
  sessionId: string;
  visitId: string;
}

/** One person's connection to one event. Its Venue moves it about. */
export class Attendee implements Occupant, VoiceParticipant {
  readonly line: Line;
  readonly eventId: string;
  readonly userId: string;
  readonly sessionId: string;
  readonly visitId: string;
  member: MembershipRow;
  /** Rises with each placement, so that positions from before it can be told apart. */
  epoch = 0;
  pose: Pose = { x: 0, z: 0, yaw: 0, speed: 0 };
  poseTime = 0;
  holdsStage = false;
  /** What the client was last told. */
  standing: Standing | null = null;
  private looks: Pick<Peer, 'name' | 'avatar'>;

  constructor(
    visit: Visit,
    private readonly scenarioId: string,
    public room: Room,
  ) {
    this.line = visit.line;
    this.eventId = visit.member.eventId;
    this.userId = visit.user.id;
    this.sessionId = visit.sessionId;
    this.visitId = visit.visitId;
    this.member = visit.member;
    this.looks = looksOf(visit.user);
  }

  get details(): Omit<Peer, 'index'> {
    return { id: this.userId, ...this.looks, presenter: this.member.presenter === 1 };
  }

  restyle(user: UserRow): void {
    this.looks = looksOf(user);
  }

  poseAt(now: number): Pose {
    return predictWithin(this.room.zone, this.pose, now - this.poseTime);
  }

  arrive(snapshot: RoomSnapshot): void {
    this.line.emit('redirect', { ...snapshot, scenarioId: this.scenarioId, epoch: this.epoch });
    this.line.join(this.room.group);
  }

  voicePlacement(now: number): VoicePlacement {
    const { x, z } = this.poseAt(now);
    const { zone, instance } = this.room;
    return {
      x,
      z,
      zoneId: zone.id,
      instance,
      holdsStage: this.holdsStage,
      mutedByHost: this.standing?.muted ?? true,
    };
  }

  sendVoice(signal: VoiceSignal): void {
    this.line.emit('voice', signal);
  }
}

const looksOf = (user: UserRow): Pick<Peer, 'name' | 'avatar'> => ({
  name: shownName(user),
  avatar: shownAvatar(user),
});
