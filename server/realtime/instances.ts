import { LIMITS } from '~/protocol/limits';
import type { Zone } from '~/protocol/venue/types';
import type { Groups } from './line';
import { type Occupant, Room } from './room';

/** A zone's room and its mirrors, which share one stage. */
export class Instances {
  readonly rooms = new Map<number, Room>();
  private readonly onStage = new Set<Occupant>();

  constructor(
    readonly zone: Zone,
    private readonly maxPerRoom: number,
    private readonly eventId: string,
    private readonly groups: Groups,
  ) {}

  get headcount(): number {
    return [...this.rooms.values()].reduce((sum, room) => sum + room.residents.size, 0);
  }

  /** The first room with space, which may be a new mirror. Someone who is in it has their space. */
  firstWithSpace(occupant?: Occupant): Room {
    for (let instance = 0; ; instance++) {
      const room = this.room(instance);
      if (room.residents.size < this.maxPerRoom || (occupant && room.residents.has(occupant)))
        return room;
    }
  }

  /** One given room, which may be a little over full. After a restart it may have to be made anew. */
  squeezeInto(instance: number): Room | undefined {
    if (instance > LIMITS.capacity.max / this.maxPerRoom) return undefined;
    const room = this.room(instance);
    return room.residents.size < this.maxPerRoom + LIMITS.instanceOverflow ? room : undefined;
  }

  /** Shows a presenter in every mirror, or in their own room only. */
  setOnStage(occupant: Occupant, onStage: boolean): void {
    if (onStage) this.onStage.add(occupant);
    else if (!this.onStage.delete(occupant)) return;
    for (const room of this.rooms.values()) {
      if (onStage) room.show(occupant);
      else if (!room.residents.has(occupant)) room.remove(occupant);
    }
  }

  /** Passes a change to every room, each of which knows whether it shows the person. */
  note(change: 'move' | 'describe', occupant: Occupant): void {
    for (const room of this.rooms.values()) room[change](occupant);
  }

  private room(instance: number): Room {
    let room = this.rooms.get(instance);
    if (!room) {
      const group = `${this.eventId}/${this.zone.id}/${instance}`;
      room = new Room(this.zone, instance, group, this.groups(group));
      for (const presenter of this.onStage) room.show(presenter);
      this.rooms.set(instance, room);
    }
    return room;
  }
}
