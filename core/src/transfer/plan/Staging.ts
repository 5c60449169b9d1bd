import { dequal } from 'dequal';

import { getUnit, type LibraryView, listUnits, type UnitMaps } from '../../library';
import {
  createUnit,
  getUnitKey,
  type Unit,
  UNIT_SCHEMAS,
  type UnitRecords,
  type UnitTable,
} from '../../model';
import type { ImportNotice, NoticeKind } from '../notices';

/** Imported records are dated long ago, so that any edit or deletion on any device beats them. */
export const IMPORTED_AT = '2000-01-01T00:00:00.000Z';

export type RecordFields<Table extends UnitTable> = Partial<UnitRecords[Table]> & { id: string };

export function isUneditedImport({ updatedAt }: { updatedAt: string }): boolean {
  return updatedAt.startsWith(IMPORTED_AT.slice(0, 'YYYY-MM-DD'.length));
}

/** A working copy of the library that collects what an import would write. */
export class Staging {
  readonly notices: ImportNotice[] = [];
  /** The ids of the records that the files mention, whether or not they change. */
  readonly mentionedIds: Record<UnitTable, Set<string>> = {
    games: new Set(),
    expansions: new Set(),
    players: new Set(),
    plays: new Set(),
  };
  readonly deletedPlayIds = new Set<string>();
  undatedPlayCount = 0;

  private readonly maps: { [Table in UnitTable]: Map<string, UnitRecords[Table]> };
  /** Each overlaid record as it was before its first overlay, so that it is stamped only once. */
  private readonly baseRecordsByKey = new Map<string, Unit['record'] | undefined>();

  constructor(
    /** The library before the import. */
    readonly view: LibraryView,
    private readonly nowMs: number,
  ) {
    const { games, expansions, players, plays } = view.stored;
    this.maps = {
      games: new Map(games),
      expansions: new Map(expansions),
      players: new Map(players),
      plays: new Map(plays),
    };
  }

  /** The stored records with the staged ones applied. */
  get records(): UnitMaps {
    return this.maps;
  }

  listStagedUnits(): Unit[] {
    return listUnits(this.maps).filter(
      ({ table, record }) => this.view.stored[table].get(record.id) !== record,
    );
  }

  addNotice(kind: NoticeKind, subject: string): void {
    this.notices.push({ kind, subject });
  }

  /** Stages an already validated unit with its own timestamps. */
  putUnit(unit: Unit): void {
    const records: Map<string, Unit['record']> = this.maps[unit.table];
    records.set(unit.record.id, unit.record);
  }

  /**
   * Creates the record, or overlays `fields` on it. An overlay is dated 1 ms after the version that
   * it replaces, so it syncs but never beats an edit from another device.
   */
  importRecord<Table extends UnitTable>(table: Table, fields: RecordFields<Table>): void {
    this.overlayRecord(table, fields, Date.parse(IMPORTED_AT));
  }

  /** Like `importRecord`, but dated now: for a change that the user asked for. */
  editRecord<Table extends UnitTable>(table: Table, fields: RecordFields<Table>): void {
    this.overlayRecord(table, fields, this.nowMs);
  }

  getEditTimestamp(previous: Unit['record']): string {
    return getNextTimestamp(previous, this.nowMs);
  }

  private overlayRecord<Table extends UnitTable>(
    table: Table,
    fields: RecordFields<Table>,
    minUpdatedAtMs: number,
  ): void {
    const ref = { table, id: fields.id };
    const key = getUnitKey(ref);
    const previous = getUnit(this.maps, ref)?.record;
    if (!this.baseRecordsByKey.has(key)) this.baseRecordsByKey.set(key, previous);
    const updatedAt = getNextTimestamp(this.baseRecordsByKey.get(key), minUpdatedAtMs);
    const record = UNIT_SCHEMAS[table].parse({ ...previous, ...fields, updatedAt });

    this.mentionedIds[table].add(fields.id);
    if (previous && dequal(previous, { ...record, updatedAt: previous.updatedAt })) return;
    this.putUnit(createUnit(table, record));
  }
}

function getNextTimestamp(previous: Unit['record'] | undefined, minMs: number): string {
  return new Date(Math.max(minMs, previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();
}
