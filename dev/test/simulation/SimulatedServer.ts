import type { Clock } from '@tracker/core/library';
import { rawChangesSchema, type Unit } from '@tracker/core/model';
import type { AuthClient, SyncTransport } from '@tracker/core/sync';
import { createSyncService, type SyncService } from '@tracker/server/sync';

import { createMemorySyncStore, type MemorySnapshot } from '../../src/memorySyncStore';

/** An account's email address doubles as its user id. */
export const MAIN_USER_ID = 'ana@example.com';
export const OTHER_USER_ID = 'ben@example.com';

/** Small enough that most pulls take several pages. */
const PAGE_LIMITS = { maxUnitCount: 3, maxByteCount: Infinity };
const UNAUTHORIZED = { ok: false, error: { kind: 'unauthorized' } } as const;

/** The server's own sync service over the in-memory store, with tokens and no HTTP. */
export class SimulatedServer {
  wasRestored = false;
  private readonly store = createMemorySyncStore();
  private readonly service: SyncService;
  private readonly userIdsByToken = new Map<string, string>();
  private issuedTokenCount = 0;
  private backup: MemorySnapshot;

  constructor(clock: Clock) {
    this.service = createSyncService({ store: this.store, clock, pageLimits: PAGE_LIMITS });
    this.store.createAccount(MAIN_USER_ID);
    this.store.createAccount(OTHER_USER_ID);
    this.backup = this.store.createSnapshot();
  }

  readonly authClient: AuthClient = {
    requestCode: async () => ({ ok: true, value: undefined }),
    verifyCode: async (email) => {
      const token = `token-${++this.issuedTokenCount}`;
      this.userIdsByToken.set(token, email);
      return { ok: true, value: { token, userId: email, email } };
    },
    signOut: async (token) => this.revokeToken(token),
  };

  readonly transport: SyncTransport = {
    pull: (token, since, limit) =>
      this.authorize(token, (userId) => this.pullPage(userId, since, limit)),
    push: (token, changes, since) =>
      this.authorize(token, (userId) =>
        this.service.push(userId, rawChangesSchema.parse(changes), since),
      ),
    deleteAccount: (token) => this.authorize(token, (userId) => this.service.deleteAccount(userId)),
  };

  revokeToken(token: string) {
    this.userIdsByToken.delete(token);
  }

  backUpDatabase() {
    this.backup = this.store.createSnapshot();
  }

  restoreDatabase() {
    this.store.restoreSnapshot(this.backup);
    this.wasRestored = true;
  }

  /** What the store holds for the account, by unit key. */
  getUnits(userId: string): Map<string, Unit> {
    const storedUnits = [...(this.store.createSnapshot().get(userId)?.unitsByKey ?? [])];
    return new Map(storedUnits.map(([key, { unit }]) => [key, unit]));
  }

  private async pullPage(userId: string, since: string | null, limit?: number) {
    const page = await this.service.pull(userId, since, limit);
    return page && { ...page, changes: rawChangesSchema.parse(page.changes) };
  }

  private async authorize<Value>(token: string, handle: (userId: string) => Promise<Value | null>) {
    const userId = this.userIdsByToken.get(token);
    const value = userId === undefined ? null : await handle(userId);
    return value === null ? UNAUTHORIZED : ({ ok: true, value } as const);
  }
}
