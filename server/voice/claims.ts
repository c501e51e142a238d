import { voiceGain } from '~/protocol/audibility';
import { VOICE_LANES } from '~/protocol/voice';
import { byPriority } from './fair-share';
import type { VoicePlacement } from './types';

const STAGE_PRIORITY = 2;
/** Someone who is being heard gives way only to a speaker about a metre nearer. */
const INCUMBENT_BONUS = 0.07;

export interface Lane<Key> {
  /** Who is forwarded in it now. */
  speaker: Member<Key> | null;
  /** The id of its last speaker, who gets it back: the listener's volume and pan for it still fit. */
  lastSpeakerId: number;
  freedAt: number;
}

export interface Member<Key> {
  readonly key: Key;
  readonly id: number;
  readonly event: EventMembers<Key>;
  placement: VoicePlacement;
  zone: ZoneMembers<Key>;
  readonly lanes: Lane<Key>[];
  /** Each listener, and which of their lanes this member is in. */
  readonly audience: Map<Key, number>;
}

export interface ZoneMembers<Key> {
  readonly everyone: Set<Member<Key>>;
  readonly speakers: Set<Member<Key>>;
}

export interface EventMembers<Key> {
  readonly id: string;
  readonly zones: Map<string, ZoneMembers<Key>>;
  streams: number;
}

/** Whom one listener would hear, were there no limit. */
export interface Claim<Key> {
  listener: Member<Key>;
  wishes: { speaker: Member<Key>; priority: number }[];
}

/** Zero where nothing may be forwarded. */
export function priorityOf<Key>(listener: Member<Key>, speaker: Member<Key>): number {
  const from = speaker.placement;
  if (listener === speaker || listener.zone !== speaker.zone || from.mutedByHost) return 0;
  if (from.holdsStage) return STAGE_PRIORITY;
  const to = listener.placement;
  return from.instance === to.instance ? voiceGain(to, from, false) : 0;
}

function claimOf<Key>(listener: Member<Key>, speakers: Iterable<Member<Key>>): Claim<Key> {
  const wishes: Claim<Key>['wishes'] = [];
  for (const speaker of speakers) {
    const priority = priorityOf(listener, speaker);
    if (priority === 0) continue;
    const bonus = speaker.audience.has(listener.key) ? INCUMBENT_BONUS : 0;
    wishes.push({ speaker, priority: priority + bonus });
  }
  if (wishes.length > VOICE_LANES) wishes.sort(byPriority).length = VOICE_LANES;
  return { listener, wishes };
}

export const claimToAll = <Key>(listener: Member<Key>): Claim<Key> =>
  claimOf(listener, listener.zone.speakers);

/** Far cheaper where many speak, and enough for someone who can only lose a stream. */
export const claimToKeep = <Key>(listener: Member<Key>): Claim<Key> =>
  claimOf(listener, heardBy(listener));

function heardBy<Key>({ lanes }: Member<Key>): Member<Key>[] {
  const speakers: Member<Key>[] = [];
  for (const { speaker } of lanes) if (speaker) speakers.push(speaker);
  return speakers;
}

export function listenersOf<Key>({ zones }: EventMembers<Key>): Member<Key>[] {
  const listeners: Member<Key>[] = [];
  for (const { everyone, speakers } of zones.values()) {
    if (speakers.size > 0) for (const member of everyone) listeners.push(member);
  }
  return listeners;
}

export const demandOf = <Key>(claims: Claim<Key>[]): number =>
  claims.reduce((sum, { wishes }) => sum + wishes.length, 0);
