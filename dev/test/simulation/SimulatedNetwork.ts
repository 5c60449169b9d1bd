import type { Changes, Result } from '@tracker/core/model';
import type { SyncTransport, TransportFailure } from '@tracker/core/sync';

import type { Random } from './random';

const FAULTS = [
  [30, 'none'],
  [1, 'lost-request'],
  [1, 'late-request'],
  [2, 'lost-reply'],
  [1, 'server-error'],
] as const;

/** Holds each request, and then its reply, until the simulation delivers it. */
export class SimulatedNetwork {
  isReliable = false;
  pushCount = 0;
  private readonly inFlight = new Set<() => Promise<void> | void>();
  private readonly maxPushRows: number;

  constructor(
    private readonly server: SyncTransport,
    private readonly random: Random,
    private readonly log: (event: string) => void,
  ) {
    this.maxPushRows = random.pickItem([6, 20, Infinity]);
  }

  get isIdle() {
    return this.inFlight.size === 0;
  }

  createTransport(deviceName: string): SyncTransport {
    return {
      pull: (token, since, limit, onNextCursor) =>
        this.sendRequest(`${deviceName} pull`, async () => {
          const reply = await this.server.pull(token, since, limit);
          // The header arrives at once, even if the body is then delayed or lost.
          if (reply.ok && reply.value.hasMore) onNextCursor?.(reply.value.serverTime);
          return reply;
        }),
      push: (token, changes, since) => {
        this.pushCount += 1;
        return this.sendRequest(`${deviceName} push`, () =>
          this.forwardPush(token, changes, since),
        );
      },
      deleteAccount: (token) =>
        this.sendRequest(`${deviceName} deleteAccount`, () => this.server.deleteAccount(token)),
    };
  }

  async deliverMessage() {
    if (this.isIdle) return;
    const deliver = this.random.pickItem([...this.inFlight]);
    this.inFlight.delete(deliver);
    await deliver();
  }

  private async forwardPush(token: string, changes: Changes, since: string | null) {
    if (Object.values(changes).flat().length > this.maxPushRows) {
      return { ok: false, error: { kind: 'payload-too-large' } } as const;
    }
    const areGamesInvalid = !this.isReliable && this.random.pickInteger(1, 20) === 1;
    const games = changes.games.map((game) => (areGamesInvalid ? { ...game, name: '' } : game));
    return this.server.push(token, { ...changes, games }, since);
  }

  private sendRequest<Value>(
    label: string,
    handle: () => Promise<Result<Value, TransportFailure>>,
  ) {
    return new Promise<Result<Value, TransportFailure>>((resolve) => {
      const sendReply = (reply: Result<Value, TransportFailure>) =>
        this.inFlight.add(() => {
          this.log(`${label} reply: ${reply.ok ? 'ok' : reply.error.kind}`);
          resolve(reply);
        });
      const sendFailure = (error: TransportFailure) => sendReply({ ok: false, error });

      this.inFlight.add(async () => {
        const fault = this.isReliable ? 'none' : this.random.pickWeighted(FAULTS);
        this.log(`${label} request, fault: ${fault}`);
        switch (fault) {
          case 'none':
            sendReply(await handle());
            break;
          case 'lost-request':
            sendFailure({ kind: 'network-error' });
            break;
          case 'late-request':
            sendFailure({ kind: 'timeout' });
            this.inFlight.add(async () => void (await handle()));
            break;
          case 'lost-reply':
            await handle();
            sendFailure({ kind: 'timeout' });
            break;
          case 'server-error':
            sendFailure({ kind: 'http-error', status: 503 });
        }
      });
    });
  }
}
