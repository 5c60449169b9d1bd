import { describe, expect, it } from 'vitest';

import {
  deletePlay,
  openLibrary,
  type PlayFormValues,
  savePlay,
  StorageWriteError,
} from '../../src/library';
import type { Play } from '../../src/model';
import {
  commitPlayDraft,
  convertPlayToValues,
  createEditDraft,
  removeParticipant,
  startTimer,
  storePlayDraft,
  updateParticipant,
} from '../../src/playForm';
import { buildPlay, openTestLibrary } from '../support';
import {
  ana,
  ben,
  createDraft,
  createValues,
  game,
  getParticipant,
  listField,
  NOW_MS,
  records,
  typeScores,
} from './fixtures';

async function saveNewPlay(values: PlayFormValues, plays: Play[] = []) {
  const { library } = await openTestLibrary({ ...records, plays });
  const draft = createDraft(values);
  await library.transact((transaction) => commitPlayDraft(transaction, draft));
  return library.getView().findPlay(draft.id);
}

describe('saving a new play', () => {
  it('stores canonical scores, and a blank as no score', async () => {
    const play = await saveNewPlay(typeScores(createValues(), ['64,50', '2−5', ' ']));
    expect(listField(play, 'score')).toEqual(['64.5', '-3', null]);
  });

  it('takes the duration from a running timer', async () => {
    const play = await saveNewPlay(startTimer(createValues(), NOW_MS - 45 * 60_000));
    expect(play?.durationMin).toBe(45);
  });

  it('drops a score sheet that was left blank', async () => {
    const play = await saveNewPlay({ ...createValues(), sheetLabels: ['Birds'] });
    expect(play?.scoreSheet).toBeNull();
  });

  it("keeps the sheet's columns with their participants after one is removed", async () => {
    const values = typeScores({ ...createValues(), sheetLabels: ['Birds'] }, ['1', '2'], 0);
    const play = await saveNewPlay(removeParticipant(values, getParticipant(values, 0).id));
    expect(play?.scoreSheet).toEqual([{ label: 'Birds', scores: ['2', null] }]);
  });

  it('flags a first time for each player with no earlier play of the game, but not a guest', async () => {
    const earlier = buildPlay('earlier', game, [{ playerId: ana.id }]);
    const later = buildPlay('later', game, [{ playerId: ben.id }], {
      playedAt: '2025-01-01T12:00:00Z',
    });
    const play = await saveNewPlay(createValues({ playerIds: [ana.id, ben.id, null] }), [
      earlier,
      later,
    ]);
    expect(listField(play, 'firstPlay')).toEqual([false, true, false]);
  });

  it('keeps an overridden first-time flag', async () => {
    const values = createValues();
    const play = await saveNewPlay(
      updateParticipant(values, getParticipant(values, 0).id, { firstPlay: false }),
    );
    expect(listField(play, 'firstPlay')).toEqual([false, true, true]);
  });
});

describe('a stored draft', () => {
  const draft = createDraft(startTimer(typeScores(createValues(), ['12+']), NOW_MS));

  async function openWithDraft() {
    const context = await openTestLibrary(records);
    await context.library.transact((transaction) => storePlayDraft(transaction, draft));
    return context;
  }

  it('survives a restart as it was typed', async () => {
    const reopened = await openLibrary(await openWithDraft());
    expect(reopened.getState().drafts.get(draft.id)).toEqual(draft);
  });

  it('is removed by the write that saves its play', async () => {
    const { library, storage } = await openWithDraft();
    await library.transact((transaction) => commitPlayDraft(transaction, draft));
    expect(Object.fromEntries(storage.batches.at(-1) ?? [])).toEqual({
      [`plays/${draft.id}`]: expect.any(String),
      [`drafts/${draft.id}`]: null,
    });
  });

  it('stays when that write fails', async () => {
    const { library, storage } = await openWithDraft();
    storage.writeError = new Error('Quota exceeded');
    await expect(
      library.transact((transaction) => commitPlayDraft(transaction, draft)),
    ).rejects.toThrow(StorageWriteError);
    expect(library.getState().drafts.get(draft.id)).toEqual(draft);
  });
});

describe('the draft of an edit', () => {
  const play = buildPlay('play', game, [{ playerId: ana.id }]);
  const draft = {
    id: play.id,
    originalPlay: play,
    values: { ...convertPlayToValues(play), notes: 'Close' },
  };

  it('keeps a change to another field that was made after it began', async () => {
    const { library } = await openTestLibrary({ ...records, plays: [play] });
    await library.transact((transaction) => savePlay(transaction, { ...play, location: 'Club' }));
    await library.transact((transaction) => commitPlayDraft(transaction, draft));
    expect(library.getView().findPlay(play.id)).toMatchObject({ location: 'Club', notes: 'Close' });
  });

  it('is removed with its play', async () => {
    const { library } = await openTestLibrary({ ...records, plays: [play] });
    await library.transact((transaction) => storePlayDraft(transaction, draft));
    await library.transact((transaction) => deletePlay(transaction, play.id));
    expect(library.getState().drafts.size).toBe(0);
  });
});

describe('moving a play to before the first one', () => {
  const firstPlay = buildPlay('first', game, [{ playerId: ana.id, firstPlay: true }]);
  const play = buildPlay('second', game, [{ playerId: ana.id }, { playerId: ben.id }], {
    playedAt: '2024-06-01T12:00:00Z',
  });

  async function listFlagsAfterMove() {
    const { library } = await openTestLibrary({ ...records, plays: [firstPlay, play] });
    const draft = createEditDraft(library.getView(), play);
    await library.transact((transaction) =>
      commitPlayDraft(transaction, { ...draft, values: { ...draft.values, date: '2020-01-01' } }),
    );
    return listField(library.getView().findPlay(play.id), 'firstPlay') ?? [];
  }

  it('flags a player who now has no earlier play', async () => {
    const [anaFlag] = await listFlagsAfterMove();
    expect(anaFlag).toBe(true);
  });

  it('keeps a flag that was overridden', async () => {
    const [, benFlag] = await listFlagsAfterMove();
    expect(benFlag).toBe(false);
  });
});
