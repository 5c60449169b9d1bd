import type { Changes, Digest, RawChanges, RejectedUnit, Result } from '../model';

export type TransportFailure =
  | { kind: 'unauthorized' }
  | { kind: 'payload-too-large' }
  | { kind: 'network-error' }
  | { kind: 'timeout' }
  | { kind: 'http-error'; status: number }
  /** A 2xx whose body is not the API's, as a captive portal sends. */
  | { kind: 'invalid-response' };

export interface PullPage {
  changes: RawChanges;
  /** The cursor for the next pull. */
  serverTime: string;
  hasMore: boolean;
  /** Present on the last page. */
  digest?: Digest;
}

/** The account's latest cursor on each side of a push. Every stamp between them is from that push. */
export interface PushCursors {
  before: string;
  after: string;
}

export interface PushReceipt {
  accepted: number;
  rejected: RejectedUnit[];
  /** Present only if the request had a `since`. */
  cursors?: PushCursors;
}

export interface SyncTransport {
  /**
   * `limit` lowers the number of units in the page. If another page follows, `onNextCursor` may
   * receive this page's `serverTime` before the page has arrived.
   */
  pull(
    token: string,
    since: string | null,
    limit?: number,
    onNextCursor?: (cursor: string) => void,
  ): Promise<Result<PullPage, TransportFailure>>;
  push(
    token: string,
    changes: Changes,
    since: string | null,
  ): Promise<Result<PushReceipt, TransportFailure>>;
  deleteAccount(token: string): Promise<Result<void, TransportFailure>>;
}
