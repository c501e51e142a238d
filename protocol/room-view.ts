import { type Pose, predictWithin, unpackPose } from './motion';
import { type Baseline, decodeFrame } from './position-codec';
import type { Peer, Redirect, Roster } from './socket';
import { findZone, venueById } from './venue/catalog';
import type { Venue, Zone } from './venue/types';

export interface SeenPeer extends Peer {
  /** The last pose that the server sent, and when it arrived. */
  pose: Pose;
  poseAt: number;
}

/** A room as one client sees it, built from a redirect and the rosters and frames that follow. */
export class RoomView {
  readonly venue: Venue;
  readonly zone: Zone;
  readonly epoch: number;
  readonly instance: number;
  /** By index, this client included. A peer keeps its object for as long as it stays. */
  readonly peers = new Map<number, SeenPeer>();
  readonly self: SeenPeer;
  private readonly baseline: Baseline = new Map();

  constructor(redirect: Redirect, now: number) {
    this.venue = venueById(redirect.scenarioId);
    const zone = findZone(this.venue, redirect.zoneId);
    if (!zone) throw new RangeError(`The venue has no zone "${redirect.zoneId}"`);
    this.zone = zone;
    this.epoch = redirect.epoch;
    this.instance = redirect.instance;
    this.applyRoster({ left: [], joined: redirect.peers });
    this.applyFrame(redirect.frame, now);
    const self = this.peers.get(redirect.selfIndex);
    if (!self) throw new RangeError('The room does not hold this client');
    this.self = self;
  }

  applyRoster({ left, joined }: Roster): void {
    for (const index of left) {
      this.peers.delete(index);
      this.baseline.delete(index);
    }
    for (const peer of joined) {
      const known = this.peers.get(peer.index);
      if (known) Object.assign(known, peer);
      else
        this.peers.set(peer.index, {
          ...peer,
          pose: { ...this.zone.spawn, speed: 0 },
          poseAt: -Infinity,
        });
    }
  }

  /** Returns the peers that the frame spoke of. */
  applyFrame(frame: string, now: number): SeenPeer[] {
    const moved: SeenPeer[] = [];
    for (const [index, packed] of decodeFrame(frame, this.baseline)) {
      const peer = this.peers.get(index);
      if (!peer) continue;
      peer.pose = unpackPose(packed);
      peer.poseAt = now;
      moved.push(peer);
    }
    return moved;
  }

  /** False between a newcomer's roster and the frame that follows it. */
  isPlaced(peer: SeenPeer): boolean {
    return peer.poseAt !== -Infinity;
  }

  /** The best guess of where a peer is now. */
  poseOf(peer: SeenPeer, now: number): Pose {
    return predictWithin(this.zone, peer.pose, now - peer.poseAt);
  }
}
