import type { Bridge } from '../bridge';
import type { WorldState } from '../world-state';

export function startScene(state: WorldState, bridge: Bridge): void {
  void [state, bridge];
}
