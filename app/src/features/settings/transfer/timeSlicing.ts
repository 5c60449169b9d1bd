import type { ProgressReporter } from '@tracker/core/transfer';

const TIME_SLICE_MS = 50;

export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `onProgress` and lets the UI render once in each time slice of a long task. */
export function createTimeSlicedReporter(onProgress: (fraction: number) => void): ProgressReporter {
  let sliceEndMs = 0;
  return async (fraction) => {
    if (performance.now() < sliceEndMs) return;
    onProgress(fraction);
    await yieldToUi();
    sliceEndMs = performance.now() + TIME_SLICE_MS;
  };
}
