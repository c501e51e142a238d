import { EAST, NORTH, SOUTH, WEST } from './floor';
import { type Footprint, placerOf } from './furniture';
import type { Furniture, Stage, Venue, Zone } from './types';

const FOOTPRINTS = {
  armchair: [0.95, 0.9],
  bar: [7, 1.5],
  bookcase: [2.4, 0.4],
  bottleShelves: [7, 0.4],
  coffeeTable: [1.1, 1.1],
  conferenceTable: [4.4, 2],
  curtain: [3.4, 0.5],
  fireplace: [2.8, 0.5],
  floorLamp: [0.45, 0.45],
  highTable: [0.8, 0.8],
  lectern: [0.7, 0.5],
  piano: [1.6, 2.5],
  plant: [0.7, 0.7],
  seatRow: [4.9, 0.7],
  sideboard: [3, 0.55],
  sofa: [2.4, 0.9],
  tree: [0.8, 0.8],
} satisfies Record<string, Footprint>;
type Kind = keyof typeof FOOTPRINTS;

const { piece, onBothSides } = placerOf(FOOTPRINTS);

/** A sofa that faces south, over a table between two armchairs. */
const sittingGroup = (x: number, z: number): Furniture<Kind>[] => [
  piece('sofa', x, z - 1.4),
  piece('coffeeTable', x, z),
  piece('armchair', x - 1.5, z, EAST),
  piece('armchair', x + 1.5, z, WEST),
  piece('floorLamp', x + 1.6, z - 1.4),
  piece('plant', x - 1.65, z - 1.4),
];

// The aisle, 3 m to each side of the middle, stays clear from the doors to the screen.
const hall: Zone<'hall', Kind> & { stage: Stage } = {
  id: 'hall',
  name: 'venues.playhouse.hall',
  width: 22,
  depth: 32,
  height: 7,
  spawn: { x: 0, z: 0, yaw: NORTH },
  stage: { x: 0, z: -13.5, width: 12, depth: 5, height: 0.4, spot: { x: 0, z: -13, yaw: SOUTH } },
  screens: [
    {
      id: 'hall-screen',
      x: 0,
      y: 4.05,
      z: -15.83,
      yaw: SOUTH,
      width: 7,
      height: 3.5,
      trigger: { x: 0, z: -6, width: 22, depth: 20 },
    },
  ],
  furniture: [
    piece('lectern', -3.9, -12.2),
    ...onBothSides(
      piece('curtain', 5.9, -15.75),
      piece('tree', 6.9, -11.6),
      piece('tree', 10.3, -15.3),
      piece('seatRow', 5.8, -9, NORTH),
      piece('seatRow', 5.8, -7.2, NORTH),
      piece('seatRow', 5.8, -5.4, NORTH),
      piece('plant', 10.4, -4),
      piece('sofa', 10.4, 2, WEST),
      piece('floorLamp', 10.5, 0.4),
      piece('plant', 10.4, 4),
      piece('highTable', 7.6, 6.5),
      piece('highTable', 5.4, 10),
      piece('highTable', 8.2, 12),
      piece('sofa', 10.4, 10, WEST),
      piece('floorLamp', 10.5, 8.4),
      piece('sideboard', 7, 15.7, NORTH),
      piece('tree', 3.8, 15.4),
      piece('tree', 10.3, 15.3),
    ),
  ],
};

const lounge: Zone<'lounge', Kind> = {
  id: 'lounge',
  name: 'venues.playhouse.lounge',
  width: 20,
  depth: 20,
  height: 5,
  spawn: { x: 0, z: 2, yaw: NORTH },
  screens: [
    {
      id: 'lounge-screen',
      x: 0,
      y: 2.8,
      z: 9.87,
      yaw: NORTH,
      width: 3.8,
      height: 1.9,
      trigger: { x: 0, z: 7, width: 7, depth: 6 },
    },
  ],
  furniture: [
    ...sittingGroup(0, -5.4),
    ...sittingGroup(-6, -7),
    piece('piano', 6, -7.2),
    piece('bottleShelves', -9.8, 1, EAST),
    piece('bar', -7.6, 1, EAST),
    piece('fireplace', 9.75, 1, WEST),
    piece('bookcase', 9.8, -1.8, WEST),
    piece('bookcase', 9.8, 3.8, WEST),
    piece('coffeeTable', 7.4, 1),
    piece('sofa', 7.4, -0.5),
    piece('sofa', 7.4, 2.5, NORTH),
    piece('sideboard', 0, 9.7, NORTH),
    ...onBothSides(
      piece('tree', 9.2, -9.2),
      piece('tree', 3.1, -9.3),
      piece('tree', 9.2, 9.2),
      piece('highTable', 3.6, -1.8),
      piece('highTable', 4.2, 6),
      piece('sofa', 5.6, 9.45, NORTH),
      piece('floorLamp', 7.2, 9.5),
      piece('plant', 2.2, 9.5),
    ),
  ],
};

// The middle stays empty: forty people stand there within earshot of each other.
const meetingRoom: Zone<'meeting', Kind> = {
  id: 'meeting',
  name: 'venues.playhouse.meeting',
  width: 12,
  depth: 12,
  height: 4.5,
  spawn: { x: 0, z: 0, yaw: NORTH },
  screens: [
    {
      id: 'meeting-screen',
      x: 0,
      y: 2.75,
      z: -5.87,
      yaw: SOUTH,
      width: 4.2,
      height: 2.1,
      trigger: { x: 0, z: 0, width: 12, depth: 12 },
    },
  ],
  furniture: [
    piece('conferenceTable', 0, -4.9),
    piece('sideboard', -5.7, 0, EAST),
    piece('armchair', 5.4, -1.2, WEST),
    piece('coffeeTable', 5.3, 0),
    piece('armchair', 5.4, 1.2, WEST),
    ...onBothSides(
      piece('plant', 3, -5.5),
      piece('tree', 5.4, -5.4),
      piece('bookcase', 3.2, 5.8, NORTH),
      piece('floorLamp', 5.5, 5.5),
    ),
  ],
};

export const PLAYHOUSE: Venue<'hall' | 'lounge' | 'meeting', Kind> = {
  id: 'playhouse',
  name: 'venues.playhouse.name',
  zones: [hall, lounge, meetingRoom],
  maxPerZone: 100,
};
