import { expect, test } from 'vitest';

import { buildPlayer, openTestLibrary } from '../support';
import {
  buildBggPlaysFile,
  buildBgStatsFile,
  importFiles,
  importIntoEmptyLibrary,
} from './support';

const zoe = buildPlayer('Zoe', { isMe: true });

test("the file's owner becomes Me", async () => {
  const file = buildBgStatsFile({ extra: { userInfo: { meRefId: 2 } } });
  expect((await importIntoEmptyLibrary(file)).view.me?.name).toBe('Bo');
});

test('the most frequent player replaces an owner who is in under a tenth of the plays', async () => {
  const file = buildBggPlaysFile([{}, { quantity: 10, players: [{ name: 'Bo' }] }]);
  expect((await importIntoEmptyLibrary(file)).view.me?.name).toBe('Bo');
});

test('the existing Me stays, with the most frequent player as a suggestion', async () => {
  const { library } = await openTestLibrary({ players: [zoe] });
  const { view, plan } = await importFiles(library, [buildBgStatsFile()]);
  expect(view.me?.name).toBe('Zoe');
  expect(view.getPlayer(plan.suggestedMeId!).name).toBe('Ada');
});

test("the user's choice replaces the existing Me", async () => {
  const bo = buildPlayer('Bo');
  const { library } = await openTestLibrary({ players: [zoe, bo] });
  const { view } = await importFiles(library, [buildBgStatsFile()], { meId: bo.id });
  expect([...view.stored.players.values()].filter(({ isMe }) => isMe)).toMatchObject([
    { name: 'Bo' },
  ]);
});

test('a play without players is Me alone, with the result not counted', async () => {
  const { library } = await openTestLibrary({ players: [zoe] });
  const { view } = await importFiles(library, [buildBggPlaysFile([{ players: [] }])]);
  expect(view.plays).toMatchObject([{ resultIgnored: true, participants: [{ playerId: zoe.id }] }]);
});

test('an owner who is in no play is not added when there is a Me', async () => {
  const { library } = await openTestLibrary({ players: [zoe] });
  const { view } = await importFiles(library, [buildBggPlaysFile([{ players: [] }])]);
  expect([...view.players.keys()]).toEqual([zoe.id]);
});

test('a Me is created for a play without players', async () => {
  const { view } = await importIntoEmptyLibrary(buildBggPlaysFile([{ players: [] }], {}));
  expect(view.me?.name).toBe('Me');
});

test('a player called "Me" is the existing Me', async () => {
  const { library } = await openTestLibrary({ players: [zoe] });
  const { view } = await importFiles(library, ['Date,Game,Me,Bo\n2023-05-06,Azul,50,40\n']);
  expect(view.getPlayerPlays(zoe.id)).toHaveLength(1);
});
