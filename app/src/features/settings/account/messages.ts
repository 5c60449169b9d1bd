import type { AuthFailure, SyncFailure, SyncStatus } from '@tracker/core/sync';
import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount, formatDate, formatTime } from '../../../ui/format';

export const BACKUP_NOT_SET_UP_MESSAGE =
  "Backup isn't set up in this copy of the app. Everything else works, and Export JSON saves a copy of your data.";

export function describeAuthFailure(failure: AuthFailure): string {
  switch (failure.kind) {
    case 'unreachable':
      return "Can't reach sign-in, try later";
    case 'invalid-email':
      return 'Enter an email address, like name@example.com';
    case 'invalid-code':
      return 'That code is wrong or has expired. Check it, or ask for a new one.';
    case 'rate-limited':
      return `Too many tries. Try again in ${formatRetryDelay(failure.retryAfterSeconds)}.`;
  }
}

function formatRetryDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / secondsInMinute);
  return minutes <= minutesInHour
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / minutesInHour), 'hour');
}

export function describeSyncFailure({ kind }: SyncFailure): string {
  switch (kind) {
    case 'network-error':
    case 'timeout':
      return "The server can't be reached. Check your connection.";
    case 'http-error':
    case 'payload-too-large':
      return 'The server is having trouble.';
    case 'invalid-response':
      return "The server's answer couldn't be read. This Wi-Fi may need a login, or the app an update.";
    case 'storage-error':
      return "This device's storage may be full.";
    case 'unauthorized':
      return 'Your sign-in has expired.';
    case 'canceled':
      return 'Something else was changing on this device. Finish any import, then try again.';
  }
}

export function describeQueue({ kind, pendingCount }: SyncStatus): string {
  if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} waiting to sync`;
  if (kind === 'syncing') return 'Syncing…';
  return kind === 'idle' ? 'Everything is synced' : 'No changes waiting to sync';
}

export function describeLastSync({ lastSyncedAtMs }: SyncStatus): string {
  if (lastSyncedAtMs === null) return 'Last synced: never';
  return `Last synced: ${formatDate(lastSyncedAtMs)}, ${formatTime(lastSyncedAtMs)}`;
}

interface SignInPrompt {
  message: string;
  /** Labels the button that opens the Sign in screen. */
  actionLabel: string;
}

/** What to ask of the user when backup has stopped and cannot resume by itself. */
export function findSignInPrompt({ kind }: SyncStatus): SignInPrompt | null {
  if (kind === 'session-expired') {
    return {
      message: "You've been signed out, so backup has stopped. Your data is still on this device.",
      actionLabel: 'Sign in',
    };
  }
  if (kind === 'awaiting-choice') {
    return {
      message: "Backup starts once you choose what happens to this device's data.",
      actionLabel: 'Choose',
    };
  }
  return null;
}
