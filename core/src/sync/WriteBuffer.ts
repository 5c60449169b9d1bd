import type { Transaction } from '../library';
import { type Unit, UNIT_TABLES } from '../model';
import type { SyncRun } from './SyncRun';

const FLUSH_LIBRARY_FRACTION = 0.1;

/**
 * Groups the replies of a long transfer into transactions of about a tenth of the library. Each
 * transaction copies the maps that it changes, so one for each reply would take quadratic time.
 */
export class WriteBuffer<Reply extends { units: readonly Unit[] }> {
  private readonly replies: Reply[] = [];

  constructor(
    private readonly run: SyncRun,
    private readonly writeReplies: (transaction: Transaction, replies: Reply[]) => void,
  ) {}

  async addReply(reply: Reply): Promise<void> {
    this.replies.push(reply);
    const bufferedCount = this.replies.reduce((count, { units }) => count + units.length, 0);
    const storedCount = UNIT_TABLES.reduce((count, table) => count + this.run.state[table].size, 0);
    if (bufferedCount >= storedCount * FLUSH_LIBRARY_FRACTION) await this.flushReplies();
  }

  async flushReplies(): Promise<void> {
    const replies = this.replies.splice(0);
    if (replies.length === 0) return;
    await this.run.transact((transaction) => this.writeReplies(transaction, replies));
  }
}
