import type { Told } from '~/protocol/live';
import { packPose, type Pose } from '~/protocol/motion';
import { type Baseline, encodeFrame, type FrameEntry } from '~/protocol/position-codec';
import { type Peer, PEERS, type Redirect, ROSTER } from '~/protocol/socket';
import type { Point, Zone } from '~/protocol/venue/types';
import { Batcher } from './batcher';
import { type Broadcast, type IndexOf, Outbox } from './broadcast';
import { type Audience, told, write } from './line';

/** The server's CPU follows the number of frames, and a position's delay is at most one tick. */
export const TICK_MS = 130;

export type RoomSnapshot = Pick<Redirect, 'zoneId' | 'instance' | 'selfIndex' | 'peers' | 'frame'>;

export interface Occupant {
  readonly details: Omit<Peer, 'index'>;
  readonly line: Audience;
  poseAt(now: number): Pose;
  /** Gets the whole room and what was said in it since they came, and from then on is part of its audience. */
  arrive(snapshot: RoomSnapshot, notices: Told[]): void;
}

const inIndexOrder = (entries: FrameEntry[]): FrameEntry[] => entries.sort((a, b) => a[0] - b[0]);

/** One instance of a zone. It gathers what changes, and tells its audience once a tick. */
export class Room {
  /** Those who are in this instance. It also shows the stage of the zone's other instances. */
  readonly residents = new Set<Occupant>();

  private readonly indexes = new Map<Occupant, number>();
  private readonly baseline: Baseline = new Map();
  /** Each with the outbox's length when they came: what is before that, their last room told them. */
  private readonly arriving = new Map<Occupant, number>();
  private readonly described = new Set<Occupant>();
  private readonly moved = new Set<Occupant>();
  private left: number[] = [];
  private readonly outbox = new Outbox();
  private readonly findIndex: IndexOf = (person) => this.indexes.get(person as Occupant);
  private readonly batcher = new Batcher(TICK_MS, (now) => this.flush(now));

  constructor(
    readonly zone: Zone,
    readonly instance: number,
    readonly group: string,
    private readonly audience: Audience,
  ) {}

  admit(occupant: Occupant): void {
    this.residents.add(occupant);
    this.arriving.set(occupant, this.outbox.length);
    this.show(occupant);
  }

  show(occupant: Occupant): void {
    if (this.indexes.has(occupant)) return;
    const used = new Set(this.indexes.values());
    let index = 0;
    while (used.has(index)) index++;
    this.indexes.set(occupant, index);
    this.describe(occupant);
    this.move(occupant);
  }

  remove(occupant: Occupant): void {
    const index = this.indexes.get(occupant);
    if (index === undefined) return;
    // Someone who changes rooms between two ticks must miss nothing.
    if (this.residents.has(occupant))
      write(occupant.line, this.outbox.pack(this.findIndex, this.arriving.get(occupant)));
    for (const group of [this.indexes, this.residents, this.arriving, this.described, this.moved])
      group.delete(occupant);
    this.baseline.delete(index);
    this.left.push(index);
    this.batcher.request();
  }

  /** Notes a new name, avatar or role. Like `move`, it ignores someone who is not shown here. */
  describe(occupant: Occupant): void {
    if (!this.indexes.has(occupant)) return;
    this.described.add(occupant);
    this.batcher.request();
  }

  move(occupant: Occupant): void {
    if (!this.indexes.has(occupant)) return;
    this.moved.add(occupant);
    this.batcher.request();
  }

  tell<Item>(kind: Broadcast<Item>, item: Item): void {
    if (this.residents.size === 0) return;
    this.outbox.add(kind, item);
    this.batcher.request();
  }

  positions(now: number): Point[] {
    return Array.from(this.indexes.keys(), (occupant) => occupant.poseAt(now));
  }

  private flush(now: number): void {
    const notices: Told[] = [];
    if (this.left.length > 0 || this.described.size > 0) {
      notices.push(told(ROSTER, { left: this.left, joined: this.peersOf(this.described) }));
      this.left = [];
      this.described.clear();
    }
    // A newcomer starts from the same baseline as everyone, so walkers in it must be up to date.
    if (this.arriving.size > 0) {
      for (const [occupant, index] of this.indexes)
        if (this.baseline.get(index)?.[3]) this.moved.add(occupant);
    }
    if (this.moved.size > 0) {
      const entries = Array.from(this.moved, (occupant): FrameEntry => [
        this.indexOf(occupant),
        packPose(occupant.poseAt(now)),
      ]);
      notices.push(told(PEERS, encodeFrame(inIndexOrder(entries), this.baseline)));
      this.moved.clear();
    }
    if (this.outbox.length > 0) notices.push(...this.outbox.pack(this.findIndex));
    // An empty room may be one of a live event that has closed, whose successor has the same groups.
    if (this.residents.size > 0) write(this.audience, notices);
    if (this.arriving.size > 0) this.welcomeArrivals();
    this.outbox.clear();
  }

  private welcomeArrivals(): void {
    const room = {
      zoneId: this.zone.id,
      instance: this.instance,
      peers: this.peersOf(this.indexes.keys()),
      frame: encodeFrame(inIndexOrder([...this.baseline]), new Map()),
    };
    for (const [occupant, skipped] of this.arriving) {
      const snapshot = { ...room, selfIndex: this.indexOf(occupant) };
      occupant.arrive(snapshot, this.outbox.pack(this.findIndex, skipped));
    }
    this.arriving.clear();
  }

  private peersOf(occupants: Iterable<Occupant>): Peer[] {
    return Array.from(occupants, (occupant) => ({
      index: this.indexOf(occupant),
      ...occupant.details,
    }));
  }

  private indexOf(occupant: Occupant): number {
    return this.indexes.get(occupant) as number;
  }
}
