import * as z from 'zod';
import { can, type Member } from './permissions';
import { distance, isOnStage, turnBetween, yawTowards } from './venue/floor';
import type { Point, Spot, Zone } from './venue/types';

export const HEARING_RANGE = 15;

/** The host's word on one member: it overrides the room's mute, either way. */
export const speechSchema = z.enum(['default', 'muted', 'allowed']);
export type Speech = z.infer<typeof speechSchema>;

/** A presenter on the stage is heard and seen across the zone. */
export const holdsStage = (zone: Zone, point: Point, presenter: boolean): boolean =>
  presenter && isOnStage(zone, point);

export function isMutedByHost(
  member: Member & { speech: Speech },
  roomMuted: boolean,
  holdingStage: boolean,
): boolean {
  if (can(member, 'voice.speakAlways')) return false;
  if (member.speech !== 'default') return member.speech === 'muted';
  return roomMuted && !holdingStage && !can(member, 'voice.speakInMutedRoom');
}

/** From 0 to 1, for two people in the same zone. */
export const voiceGain = (listener: Point, speaker: Point, holdingStage: boolean): number =>
  holdingStage ? 1 : Math.max(0, 1 - distance(listener, speaker) / HEARING_RANGE);

/** From -1 (left) to 1 (right) of where the listener faces. */
export const voicePan = (listener: Spot, speaker: Point): number =>
  distance(listener, speaker) === 0
    ? 0
    : -Math.sin(turnBetween(listener.yaw, yawTowards(listener, speaker)));
