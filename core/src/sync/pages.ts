import { getUnitKey, getUnitRef, parseUnits, type Unit, UNIT_TABLES } from '../model';
import { SyncError, type SyncResult, type SyncRun, unwrapResult } from './SyncRun';
import type { PullPage } from './transport';

const REDUCED_PAGE_UNITS = 100;

interface PageRequest {
  result: Promise<SyncResult<PullPage>>;
  /** Resolves no later than `result`; to null after the last page or a failure. */
  nextCursor: Promise<string | null>;
}

/** Passes each page after `since` to `handlePage`, in order, and returns the last one. */
export async function downloadPages(
  run: SyncRun,
  since: string | null,
  handlePage: (page: PullPage) => Promise<void> | void,
): Promise<PullPage> {
  let unitCount = 0;
  if (since === null) run.reportProgress({ direction: 'download', unitCount });

  let request = requestPage(run, since);
  let nextCursor = await request.nextCursor;
  while (nextCursor !== null) {
    // The server reads the next page while this one is downloaded and handled.
    const nextRequest = requestPage(run, nextCursor);
    await run.yieldToEventLoop();

    const page = unwrapResult(await request.result);
    await handlePage(page);
    unitCount += countPageUnits(page);
    run.reportProgress({ direction: 'download', unitCount });

    request = nextRequest;
    nextCursor = await request.nextCursor;
  }

  const lastPage = unwrapResult(await request.result);
  await handlePage(lastPage);
  return lastPage;
}

function requestPage(run: SyncRun, since: string | null): PageRequest {
  let announceCursor!: (cursor: string) => void;
  const announcedCursor = new Promise<string>((resolve) => {
    announceCursor = resolve;
  });

  // Two pages that share a slow connection could both time out, where one alone would arrive.
  const result = run.isConnectionSlow
    ? run.pullPage(since, REDUCED_PAGE_UNITS)
    : run.pullPage(since, undefined, announceCursor);
  return { result, nextCursor: Promise.race([announcedCursor, result.then(readNextCursor)]) };
}

function readNextCursor(result: SyncResult<PullPage>): string | null {
  return result.ok && result.value.hasMore ? result.value.serverTime : null;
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
