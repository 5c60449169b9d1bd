import { countUnitRows, getUnitRef, type Unit } from '../model';
import { SyncError, type SyncResult, type SyncRun } from './SyncRun';
import type { PushReceipt } from './transport';

const DEFAULT_BATCH_ROWS = 1500;
const REDUCED_BATCH_ROWS = 200;

/** One batch can be in transit, one in validation and one in the database. */
const MAX_CONCURRENCY = 3;

/** After a slower reply, concurrent batches would only queue, and come closer to the timeout. */
const MAX_FAST_REPLY_MS = 500;

const TOO_LARGE_REASON = 'Too large for the server';

export interface SentBatch extends Pick<PushReceipt, 'rejected' | 'cursors'> {
  units: readonly Unit[];
}

interface BatchRequest {
  units: Unit[];
  result: Promise<SyncResult<PushReceipt>>;
}

/** Sends batches of whole units, several at a time while the server replies quickly. */
export class BatchUploader {
  private readonly requests: BatchRequest[] = [];
  private readonly totalUnitCount: number;
  private unsentBatches: Unit[][];
  private maxRows: number;
  private wasLastReplyFast = false;

  constructor(
    private readonly run: SyncRun,
    units: readonly Unit[],
  ) {
    this.totalUnitCount = units.length;
    this.maxRows = run.isConnectionSlow ? REDUCED_BATCH_ROWS : DEFAULT_BATCH_ROWS;
    this.unsentBatches = packBatches(units, this.maxRows);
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
    if (this.unsentBatches.length > 0) {
      this.startRequests();
      await this.run.yieldToEventLoop();
    }
    return sentBatch;
  }

  private startRequests(): void {
    this.reportProgress();
    const concurrency = this.wasLastReplyFast ? MAX_CONCURRENCY : 1;
    const startCount = Math.max(concurrency - this.requests.length, 0);
    for (const units of this.unsentBatches.splice(0, startCount)) {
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
    this.unsentBatches = packBatches([oversizedBatch, ...this.unsentBatches].flat(), this.maxRows);
  }

  private reportProgress(): void {
    const { totalUnitCount } = this;
    const batches = [...this.requests.map(({ units }) => units), ...this.unsentBatches];
    const needsSeveralRequests = batches.some(({ length }) => length < totalUnitCount);
    if (!needsSeveralRequests) return;

    const remainingCount = batches.reduce((count, { length }) => count + length, 0);
    const unitCount = totalUnitCount - remainingCount;
    this.run.reportProgress({ direction: 'upload', unitCount, totalUnitCount });
  }
}

/** A batch has at least one unit, even if that unit alone exceeds `maxRows`. */
function packBatches(units: readonly Unit[], maxRows: number): Unit[][] {
  const batches: Unit[][] = [];
  let batchRowCount = 0;
  for (const unit of units) {
    const batch = batches.at(-1);
    const rowCount = countUnitRows(unit);
    if (batch && batchRowCount + rowCount <= maxRows) {
      batch.push(unit);
      batchRowCount += rowCount;
    } else {
      batches.push([unit]);
      batchRowCount = rowCount;
    }
  }
  return batches;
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
