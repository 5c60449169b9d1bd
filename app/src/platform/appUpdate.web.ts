import { Workbox } from 'workbox-window';

import type { WatchForAppUpdate } from './appUpdate.types';

/** Registers the service worker that `scripts/buildServiceWorker.mts` generates. */
export const watchForAppUpdate: WatchForAppUpdate = () => {
  if (!('serviceWorker' in navigator)) return undefined;
  const workbox = new Workbox('/service-worker.js');

  // Without a worker the app still runs, but needs the network to start.
  workbox.register().then(() => checkForUpdateWhenVisible(workbox), console.warn);

  return new Promise((resolve) => {
    workbox.addEventListener('waiting', () => {
      // Every tab reloads, because the new worker deletes the chunks of this release.
      workbox.addEventListener('controlling', () => location.reload());
      resolve({ install: () => workbox.messageSkipWaiting() });
    });
  });
};

/** An installed app stays open for weeks, and the browser checks only on a page load. */
function checkForUpdateWhenVisible(workbox: Workbox): void {
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && navigator.onLine) workbox.update().catch(console.warn);
  });
}
