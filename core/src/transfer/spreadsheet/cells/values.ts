import { SCORING_MODES, type ScoringMode } from '../../../model';
import { SCORING_MODE_LABELS } from '../../../rules';
import { indexVocabulary } from '../vocabulary';

// Each parser takes a filled cell, and returns undefined if it cannot read it.

export type Keyword = 'yes' | 'no' | 'won' | 'lost' | 'tie' | 'everyone' | 'game' | 'nobody';

const KEYWORDS = indexVocabulary<Keyword>(
  {
    yes: `1, y, yes, true, x, ✓, ✔, ✔️, ✅, *, j, ja, wahr, waar, oui, vrai, si, sí, sì, sim, tak,
      verdadero, vero, new`,
    no: '0, n, no, false, ✗, ❌, nein, falsch, nee, onwaar, non, faux, não, nej, nie, falso',
    won: `w, win, won, winner, victory, we won, co-op win, coop win, 🏆, sieg, gewonnen, gagné, victoire, victoria,
      ganada, vittoria, vitória, winst, vinst, wygrana`,
    lost: `l, loss, lost, lose, loser, defeat, we lost, co-op loss, coop loss, niederlage, verloren, perdu, défaite,
      derrota, perdida, sconfitta, verlies, förlust, przegrana`,
    tie: `tie, tied, draw, unentschieden, remis, égalité, empate, pareggio, gelijkspel, oavgjort`,
    everyone:
      'all, everyone, everybody, both, we, us, players, team, alle, wir, tous, todos, tutti',
    game: 'game, the game, board, spiel, das spiel, jeu, le jeu, juego, el juego, gioco, spel',
    nobody:
      'none, nobody, no one, solo, n/a, #n/a, null, keiner, niemand, personne, nadie, nessuno',
  },
  (phrase) => phrase,
);

const NUMBER_PATTERN = /^[-+−–]?\d[\d.,+ ]*$/;
/** Data frames write whole numbers as `2.0`. */
const ZERO_FRACTION_PATTERN = /[.,]0{1,2}$/;
/** `2`, `2nd`, `2.`, `#2`, tied as `T2` or `=2`, and `2f` for a first time. */
const PLACE_PATTERN = /^[#t=]?(\d{1,3})(?:st|nd|rd|th|er|e|ème|[.º°=])? ?(f)?$/i;

export function parseKeyword(cell: string): Keyword | undefined {
  return KEYWORDS.get(cell.toLowerCase().replace(ZERO_FRACTION_PATTERN, ''));
}

export function parseFlag(cell: string): boolean | undefined {
  const keyword = parseKeyword(cell);
  if (keyword === 'yes' || keyword === 'won') return true;
  return keyword === 'no' || keyword === 'lost' ? false : undefined;
}

/** A player who tied is one of several winners. */
export function parseWon(cell: string): boolean | undefined {
  return parseKeyword(cell) === 'tie' || parseFlag(cell);
}

export function parsePlace(cell: string): { place: number; firstPlay?: true } | undefined {
  const [, digits, firstPlayMark] =
    PLACE_PATTERN.exec(cell.replace(ZERO_FRACTION_PATTERN, '')) ?? [];
  if (digits === undefined) return undefined;
  const place = Number(digits);
  return firstPlayMark ? { place, firstPlay: true } : { place };
}

/** A flag, a position in the turn order, or words such as "start player". */
export function parseStartPlayer(cell: string): boolean | undefined {
  if (/start|first/i.test(cell)) return true;
  const position = parsePlace(cell);
  return position ? position.place === 1 : parseFlag(cell);
}

export function parseWholeNumber(cell: string): number | undefined {
  const digits = cell.replace(ZERO_FRACTION_PATTERN, '');
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/** `3`, `x3` or `3×`. */
export function parseQuantity(cell: string): number | undefined {
  return parseWholeNumber(cell.replace(/^[x×] ?| ?[x×]$/i, ''));
}

export function parseScoringMode(cell: string): ScoringMode | undefined {
  const text = cell.toLowerCase();
  return SCORING_MODES.find(
    (mode) => text === mode || text === SCORING_MODE_LABELS[mode].toLowerCase(),
  );
}

/** True for a mark, for a shared result, and for the word in a column of game types. */
export function isCoop(cell: string): boolean {
  return /^[ck]o-?op/i.test(cell) || parseFlag(cell) === true || parseKeyword(cell) === 'lost';
}

export function isFlag(cell: string): boolean {
  return parseFlag(cell) !== undefined;
}

export function isPlace(cell: string): boolean {
  return parsePlace(cell) !== undefined;
}

/** Looser than a valid score: sums and thousands separators count too. */
export function isNumeric(cell: string): boolean {
  return NUMBER_PATTERN.test(cell);
}

export function isResult(cell: string): boolean {
  return isNumeric(removeWinnerMark(cell)) || isPlace(cell) || isFlag(cell);
}

/** `52*` and `52 (W)` are a winning score of 52. */
export function removeWinnerMark(cell: string): string {
  return cell.replace(/(\d) ?(\*|🏆|\((w|win|won|winner)\))$/i, '$1');
}

/** What people and programs write in a player's column for "did not play". */
export function isAbsenceMark(cell: string): boolean {
  return /^(#?n\/?a|nan|null|none|dnp|absent|[./])$/i.test(cell);
}
