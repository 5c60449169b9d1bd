import type {
  Expansion,
  Game,
  ParticipantRow,
  Player,
  PlayExpansionRow,
  PlayRow,
} from '@tracker/core/model';

/** Takes an object, so that a field added to the model without a column is a type error. */
function listColumns<Row>(columns: Record<keyof Row, true>): string[] {
  return Object.keys(columns);
}

const UNIT_FIELDS = {
  id: true,
  sourceIds: true,
  createdAt: true,
  updatedAt: true,
  deletedAt: true,
} as const;

/** The columns that a pull returns. The others are internal to the server. */
export const RECORD_COLUMNS = {
  games: listColumns<Game>({
    ...UNIT_FIELDS,
    name: true,
    minPlayers: true,
    maxPlayers: true,
    playTimeMin: true,
    scoringMode: true,
    status: true,
    acquiredOn: true,
    notes: true,
    pricePaid: true,
    coverUrl: true,
    scoreSheetRows: true,
    mergedInto: true,
  }),
  expansions: listColumns<Expansion>({
    ...UNIT_FIELDS,
    gameId: true,
    name: true,
    status: true,
    acquiredOn: true,
    notes: true,
  }),
  players: listColumns<Player>({
    ...UNIT_FIELDS,
    name: true,
    color: true,
    isMe: true,
    archived: true,
    mergedInto: true,
  }),
  plays: listColumns<PlayRow>({
    ...UNIT_FIELDS,
    gameId: true,
    playedAt: true,
    durationMin: true,
    location: true,
    notes: true,
    scoringMode: true,
    coopResult: true,
    variant: true,
    resultIgnored: true,
    scoreSheet: true,
  }),
  playExpansions: listColumns<PlayExpansionRow>({
    playId: true,
    updatedAt: true,
    expansionId: true,
  }),
  participants: listColumns<ParticipantRow>({
    playId: true,
    updatedAt: true,
    id: true,
    playerId: true,
    score: true,
    isWinner: true,
    team: true,
    firstPlay: true,
    rank: true,
    place: true,
    role: true,
    startPlayer: true,
  }),
};
