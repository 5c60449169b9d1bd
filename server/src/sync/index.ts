export type { PageLimits, PullReply } from './pull';
export * from './syncService';
export type * from './syncStore';
