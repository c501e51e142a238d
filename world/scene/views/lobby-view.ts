import { PerspectiveCamera, Scene } from 'three';
import type { Activity } from '~/world/scene/pacer';
import type { Scenery } from '~/world/scene/rooms/scenery';
import type { WorldState } from '~/world/world-state';
import { type Frame, freeArea, setLens, type View } from './view';

const DRIFT_METRES = 1.4;
/** Any wider, and a tall screen would show mostly ceiling and floor. */
const WIDEST_LENS = 0.55;

/** The lobby's backdrop: the stage and the event's title, from a slowly drifting seat. */
export class LobbyView implements View {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera(50, 1, 0.5, 200);
  readonly avatarsInView = 0;

  constructor(
    private readonly state: WorldState,
    private readonly scenery: Scenery,
  ) {}

  activity(_now: number, calm: boolean): Activity {
    return calm ? 'still' : 'idle';
  }

  update(frame: Frame): void {
    const { event, insets } = this.state;
    const { rooms } = this.scenery;
    if (!event || !rooms) return;
    rooms.show(this.scene, rooms.venue.zones[0], event.title);
    const { camera } = this;
    const { eye, target, framed } = rooms.art.lobbyShot;
    camera.position.set(...eye);
    camera.lookAt(...target);
    camera.translateX(frame.calm ? 0 : Math.sin(frame.now / 14_000) * DRIFT_METRES);
    camera.lookAt(...target);
    const range = Math.hypot(eye[0] - target[0], eye[2] - target[2]);
    const free = freeArea(frame, insets);
    const fitted = Math.min(free.width / framed.width, free.height / framed.height) * range;
    setLens(camera, frame, insets, Math.max(fitted, frame.height * WIDEST_LENS));
  }
}
