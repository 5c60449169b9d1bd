import { openLibrary, putUnit } from '../../src/library';
import { createUnit, UNIT_TABLES, type UnitRecords } from '../../src/model';
import { createMemoryStorage } from './memoryStorage';

export type TestRecords = { [Table in keyof UnitRecords]?: UnitRecords[Table][] };

export function createTestClock(startAt = '2024-06-15T12:00:00.000Z') {
  const clock = { nowMs: Date.parse(startAt), now: () => clock.nowMs };
  return clock;
}

export function listTestUnits(records: TestRecords) {
  return UNIT_TABLES.flatMap((table) =>
    (records[table] ?? []).map((record) => createUnit(table, record)),
  );
}

/** Opens a library over in-memory storage, holding `records` as pending units. */
export async function openTestLibrary(records: TestRecords = {}) {
  const storage = createMemoryStorage();
  const clock = createTestClock();
  const library = await openLibrary({ storage, clock });
  await library.transact((transaction) => {
    for (const unit of listTestUnits(records)) putUnit(transaction, unit, 'device');
  });
  return { library, storage, clock };
}
