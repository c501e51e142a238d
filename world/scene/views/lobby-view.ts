import { PerspectiveCamera, Scene } from 'three';
import { venueById } from '~/protocol/venue/catalog';
import type { Activity } from '~/world/scene/pacer';
import type { Rooms } from '~/world/scene/rooms/rooms';
import type { WorldState } from '~/world/world-state';
import { type Frame, freeArea, setLens, type View } from './view';

const DISTANCE = 19;
const FRAMED = { width: 13, height: 8 };
/** Any wider, and a tall screen would show mostly ceiling and floor. */
const WIDEST_LENS = 0.55;

/** The lobby's backdrop: the stage and the event's title, from a slowly drifting seat. */
export class LobbyView implements View {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera(50, 1, 0.5, 200);
  readonly avatarsInView = 0;

  constructor(
    private readonly state: WorldState,
    private readonly rooms: Rooms,
  ) {}

  activity(_now: number, calm: boolean): Activity {
    return calm ? 'still' : 'idle';
  }

  update(frame: Frame): void {
    const { event, insets } = this.state;
    if (!event) return;
    const [hall] = venueById(event.scenarioId).zones;
    this.rooms.show(this.scene, hall, event.title);
    const drift = frame.calm ? 0 : Math.sin(frame.now / 14_000);
    this.camera.position.set(drift * 1.4, 2.6, DISTANCE - hall.depth / 2);
    this.camera.lookAt(0, 3.6, -hall.depth / 2);
    const free = freeArea(frame, insets);
    const fitted = Math.min(free.width / FRAMED.width, free.height / FRAMED.height) * DISTANCE;
    setLens(this.camera, frame, insets, Math.max(fitted, frame.height * WIDEST_LENS));
  }
}
