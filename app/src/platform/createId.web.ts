import { v4 as createUuid } from 'uuid';

/** expo-crypto calls `crypto.randomUUID`, which a page served over plain HTTP lacks. */
export function createId(): string {
  return createUuid();
}
