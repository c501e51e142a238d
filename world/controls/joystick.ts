import { NO_PUSH, type Push } from './steering';

const EDGE_GAP = 14;
const TRAVEL = 42;

/** The on-screen stick, for a thumb or a mouse. */
export class Joystick {
  push: Push = NO_PUSH;
  private readonly base = document.createElement('div');
  private readonly knob = document.createElement('div');
  private pointerId: number | null = null;

  constructor(private readonly beforeChange: () => void) {
    const { base, knob } = this;
    base.className = 'joystick';
    base.dataset.testid = 'joystick';
    base.hidden = true;
    knob.className = 'joystick-knob';
    base.append(knob);
    document.body.append(base);
    base.addEventListener('pointerdown', (event) => {
      if (this.pointerId !== null || event.button !== 0) return;
      this.pointerId = event.pointerId;
      base.setPointerCapture(event.pointerId);
      base.classList.add('held');
      this.follow(event);
    });
    base.addEventListener('pointermove', (event) => this.follow(event));
    base.addEventListener('lostpointercapture', (event) => {
      if (event.pointerId !== this.pointerId) return;
      beforeChange();
      this.release();
    });
    window.addEventListener('blur', () => {
      // The other thumb on one of the app's buttons takes the focus, and should not end the walk.
      if (!window.frameElement?.ownerDocument.hasFocus()) this.release();
    });
  }

  show(visible: boolean, enabled: boolean, insets: { left: number; bottom: number }): void {
    this.base.toggleAttribute('hidden', !visible);
    this.base.classList.toggle('disabled', !enabled);
    this.base.style.left = `${insets.left + EDGE_GAP}px`;
    this.base.style.bottom = `${insets.bottom + EDGE_GAP}px`;
  }

  release(): void {
    if (this.pointerId === null) return;
    this.pointerId = null;
    this.push = NO_PUSH;
    this.base.classList.remove('held');
    this.knob.style.transform = '';
  }

  private follow(event: PointerEvent): void {
    if (event.pointerId !== this.pointerId) return;
    this.beforeChange();
    if (this.pointerId === null) return;
    const box = this.base.getBoundingClientRect();
    const x = event.clientX - box.left - box.width / 2;
    const y = event.clientY - box.top - box.height / 2;
    const reach = Math.max(TRAVEL, Math.hypot(x, y));
    this.push = { right: x / reach, forward: -y / reach };
    this.knob.style.transform = `translate(${(x / reach) * TRAVEL}px, ${(y / reach) * TRAVEL}px)`;
  }
}
