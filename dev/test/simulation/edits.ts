import {
  deleteGameWithPlays,
  deletePlay,
  deletePlayer,
  saveExpansion,
  saveGame,
  savePlay,
  savePlayer,
  type Transaction,
} from '@tracker/core/library';
import { buildPlay, createTestId } from '@tracker/core/testing';

import type { Random } from './random';

/** Every device draws from the same few ids, so that concurrent edits of one unit are common. */
function createIds(prefix: string, length: number) {
  return Array.from({ length }, (_, index) => createTestId(`${prefix} ${index}`));
}

const GAME_IDS = createIds('game', 2);
const EXPANSION_IDS = createIds('expansion', 2);
const PLAYER_IDS = createIds('player', 2);
const PLAY_IDS = createIds('play', 6);

/** `label` is unique to the edit, which makes each saved version distinguishable. */
type Edit = (transaction: Transaction, random: Random, label: string) => void;

const saveRandomPlay: Edit = (transaction, random, label) => {
  const game = { id: random.pickItem(GAME_IDS), scoringMode: 'highest' };
  const participants = [null, ...PLAYER_IDS.filter(random.pickBoolean)].map((playerId) => ({
    playerId,
    score: String(random.pickInteger(0, 99)),
  }));
  const expansionIds = EXPANSION_IDS.filter(random.pickBoolean);
  const fields = { id: random.pickItem(PLAY_IDS), notes: label, expansionIds };
  savePlay(transaction, buildPlay(label, game, participants, fields));
};

const saveRandomGame: Edit = (transaction, random, name) => {
  const id = random.pickItem(GAME_IDS);
  saveGame(transaction, { id, name, scoringMode: 'highest', status: 'owned' });
};

const saveRandomExpansion: Edit = (transaction, random, name) => {
  const id = random.pickItem(EXPANSION_IDS);
  saveExpansion(transaction, { id, name, gameId: random.pickItem(GAME_IDS), status: 'owned' });
};

const saveRandomPlayer: Edit = (transaction, random, name) => {
  const id = random.pickItem(PLAYER_IDS);
  savePlayer(transaction, { id, name, color: '#2563a8', isMe: random.pickBoolean() });
};

const deleteRandomPlay: Edit = (transaction, random) => {
  deletePlay(transaction, random.pickItem(PLAY_IDS));
};

const deleteRandomGame: Edit = (transaction, random) => {
  const id = random.pickItem(GAME_IDS);
  if (transaction.view.games.has(id)) deleteGameWithPlays(transaction, id);
};

const deleteRandomPlayer: Edit = (transaction, random) => {
  const id = random.pickItem(PLAYER_IDS);
  if (transaction.view.players.has(id)) deletePlayer(transaction, id);
};

export const EDITS = [
  [10, saveRandomPlay],
  [2, saveRandomGame],
  [1, saveRandomExpansion],
  [2, saveRandomPlayer],
  [3, deleteRandomPlay],
  [1, deleteRandomGame],
  [1, deleteRandomPlayer],
] as const;
