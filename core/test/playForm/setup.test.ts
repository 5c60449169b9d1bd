import { describe, expect, it } from 'vitest';

import {
  applyPlayerGroup,
  changePlayer,
  listGameChoices,
  listPlayerChoices,
  listRecentGroups,
  listRecentLocations,
  selectGame,
  selectPlayers,
  pickStartPlayer,
} from '../../src/playForm';
import { buildExpansion, buildGame, buildPlay, createTestId } from '../support';
import {
  ana,
  ben,
  createId,
  createValues,
  createView,
  cy,
  game,
  getParticipant,
  listField,
  NOW_MS,
  typeScores,
} from './fixtures';

const golf = buildGame('Golf', { scoringMode: 'lowest', scoreSheetRows: ['Front', 'Back'] });

describe('a new play', () => {
  it('starts with Me', () => {
    const view = createView({ players: [ana, { ...ben, isMe: true }] });
    expect(listField(createValues({ playerIds: undefined }, view), 'playerId')).toEqual([ben.id]);
  });

  it('ignores ids that do not resolve', () => {
    const id = createTestId('missing');
    expect(createValues({ gameId: id, playerIds: [id], repeatPlayId: id })).toMatchObject({
      gameId: null,
      participants: [],
    });
  });
});

describe('Play again', () => {
  const docks = buildExpansion('Docks', game);
  const deleted = buildExpansion('Barges', game, { deletedAt: '2024-02-01T00:00:00Z' });
  const result = {
    score: '9',
    isWinner: true,
    place: 1,
    role: 'Baron',
    startPlayer: true,
    firstPlay: true,
  };
  const play = buildPlay('play', game, [{ playerId: ana.id, team: 'Red', ...result }, {}], {
    expansionIds: [docks.id, deleted.id],
    scoringMode: 'lowest',
    location: 'Club',
    variant: 'Delta',
    durationMin: 50,
    notes: 'Close',
    resultIgnored: true,
    scoreSheet: [{ label: 'Round 1', scores: ['9', null] }],
  });
  const values = createValues(
    { repeatPlayId: play.id },
    createView({ expansions: [docks, deleted], plays: [play] }),
  );

  it('keeps the setup, without deleted expansions', () => {
    expect(values).toMatchObject({
      gameId: game.id,
      expansionIds: [docks.id],
      scoringMode: 'lowest',
      location: 'Club',
      variant: 'Delta',
      participants: [{ playerId: ana.id, team: 'Red' }, { playerId: null }],
    });
  });

  it('clears what happened, and is dated now', () => {
    expect(values).toMatchObject({
      initialPlayedAtMs: NOW_MS,
      duration: '',
      notes: '',
      resultIgnored: false,
      sheetLabels: [],
    });
    expect(values.participants[0]).toMatchObject({
      score: '',
      isWinner: false,
      place: '',
      role: '',
      startPlayer: false,
      firstPlay: null,
    });
  });

  it('gives the participants new ids', () => {
    expect(listField(play, 'id')).not.toContain(getParticipant(values, 0).id);
  });
});

describe('changing the game', () => {
  const values = { ...typeScores(createValues(), ['3', '2']), expansionIds: [createId()] };

  it('keeps the scores and clears the expansions', () => {
    const changed = selectGame(values, golf, { isNewPlay: true });
    expect(listField(changed, 'score')).toEqual(['3', '2', '']);
    expect(changed.expansionIds).toEqual([]);
  });

  it("gives a new play the game's mode and sheet", () => {
    expect(selectGame(values, golf, { isNewPlay: true })).toMatchObject({
      scoringMode: 'lowest',
      sheetLabels: ['Front', 'Back'],
    });
  });

  it('keeps the mode of a saved play', () => {
    expect(selectGame(values, golf, { isNewPlay: false }).scoringMode).toBe('highest');
  });

  it('keeps a sheet that has scores', () => {
    const filled = typeScores({ ...values, sheetLabels: ['Birds'] }, ['4'], 0);
    expect(selectGame(filled, golf, { isNewPlay: true }).sheetLabels).toEqual(['Birds']);
  });
});

describe('changing the players', () => {
  const values = typeScores(createValues(), ['3', '2']);

  it("keeps a row's score when its player is replaced", () => {
    expect(changePlayer(values, getParticipant(values, 0), null).participants[0]).toMatchObject({
      playerId: null,
      score: '3',
    });
  });

  it('keeps the row of a player who was merged into a selected one', () => {
    const view = createView({ players: [{ ...ana, mergedInto: ben.id }, ben, cy] });
    const values = typeScores(createValues({ playerIds: [ana.id] }), ['9']);
    expect(listField(selectPlayers(view, values, [ben.id], createId), 'score')).toEqual(['9']);
  });

  it('to a selection keeps the guests', () => {
    const values = createValues({ playerIds: [ana.id, null] });
    const selected = selectPlayers(createView(), values, [ben.id], createId);
    expect(listField(selected, 'playerId')).toEqual([null, ben.id]);
  });

  it('to a group drops only the rows without a score', () => {
    const changed = applyPlayerGroup(values, [ben.id, null], createId);
    expect(changed.participants).toMatchObject([
      { playerId: ben.id, score: '2' },
      { playerId: null, score: '' },
      { playerId: ana.id, score: '3' },
    ]);
  });

  it('leaves one start player after a second pick', () => {
    const picked = pickStartPlayer(pickStartPlayer(values, 0), 0.99);
    expect(listField(picked, 'startPlayer')).toEqual([false, false, true]);
  });
});

describe('recents', () => {
  const azul = buildGame('Azul');
  const plays = [
    { playedGame: golf, group: [ana.id, cy.id, null], location: 'home ' },
    { playedGame: golf, group: [ana.id, ben.id], location: 'Club' },
    { playedGame: game, group: [ben.id, ana.id], location: 'Home' },
    { playedGame: game, group: [ana.id], location: null },
  ].map(({ playedGame, group, location }, index) =>
    buildPlay(
      `play ${index}`,
      playedGame,
      group.map((playerId) => ({ playerId })),
      { location, playedAt: `2024-01-0${index + 1}T12:00:00Z` },
    ),
  );
  const view = createView({
    games: [azul, golf, game],
    players: [ana, ben, { ...cy, archived: true }],
    plays,
  });

  it('put the last played games before the others', () => {
    expect(listGameChoices(view)).toEqual([game, golf, azul]);
  });

  it('list each group once, without solo plays or archived players', () => {
    expect(listRecentGroups(view)).toEqual([
      [ben.id, ana.id],
      [ana.id, null],
    ]);
  });

  it('list each location once, as last spelled', () => {
    expect(listRecentLocations(view)).toEqual(['Home', 'Club']);
  });

  it('offer no archived player', () => {
    expect(listPlayerChoices(view)).toEqual([ben, ana]);
  });
});
