const TAP_SLOP = 8;

export interface GestureListener {
  /** A sideways drag, in points since the last call. */
  drag(points: number): void;
  tap(x: number, y: number): void;
}

/** Tells drags from taps. It follows one pointer, so the other thumb is free for the joystick. */
export function watchGestures(element: HTMLElement, listener: GestureListener): void {
  let last: PointerEvent | null = null;
  let dragging = false;
  element.addEventListener('pointerdown', (event) => {
    if (last || event.button !== 0) return;
    element.setPointerCapture(event.pointerId);
    last = event;
    dragging = false;
  });
  element.addEventListener('pointermove', (event) => {
    if (event.pointerId !== last?.pointerId) return;
    const across = event.clientX - last.clientX;
    dragging ||= Math.hypot(across, event.clientY - last.clientY) > TAP_SLOP;
    if (!dragging) return;
    listener.drag(across);
    last = event;
  });
  element.addEventListener('pointerup', (event) => {
    if (event.pointerId === last?.pointerId && !dragging)
      listener.tap(event.clientX, event.clientY);
  });
  element.addEventListener('lostpointercapture', (event) => {
    if (event.pointerId === last?.pointerId) last = null;
  });
}
