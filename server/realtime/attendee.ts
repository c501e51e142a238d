import type { Notice, Told } from '~/protocol/live';
import { type Pose, predictWithin } from '~/protocol/motion';
import { can } from '~/protocol/permissions';
import { type Peer, REDIRECT, type Standing } from '~/protocol/socket';
import { shownAvatar, shownName } from '~/server/core/users';
import type { MembershipRow, UserRow } from '~/server/storage/tables';
import { type Line, told, write } from './line';
import type { LiveEvent } from './live-event';
import type { Occupant, Room, RoomSnapshot } from './room';

export interface Visit {
  line: Line;
  user: UserRow;
  member: MembershipRow;
  signInId: string;
  visitId: string;
}

export const detailsOf = (user: UserRow, member: MembershipRow): Omit<Peer, 'index'> => ({
  id: user.id,
  name: shownName(user),
  avatar: shownAvatar(user),
  presenter: can(member, 'stage.present'),
});

/** One person's connection to one event. Its LiveEvent moves it about. */
export class Attendee implements Occupant {
  readonly line: Line;
  readonly eventId: string;
  readonly userId: string;
  readonly signInId: string;
  readonly visitId: string;
  member: MembershipRow;
  details: Omit<Peer, 'index'>;
  /** Rises with each placement, so that positions from before it can be told apart. */
  epoch = 0;
  pose: Pose = { x: 0, z: 0, yaw: 0, speed: 0 };
  poseTime = 0;
  holdsStage = false;
  /** What the client was last told. */
  standing: Standing | null = null;

  constructor(
    visit: Visit,
    readonly liveEvent: LiveEvent,
    public room: Room,
  ) {
    this.line = visit.line;
    this.eventId = visit.member.eventId;
    this.userId = visit.user.id;
    this.signInId = visit.signInId;
    this.visitId = visit.visitId;
    this.member = visit.member;
    this.details = detailsOf(visit.user, visit.member);
  }

  /** Tells this client alone, at once. */
  tell<Data>(notice: Notice<Data>, data: NoInfer<Data>): void {
    this.line.emit(notice.name, data);
  }

  poseAt(now: number): Pose {
    return predictWithin(this.room.zone, this.pose, now - this.poseTime);
  }

  arrive(snapshot: RoomSnapshot, notices: Told[]): void {
    const redirect = { ...snapshot, scenarioId: this.liveEvent.venue.id, epoch: this.epoch };
    write(this.line, [told(REDIRECT, redirect), ...notices]);
    this.line.join(this.room.group);
  }
}
