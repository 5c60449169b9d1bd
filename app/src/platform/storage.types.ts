import type { KeyValueStorage } from '@tracker/core/library';

/** Does not throw: a storage that cannot be opened rejects `readAll`. Writes must not overlap. */
export type CreateStorage = () => KeyValueStorage;
