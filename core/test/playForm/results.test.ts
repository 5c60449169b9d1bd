import { describe, expect, it } from 'vitest';

import {
  assignTeams,
  convertPlayToValues,
  doWinnersContradictScores,
  listTeamChoices,
  markWinners,
  removeParticipant,
  setCellText,
  setFinishingOrder,
  setScoringMode,
  setWinner,
} from '../../src/playForm';
import { buildPlay } from '../support';
import {
  ana,
  ben,
  createValues,
  game,
  getCell,
  getParticipant,
  listField,
  setTeams,
  typeScores,
} from './fixtures';

describe('winners of a new play', () => {
  it.each([
    { scores: ['62', '64,5', ''], expected: [false, true, false] },
    { scores: ['10', '10', '5'], expected: [true, true, false] },
    { scores: ['-3', '', '-'], expected: [true, false, false] },
    { scores: ['', '', ''], expected: [false, false, false] },
  ])('follow the scores $scores', ({ scores, expected }) => {
    expect(listField(typeScores(createValues(), scores), 'isWinner')).toEqual(expected);
  });

  it('follow a change of scoring mode', () => {
    const values = setScoringMode(typeScores(createValues(), ['3', '2', '1']), 'lowest');
    expect(listField(values, 'isWinner')).toEqual([false, false, true]);
  });

  it('pass to the next best score when the winner is removed', () => {
    const values = typeScores(createValues(), ['3', '2', '1']);
    const remaining = removeParticipant(values, getParticipant(values, 0).id);
    expect(listField(remaining, 'isWinner')).toEqual([true, false]);
  });

  it('stop following the scores once a toggle is touched', () => {
    const values = createValues();
    const toggled = setWinner(values, getParticipant(values, 2).id, true);
    expect(listField(typeScores(toggled, ['9', '2', '1']), 'isWinner')).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('follow the scores again after Mark winners', () => {
    const values = createValues();
    const toggled = setWinner(values, getParticipant(values, 2).id, true);
    const marked = markWinners(toggled, { isNewPlay: true });
    expect(listField(typeScores(marked, ['1', '2']), 'isWinner')).toEqual([false, true, false]);
  });

  it('leave a row that a score does not affect identical, so that it does not render', () => {
    const values = createValues();
    expect(typeScores(values, ['5']).participants[1]).toBe(values.participants[1]);
  });
});

describe('winners of a saved play', () => {
  const values = convertPlayToValues(
    buildPlay('play', game, [
      { playerId: ana.id, score: '10' },
      { playerId: ben.id, score: '5', isWinner: true },
    ]),
  );

  it('stay when a score is edited', () => {
    expect(listField(typeScores(values, ['20']), 'isWinner')).toEqual([false, true]);
  });

  it.each([
    { scores: ['10', '5'], expected: true },
    { scores: ['5', '5'], expected: false },
    { scores: ['', ''], expected: false },
  ])('contradict the scores $scores: $expected', ({ scores, expected }) => {
    expect(doWinnersContradictScores(typeScores(values, scores))).toBe(expected);
  });

  it('are recomputed once by Mark winners', () => {
    const marked = markWinners(values, { isNewPlay: false });
    expect(listField(typeScores(marked, ['1']), 'isWinner')).toEqual([true, false]);
  });
});

describe('teams', () => {
  const values = setTeams(createValues(), ['Red', 'Blue', ' red']);

  it('share a score, however the name is capitalized', () => {
    expect(listField(setCellText(values, getCell(values, 2), '12'), 'score')).toEqual([
      '12',
      '',
      '12',
    ]);
  });

  it('share a win', () => {
    const toggled = setWinner(values, getParticipant(values, 0).id, true);
    expect(listField(toggled, 'isWinner')).toEqual([true, false, true]);
  });

  it('give their result to a member who joins later', () => {
    const joined = assignTeams(typeScores(createValues(), ['12']), ['Red', 'Red']);
    expect(getParticipant(joined, 1)).toMatchObject({ score: '12', isWinner: true });
  });

  it('keep their scores when two members swap', () => {
    const swapped = assignTeams(typeScores(values, ['12', '7']), ['Red', 'Red', 'Blue']);
    expect(listField(swapped, 'score')).toEqual(['12', '12', '7']);
  });

  it('do not win when a member of the winning team joins', () => {
    const redWon = setWinner(values, getParticipant(values, 0).id, true);
    const moved = assignTeams(redWon, ['Red', 'Blue', 'Blue']);
    expect(listField(moved, 'isWinner')).toEqual([true, false, false]);
  });

  it('keep the scores that were typed before they were formed', () => {
    const formed = assignTeams(typeScores(createValues(), ['3', '2', '1']), ['Red', 'Red', 'Blue']);
    expect(listField(formed, 'score')).toEqual(['3', '2', '1']);
  });

  it('are offered by their own names, then by unused default names', () => {
    const { participants } = setTeams(createValues(), ['Red', 'team a']);
    expect(listTeamChoices(participants, 3)).toEqual(['Red', 'team a', 'Team B']);
  });

  it('keep separate scores when sharing is off', () => {
    const separate = typeScores({ ...values, areTeamResultsShared: false }, ['12']);
    expect(listField(separate, 'score')).toEqual(['12', '', '']);
  });

  it('keep separate scores in a saved play whose teammates scored differently', () => {
    const play = buildPlay('play', game, [
      { playerId: ana.id, team: 'Red', score: '1' },
      { playerId: ben.id, team: 'Red', score: '2' },
    ]);
    expect(listField(typeScores(convertPlayToValues(play), ['7']), 'score')).toEqual(['7', '2']);
  });
});

describe('a finishing order', () => {
  const values = setScoringMode(createValues(), 'none');
  const ordered = setFinishingOrder(values, [
    [getParticipant(values, 2)],
    [getParticipant(values, 0)],
  ]);

  it('numbers the places of those who were ordered', () => {
    expect(listField(ordered, 'place')).toEqual(['2', '', '1']);
  });

  it('breaks a tie for the best score', () => {
    const tied = typeScores(setScoringMode(ordered, 'highest'), ['9', '1', '9']);
    expect(listField(tied, 'isWinner')).toEqual([false, false, true]);
  });

  it('makes first place the winner', () => {
    expect(listField(ordered, 'isWinner')).toEqual([false, false, true]);
  });
});
