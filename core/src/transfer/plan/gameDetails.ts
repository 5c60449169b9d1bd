import {
  calendarDateSchema,
  coverUrlSchema,
  type Expansion,
  type Game,
  MAX_GAME_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  priceSchema,
} from '../../model';
import { combineStatuses, parseDecimal, STATUS_PRECEDENCE } from '../../rules';
import { joinNotes } from '../notes';
import type { ImportSource, SourceCopy, SourceGame } from '../source';
import type { Entity } from './matching';
import { fitSourceIds } from './recordIds';
import { isUneditedImport, type Staging } from './Staging';
import { findMostFrequent, fitText, readPositiveInteger } from './values';

export type GameEntity = Entity<SourceGame>;
type SharedDetails = Pick<Game, 'name' | 'sourceIds' | 'status' | 'acquiredOn' | 'notes'>;

/** A source fills an edited record's blanks only once, so that a repeat import undoes no edit. */
export function acceptsDetails(record: Game | Expansion, entity: GameEntity): boolean {
  if (record.deletedAt !== null) return false;
  return isUneditedImport(record) || entity.sourceIds.some((id) => !record.sourceIds.includes(id));
}

/** Prices are stored without a currency, so only those in the most used one can be kept. */
export function findMainCurrency({ games = [] }: ImportSource): string | undefined {
  const pricedCopies = games.flatMap(({ copies = [] }) => copies.filter(hasPrice));
  return findMostFrequent(pricedCopies.map(({ currency }) => currency).filter(Boolean));
}

/** The fields of a game: those of `existing`, with its blanks filled from `entity`. */
export function mergeGameDetails(
  staging: Staging,
  entity: GameEntity,
  existing: Game | undefined,
  mainCurrency: string | undefined,
): Partial<Game> {
  const [mention] = entity.mentions;
  const pricedCopies = listCopies(entity).filter(hasPrice);
  const mainCopy = pricedCopies.find(
    (copy) => (!copy.currency || copy.currency === mainCurrency) && parsePrice(copy) !== null,
  );
  const otherCopies = pricedCopies.filter((copy) => copy !== mainCopy);
  if (otherCopies.length > 0) staging.addNotice('price-in-notes', entity.name);

  const hasPlayerRange = Boolean(existing?.minPlayers ?? existing?.maxPlayers);
  return {
    ...mergeSharedDetails(staging, entity, existing, otherCopies),
    ...(hasPlayerRange ? {} : readPlayerRange(mention)),
    playTimeMin: existing?.playTimeMin ?? readPositiveInteger(mention?.playTimeMin),
    pricePaid: existing?.pricePaid ?? (mainCopy ? parsePrice(mainCopy) : null),
    coverUrl: existing?.coverUrl ?? readCoverUrl(mention?.coverUrl),
  };
}

/** An expansion has no price field, so its prices go to its notes. */
export function mergeExpansionDetails(
  staging: Staging,
  entity: GameEntity,
  existing: Expansion | undefined,
): SharedDetails {
  return mergeSharedDetails(staging, entity, existing, listCopies(entity).filter(hasPrice));
}

function mergeSharedDetails(
  staging: Staging,
  entity: GameEntity,
  existing: SharedDetails | undefined,
  copiesPricedInNotes: readonly SourceCopy[],
): SharedDetails {
  const copies = listCopies(entity);
  const status = combineStatuses(copies.flatMap(({ statuses }) => statuses));
  const dates = copies.flatMap(({ acquiredOn }) => acquiredOn?.trim() || []);
  const acquiredOn = dates.find((date) => calendarDateSchema.safeParse(date).success);
  const notes = joinNotes([
    ...entity.mentions.map((mention) => mention.notes),
    ...dates
      .filter((date) => date !== acquiredOn && /[1-9]/.test(date))
      .map((date) => `Acquired: ${date}`),
    ...copiesPricedInNotes.map(
      ({ pricePaid = '', currency = '' }) => `Price paid: ${pricePaid} ${currency}`,
    ),
  ]);
  return {
    name: existing?.name ?? fitText(staging, entity.name, MAX_GAME_NAME_LENGTH) ?? '',
    sourceIds: fitSourceIds([...(existing?.sourceIds ?? []), ...entity.sourceIds]),
    status: existing && existing.status !== 'not_owned' ? existing.status : status,
    acquiredOn: existing?.acquiredOn ?? acquiredOn ?? null,
    notes: existing?.notes ?? fitText(staging, notes, MAX_NOTES_LENGTH),
  };
}

/** In order of status precedence. */
function listCopies({ mentions }: GameEntity): SourceCopy[] {
  const copies = mentions.flatMap((mention) => mention.copies ?? []);
  const copiesWithStatus = STATUS_PRECEDENCE.flatMap((status) =>
    copies.filter(({ statuses }) => statuses.includes(status)),
  );
  return [...new Set([...copiesWithStatus, ...copies])];
}

function hasPrice({ pricePaid = '' }: SourceCopy): boolean {
  return pricePaid.trim() !== '';
}

function parsePrice({ pricePaid = '' }: SourceCopy): string | null {
  const result = parseDecimal(pricePaid);
  return result.ok && priceSchema.safeParse(result.value).success ? result.value : null;
}

function readPlayerRange(game: SourceGame | undefined): Pick<Game, 'minPlayers' | 'maxPlayers'> {
  const minPlayers = readPositiveInteger(game?.minPlayers);
  const maxPlayers = readPositiveInteger(game?.maxPlayers);
  const isInverted = minPlayers !== null && maxPlayers !== null && minPlayers > maxPlayers;
  return { minPlayers, maxPlayers: isInverted ? null : maxPlayers };
}

/** Older exports have `http:` or protocol-relative addresses. */
function readCoverUrl(url: string | undefined): string | null {
  if (!url) return null;
  return coverUrlSchema.safeParse(url.trim().replace(/^(http:)?\/\//, 'https://')).data ?? null;
}
