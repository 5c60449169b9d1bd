import type { AcquireLibraryLock, LibraryLockRequest } from './libraryLock.types';

const LOCK_NAME = 'library';
const RETRY_DELAY_MS = 400;

export const acquireLibraryLock: AcquireLibraryLock = async (request) => {
  if (!isSecureContext) {
    stealByBroadcast(request);
    return true;
  }
  if (await requestWebLock(request)) return true;
  // After a reload, the browser may not yet have released the previous page's lock.
  await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  return requestWebLock(request);
};

function requestWebLock({ shouldSteal, onStolen }: LibraryLockRequest): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let isGranted = false;
    navigator.locks
      .request(LOCK_NAME, shouldSteal ? { steal: true } : { ifAvailable: true }, (lock) => {
        isGranted = lock !== null;
        resolve(isGranted);
        // The lock is held until this promise settles.
        return isGranted ? new Promise(() => undefined) : undefined;
      })
      .catch((error: unknown) => {
        if (isGranted) onStolen();
        else reject(new Error('Web Lock request failed', { cause: error }));
      });
  });
}

/** A page served over plain HTTP has no Web Locks, so there the newest tab always takes over. */
function stealByBroadcast({ onStolen }: LibraryLockRequest): void {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage('stolen');
  channel.addEventListener('message', () => {
    channel.close();
    onStolen();
  });
}
