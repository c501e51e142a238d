import { venueById } from '~/protocol/venue/catalog';
import { loadArt } from '~/world/venues/load-art';
import { Rooms } from './rooms';

/** Holds the rooms of one venue at a time. An organizer may pick another while guests are in the lobby. */
export class Scenery {
  /** Null until the chosen venue's art has arrived. */
  rooms: Rooms | null = null;
  private venueId: string | undefined;

  constructor(private readonly onFailure: (error: unknown) => void) {}

  choose(venueId: string): void {
    if (venueId === this.venueId) return;
    this.venueId = venueId;
    this.rooms?.dispose();
    this.rooms = null;
    const isStillChosen = (): boolean => venueId === this.venueId;
    loadArt(venueId)
      .then((art) => {
        if (isStillChosen()) this.rooms ??= new Rooms(venueById(venueId), art);
      })
      .catch((error: unknown) => {
        if (isStillChosen()) this.onFailure(error);
      });
  }
}
