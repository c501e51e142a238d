import { PROTOCOL_VERSION } from '~/protocol/limits';
import { openBridge } from './bridge';
import { preloadArt } from './venues/load-art';
import { startVoice } from './voice';
import { WorldState } from './world-state';

declare global {
  interface Window {
    /** For browser tests, benchmarks and the developer console. */
    world: WorldState;
  }
}

const bridge = openBridge();
const state = new WorldState(bridge);
window.world = state;
startVoice(state, bridge);
// Beside the scene's code, and not a round trip after it.
bridge.on('event', ({ scenarioId }) => preloadArt(scenarioId));
bridge.send({ type: 'ready', data: { protocol: PROTOCOL_VERSION } });
bridge.send({ type: 'view', data: 'loading' });

// Loaded apart, so that voice works on a device where three.js cannot start.
import('./scene')
  .then(({ startScene }) => startScene(state, bridge))
  .catch((error: unknown) => {
    console.warn('The 3D view could not start:', error);
    bridge.send({ type: 'view', data: 'unavailable' });
  });
