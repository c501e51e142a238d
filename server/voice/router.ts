import { voiceGain } from '~/protocol/audibility';
import { VOICE_LANES } from '~/protocol/voice';
import type { VoicePlacement } from './types';

/** One process saturates near 2,000. */
export const MAX_STREAMS = 1600;
const STAGE_PRIORITY = 2;
/** Someone who is being heard gives way only to a speaker about a metre nearer. */
const INCUMBENT_BONUS = 0.07;

interface Lane<Key> {
  /** Who is forwarded in it now. */
  speaker: Member<Key> | null;
  /** The id of its last speaker, who gets it back: the listener's volume and pan for it still fit. */
  lastSpeakerId: number;
  freedAt: number;
}

interface Member<Key> {
  readonly key: Key;
  readonly id: number;
  readonly eventId: string;
  placement: VoicePlacement;
  zone: ZoneMembers<Key>;
  readonly lanes: Lane<Key>[];
  /** Each listener, and which of their lanes this member is in. */
  readonly audience: Map<Key, number>;
}

interface ZoneMembers<Key> {
  readonly name: string;
  readonly everyone: Set<Member<Key>>;
  readonly speakers: Set<Member<Key>>;
}

interface Wish<Key> {
  listener: Member<Key>;
  speaker: Member<Key>;
  priority: number;
}

/** Zero where nothing may be forwarded. */
function priorityOf<Key>(listener: Member<Key>, speaker: Member<Key>): number {
  const from = speaker.placement;
  if (listener === speaker || listener.zone !== speaker.zone || from.mutedByHost) return 0;
  if (from.holdsStage) return STAGE_PRIORITY;
  const to = listener.placement;
  return from.instance === to.instance ? voiceGain(to, from, false) : 0;
}

const byPriority = <Key>(a: Wish<Key>, b: Wish<Key>): number => b.priority - a.priority;
const NOBODY = new Map<never, number>();

/**
 * Decides who hears whom, and in which lane. A change that forbids a stream ends it at once; streams
 * that become possible start when their speaker does, or at the next `rebalance`.
 */
export class Router<Key> {
  /** How many streams are forwarded. */
  streams = 0;
  /** How many the last `rebalance` left out for the limits. */
  shed = 0;
  /** Streams beyond this are shed, quietest first. The stage's are kept up to `maxStreams`. */
  chatterLimit: number;

  private readonly members = new Map<Key, Member<Key>>();
  private readonly zones = new Map<string, ZoneMembers<Key>>();
  private counter = 0;

  constructor(private readonly maxStreams = MAX_STREAMS) {
    this.chatterLimit = maxStreams;
  }

  add(key: Key, eventId: string, placement: VoicePlacement): void {
    const member: Member<Key> = {
      key,
      id: ++this.counter,
      eventId,
      placement,
      zone: this.zoneOf(eventId, placement),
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
  }

  place(key: Key, placement: VoicePlacement): void {
    const member = this.members.get(key);
    if (!member) return;
    if (placement.zoneId !== member.placement.zoneId) {
      const speaking = member.zone.speakers.has(member);
      this.leaveZone(member);
      member.zone = this.zoneOf(member.eventId, placement);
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
      this.route([...member.zone.everyone].filter((other) => priorityOf(other, member) > 0));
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
    const zones = [...this.zones.values()].filter(({ speakers }) => speakers.size > 0);
    this.shed = this.route(zones.flatMap(({ everyone }) => [...everyone]));
  }

  /** Refills these listeners' lanes from the streams that others leave. Returns how many it shed. */
  private route(listeners: Member<Key>[]): number {
    let wishes = listeners.flatMap((listener) => this.wishesOf(listener));
    const wanted = wishes.length;
    let elsewhere = this.streams;
    for (const { lanes } of listeners) for (const lane of lanes) if (lane.speaker) elsewhere--;
    if (elsewhere + wanted > this.chatterLimit) {
      wishes = wishes.sort(byPriority).filter(({ priority }, rank) => {
        const limit = priority >= STAGE_PRIORITY ? this.maxStreams : this.chatterLimit;
        return elsewhere + rank < limit;
      });
    }
    const granted = new Map(listeners.map((listener) => [listener, [] as Member<Key>[]]));
    for (const { listener, speaker } of wishes) granted.get(listener)?.push(speaker);
    for (const [listener, speakers] of granted) {
      for (const lane of listener.lanes) {
        if (lane.speaker && !speakers.includes(lane.speaker)) this.free(listener, lane);
      }
      for (const speaker of speakers) this.fill(listener, speaker);
    }
    return wanted - wishes.length;
  }

  private wishesOf(listener: Member<Key>): Wish<Key>[] {
    const wishes: Wish<Key>[] = [];
    for (const speaker of listener.zone.speakers) {
      const priority = priorityOf(listener, speaker);
      if (priority === 0) continue;
      const bonus = speaker.audience.has(listener.key) ? INCUMBENT_BONUS : 0;
      wishes.push({ listener, speaker, priority: priority + bonus });
    }
    return wishes.length > VOICE_LANES ? wishes.sort(byPriority).slice(0, VOICE_LANES) : wishes;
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
    this.streams++;
  }

  private free(listener: Member<Key>, lane: Lane<Key>): void {
    lane.speaker?.audience.delete(listener.key);
    lane.speaker = null;
    lane.freedAt = ++this.counter;
    this.streams--;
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

  private zoneOf(eventId: string, { zoneId }: VoicePlacement): ZoneMembers<Key> {
    const name = `${eventId}/${zoneId}`;
    const zone = this.zones.get(name) ?? { name, everyone: new Set(), speakers: new Set() };
    this.zones.set(name, zone);
    return zone;
  }

  private leaveZone(member: Member<Key>): void {
    const { name, everyone, speakers } = member.zone;
    everyone.delete(member);
    speakers.delete(member);
    if (everyone.size === 0) this.zones.delete(name);
  }
}
