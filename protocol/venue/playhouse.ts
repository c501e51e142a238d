import type { Scenario, Zone } from './types';

const FACING_NORTH = Math.PI;

const hall: Zone = {
  id: 'hall',
  name: 'Main hall',
  width: 22,
  depth: 32,
  height: 7,
  spawn: { x: 0, z: 0, yaw: FACING_NORTH },
  stage: { x: 0, z: -13.5, width: 12, depth: 5, height: 0.4, spot: { x: 0, z: -13, yaw: 0 } },
  furniture: [],
};

const lounge: Zone = {
  id: 'lounge',
  name: 'Lounge',
  width: 20,
  depth: 20,
  height: 5,
  spawn: { x: 0, z: 2, yaw: FACING_NORTH },
  furniture: [],
};

const meetingRoom: Zone = {
  id: 'meeting',
  name: 'Meeting room',
  width: 12,
  depth: 12,
  height: 4.5,
  spawn: { x: 0, z: 0, yaw: FACING_NORTH },
  furniture: [],
};

export const PLAYHOUSE: Scenario = {
  id: 'playhouse',
  name: 'The Playhouse',
  zones: [hall, lounge, meetingRoom],
  maxPerZone: 100,
};
