import { setTimeout as sleep } from 'node:timers/promises';
import { LiveConnection } from '~/client/live-connection';
import { packPose } from '~/protocol/motion';
import { RoomView } from '~/protocol/room-view';
import {
  type Destination,
  GO_TO,
  HEADCOUNT,
  type Headcount,
  PEERS,
  type Place,
  REDIRECT,
  ROSTER,
  STANDING,
  type Standing,
} from '~/protocol/socket';
import type { User } from './people';

/** Waits until the check holds, and fails with the check's own text if it never does. */
export async function until(check: () => unknown, timeoutMs = 15_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await check())) {
    if (performance.now() > deadline) throw new Error(`Never came true: ${check.toString()}`);
    await sleep(10);
  }
}

/** Someone in the venue with no browser: the app's own connection, and the room as they see it. */
export class Visitor {
  readonly live: LiveConnection;
  readonly stopFollowingPositions: () => void;
  room!: RoomView;
  standing?: Standing;
  headcount?: Headcount;

  /** Call `open` next, or use `Visitor.enter`. */
  constructor(
    readonly user: User,
    eventId: string,
    place?: Place,
  ) {
    this.live = new LiveConnection(user.api, eventId, place);
    this.live.on(REDIRECT, (redirect) => (this.room = new RoomView(redirect, performance.now())));
    this.live.on(ROSTER, (roster) => this.room.applyRoster(roster));
    this.stopFollowingPositions = this.live.on(PEERS, (frame) =>
      this.room.applyFrame(frame, performance.now()),
    );
    this.live.on(STANDING, (standing) => (this.standing = standing));
    this.live.on(HEADCOUNT, (headcount) => (this.headcount = headcount));
  }

  static enter(user: User, eventId: string, place?: Place) {
    return new Visitor(user, eventId, place).open();
  }

  /** Resolves in the venue; rejects with the reason when entry is refused. */
  open() {
    return new Promise<this>((resolve, reject) => {
      this.live.onStatus((status) => {
        if (status.state === 'live') resolve(this);
        if (status.state === 'closed') reject(new Error(status.reason));
      });
      this.live.open();
    });
  }

  moveTo(x: number, z: number, yaw = 0, speed = 0) {
    this.live.sendPosition([...packPose({ x, z, yaw, speed }), this.room.epoch]);
  }

  async goTo(destination: Destination) {
    const before = this.room;
    await this.live.request(GO_TO, destination);
    await until(() => this.room !== before);
  }

  /** The avatars of this user that the visitor sees; more than one is a fault. */
  sees(user: { id: string }) {
    return [...this.room.peers.values()].filter((peer) => peer.id === user.id);
  }

  leave() {
    this.live.close();
  }
}
