import type { VenueArt } from '~/world/scene/rooms/venue-art';

// Each becomes a download of its own.
const ART = import.meta.glob<VenueArt>('./*/art.ts', { import: 'art' });

export async function loadArt(venueId: string): Promise<VenueArt> {
  const load = ART[`./${venueId}/art.ts`];
  if (!load) throw new RangeError(`The 3D view has no art for the venue "${venueId}"`);
  return load();
}

/** Starts the download beside the scene's own, not after it. The scene reports a failure. */
export function preloadArt(venueId: string): void {
  loadArt(venueId).catch(() => undefined);
}
