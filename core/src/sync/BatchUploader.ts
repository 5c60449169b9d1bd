import { countUnitRows, getUnitRef, type Unit } from '../model';
import { SyncError, type SyncResult, type SyncRun } from './SyncRun';
import type { PushReceipt } from './transport';

const DEFAULT_LIMITS = { concurrency: 1, batchRows: 1500 };

/** One batch can be in transit, one in validation and one in the database. */
const FAST_REPLY_LIMITS = { concurrency: 3, batchRows: 4000 };

/** After a slower reply, more rows in flight would only queue, and come closer to the timeout. */
const MAX_FAST_REPLY_MS = 500;

const REDUCED_BATCH_ROWS = 200;

const TOO_LARGE_REASON = 'Too large for the server';

export interface SentBatch extends Pick<PushReceipt, 'rejected' | 'cursors'> {
  units: readonly Unit[];
}

interface BatchRequest {
  units: Unit[];
  result: Promise<SyncResult<PushReceipt>>;
}

/** Sends batches of whole units, larger and concurrent ones while the server replies quickly. */
export class BatchUploader {
  private readonly requests: BatchRequest[] = [];
  private readonly totalUnitCount: number;
  private unsentUnits: readonly Unit[];
  /** Lowered by a timeout or a 413. */
  private maxRows: number;
  private wasLastReplyFast = false;

  constructor(
    private readonly run: SyncRun,
    units: readonly Unit[],
  ) {
    this.totalUnitCount = units.length;
    this.maxRows = run.isConnectionSlow ? REDUCED_BATCH_ROWS : Infinity;
    this.unsentUnits = units;
  }

  /** Null after the last batch. The later batches upload while the caller handles this one. */
  async waitForNextBatch(): Promise<SentBatch | null> {
    this.startRequests();
    const request = this.requests.shift();
    if (!request) return null;

    const sentBatch = readPushResult(request.units, await request.result);
    if (!sentBatch) {
      this.splitBatch(request.units);
      return this.waitForNextBatch();
    }
    if (this.unsentUnits.length > 0) {
      this.startRequests();
      await this.run.yieldToEventLoop();
    }
    return sentBatch;
  }

  private startRequests(): void {
    const { concurrency, batchRows } = this.wasLastReplyFast ? FAST_REPLY_LIMITS : DEFAULT_LIMITS;
    while (this.requests.length < concurrency && this.unsentUnits.length > 0) {
      const units = takeBatch(this.unsentUnits, Math.min(batchRows, this.maxRows));
      if (units.length < this.totalUnitCount) this.reportProgress();
      this.unsentUnits = this.unsentUnits.slice(units.length);
      this.requests.push({ units, result: this.pushBatch(units) });
    }
  }

  private async pushBatch(units: readonly Unit[]): Promise<SyncResult<PushReceipt>> {
    let isReplyFast = true;
    const cancelTimer = this.run.timers.schedule(() => {
      isReplyFast = false;
    }, MAX_FAST_REPLY_MS);

    const result = await this.run.pushUnits(units);
    cancelTimer();
    this.wasLastReplyFast = result.ok && isReplyFast;
    return result;
  }

  private splitBatch(oversizedBatch: Unit[]): void {
    this.maxRows = Math.min(this.maxRows, reduceRowLimit(oversizedBatch));
    this.unsentUnits = oversizedBatch.concat(this.unsentUnits);
  }

  private reportProgress(): void {
    const { totalUnitCount } = this;
    const inFlightCount = this.requests.reduce((count, { units }) => count + units.length, 0);
    const unitCount = totalUnitCount - this.unsentUnits.length - inFlightCount;
    this.run.reportProgress({ direction: 'upload', unitCount, totalUnitCount });
  }
}

/** Takes at least one unit, even if that unit alone exceeds `maxRows`. */
function takeBatch(units: readonly Unit[], maxRows: number): Unit[] {
  const batch: Unit[] = [];
  let rowCount = 0;
  for (const unit of units) {
    rowCount += countUnitRows(unit);
    if (rowCount > maxRows && batch.length > 0) break;
    batch.push(unit);
  }
  return batch;
}

function reduceRowLimit(oversizedBatch: readonly Unit[]): number {
  const rowCount = oversizedBatch.reduce((total, unit) => total + countUnitRows(unit), 0);
  return rowCount > REDUCED_BATCH_ROWS ? REDUCED_BATCH_ROWS : Math.floor(rowCount / 2);
}

/** Null if `units` was too large for one request and can be split. */
function readPushResult(units: readonly Unit[], result: SyncResult<PushReceipt>): SentBatch | null {
  if (result.ok) return { units, rejected: result.value.rejected, cursors: result.value.cursors };
  if (result.error.kind !== 'payload-too-large') throw new SyncError(result.error);
  if (units.length > 1) return null;
  return {
    units,
    rejected: units.map((unit) => ({ ...getUnitRef(unit), reason: TOO_LARGE_REASON })),
  };
}
