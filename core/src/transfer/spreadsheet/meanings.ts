// What a column can mean, with the label that the user chooses it by.

const PLAY_MEANINGS = {
  game: 'Game',
  date: 'Date',
  time: 'Time of day',
  duration: 'Duration in minutes',
  durationHours: 'Duration in hours',
  location: 'Location',
  expansions: 'Expansions',
  variant: 'Variant',
  quantity: 'Number of plays',
  notes: 'Notes',
  labeledNote: 'Add to notes, with heading',
} as const;

/** The cells hold the names of participants. */
const NAME_MEANINGS = {
  player: "One player's name",
  playerList: 'List of players',
  surnameFirstList: 'List of players, surname first',
  placedPlayers: 'Who finished in this place',
  teamPlayers: 'Players of this team',
  opponents: 'My opponents',
} as const;

/** The header is a player's name, and a filled cell means that they played. */
const PLAYER_COLUMN_MEANINGS = {
  playerScore: "This player's score",
  playerPlace: "This player's place",
  playerWon: 'Whether this player won',
  playerPresent: 'Whether this player played',
} as const;

/** The cells describe participants whom another column names. */
const DETAIL_MEANINGS = {
  score: 'Score',
  scorePart: 'Part of the score',
  place: 'Place',
  won: 'Won or lost',
  team: 'Team',
  role: 'Role or colour',
  firstPlay: 'First time playing',
  startPlayer: 'Started, or turn order',
  username: 'Username',
  playerId: 'Player ID from this app',
  scoreSheet: 'Score sheet from this app',
} as const;

const RESULT_MEANINGS = {
  winners: 'Names of the winners',
  winnerScore: "Winner's score",
  outcome: 'Everyone won or lost',
  coop: 'Whether it was cooperative',
  scoringMode: 'Scoring mode',
  resultIgnored: "Don't count the result",
} as const;

const OTHER_MEANINGS = {
  startPlayerName: 'Name of the start player',
  year: 'Year',
  month: 'Month',
  day: 'Day of the month',
  playId: 'Play ID',
  bggId: 'BoardGameGeek game ID',
  gameId: 'Game ID from this app',
} as const;

export const COLUMN_MEANING_LABELS = {
  ignored: 'Ignore',
  ...PLAY_MEANINGS,
  ...NAME_MEANINGS,
  ...PLAYER_COLUMN_MEANINGS,
  ...DETAIL_MEANINGS,
  ...RESULT_MEANINGS,
  ...OTHER_MEANINGS,
} as const;

export type ColumnMeaning = keyof typeof COLUMN_MEANING_LABELS;
export type PlayerColumnMeaning = keyof typeof PLAYER_COLUMN_MEANINGS;
export type DetailMeaning = keyof typeof DETAIL_MEANINGS;

export const COLUMN_MEANING_GROUPS: { title: string; meanings: ColumnMeaning[] }[] = [
  { title: 'The play', meanings: ['ignored', ...listMeanings(PLAY_MEANINGS)] },
  { title: 'The heading is a player', meanings: listMeanings(PLAYER_COLUMN_MEANINGS) },
  { title: 'The cells are players', meanings: listMeanings(NAME_MEANINGS) },
  { title: 'The result', meanings: listMeanings(RESULT_MEANINGS) },
  { title: 'About a player in another column', meanings: listMeanings(DETAIL_MEANINGS) },
  { title: 'Other', meanings: listMeanings(OTHER_MEANINGS) },
];

function listMeanings<Meaning extends string>(labels: Record<Meaning, string>): Meaning[] {
  return Object.keys(labels) as Meaning[];
}

export function isNameMeaning(meaning: ColumnMeaning | undefined): boolean {
  return meaning !== undefined && meaning in NAME_MEANINGS;
}

export function isListMeaning(meaning: ColumnMeaning): boolean {
  return meaning === 'playerList' || meaning === 'surnameFirstList';
}

export function isPlayerColumnMeaning(
  meaning: ColumnMeaning | undefined,
): meaning is PlayerColumnMeaning {
  return meaning !== undefined && meaning in PLAYER_COLUMN_MEANINGS;
}

export function isDetailMeaning(meaning: ColumnMeaning | undefined): meaning is DetailMeaning {
  return meaning !== undefined && meaning in DETAIL_MEANINGS;
}

/** True if the column adds participants to a play. */
export function isSeatMeaning(meaning: ColumnMeaning | undefined): boolean {
  return isNameMeaning(meaning) || isPlayerColumnMeaning(meaning);
}

/** False for the meanings that only one column of a sheet can have, such as the date. */
export function isRepeatableMeaning(meaning: ColumnMeaning): boolean {
  return (
    isSeatMeaning(meaning) ||
    isDetailMeaning(meaning) ||
    ['ignored', 'notes', 'labeledNote', 'expansions', 'winners', 'playId'].includes(meaning)
  );
}
