import type { LibraryChange, UnitMaps } from '../library';
import { type Digest, EMPTY_DIGEST, UNIT_TABLES, updateDigest } from '../model';

export function computeDeviceDigest(state: UnitMaps): Digest {
  let digest = EMPTY_DIGEST;
  for (const table of UNIT_TABLES) {
    for (const record of state[table].values()) digest = updateDigest(digest, null, record);
  }
  return digest;
}

/** Equals `computeDeviceDigest(change.state)`, at the cost of the changed units only. */
export function updateDeviceDigest(
  previousDigest: Digest,
  { previousState, state, changedUnits }: LibraryChange,
): Digest {
  return changedUnits.reduce(
    (digest, { table, id }) =>
      updateDigest(digest, previousState[table].get(id) ?? null, state[table].get(id) ?? null),
    previousDigest,
  );
}
