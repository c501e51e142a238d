import { PLAYHOUSE } from './playhouse';
import type { Scenario, Zone } from './types';

export const DEFAULT_SCENARIO = PLAYHOUSE;
export const SCENARIOS: readonly Scenario[] = [PLAYHOUSE];

export const scenarioById = (id: string): Scenario =>
  SCENARIOS.find((scenario) => scenario.id === id) ?? DEFAULT_SCENARIO;

export const findZone = (scenario: Scenario, zoneId: string): Zone | undefined =>
  scenario.zones.find((zone) => zone.id === zoneId);
