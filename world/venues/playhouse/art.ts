import type { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { eveningLight } from '~/world/scene/kit/lighting';
import type { ArtFor } from '~/world/scene/rooms/venue-art';
import { bookcase, bottleShelves, fireplace, sideboard } from './furniture/cabinets';
import { curtain } from './furniture/drapes';
import { plant, tree } from './furniture/greenery';
import { floorLamp } from './furniture/lights';
import { armchair, seatRow, sofa } from './furniture/seating';
import { bar, coffeeTable, conferenceTable, highTable, lectern, piano } from './furniture/tables';
import { dressHall } from './hall';
import { dressLounge } from './lounge';
import { dressMeetingRoom } from './meeting-room';
import { SKYLINE } from './skyline';

export const art: ArtFor<typeof PLAYHOUSE> = {
  dressings: { hall: dressHall, lounge: dressLounge, meeting: dressMeetingRoom },
  models: {
    armchair,
    bar,
    bookcase,
    bottleShelves,
    coffeeTable,
    conferenceTable,
    curtain,
    fireplace,
    floorLamp,
    highTable,
    lectern,
    piano,
    plant,
    seatRow,
    sideboard,
    sofa,
    tree,
  },
  lighting: eveningLight,
  panorama: SKYLINE,
  lobbyShot: { eye: [0, 2.6, 3], target: [0, 3.6, -16], framed: { width: 13, height: 8 } },
};
