import { putUnit, type Transaction } from '../../library';
import {
  type Digest,
  getUnitKey,
  getUnitRef,
  isNewerVersion,
  parseUnits,
  type Unit,
  UNIT_TABLES,
} from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import { enqueueUnit } from '../queue';
import { SyncError, type SyncRun, unwrapResult } from '../SyncRun';
import type { PullPage } from '../transport';
import { WriteBuffer } from '../WriteBuffer';

const REDUCED_PAGE_UNITS = 100;

interface ParsedPage {
  units: Unit[];
  cursor: string;
}

/** Applies everything after the cursor, and returns the account's digest as of the last page. */
export async function pullChanges(run: SyncRun): Promise<Digest | undefined> {
  const buffer = new WriteBuffer(run, applyPages);
  try {
    const lastPage = await downloadPages(run, run.state.syncState.lastPulledAt, (page) =>
      buffer.addReply({ units: parsePage(page), cursor: page.serverTime }),
    );
    return lastPage.digest;
  } finally {
    await buffer.flushReplies();
  }
}

/** Passes each page after `since` to `handlePage`, in order, and returns the last one. */
export async function downloadPages(
  run: SyncRun,
  since: string | null,
  handlePage: (page: PullPage) => Promise<void> | void,
): Promise<PullPage> {
  let unitCount = 0;
  if (since === null) run.reportProgress({ direction: 'download', unitCount });

  const limit = run.isConnectionSlow ? REDUCED_PAGE_UNITS : undefined;
  let page = unwrapResult(await run.pullPage(since, limit));
  while (page.hasMore) {
    // The next page downloads while this one is handled.
    const nextPageRequest = run.pullPage(page.serverTime, limit);
    await run.yieldToEventLoop();
    await handlePage(page);
    unitCount += countPageUnits(page);
    run.reportProgress({ direction: 'download', unitCount });
    page = unwrapResult(await nextPageRequest);
  }
  await handlePage(page);
  return page;
}

export function parsePage({ changes }: PullPage): Unit[] {
  const { units, rejected } = parseUnits(changes);
  // Skipping an unreadable unit would move the cursor past it permanently.
  if (rejected.length > 0) throw new SyncError({ kind: 'invalid-response' });
  return units;
}

export function countPageUnits({ changes }: PullPage): number {
  return UNIT_TABLES.reduce((unitCount, table) => unitCount + changes[table].length, 0);
}

/** A unit that another device edits during a download is on two pages; the later page wins. */
export function indexUnitsByKey(units: readonly Unit[]): Map<string, Unit> {
  return new Map(units.map((unit) => [getUnitKey(getUnitRef(unit)), unit]));
}

function applyPages(transaction: Transaction, pages: readonly ParsedPage[]): void {
  const unitsByKey = indexUnitsByKey(pages.flatMap(({ units }) => units));
  for (const unit of unitsByKey.values()) applyUnit(transaction, unit);

  const cursor = pages.at(-1)?.cursor;
  if (cursor) dispatchAccountEvent(transaction, { type: 'cursor-advanced', cursor });
}

function applyUnit(transaction: Transaction, unit: Unit): void {
  const { state } = transaction;
  const ref = getUnitRef(unit);
  const localRecord = state[ref.table].get(ref.id);
  const isLocalNewer = localRecord !== undefined && isNewerVersion(localRecord, unit.record);

  if (!isLocalNewer) {
    putUnit(transaction, unit, 'sync');
  } else if (!state.pending.has(getUnitKey(ref))) {
    // The server acknowledged the local version and no longer has it: its database was restored.
    enqueueUnit(transaction, ref);
  }
}
