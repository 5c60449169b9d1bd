import { type Clock, type Library, openLibrary } from '@tracker/core/library';
import { type AuthClient, SyncEngine, type SyncTransport } from '@tracker/core/sync';
import {
  createManualTimers,
  createMemorySessionStore,
  createMemoryStorage,
} from '@tracker/core/testing';

interface DeviceOptions {
  name: string;
  clock: Clock;
  authClient: AuthClient;
  transport: SyncTransport;
}

interface AppProcess {
  library: Library;
  engine: SyncEngine;
}

/** A real library and sync engine over storage that outlives a kill of the app. */
export class SimulatedDevice {
  readonly name: string;
  readonly timers = createManualTimers();
  readonly sessionStore = createMemorySessionStore();
  private readonly storage = createMemoryStorage();
  private process: AppProcess | null = null;
  private processId = 0;
  /** Each write has two kill points: just before it is durable, and just after. */
  private remainingKillPoints = Infinity;

  constructor(private readonly options: DeviceOptions) {
    this.name = options.name;
  }

  get isRunning() {
    return this.process !== null;
  }

  get library() {
    return this.getProcess().library;
  }

  get engine() {
    return this.getProcess().engine;
  }

  async launchApp() {
    const { storage, sessionStore, timers, processId } = this;
    const { clock, authClient, transport } = this.options;
    const library = await openLibrary({
      clock,
      storage: {
        readAll: storage.readAll,
        write: (batch) => this.runWrite(processId, () => storage.write(batch)),
      },
    });
    const engine = await SyncEngine.start({
      library,
      timers,
      authClient,
      transport,
      sessionStore: {
        read: sessionStore.read,
        write: (session) => this.runWrite(processId, () => sessionStore.write(session)),
        clear: () => this.runWrite(processId, sessionStore.clear),
      },
    });
    this.process = { library, engine };
  }

  killApp() {
    this.process?.engine.stop();
    this.process = null;
    this.processId += 1;
    this.remainingKillPoints = Infinity;
  }

  scheduleKill(killPointCount: number) {
    this.remainingKillPoints = killPointCount;
  }

  private async runWrite(processId: number, write: () => Promise<void>) {
    await this.passKillPoint(processId);
    await write();
    await this.passKillPoint(processId);
  }

  /** Never resolves in a process that has been killed. */
  private async passKillPoint(processId: number) {
    if (processId === this.processId && --this.remainingKillPoints === 0) this.killApp();
    if (processId !== this.processId) await new Promise(() => {});
  }

  private getProcess() {
    if (!this.process) throw new Error(`${this.name} is not running`);
    return this.process;
  }
}
