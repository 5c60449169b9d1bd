import { parse as parseUuid, v5 as uuidV5 } from 'uuid';

import { idSchema, MAX_SOURCE_IDS, MAX_TEXT_LENGTH, type UnitTable } from '../../model';
import type { SourceRecord } from '../source';
import { cleanText } from './values';

// Two devices that import the same file must create the same ids, so none of this may change.

const ID_NAMESPACE = parseUuid('5f0c7d0e-3b1a-4c59-9a47-2e8d6b1f4c73');
const PARTICIPANT_INDEX_DIGITS = 2;

export function deriveId(table: UnitTable | 'participants', key: string): string {
  return uuidV5(cleanText(`${table}/${key}`), ID_NAMESPACE);
}

/** The UUID that the source gives `record`, if it is a valid one. */
export function findOwnId({ id }: SourceRecord): string | undefined {
  return id ? idSchema.safeParse(id).data : undefined;
}

/** Hashes once for the whole play, because hashing is the costliest step of a large import. */
export function createParticipantIdFactory(playId: string): (index: number) => string {
  const prefix = deriveId('participants', playId).slice(0, -PARTICIPANT_INDEX_DIGITS);
  return (index) => prefix + index.toString(16).padStart(PARTICIPANT_INDEX_DIGITS, '0');
}

/** The distinct ids among `sourceIds` that fit the schema. */
export function fitSourceIds(sourceIds: readonly string[] = []): string[] {
  return [...new Set(sourceIds.map((sourceId) => cleanText(sourceId)))]
    .filter((sourceId) => sourceId.length <= MAX_TEXT_LENGTH)
    .slice(0, MAX_SOURCE_IDS);
}
