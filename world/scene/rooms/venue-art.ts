import type { Kit } from '~/world/scene/kit/kit';

/** Builds a piece at the origin, facing +z and filling its footprint. `seed` varies its colours. */
export type Model = (kit: Kit, width: number, depth: number, seed: number) => void;
