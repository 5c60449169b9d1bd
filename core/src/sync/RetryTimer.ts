const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000];
const MAX_RETRY_DELAY_MS = 300_000;

export interface Timers {
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  schedule: (callback: () => void, delayMs: number) => () => void;
}

/** Backoff: 5 s, 30 s, and then every 5 min. */
export class RetryTimer {
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly timers: Timers,
    private readonly retry: () => void,
  ) {}

  scheduleNext(): void {
    const delayMs = INITIAL_RETRY_DELAYS_MS[this.failureCount] ?? MAX_RETRY_DELAY_MS;
    this.failureCount += 1;
    this.cancelTimer?.();
    this.cancelTimer = this.timers.schedule(this.retry, delayMs);
  }

  reset(): void {
    this.failureCount = 0;
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
