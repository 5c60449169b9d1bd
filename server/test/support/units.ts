import { createUnit, flattenUnits, rawChangesSchema, type Unit } from '@tracker/core/model';
import { buildGame, buildPlay } from '@tracker/core/testing';

export const GAME = buildGame('River Trade');

export function buildPlayUnit(label: string, fields = {}, participants: object[] = [{}, {}]) {
  return createUnit('plays', buildPlay(label, GAME, participants, fields));
}

export function buildPlayUnits(count: number, labelPrefix = 'play') {
  return Array.from({ length: count }, (_, index) => buildPlayUnit(`${labelPrefix} ${index}`));
}

/** The six arrays as untyped rows, which a test may make invalid. */
export function buildRawChanges(units: Unit[]) {
  return rawChangesSchema.parse(flattenUnits(units));
}
