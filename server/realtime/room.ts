import { packPose, type Pose } from '~/protocol/motion';
import { encodeFrame, type Baseline, type FrameEntry } from '~/protocol/position-codec';
import type { Peer, Redirect } from '~/protocol/socket';
import type { Point, Zone } from '~/protocol/venue/types';
import type { Audience } from './audience';
import { Batcher } from './batcher';

/** The server's CPU follows the number of frames, and a position's delay is at most one tick. */
export const TICK_MS = 130;

export type RoomSnapshot = Pick<Redirect, 'zoneId' | 'instance' | 'selfSlot' | 'peers' | 'frame'>;

export interface Occupant {
  readonly details: Omit<Peer, 'slot'>;
  poseAt(now: number): Pose;
  /** Gets the whole room, and from then on is part of its audience. */
  arrive(snapshot: RoomSnapshot): void;
}

const inSlotOrder = (entries: FrameEntry[]): FrameEntry[] => entries.sort((a, b) => a[0] - b[0]);

/** One instance of a zone. It gathers what changes, and tells its audience once a tick. */
export class Room {
  /** Those who are in this instance. It also shows the stage of the zone's other instances. */
  readonly residents = new Set<Occupant>();

  private readonly slots = new Map<Occupant, number>();
  private readonly baseline: Baseline = new Map();
  private readonly arriving = new Set<Occupant>();
  private readonly described = new Set<Occupant>();
  private readonly moved = new Set<Occupant>();
  private left: number[] = [];
  private claps = { slots: [] as number[], total: 0 };
  private readonly batcher = new Batcher(TICK_MS, (now) => this.flush(now));

  constructor(
    readonly zone: Zone,
    readonly instance: number,
    readonly group: string,
    private readonly audience: Audience,
  ) {}

  admit(occupant: Occupant): void {
    this.residents.add(occupant);
    this.arriving.add(occupant);
    this.show(occupant);
  }

  show(occupant: Occupant): void {
    if (this.slots.has(occupant)) return;
    const used = new Set(this.slots.values());
    let slot = 0;
    while (used.has(slot)) slot++;
    this.slots.set(occupant, slot);
    this.describe(occupant);
    this.move(occupant);
  }

  remove(occupant: Occupant): void {
    const slot = this.slots.get(occupant);
    if (slot === undefined) return;
    for (const group of [this.slots, this.residents, this.arriving, this.described, this.moved])
      group.delete(occupant);
    this.baseline.delete(slot);
    this.left.push(slot);
    this.batcher.request();
  }

  /** Notes a new name, avatar or role. Like `move`, it ignores someone who is not shown here. */
  describe(occupant: Occupant): void {
    if (!this.slots.has(occupant)) return;
    this.described.add(occupant);
    this.batcher.request();
  }

  move(occupant: Occupant): void {
    if (!this.slots.has(occupant)) return;
    this.moved.add(occupant);
    this.batcher.request();
  }

  /** Counts a clap from any instance of the zone. */
  clap(occupant: Occupant): void {
    const slot = this.slots.get(occupant);
    if (slot !== undefined) this.claps.slots.push(slot);
    this.claps.total++;
    this.batcher.request();
  }

  positions(now: number): Point[] {
    return Array.from(this.slots.keys(), (occupant) => occupant.poseAt(now));
  }

  private flush(now: number): void {
    // An empty room may be one of a venue that has closed, whose successor has the same groups.
    const audience = this.residents.size > 0 ? this.audience : undefined;
    if (this.left.length > 0 || this.described.size > 0) {
      audience?.emit('roster', { left: this.left, joined: this.peersOf(this.described) });
      this.left = [];
      this.described.clear();
    }
    // A newcomer starts from the same baseline as everyone, so walkers in it must be up to date.
    if (this.arriving.size > 0) {
      for (const [occupant, slot] of this.slots)
        if (this.baseline.get(slot)?.[3]) this.moved.add(occupant);
    }
    if (this.moved.size > 0) {
      const entries = Array.from(this.moved, (occupant): FrameEntry => [
        this.slotOf(occupant),
        packPose(occupant.poseAt(now)),
      ]);
      const frame = encodeFrame(inSlotOrder(entries), this.baseline);
      audience?.emit('peers', frame);
      this.moved.clear();
    }
    if (this.claps.total > 0) {
      audience?.emit('claps', this.claps);
      this.claps = { slots: [], total: 0 };
    }
    if (this.arriving.size > 0) this.welcomeArrivals();
  }

  private welcomeArrivals(): void {
    const room = {
      zoneId: this.zone.id,
      instance: this.instance,
      peers: this.peersOf(this.slots.keys()),
      frame: encodeFrame(inSlotOrder([...this.baseline]), new Map()),
    };
    for (const occupant of this.arriving)
      occupant.arrive({ ...room, selfSlot: this.slotOf(occupant) });
    this.arriving.clear();
  }

  private peersOf(occupants: Iterable<Occupant>): Peer[] {
    return Array.from(occupants, (occupant) => ({
      slot: this.slotOf(occupant),
      ...occupant.details,
    }));
  }

  private slotOf(occupant: Occupant): number {
    return this.slots.get(occupant) as number;
  }
}
