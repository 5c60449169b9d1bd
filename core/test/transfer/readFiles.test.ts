import { expect, test, vi } from 'vitest';

import { MAX_FILE_BYTES, readFiles } from '../../src/transfer';
import {
  buildBggCollectionFile,
  buildBggPlaysFile,
  buildBgStatsFile,
  createFile,
  getRefusalReason,
  ignoreProgress,
} from './support';

test.each([
  ['bg-stats', buildBgStatsFile()],
  ['bgg-plays', buildBggPlaysFile([{}])],
  ['bgg-collection', buildBggCollectionFile([{ name: 'Azul', id: 1, status: { own: 1 } }])],
])('%s is detected from the content, after a byte order mark', async (format, content) => {
  const input = await readFiles([createFile(`\uFEFF${content}`, 'data.txt')], ignoreProgress);
  expect(input.acceptedFiles).toEqual([{ name: 'data.txt', format }]);
});

test.each([
  ['an empty file', ' \n', /empty/],
  ['cut-off JSON', buildBgStatsFile().slice(0, -20), /cut off/],
  ['cut-off XML', buildBggPlaysFile([{}]).replace('</plays>', ''), /cut off/],
  ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /picture/],
  ['text that is not UTF-8', Uint8Array.of(0x41, 0xe9, 0x2c, 0x42), /UTF-8/],
  ['unrelated JSON', '{"games": [], "plays": [{"title": "Azul"}]}', /neither a backup/],
  ['unrelated XML', '<rss></rss>', /isn't BoardGameGeek's/],
  ['a web page', '<!DOCTYPE html><html><br></html>', /web page/],
  ['an error reply', '<errors><error><message>No user</message></error></errors>', /“No user”/],
  ['a queued reply', '<message> Try again later. </message>', /“Try again later.”/],
  ['entity definitions', '<!DOCTYPE plays [<!ENTITY a "b">]><plays>&a;</plays>', /entity/],
  ['deeply nested XML', '<plays>'.repeat(1000), /nested/],
])('%s is refused with the cause', async (_, content, expectedReason) => {
  expect(await getRefusalReason(content)).toMatch(expectedReason);
});

test('a file over the size limit is refused without being read', async () => {
  const file = { name: 'big.json', sizeBytes: MAX_FILE_BYTES + 1, readBytes: vi.fn() };
  const { refusedFiles } = await readFiles([file], ignoreProgress);
  expect(refusedFiles[0]?.reason).toContain('150 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a refused file does not stop the others', async () => {
  const files = [createFile('<error/>', 'page2.xml'), createFile(buildBggPlaysFile([{}]))];
  const input = await readFiles(files, ignoreProgress);
  expect(input.refusedFiles).toMatchObject([{ name: 'page2.xml' }]);
  expect(input.sources[0]?.plays).toHaveLength(1);
});
