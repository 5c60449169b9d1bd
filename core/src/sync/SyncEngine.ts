import { dequal } from 'dequal';
import pLimit from 'p-limit';

import type { LibraryChange } from '../library';
import { type Digest, getUnitKey, type RejectedUnit, type Result } from '../model';
import { dispatchAccountEvent } from './accountEvents';
import type { AuthClient, AuthFailure, Session } from './authClient';
import { deleteAccount } from './deleteAccount';
import { computeDeviceDigest, updateDeviceDigest } from './deviceDigest';
import { mergeWithAccount, recordSignIn } from './phases/link';
import { enqueueRejectedUnits, listRejectedUnits } from './queue';
import { replaceDevice } from './replaceDevice';
import { RetryTimer } from './RetryTimer';
import { discardSession, loadSession, type SessionStore } from './sessionStore';
import { computeSyncStatus, type SyncStatus } from './status';
import { syncLibrary } from './syncLibrary';
import {
  CANCELED,
  type SyncFailure,
  type SyncProgress,
  type SyncResult,
  SyncRun,
  type SyncRunServices,
  type SyncTask,
} from './SyncRun';
import type { SyncTransport } from './transport';

export interface AccountServices {
  authClient: AuthClient;
  transport: SyncTransport;
  sessionStore: SessionStore;
}

/** The engine reads the time from the library's clock. */
export type SyncServices = AccountServices & SyncRunServices;

/** Holds the session, and decides when a task runs. What a sync does is in `syncLibrary`. */
export class SyncEngine {
  private readonly runExclusively = pLimit(1);
  private readonly listeners = new Set<() => void>();
  private readonly retryTimer: RetryTimer;
  private readonly unsubscribeFromLibrary: () => void;
  private activeRun: SyncRun | null = null;
  private queuedSync: Promise<void> | null = null;
  private readonly suspensions = new Set<symbol>();
  private deviceDigest: Digest | null = null;
  private progress: SyncProgress | null = null;
  private failure: SyncFailure | null = null;
  private isConnectionSlow = false;
  private rejectedUnits: RejectedUnit[];
  private status: SyncStatus;

  private constructor(
    private readonly services: SyncServices,
    private session: Session | null,
  ) {
    this.retryTimer = new RetryTimer(services.timers, () => void this.sync());
    this.unsubscribeFromLibrary = services.library.subscribe((change) => {
      this.handleLibraryChange(change);
    });
    this.rejectedUnits = listRejectedUnits(services.library.getState());
    this.status = this.computeStatus();
  }

  /** Restores the session and starts the first sync, without waiting for it. */
  static async start(services: SyncServices): Promise<SyncEngine> {
    const { sessionStore, library } = services;
    const session = await loadSession(sessionStore, library.getState().syncState);
    const engine = new SyncEngine(services, session);
    void engine.sync();
    return engine;
  }

  stop(): void {
    this.suspend();
    this.retryTimer.reset();
    this.unsubscribeFromLibrary();
  }

  /** Returns the same object until the status changes. */
  readonly getStatus = (): SyncStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once a sync that started after this call has ended. Its outcome is in the status. */
  sync(): Promise<void> {
    this.queuedSync ??= this.runExclusively(() => {
      this.queuedSync = null;
      return this.runSync().finally(() => this.publishStatus());
    });
    return this.queuedSync;
  }

  /** Until the returned function is called nothing is sent or applied, even by a run in flight. */
  suspend(): () => void {
    const suspension = Symbol('suspension');
    this.suspensions.add(suspension);
    this.cancelActiveRun();
    return () => {
      this.suspensions.delete(suspension);
      void this.sync();
    };
  }

  cancelActiveRun(): void {
    this.activeRun?.cancel();
  }

  requestCode(email: string): Promise<Result<void, AuthFailure>> {
    return this.services.authClient.requestCode(email);
  }

  /** Rejects if the session cannot be stored. */
  async signIn(email: string, code: string): Promise<Result<void, AuthFailure>> {
    const { authClient, sessionStore, library } = this.services;
    const result = await authClient.verifyCode(email, code);
    if (!result.ok) return result;

    const session = result.value;
    await this.revokeSession();
    await sessionStore.write(session);
    await library.transact((transaction) => {
      recordSignIn(transaction, session);
      // Set before the sign-in is published, which would otherwise read as an expired session.
      this.session = session;
    });
    this.publishStatus();
    void this.sync();
    return { ok: true, value: undefined };
  }

  /** Keeps the data and the queue. */
  signOut(): Promise<void> {
    return this.services.library.transact((transaction) => {
      dispatchAccountEvent(transaction, { type: 'signed-out' });
    });
  }

  mergeWithAccount(): Promise<SyncResult> {
    return this.runUserTask(mergeWithAccount);
  }

  replaceDevice(): Promise<SyncResult> {
    return this.runUserTask(replaceDevice);
  }

  retryRejectedUnits(): Promise<SyncResult> {
    return this.runUserTask((run) => run.transact(enqueueRejectedUnits));
  }

  deleteAccount(): Promise<SyncResult> {
    this.cancelActiveRun();
    return this.runUserTask(deleteAccount);
  }

  private async runSync(): Promise<void> {
    const result = await this.runTask((run) => syncLibrary(run, () => this.getDeviceDigest()));
    if (result.ok) {
      this.clearFailure();
      // A sync that stops at the choice makes no request, so it says nothing of the connection.
      if (this.status.isLinked) this.isConnectionSlow = false;
    } else if (this.session && result.error.kind !== 'canceled') {
      this.failure = result.error;
      this.retryTimer.scheduleNext();
    }
  }

  /** The failure of a task that the user asked for goes to the caller, and is not retried. */
  private async runUserTask(task: SyncTask): Promise<SyncResult> {
    const requestingSession = this.session;
    const result = await this.runExclusively(() => this.runTask(task, requestingSession));
    void this.sync();
    return result;
  }

  private async runTask(task: SyncTask, session = this.session): Promise<SyncResult> {
    if (!session || !this.canRun(session)) return CANCELED;

    this.activeRun = new SyncRun(this.services, session, this.isConnectionSlow, (progress) => {
      this.progress = progress;
      this.publishStatus();
    });
    this.publishStatus();
    try {
      const result = await this.activeRun.execute(task);
      if (!result.ok && result.error.kind === 'timeout') this.isConnectionSlow = true;
      if (!result.ok && result.error.kind === 'unauthorized') await this.dropSession();
      return result;
    } finally {
      this.activeRun = null;
      this.progress = null;
    }
  }

  private canRun(session: Session): boolean {
    const { signIn } = this.services.library.getState().syncState;
    const isCurrentSession = session === this.session && session.userId === signIn?.userId;
    return isCurrentSession && this.suspensions.size === 0;
  }

  private handleLibraryChange(change: LibraryChange): void {
    const { previousState, state, changedUnits } = change;
    this.deviceDigest &&= updateDeviceDigest(this.deviceDigest, change);
    if (state.pending === previousState.pending && state.syncState === previousState.syncState)
      return;

    this.rejectedUnits = listRejectedUnits(state);
    // Sign out, Delete account and Delete all data each remove the sign-in.
    if (state.syncState.signIn === null) void this.revokeSession();
    else if (changedUnits.some((ref) => state.pending.has(getUnitKey(ref)))) void this.sync();
    this.publishStatus();
  }

  private async revokeSession(): Promise<void> {
    if (!this.session) return;
    void this.services.authClient.signOut(this.session.token);
    await this.dropSession();
  }

  private dropSession(): Promise<void> {
    this.session = null;
    this.cancelActiveRun();
    this.clearFailure();
    return discardSession(this.services.sessionStore);
  }

  private clearFailure(): void {
    this.failure = null;
    this.retryTimer.reset();
  }

  /** Computed on first use, and from then on updated with each library change. */
  private getDeviceDigest(): Digest {
    this.deviceDigest ??= computeDeviceDigest(this.services.library.getState());
    return this.deviceDigest;
  }

  private computeStatus(): SyncStatus {
    return computeSyncStatus(this.services.library.getState(), {
      sessionUserId: this.session?.userId ?? null,
      isRunning: this.activeRun !== null,
      progress: this.session && this.progress,
      failure: this.failure,
      rejectedUnits: this.rejectedUnits,
    });
  }

  private publishStatus(): void {
    const status = this.computeStatus();
    if (dequal(status, this.status)) return;
    this.status = status;
    for (const listener of this.listeners) listener();
  }
}
