import { getNameKey } from '../../rules';
import { joinNotes } from '../notes';
import type { ImportNotice } from '../notices';
import type { ImportSource, SourceGame } from '../source';
import { createSourceIds } from '../sourceIds';
import { isSummaryRow } from '../spreadsheet/cells/summaryRows';
import { clearErrors } from '../spreadsheet/grid';
import { listRowErrors } from '../spreadsheet/read/errorCells';
import { formatNoteLines, listStatuses } from './fields';
import { findChild, getChildText, listChildren, type XmlElement } from './xml';

/** One copy of a game. The CSV's column names equal the XML's attribute names. */
type CollectionRow = Partial<Record<string, string>>;

const REQUIRED_COLUMNS = ['objectname', 'objectid', 'own'];
const WISHLIST_COLUMNS = ['wishlist', 'preordered', 'want', 'wanttobuy', 'wanttoplay'];
const STATUS_COLUMNS = ['own', 'prevowned', 'fortrade', ...WISHLIST_COLUMNS];
const HEADER_SEARCH_ROW_COUNT = 20;
/** What a spreadsheet program can add to a whole number, as in `8,203.00`. */
const NUMBER_FORMATTING_PATTERN = /[.,]00?$|[\s.,]/g;

export function readBggCollectionXml(root: XmlElement): ImportSource {
  return convertRows(listChildren(root, 'item').map(flattenItem));
}

/** Returns null if `grid` is not BoardGameGeek's collection.csv. */
export function readBggCollectionGrid(grid: readonly (readonly string[])[]): ImportSource | null {
  const headerIndex = grid
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells) => cells.map(getNameKey))
    .findIndex((names) => REQUIRED_COLUMNS.every((column) => names.includes(column)));
  const columns = grid[headerIndex]?.map(getNameKey);
  if (!columns) return null;

  const rows = grid
    .slice(headerIndex + 1)
    .map(clearErrors)
    .filter((cells) => cells.some((cell) => cell.trim() !== ''))
    .map((cells) => Object.fromEntries(columns.map((name, index) => [name, cells[index]?.trim()])));
  const source = convertRows(rows);
  const titledColumns = columns.map((header, index) => ({ header, index }));
  const errorNotices = grid.flatMap((row, index) => listRowErrors(row, index + 1, titledColumns));
  return { ...source, notices: [...errorNotices, ...source.notices] };
}

function flattenItem(item: XmlElement): CollectionRow {
  const stats = findChild(item, 'stats');
  const privateInfo = findChild(item, 'privateinfo');
  return {
    ...stats?.attributes,
    ...privateInfo?.attributes,
    ...findChild(item, 'status')?.attributes,
    objectid: item.attributes.objectid,
    itemtype: item.attributes.subtype,
    objectname: getChildText(item, 'name'),
    numplays: getChildText(item, 'numplays'),
    thumbnail: getChildText(item, 'thumbnail'),
    comment: getChildText(item, 'comment'),
    wishlistcomment: getChildText(item, 'wishlistcomment'),
    privatecomment: getChildText(privateInfo, 'privatecomment'),
    rating: findChild(stats, 'rating')?.attributes.value?.replace('N/A', ''),
  };
}

function convertRows(rows: readonly CollectionRow[]): ImportSource {
  const games: SourceGame[] = [];
  const notices: ImportNotice[] = [];
  for (const [index, row] of rows.entries()) {
    if (!row.objectname) {
      notices.push({ kind: 'missing-game', subject: `Collection entry ${index + 1}` });
    } else if (isTotalsRow(row)) {
      notices.push({ kind: 'summary-row', subject: row.objectname });
    } else if (isAnyFlagSet(row, STATUS_COLUMNS) || Number(row.numplays) > 0) {
      games.push(convertGame(row.objectname, row));
    } else {
      notices.push({ kind: 'no-status', subject: row.objectname });
    }
  }
  return { games, plays: [], notices };
}

/** It has sums or averages in place of flags, or no id and nothing else that marks a game. */
function isTotalsRow(row: CollectionRow): boolean {
  const flagValues = STATUS_COLUMNS.map((column) => Number(row[column]?.replace(',', '.')));
  if (flagValues.some((value) => value > 0 && value !== 1)) return true;
  return (
    !row.objectid && (!isAnyFlagSet(row, STATUS_COLUMNS) || isSummaryRow([row.objectname ?? '']))
  );
}

function convertGame(name: string, row: CollectionRow): SourceGame {
  const { itemtype = '', rating = '' } = row;
  const objectId = row.objectid?.replace(NUMBER_FORMATTING_PATTERN, '') ?? '';
  const statuses = listStatuses({
    owned: isAnyFlagSet(row, ['own']),
    previously_owned: isAnyFlagSet(row, ['prevowned']),
    wishlist: isAnyFlagSet(row, WISHLIST_COLUMNS),
  });
  return {
    name,
    // The second id records that the game has received its collection details.
    sourceIds: [
      ...createSourceIds('bgg', objectId),
      ...createSourceIds('bgg-collection', objectId),
    ],
    isExpansion: /expansion/i.test(itemtype),
    copies: [
      {
        statuses,
        acquiredOn: row.acquisitiondate,
        pricePaid: row.pricepaid,
        currency: row.pp_currency,
      },
    ],
    minPlayers: Number(row.minplayers),
    maxPlayers: Number(row.maxplayers),
    playTimeMin: Number(row.playingtime),
    coverUrl: row.thumbnail,
    notes: joinNotes([
      row.comment,
      row.privatecomment,
      row.wishlistcomment,
      ...formatNoteLines({ Rating: rating }),
    ]),
  };
}

function isAnyFlagSet(row: CollectionRow, columns: readonly string[]): boolean {
  return columns.some((column) => /^(1([.,]0+)?|true|yes)$/i.test(row[column] ?? ''));
}
