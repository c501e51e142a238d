import type { Role } from './event';
import { distance, isOnStage, turnBetween, yawTowards } from './venue/floor';
import type { Point, Spot, Zone } from './venue/types';

export const HEARING_RANGE = 15;

/** The host's word on one member: it overrides the room's mute, either way. */
export type Speech = 'default' | 'muted' | 'allowed';

/** A presenter on the stage is heard and seen across the zone. The organizer is always a presenter. */
export const holdsStage = (zone: Zone, point: Point, presenter: boolean): boolean =>
  presenter && isOnStage(zone, point);

export function isMutedByHost(
  member: { role: Role; speech: Speech },
  roomMuted: boolean,
  holdingStage: boolean,
): boolean {
  if (member.role === 'organizer') return false;
  if (member.speech !== 'default') return member.speech === 'muted';
  return roomMuted && !holdingStage;
}

/** From 0 to 1, for two people in the same zone. */
export const voiceGain = (listener: Point, speaker: Point, holdingStage: boolean): number =>
  holdingStage ? 1 : Math.max(0, 1 - distance(listener, speaker) / HEARING_RANGE);

/** From -1 (left) to 1 (right) of where the listener faces. */
export const voicePan = (listener: Spot, speaker: Point): number =>
  distance(listener, speaker) === 0
    ? 0
    : -Math.sin(turnBetween(listener.yaw, yawTowards(listener, speaker)));
