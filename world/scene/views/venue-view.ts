import { PerspectiveCamera, Scene } from 'three';
import type { RoomView, SeenPeer } from '~/protocol/room-view';
import { distance, turnBetween } from '~/protocol/venue/floor';
import type { Bridge } from '~/world/bridge';
import type { Walker } from '~/world/controls/walker';
import { Crowd } from '~/world/scene/avatars/crowd';
import { Figure } from '~/world/scene/avatars/figure';
import { closing, ease } from '~/world/scene/easing';
import type { Activity } from '~/world/scene/pacer';
import type { Scenery } from '~/world/scene/rooms/scenery';
import type { WorldState } from '~/world/world-state';
import { blocksView, followShot } from './follow-camera';
import { NameTags } from './name-tags';
import { personAt, sight, type Sighting } from './sightings';
import { type Frame, setLens, type View } from './view';

const GHOST_OPACITY = 0.25;

/** The room that the user is in, with everyone in it, from behind their own avatar. */
export class VenueView implements View {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera(60, 1, 0.25, 200);
  avatarsInView = 0;
  private readonly crowd = new Crowd(['near', 'far']);
  private readonly tags = new NameTags();
  private readonly figures = new WeakMap<SeenPeer, Figure>();
  private sightings: Sighting[] = [];
  private shownRoom: RoomView | null = null;
  private heading = 0;
  private anyoneMoves = false;

  constructor(
    private readonly state: WorldState,
    private readonly bridge: Bridge,
    private readonly scenery: Scenery,
    private readonly walker: Walker,
  ) {
    this.scene.add(this.crowd.group);
    bridge.on('claps', ({ indexes }) => {
      for (const index of indexes) {
        const peer = state.room?.peers.get(index);
        if (peer) this.figures.get(peer)?.startClapping(performance.now());
      }
    });
  }

  activity(): Activity {
    const { room, self, frozenAt } = this.state;
    if (frozenAt !== null) return 'still';
    const turning = Math.abs(turnBetween(this.heading, this.walker.heading)) > 0.003;
    if (self.speed > 0 || turning || room !== this.shownRoom) return 'steering';
    return this.anyoneMoves ? 'moving' : 'idle';
  }

  drag(points: number): void {
    this.walker.drag(points);
  }

  tap(x: number, y: number): void {
    const id = this.tags.personAt(x, y) ?? personAt(this.sightings, x, y);
    if (id !== undefined) this.bridge.send({ type: 'tap', data: id });
  }

  update(live: Frame): void {
    const { room, event, frozenAt, insets } = this.state;
    if (!room) return;
    const frame = frozenAt === null ? live : { ...live, now: frozenAt, seconds: 0 };
    this.scenery.rooms?.show(this.scene, room.zone, event?.title ?? '');
    if (room !== this.shownRoom) this.heading = this.walker.heading;
    this.shownRoom = room;

    const self = this.figureOf(room.self);
    self.isSelf = true;
    self.place(room.zone, this.state.self, frame);
    this.aimCamera(room, self, frame);
    const people = [...room.peers.values()].filter((peer) => room.isPlaced(peer));
    const figures = people.map((peer) => this.animate(room, peer, self, frame));
    const inView = this.crowd.show(figures, this.camera, frame.calm ? 0 : frame.now / 1000);
    this.anyoneMoves = inView.some((figure) => figure.isMoving);
    this.avatarsInView = inView.length;
    this.sightings = people.flatMap((peer) =>
      peer === room.self
        ? []
        : sight(room.zone, peer, this.figureOf(peer), self, this.camera, frame),
    );
    this.tags.show(this.sightings, live, insets);
  }

  private figureOf(peer: SeenPeer): Figure {
    const figure = this.figures.get(peer) ?? new Figure(peer.avatar, peer.index);
    this.figures.set(peer, figure);
    return figure;
  }

  private aimCamera(room: RoomView, self: Figure, frame: Frame): void {
    const turn = turnBetween(this.heading, this.walker.heading);
    // A drag is followed closely; the long swing after the stick is let go is gentler.
    this.heading += turn * closing(Math.abs(turn) > 0.5 ? 5 : 10, frame.seconds);
    const { eye, target } = followShot(room.zone, self, self.y, this.heading);
    this.camera.position.copy(eye);
    this.camera.lookAt(target);
    const focalLength = Math.max(
      frame.height * 0.68,
      Math.min(frame.width * 0.62, frame.height * 1.05),
    );
    setLens(this.camera, frame, { ...this.state.insets, top: 0, bottom: 0 }, focalLength);
  }

  private animate(room: RoomView, peer: SeenPeer, self: Figure, frame: Frame): Figure {
    const figure = this.figureOf(peer);
    if (figure !== self) figure.follow(room.zone, room.poseOf(peer, frame.now), frame);
    figure.dress(peer.avatar);
    figure.presenter = peer.presenter;
    figure.speaking = this.state.speaking.has(peer.id);
    const eye = this.camera.position;
    const inTheWay = figure === self ? distance(eye, self) < 0.9 : blocksView(eye, self, figure);
    figure.opacity = ease(figure.opacity, inTheWay ? GHOST_OPACITY : 1, 10, frame.seconds);
    return figure;
  }
}
