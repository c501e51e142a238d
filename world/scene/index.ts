import type { Bridge } from '~/world/bridge';
import { watchGestures } from '~/world/controls/gestures';
import { Walker } from '~/world/controls/walker';
import type { WorldState } from '~/world/world-state';
import { Display } from './display';
import { Pacer } from './pacer';
import { Scenery } from './rooms/scenery';
import { LobbyView } from './views/lobby-view';
import { PreviewView } from './views/preview-view';
import { VenueView } from './views/venue-view';
import type { View } from './views/view';

/** What the last frame drew, and what the graphics memory holds. */
export interface WorldStats {
  calls: number;
  triangles: number;
  geometries: number;
  textures: number;
  /** Those in view, the user's own included. */
  avatars: number;
}

declare global {
  interface Window {
    /** For browser tests, benchmarks and the developer console. */
    worldStats(): WorldStats;
  }
}

/** Draws whatever the state calls for, from now on. Throws where WebGL cannot start. */
export function startScene(state: WorldState, bridge: Bridge): void {
  const display = new Display();
  const walker = new Walker(state);
  const pacer = new Pacer();
  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
  let preview: View | undefined;
  let lobby: View | undefined;
  let venue: View | undefined;
  let shown: View | undefined;
  let drawnAt = performance.now();
  let resized = false;
  window.addEventListener('resize', () => (resized = true));

  const scenery = new Scenery((error) => {
    console.warn('The venue could not be loaded:', error);
    cancelAnimationFrame(nextFrame);
    walker.stop();
    bridge.send({ type: 'view', data: 'unavailable' });
  });

  const wantedView = (): View | undefined => {
    if (state.preview && !state.room) return (preview ??= new PreviewView(state));
    const venueId = state.room?.venue.id ?? state.event?.scenarioId;
    if (venueId !== undefined) scenery.choose(venueId);
    if (!scenery.rooms) return undefined;
    if (state.room) return (venue ??= new VenueView(state, bridge, scenery, walker));
    return (lobby ??= new LobbyView(state, scenery));
  };

  const onFrame = (): void => {
    nextFrame = requestAnimationFrame(onFrame);
    walker.step();
    const view = wantedView();
    const [now, calm] = [performance.now(), reducedMotion.matches];
    const [width, height] = [innerWidth, innerHeight];
    if (!view || width * height === 0) return;
    if (!pacer.isDue(now, view.activity(now, calm)) && view === shown && !resized) return;
    resized = false;
    view.update({ now, seconds: Math.min(1, (now - drawnAt) / 1000), width, height, calm });
    drawnAt = now;
    if (!display.draw(view.scene, view.camera, pacer.pixelRatio(devicePixelRatio))) return;
    if (!shown) bridge.send({ type: 'view', data: 'ready' });
    shown = view;
  };
  let nextFrame = requestAnimationFrame(onFrame);

  watchGestures(display.surface, {
    drag: (points) => shown?.drag?.(points),
    tap: (x, y) => shown?.tap?.(x, y),
  });
  window.worldStats = () => {
    const { render, memory } = display.info;
    return {
      calls: render.calls,
      triangles: render.triangles,
      geometries: memory.geometries,
      textures: memory.textures,
      avatars: shown?.avatarsInView ?? 0,
    };
  };
}
