import { VOICE_LANES } from '~/protocol/voice';
import {
  type Claim,
  claimToAll,
  claimToKeep,
  demandOf,
  type EventMembers,
  type Lane,
  listenersOf,
  type Member,
  priorityOf,
  type ZoneMembers,
} from './claims';
import { FairShare, ration } from './fair-share';
import type { VoicePlacement } from './types';

const NOBODY = new Map<never, number>();

/**
 * Decides who hears whom, and in which lane. A change that forbids a stream ends it at once; streams
 * that become possible start when their speaker does, or at the next `rebalance`.
 */
export class Router<Key> {
  /** How many streams the last `rebalance` left out for the limit, in each event that lost any. */
  readonly leftOut = new Map<string, number>();

  private readonly members = new Map<Key, Member<Key>>();
  private readonly events = new Map<string, EventMembers<Key>>();
  private readonly share: FairShare;
  private counter = 0;

  constructor(limit: number) {
    this.share = new FairShare(limit);
  }

  /** How many streams are forwarded. */
  get streams(): number {
    return [...this.events.values()].reduce((sum, { streams }) => sum + streams, 0);
  }

  /** It applies from the next `rebalance` at the latest. */
  setLimit(limit: number): void {
    this.share.setLimit(limit);
  }

  add(key: Key, eventId: string, placement: VoicePlacement): void {
    const event = this.events.get(eventId) ?? { id: eventId, zones: new Map(), streams: 0 };
    this.events.set(eventId, event);
    const member: Member<Key> = {
      key,
      id: ++this.counter,
      event,
      placement,
      zone: this.zoneOf(event, placement),
      lanes: Array.from({ length: VOICE_LANES }, () => ({
        speaker: null,
        lastSpeakerId: 0,
        freedAt: 0,
      })),
      audience: new Map(),
    };
    member.zone.everyone.add(member);
    this.members.set(key, member);
  }

  remove(key: Key): void {
    const member = this.members.get(key);
    if (!member) return;
    this.endStreams(member, () => true);
    this.leaveZone(member);
    this.members.delete(key);
    if (member.event.zones.size === 0) this.events.delete(member.event.id);
  }

  place(key: Key, placement: VoicePlacement): void {
    const member = this.members.get(key);
    if (!member) return;
    if (placement.zoneId !== member.placement.zoneId) {
      const speaking = member.zone.speakers.has(member);
      this.leaveZone(member);
      member.zone = this.zoneOf(member.event, placement);
      member.zone.everyone.add(member);
      if (speaking) member.zone.speakers.add(member);
    }
    member.placement = placement;
    this.endStreams(member, (listener, speaker) => priorityOf(listener, speaker) === 0);
  }

  setSpeaking(key: Key, speaking: boolean): void {
    const member = this.members.get(key);
    if (!member || member.zone.speakers.has(member) === speaking) return;
    if (speaking) {
      member.zone.speakers.add(member);
      this.startStreams(member);
    } else {
      member.zone.speakers.delete(member);
      this.endStreams(member, (_, speaker) => speaker === member);
    }
  }

  /** Each listener who gets this speaker now, and in which of their lanes. */
  audienceOf(key: Key): ReadonlyMap<Key, number> {
    return this.members.get(key)?.audience ?? NOBODY;
  }

  rebalance(): void {
    const events = Array.from(this.events.values(), (event) => {
      const claims = listenersOf(event).map(claimToAll);
      return { id: event.id, claims, demand: demandOf(claims) };
    });
    const share = this.share.renew(events.map(({ demand }) => demand));
    this.leftOut.clear();
    for (const { id, claims, demand } of events) {
      if (demand > share) this.leftOut.set(id, demand - share);
      this.grant(claims, share);
    }
  }

  /** Serves those whom a new speaker reaches. Others are looked at only if they must give way. */
  private startStreams(speaker: Member<Key>): void {
    const isReached = (listener: Member<Key>): boolean => priorityOf(listener, speaker) > 0;
    const claims = [...speaker.zone.everyone].filter(isReached).map(claimToAll);
    let demand = speaker.event.streams + demandOf(claims);
    for (const { listener } of claims)
      for (const lane of listener.lanes) if (lane.speaker) demand--;
    // An event that wants more than it has is at its share already, so its streams can stand for it.
    const others = [...this.events.values()].filter((event) => event !== speaker.event);
    const share = this.share.narrow([demand, ...others.map(({ streams }) => streams)]);
    for (const event of others) {
      if (event.streams > share) this.grant(listenersOf(event).map(claimToKeep), share);
    }
    const bystanders = demand > share ? listenersOf(speaker.event) : [];
    for (const listener of bystanders) {
      if (listener.lanes.some((lane) => lane.speaker) && !isReached(listener)) {
        claims.push(claimToKeep(listener));
      }
    }
    this.grant(claims, share);
  }

  /** Refills these listeners' lanes, with at most `share` streams among them. */
  private grant(claims: Claim<Key>[], share: number): void {
    ration(
      claims.map(({ wishes }) => wishes),
      share,
    );
    for (const { listener, wishes } of claims) {
      for (const lane of listener.lanes) {
        if (lane.speaker && !wishes.some(({ speaker }) => speaker === lane.speaker)) {
          this.free(listener, lane);
        }
      }
      for (const { speaker } of wishes) this.fill(listener, speaker);
    }
  }

  private fill(listener: Member<Key>, speaker: Member<Key>): void {
    if (speaker.audience.has(listener.key)) return;
    const free = listener.lanes.filter((lane) => !lane.speaker);
    const lane =
      free.find(({ lastSpeakerId }) => lastSpeakerId === speaker.id) ??
      free.reduce((oldest, other) => (other.freedAt < oldest.freedAt ? other : oldest));
    lane.speaker = speaker;
    lane.lastSpeakerId = speaker.id;
    speaker.audience.set(listener.key, listener.lanes.indexOf(lane));
    listener.event.streams++;
  }

  private free(listener: Member<Key>, lane: Lane<Key>): void {
    lane.speaker?.audience.delete(listener.key);
    lane.speaker = null;
    lane.freedAt = ++this.counter;
    listener.event.streams--;
  }

  /** Ends those of the streams to and from a member that match. */
  private endStreams(
    member: Member<Key>,
    matches: (listener: Member<Key>, speaker: Member<Key>) => boolean,
  ): void {
    for (const lane of member.lanes) {
      if (lane.speaker && matches(member, lane.speaker)) this.free(member, lane);
    }
    for (const [key, index] of member.audience) {
      const listener = this.members.get(key);
      const lane = listener?.lanes[index];
      if (listener && lane && matches(listener, member)) this.free(listener, lane);
    }
  }

  private zoneOf({ zones }: EventMembers<Key>, { zoneId }: VoicePlacement): ZoneMembers<Key> {
    const zone = zones.get(zoneId) ?? { everyone: new Set(), speakers: new Set() };
    zones.set(zoneId, zone);
    return zone;
  }

  private leaveZone(member: Member<Key>): void {
    const { everyone, speakers } = member.zone;
    everyone.delete(member);
    speakers.delete(member);
    if (everyone.size === 0) member.event.zones.delete(member.placement.zoneId);
  }
}
