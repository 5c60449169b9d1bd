import { groupBy } from '../../model';
import { getNameKey } from '../../rules';
import { joinNotes } from '../notes';
import type { ImportNotice } from '../notices';
import { forEachInBatches, type ProgressReporter } from '../progress';
import type {
  ImportSource,
  SourceEntity,
  SourceGame,
  SourceParticipant,
  SourcePlay,
} from '../source';
import { createSourceIds } from '../sourceIds';
import { formatNoteLines } from './fields';
import { findChild, getChildText, listChildren, type XmlElement } from './xml';

export interface BggPlaysPage {
  /** Blank on a page of one game's plays by many users. */
  username: string;
  /** The number of entries on all pages together. */
  total: number;
  plays: SourcePlay[];
}

/** A line that holds only a link. A link inside a sentence is a mention, not an expansion. */
const EXPANSION_LINE_PATTERN = /^[-*•\s]*\[thing=\d+\][^[]*\[\/thing\]\s*$|expansion/i;
const THING_LINK_PATTERN = /\[thing=(\d+)\]([^[]*)\[\/thing\]/g;
const BG_STATS_TAG_PATTERN = /#bgstats$/i;
/** The name under which BG Stats posts its anonymous players. */
const ANONYMOUS_NAME_PATTERN = /^anonymous( player)?$/i;

export async function readBggPlaysPage(
  root: XmlElement,
  reportProgress: ProgressReporter,
): Promise<BggPlaysPage> {
  const plays: SourcePlay[] = [];
  await forEachInBatches(listChildren(root, 'play'), reportProgress, (element) => {
    plays.push(convertPlay(element));
  });
  const { username = '', total } = root.attributes;
  return { username: username.trim(), total: Number(total) || 0, plays };
}

/** The pages of one user form one source, so that rules about a whole file see all of them. */
export function combineBggPlaysPages(pages: readonly BggPlaysPage[]): ImportSource[] {
  return [...groupBy(pages, ({ username }) => getNameKey(username)).values()].map((userPages) => {
    const username = userPages[0]?.username ?? '';
    const plays = userPages.flatMap((page) => page.plays);
    const entryCount = new Set(plays.map((play) => play.sourceIds?.[0] ?? play)).size;
    const total = userPages.reduce((highest, page) => Math.max(highest, page.total), 0);

    const notices: ImportNotice[] = [];
    if (total > entryCount) {
      notices.push({
        kind: 'missing-pages',
        subject: `${entryCount} of ${total} entries are here`,
      });
    }
    if (username === '') notices.push({ kind: 'many-owners', subject: 'The file names no user' });
    return { plays, owner: createPlayer(username, '') ?? undefined, notices };
  });
}

function convertPlay(element: XmlElement): SourcePlay {
  const {
    id = '',
    date = '',
    quantity,
    length,
    location,
    incomplete,
    nowinstats,
  } = element.attributes;
  const players = listChildren(findChild(element, 'players'), 'player');
  const comments = getChildText(element, 'comments').replace(BG_STATS_TAG_PATTERN, '');
  return {
    sourceIds: createSourceIds('bgg-play', id),
    game: convertGame(findChild(element, 'item')),
    expansions: listExpansions(comments),
    playedAt: date,
    sequence: Number(id),
    quantity: Number(quantity),
    durationMin: Number(length),
    location,
    notes: joinNotes([comments.replace(THING_LINK_PATTERN, '$2'), ...players.flatMap(listRating)]),
    resultIgnored: incomplete === '1' || nowinstats === '1',
    participants: players.map(convertParticipant),
  };
}

function convertGame(item: XmlElement | undefined): SourceGame {
  const { name = '', objectid = '', objecttype = 'thing' } = item?.attributes ?? {};
  const subtypes = listChildren(findChild(item, 'subtypes'), 'subtype');
  return {
    name,
    // Families, which role-playing games are logged under, are numbered apart from things.
    sourceIds: createSourceIds('bgg', objecttype === 'thing' ? objectid : objecttype + objectid),
    isExpansion: subtypes.some(({ attributes }) => attributes.value === 'boardgameexpansion'),
  };
}

function listExpansions(comments: string): SourceGame[] {
  return comments
    .split('\n')
    .filter((line) => EXPANSION_LINE_PATTERN.test(line))
    .flatMap((line) => [...line.matchAll(THING_LINK_PATTERN)])
    .map(([, id = '', name = '']) => ({ name, sourceIds: createSourceIds('bgg', id) }));
}

function convertParticipant({ attributes }: XmlElement): SourceParticipant {
  return {
    player: createPlayer(attributes.username?.trim() ?? '', attributes.name?.trim() ?? ''),
    score: attributes.score,
    isWinner: attributes.win === '1',
    role: attributes.color,
    firstPlay: attributes.new === '1',
    startPlayer: attributes.startposition === '1',
  };
}

function createPlayer(username: string, name: string): SourceEntity | null {
  if (username !== '') {
    return { name, fallbackName: username, sourceIds: createSourceIds('bgg-user', username) };
  }
  return name === '' || ANONYMOUS_NAME_PATTERN.test(name) ? null : { name };
}

function listRating({ attributes: { name, username, rating = '' } }: XmlElement): string[] {
  return formatNoteLines({ [`Rating by ${name || username || 'a guest'}`]: rating });
}
