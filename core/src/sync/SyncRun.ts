import { type Library, type LibraryState, StorageWriteError, type Transaction } from '../library';
import { flattenUnits, type Result, type Unit } from '../model';
import type { Session } from './authClient';
import type { Timers } from './RetryTimer';
import type { PullPage, PushReceipt, SyncTransport, TransportFailure } from './transport';

export type SyncFailure =
  | TransportFailure
  | { kind: 'storage-error' }
  /** The run was overtaken by a sign-out, a suspension, or an edit during Replace. */
  | { kind: 'canceled' };

export type SyncResult<Value = void> = Result<Value, SyncFailure>;

export const CANCELED = { ok: false, error: { kind: 'canceled' } } as const;

/** A download has no total, because its size is unknown until its last page. */
export type SyncProgress =
  | { direction: 'upload'; unitCount: number; totalUnitCount: number }
  | { direction: 'download'; unitCount: number };

/** Ends a run early. `SyncRun.execute` turns it into a `Result`. */
export class SyncError extends Error {
  constructor(readonly failure: SyncFailure) {
    super(`Sync failed: ${failure.kind}`);
  }
}

export function unwrapResult<Value>(result: SyncResult<Value>): Value {
  if (!result.ok) throw new SyncError(result.error);
  return result.value;
}

export interface SyncRunServices {
  library: Library;
  transport: SyncTransport;
  timers: Timers;
}

/**
 * One attempt under one session, and the phases' only access to the server and the library.
 * Once canceled it neither sends nor writes, so a reply that is still in flight is dropped.
 */
export class SyncRun {
  private isCanceled = false;

  constructor(
    private readonly services: SyncRunServices,
    private readonly session: Session,
    /** Set after a timeout, because a request of the same size would time out at every retry. */
    readonly isConnectionSlow: boolean,
    readonly reportProgress: (progress: SyncProgress) => void,
  ) {}

  get userId(): string {
    return this.session.userId;
  }

  get state(): LibraryState {
    return this.services.library.getState();
  }

  get timers(): Timers {
    return this.services.timers;
  }

  cancel(): void {
    this.isCanceled = true;
  }

  async execute(task: SyncTask): Promise<SyncResult> {
    try {
      await task(this);
      return { ok: true, value: undefined };
    } catch (error) {
      if (error instanceof SyncError) return { ok: false, error: error.failure };
      if (error instanceof StorageWriteError)
        return { ok: false, error: { kind: 'storage-error' } };
      throw error;
    }
  }

  transact<Value>(command: (transaction: Transaction) => Value): Promise<Value> {
    return this.services.library.transact((transaction) => {
      // Checked here because the transaction may have waited behind the one that canceled the run.
      if (this.isCanceled) throw new SyncError(CANCELED.error);
      return command(transaction);
    });
  }

  /** Lets a request that has just started reach the network before more work blocks the thread. */
  yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => this.timers.schedule(resolve, 0));
  }

  pushUnits(units: readonly Unit[]): Promise<SyncResult<PushReceipt>> {
    const since = this.state.syncState.lastPulledAt;
    return this.sendRequest((token) =>
      this.services.transport.push(token, flattenUnits(units), since),
    );
  }

  pullPage(
    since: string | null,
    limit?: number,
    onNextCursor?: (cursor: string) => void,
  ): Promise<SyncResult<PullPage>> {
    return this.sendRequest((token) =>
      this.services.transport.pull(token, since, limit, onNextCursor),
    );
  }

  requestAccountDeletion(): Promise<SyncResult> {
    return this.sendRequest((token) => this.services.transport.deleteAccount(token));
  }

  private async sendRequest<Value>(
    request: (token: string) => Promise<SyncResult<Value>>,
  ): Promise<SyncResult<Value>> {
    if (this.isCanceled) return CANCELED;
    return request(this.session.token).then((result) => (this.isCanceled ? CANCELED : result));
  }
}

export type SyncTask = (run: SyncRun) => Promise<void>;
