import { PerspectiveCamera, Scene } from 'three';
import { Crowd } from '~/world/scene/avatars/crowd';
import { Figure } from '~/world/scene/avatars/figure';
import type { Activity } from '~/world/scene/pacer';
import { buildPlinth, PLINTH_BACKGROUND } from '~/world/scene/rooms/plinth';
import type { WorldState } from '~/world/world-state';
import { type Frame, freeArea, setLens, type View } from './view';

const DISTANCE = 5;
const FRAMED = { width: 1.3, height: 2.25 };
const TURN_RATE = 0.55;
const TURN_PER_POINT = 0.012;
const PAUSE_AFTER_DRAG_MS = 2500;

/** The Avatar Builder's picture: one avatar on a plinth, under a spotlight. */
export class PreviewView implements View {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera(30, 1, 1, 20);
  readonly avatarsInView = 1;
  private readonly crowd = new Crowd(['portrait']);
  private figure: Figure | null = null;
  private yaw = -0.35;
  private draggedAt = -Infinity;

  constructor(private readonly state: WorldState) {
    this.scene.background = PLINTH_BACKGROUND;
    this.scene.add(buildPlinth(), this.crowd.group);
    this.camera.position.set(0, 1.55, DISTANCE);
    this.camera.lookAt(0, 0.86, 0);
  }

  activity(now: number, calm: boolean): Activity {
    if (now - this.draggedAt < 200) return 'steering';
    return calm ? 'idle' : 'turning';
  }

  drag(points: number): void {
    this.yaw += points * TURN_PER_POINT;
    this.draggedAt = performance.now();
  }

  update(frame: Frame): void {
    const { preview, insets } = this.state;
    if (!preview) return;
    if (!frame.calm && frame.now - this.draggedAt > PAUSE_AFTER_DRAG_MS) {
      // It lingers on the face and hurries past the back.
      this.yaw += TURN_RATE * (1.7 - 1.3 * Math.cos(this.yaw)) * frame.seconds;
    }
    const figure = (this.figure ??= new Figure(preview, 0));
    figure.dress(preview);
    figure.yaw = this.yaw;
    const free = freeArea(frame, insets);
    const pointsPerMetre = Math.min(free.width / FRAMED.width, free.height / FRAMED.height);
    setLens(this.camera, frame, insets, pointsPerMetre * DISTANCE);
    this.crowd.show([figure], this.camera, frame.calm ? 0 : frame.now / 1000);
  }
}
