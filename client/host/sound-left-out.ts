import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VisitPart } from '~/client/visit';
import { SOUND_LEFT_OUT } from '~/protocol/voice';

/** Whether the server is leaving sound out. Each connection is told anew. */
export const soundLeftOutPart: VisitPart<StoreApi<boolean>> = ({ live }) => {
  const store = createStore(() => false);
  live.on(SOUND_LEFT_OUT, (leftOut) => store.setState(leftOut));
  live.onStatus(({ state }) => state !== 'live' && store.setState(false));
  return store;
};
