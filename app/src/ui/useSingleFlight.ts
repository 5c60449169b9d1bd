import { useRef } from 'react';

/** Wraps `action` so that calls made while it is running are dropped, as on a double tap. */
export function useSingleFlight(action: () => unknown): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } finally {
      isRunning.current = false;
    }
  };
}
