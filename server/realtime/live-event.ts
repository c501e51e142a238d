import { isDeepStrictEqual } from 'node:util';
import { holdsStage, isMutedByHost } from '~/protocol/audibility';
import { unpackPose } from '~/protocol/motion';
import {
  EVENT_SUMMARY,
  type EventSummary,
  HEADCOUNT,
  type Headcount,
  type Place,
  type PositionReport,
  STANDING,
  type Standing,
} from '~/protocol/socket';
import { venueById } from '~/protocol/venue/catalog';
import { freeSpotNear, isInsideZone, yawTowards } from '~/protocol/venue/floor';
import type { Spot, Venue } from '~/protocol/venue/types';
import { summaryOf } from '~/server/core/events';
import type { Presence } from '~/server/core/presence';
import { fieldRefusal, refusal } from '~/server/core/refusal';
import type { EventRow, MembershipRow, UserRow } from '~/server/storage/tables';
import { Attendee, detailsOf, type Visit } from './attendee';
import { type Broadcast, latestOnly } from './broadcast';
import { Instances } from './instances';
import type { Groups } from './line';
import type { Hooks } from './parts';
import type { Room } from './room';

export interface Surroundings {
  publicUrl: string;
  groups: Groups;
  presence: Presence;
  hooks: readonly Hooks[];
}

const summaries = latestOnly(EVENT_SUMMARY);
const headcounts = latestOnly(HEADCOUNT);

/** One event while people are in it: who stands where, and what the host allows them. */
export class LiveEvent {
  /** By user id. */
  readonly attendees = new Map<string, Attendee>();
  readonly venue: Venue;
  private readonly zones = new Map<string, Instances>();
  private toldHeadcount: Headcount | null = null;

  constructor(
    public event: EventRow,
    private readonly surroundings: Surroundings,
  ) {
    this.venue = venueById(event.scenarioId);
    const { maxPerZone, zones } = this.venue;
    for (const zone of zones)
      this.zones.set(zone.id, new Instances(zone, maxPerZone, event.id, surroundings.groups));
  }

  has(attendee: Attendee): boolean {
    return this.attendees.get(attendee.userId) === attendee;
  }

  /** Tells one zone with its mirrors, or everyone, in each room's next write. */
  tell<Item>(kind: Broadcast<Item>, item: NoInfer<Item>, zoneId: string | null = null): void {
    const zones = zoneId === null ? this.zones.values() : [this.instancesOf(zoneId)];
    for (const { rooms } of zones) for (const room of rooms.values()) room.tell(kind, item);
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
    const attendee = new Attendee(visit, this, room);
    this.attendees.set(attendee.userId, attendee);
    attendee.tell(EVENT_SUMMARY, this.summary());
    this.notify('enter', attendee);
    this.place(attendee, room, wanted, { exactly: oldRoom !== undefined && wanted !== zone.spawn });
    attendee.tell(HEADCOUNT, this.headcount());
    return attendee;
  }

  leave(attendee: Attendee): void {
    this.attendees.delete(attendee.userId);
    this.takeOut(attendee);
    this.surroundings.presence.note(this.event.id, attendee.userId, null);
    this.notify('leave', attendee);
  }

  move(attendee: Attendee, [x, z, yaw, speed, epoch]: PositionReport): void {
    if (epoch !== attendee.epoch || !this.has(attendee)) return;
    const pose = unpackPose([x, z, yaw, speed]);
    if (!isInsideZone(attendee.room.zone, pose))
      throw refusal('invalid_input', 'refusals.outsideZone');
    attendee.pose = pose;
    attendee.poseTime = performance.now();
    if (attendee.details.presenter) this.review(attendee);
    if (attendee.holdsStage) this.instancesAround(attendee).note('move', attendee);
    else attendee.room.move(attendee);
    this.notify('move', attendee);
  }

  goToZone(attendee: Attendee, zoneId: string): void {
    const instances = this.instancesOf(zoneId);
    this.place(attendee, instances.firstWithSpace(attendee), instances.zone.spawn);
  }

  goToPerson(attendee: Attendee, personId: string): void {
    const other = this.attendees.get(personId);
    if (!other) throw refusal('not_found', 'refusals.notInVenue');
    const room =
      other.room === attendee.room
        ? other.room
        : this.instancesAround(other).squeezeInto(other.room.instance);
    if (!room) throw refusal('conflict', 'refusals.roomTooFull');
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
    const before = this.summary();
    const muteChanged = event.roomMuted !== this.event.roomMuted;
    this.event = event;
    if (!isDeepStrictEqual(before, this.summary())) this.tell(summaries, this.summary());
    if (muteChanged) for (const attendee of this.attendees.values()) this.review(attendee);
  }

  personChanged(attendee: Attendee, user: UserRow, member: MembershipRow): void {
    const before = attendee.details;
    attendee.member = member;
    attendee.details = detailsOf(user, member);
    if (!isDeepStrictEqual(before, attendee.details))
      this.instancesAround(attendee).note('describe', attendee);
    if (attendee.details.presenter && !before.presenter) this.goOnStage(attendee);
    else this.review(attendee);
  }

  tellHeadcountIfChanged(): void {
    const headcount = this.headcount();
    if (!isDeepStrictEqual(headcount, this.toldHeadcount)) this.tell(headcounts, headcount);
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
    room.admit(attendee);
    // A newcomer was told a count of their own, which the next one must replace even if it is the old one.
    this.toldHeadcount = null;
    this.review(attendee);
    this.notePresence(attendee);
    this.notify('zone', attendee);
  }

  private takeOut(attendee: Attendee): void {
    attendee.room.remove(attendee);
    attendee.holdsStage = false;
    this.instancesAround(attendee).setOnStage(attendee, false);
    attendee.line.leave(attendee.room.group);
  }

  /** Works out again whether someone holds the stage and may speak, and tells whom that concerns. */
  private review(attendee: Attendee): void {
    const { member } = attendee;
    const { presenter } = attendee.details;
    const roomMuted = this.event.roomMuted === 1;
    const onStage = holdsStage(attendee.room.zone, attendee.pose, presenter);
    const standing: Standing = {
      role: member.role,
      silenced: member.silenced === 1,
      presenter,
      roomMuted,
      muted: isMutedByHost(member, roomMuted, onStage),
    };
    const stageChanged = onStage !== attendee.holdsStage;
    const standingChanged = !isDeepStrictEqual(standing, attendee.standing);
    attendee.holdsStage = onStage;
    attendee.standing = standing;
    if (stageChanged) {
      this.instancesAround(attendee).setOnStage(attendee, onStage);
      this.notePresence(attendee);
    }
    if (standingChanged) attendee.tell(STANDING, standing);
    if (stageChanged || standingChanged) this.notify('standing', attendee);
  }

  private notePresence({ userId, room, holdsStage }: Attendee): void {
    this.surroundings.presence.note(this.event.id, userId, { zoneId: room.zone.id, holdsStage });
  }

  private notify(hook: Exclude<keyof Hooks, 'admit' | 'close'>, attendee: Attendee): void {
    for (const hooks of this.surroundings.hooks) hooks[hook]?.(attendee);
  }

  private summary(): EventSummary {
    return summaryOf(this.event, this.surroundings.publicUrl);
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
    if (!instances) throw fieldRefusal('zoneId', { key: 'fields.noSuchZone' });
    return instances;
  }
}
