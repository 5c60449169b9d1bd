export * from './authClient';
export type { Timers } from './RetryTimer';
export type { SessionStore } from './sessionStore';
export type { SyncStatus } from './status';
export * from './SyncEngine';
export type { SyncFailure, SyncProgress, SyncResult } from './SyncRun';
export * from './transport';
