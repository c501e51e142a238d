import { holdsStage, voiceGain, voicePan } from '~/protocol/audibility';
import type { RoomView, SeenPeer } from '~/protocol/room-view';
import type { Spot } from '~/protocol/venue/types';

/** Short of a hard pan, so that someone with one earphone in still hears the other side. */
const PAN_WIDTH = 0.8;

/** How loud a sound is to the user, and from which side. */
export interface Bearing {
  gain: number;
  pan: number;
}

export function bearingOf(room: RoomView, listener: Spot, peer: SeenPeer, now: number): Bearing {
  if (peer === room.self) return { gain: 1, pan: 0 };
  if (!room.isPlaced(peer)) return { gain: 0, pan: 0 };
  const pose = room.poseOf(peer, now);
  return {
    gain: voiceGain(listener, pose, holdsStage(room.zone, pose, peer.presenter)),
    pan: PAN_WIDTH * voicePan(listener, pose),
  };
}
