import { type Library, type LibraryState, StorageWriteError, type Transaction } from '../library';
import { type Digest, flattenUnits, parseUnits, type Result, type Unit } from '../model';
import type { Session } from './authClient';
import type { PushReceipt, SyncTransport, TransportFailure } from './transport';

export type SyncFailure =
  | TransportFailure
  | { kind: 'storage-error' }
  /** The run was overtaken by a sign-out, a suspension, or an edit during Replace. */
  | { kind: 'canceled' };

export interface SyncProgress {
  direction: 'upload' | 'download';
  unitCount: number;
  /** Null for a download, whose size is unknown until its last page. */
  totalUnitCount: number | null;
}

export interface UnitPage {
  units: Unit[];
  cursor: string;
  hasMore: boolean;
  digest: Digest | undefined;
}

/** Ends a run early. `SyncRun.execute` turns it into a `Result`. */
export class SyncError extends Error {
  constructor(readonly failure: SyncFailure) {
    super(`Sync failed: ${failure.kind}`);
  }
}

/**
 * One attempt under one session, and the phases' only access to the server and the library.
 * Once canceled it neither sends nor writes, so a reply that is still in flight is dropped.
 */
export class SyncRun {
  private isCanceled = false;

  constructor(
    private readonly library: Library,
    private readonly transport: SyncTransport,
    private readonly session: Session,
    readonly reportProgress: (progress: SyncProgress) => void,
  ) {}

  get userId(): string {
    return this.session.userId;
  }

  get state(): LibraryState {
    return this.library.getState();
  }

  cancel(): void {
    this.isCanceled = true;
  }

  async execute(task: SyncTask): Promise<Result<void, SyncFailure>> {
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
    return this.library.transact((transaction) => {
      // Checked here because the transaction may have waited behind the one that canceled the run.
      this.throwIfCanceled();
      return command(transaction);
    });
  }

  pushUnits(units: readonly Unit[]): Promise<Result<PushReceipt, TransportFailure>> {
    const { lastPulledAt } = this.state.syncState;
    return this.sendRequest((token) =>
      this.transport.push(token, flattenUnits(units), lastPulledAt),
    );
  }

  async pullPage(since: string | null): Promise<UnitPage> {
    const result = await this.sendRequest((token) => this.transport.pull(token, since));
    if (!result.ok) throw new SyncError(result.error);

    const { changes, serverTime, hasMore, digest } = result.value;
    const { units, rejected } = parseUnits(changes);
    // Skipping an unreadable unit would move the cursor past it permanently.
    if (rejected.length > 0) throw new SyncError({ kind: 'invalid-response' });
    return { units, cursor: serverTime, hasMore, digest };
  }

  async requestAccountDeletion(): Promise<void> {
    const result = await this.sendRequest((token) => this.transport.deleteAccount(token));
    if (!result.ok) throw new SyncError(result.error);
  }

  private async sendRequest<Reply>(request: (token: string) => Promise<Reply>): Promise<Reply> {
    this.throwIfCanceled();
    const reply = await request(this.session.token);
    this.throwIfCanceled();
    return reply;
  }

  private throwIfCanceled(): void {
    if (this.isCanceled) throw new SyncError({ kind: 'canceled' });
  }
}

export type SyncTask = (run: SyncRun) => Promise<void>;
