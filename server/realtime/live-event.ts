import { isDeepStrictEqual } from 'node:util';
import { holdsStage, isMutedByHost } from '~/protocol/audibility';
import { unpackPose } from '~/protocol/motion';
import type { Headcount, Place, PositionReport, ServerEvents } from '~/protocol/socket';
import { freeSpotNear, isInsideZone, yawTowards } from '~/protocol/venue/floor';
import { venueById } from '~/protocol/venue/catalog';
import type { Venue, Spot } from '~/protocol/venue/types';
import { fieldRefusal, Refusal } from '~/server/refusal';
import type { EventRow, MembershipRow, UserRow } from '~/server/storage/tables';
import type { VoiceService } from '~/server/voice/types';
import { Attendee, type Visit } from './attendee';
import type { Groups } from './audience';
import { ChatRelay } from './chat-relay';
import { Instances } from './instances';
import type { Room } from './room';

const summaryOf = (event: EventRow): Parameters<ServerEvents['event']>[0] => ({
  title: event.title,
  startsAt: new Date(event.startsAt).toISOString(),
  endsAt: new Date(event.endsAt).toISOString(),
});

/** One event while people are in it: who stands where, and what the host allows them. */
export class LiveEvent {
  readonly attendees = new Set<Attendee>();
  readonly chat: ChatRelay;
  private readonly venue: Venue;
  private readonly zones = new Map<string, Instances>();
  private toldHeadcount: Headcount | null = null;

  constructor(
    public event: EventRow,
    private readonly groups: Groups,
    private readonly voice: Pick<VoiceService, 'refresh' | 'leave'>,
  ) {
    this.venue = venueById(event.scenarioId);
    this.chat = new ChatRelay(event.id, groups);
    for (const zone of this.venue.zones) {
      this.zones.set(zone.id, new Instances(zone, this.venue.maxPerZone, event.id, groups));
    }
  }

  /** A reconnect gets its very spot back. A new visit goes near its last one, where there is space. */
  enter(visit: Visit, place: Place | undefined, reconnecting: boolean): Attendee {
    const known = place && this.zones.has(place.zoneId) ? place : undefined;
    const instances = this.instancesOf(known?.zoneId ?? this.venue.zones[0].id);
    const { zone } = instances;
    const oldRoom =
      reconnecting && known?.instance !== undefined
        ? instances.squeezeInto(known.instance)
        : undefined;
    const room = oldRoom ?? instances.firstWithSpace();
    const wanted = known?.spot && isInsideZone(zone, known.spot) ? known.spot : zone.spawn;
    const attendee = new Attendee(visit, this.venue.id, room);
    this.attendees.add(attendee);
    visit.line.join(this.event.id);
    visit.line.emit('event', summaryOf(this.event));
    this.place(attendee, room, wanted, { exactly: oldRoom !== undefined && wanted !== zone.spawn });
    visit.line.emit('headcount', this.headcount());
    return attendee;
  }

  leave(attendee: Attendee): void {
    this.attendees.delete(attendee);
    this.takeOut(attendee);
    this.voice.leave(attendee);
  }

  move(attendee: Attendee, [x, z, yaw, speed, epoch]: PositionReport): void {
    if (epoch !== attendee.epoch || !this.attendees.has(attendee)) return;
    const pose = unpackPose([x, z, yaw, speed]);
    if (!isInsideZone(attendee.room.zone, pose))
      throw new Refusal('invalid_input', 'That position is outside the zone');
    attendee.pose = pose;
    attendee.poseTime = performance.now();
    if (attendee.member.presenter) this.review(attendee);
    if (attendee.holdsStage) this.instancesAround(attendee).tell('move', attendee);
    else attendee.room.move(attendee);
  }

  clap(attendee: Attendee): void {
    this.instancesAround(attendee).tell('clap', attendee);
  }

  goToZone(attendee: Attendee, zoneId: string): void {
    const instances = this.instancesOf(zoneId);
    this.place(attendee, instances.firstWithSpace(attendee), instances.zone.spawn);
  }

  goToPerson(attendee: Attendee, other: Attendee): void {
    const room =
      other.room === attendee.room
        ? other.room
        : this.instancesAround(other).squeezeInto(other.room.instance);
    if (!room) throw new Refusal('conflict', 'Their room is too full to join right now');
    const theirs = other.poseAt(performance.now());
    this.place(attendee, room, theirs, { facing: other !== attendee });
  }

  goOnStage(attendee: Attendee): void {
    const [{ id, stage, spawn }] = this.venue.zones;
    const room =
      attendee.room.zone.id === id ? attendee.room : this.instancesOf(id).firstWithSpace();
    this.place(attendee, room, stage?.spot ?? spawn);
  }

  resync(attendee: Attendee): void {
    this.place(attendee, attendee.room, attendee.poseAt(performance.now()), { exactly: true });
  }

  eventChanged(event: EventRow): void {
    this.event = event;
    this.groups(event.id).emit('event', summaryOf(event));
    for (const attendee of this.attendees) this.review(attendee);
  }

  userChanged(attendee: Attendee, user: UserRow): void {
    attendee.restyle(user);
    this.instancesAround(attendee).tell('describe', attendee);
  }

  memberChanged(attendee: Attendee, member: MembershipRow): void {
    const promoted = member.presenter > attendee.member.presenter;
    attendee.member = member;
    this.instancesAround(attendee).tell('describe', attendee);
    if (promoted) this.goOnStage(attendee);
    else this.review(attendee);
  }

  tellHeadcountIfChanged(): void {
    const headcount = this.headcount();
    if (!isDeepStrictEqual(headcount, this.toldHeadcount))
      this.groups(this.event.id).emit('headcount', headcount);
    this.toldHeadcount = headcount;
  }

  private place(
    attendee: Attendee,
    room: Room,
    wanted: Spot,
    { exactly = false, facing = false } = {},
  ): void {
    this.takeOut(attendee);
    const spot = freeSpotNear(room.zone, wanted, exactly ? [] : room.positions(performance.now()));
    attendee.pose = { ...spot, yaw: facing ? yawTowards(spot, wanted) : spot.yaw, speed: 0 };
    attendee.room = room;
    attendee.epoch++;
    attendee.line.join(this.instancesAround(attendee).group);
    room.admit(attendee);
    // A newcomer was told a count of their own, which the next one must replace even if it is the old one.
    this.toldHeadcount = null;
    this.review(attendee);
    this.voice.refresh(attendee);
  }

  private takeOut(attendee: Attendee): void {
    const instances = this.instancesAround(attendee);
    attendee.room.remove(attendee);
    attendee.holdsStage = false;
    instances.setOnStage(attendee, false);
    attendee.line.leave(attendee.room.group);
    attendee.line.leave(instances.group);
  }

  /** Works out again whether someone holds the stage and may speak, and tells whom that concerns. */
  private review(attendee: Attendee): void {
    const presenter = attendee.member.presenter === 1;
    const roomMuted = this.event.roomMuted === 1;
    const onStage = holdsStage(attendee.room.zone, attendee.pose, presenter);
    const standing = {
      presenter,
      roomMuted,
      muted: isMutedByHost(attendee.member, roomMuted, onStage),
    };
    const stageChanged = onStage !== attendee.holdsStage;
    const standingChanged = !isDeepStrictEqual(standing, attendee.standing);
    attendee.holdsStage = onStage;
    attendee.standing = standing;
    if (stageChanged) this.instancesAround(attendee).setOnStage(attendee, onStage);
    if (standingChanged) attendee.line.emit('muted', standing);
    if (stageChanged || standingChanged) this.voice.refresh(attendee);
  }

  private headcount(): Headcount {
    const zones = Array.from(this.zones, ([id, { headcount }]): [string, number] => [
      id,
      headcount,
    ]);
    return { total: this.attendees.size, zones: Object.fromEntries(zones) };
  }

  private instancesAround(attendee: Attendee): Instances {
    return this.instancesOf(attendee.room.zone.id);
  }

  private instancesOf(zoneId: string): Instances {
    const instances = this.zones.get(zoneId);
    if (!instances) throw fieldRefusal('zoneId', 'The venue has no such zone');
    return instances;
  }
}
