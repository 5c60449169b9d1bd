import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pickFiles } from '../../src/platform/pickFiles';
import { deleteSharedFiles, shareFile } from '../../src/platform/shareFile';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

describe('pickFiles', () => {
  test('reads the copy that the picker made in the cache', async () => {
    const { uri } = createCachedFile('picked', 'abc');
    const asset = { name: 'plays.bgsplay', uri, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const [file] = await pickFiles();

    expect(file).toMatchObject({ name: 'plays.bgsplay', sizeBytes: 3 });
    expect([...((await file?.readBytes()) ?? [])]).toEqual([97, 98, 99]);
  });

  test('deletes the copy once it is read', async () => {
    const copy = createCachedFile('read-once', 'abc');
    const asset = { name: 'plays.csv', uri: copy.uri, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const [file] = await pickFiles();
    await file?.readBytes();

    expect(copy.exists).toBe(false);
  });

  test('resolves to no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFiles()).toEqual([]);
  });
});

describe('shareFile', () => {
  const backup = { name: 'backup.json', mimeType: 'application/json', content: '["Orléans"]' };

  test('opens the share sheet on a file that holds the content', async () => {
    await shareFile(backup);

    const file = getLastSharedFile();
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringContaining(backup.name),
      expect.objectContaining({ mimeType: backup.mimeType }),
    );
    expect(await file.text()).toBe(backup.content);
  });

  test('replaces an earlier file of the same name', async () => {
    await shareFile({ ...backup, content: 'a longer, earlier export' });
    await shareFile(backup);
    expect(await getLastSharedFile().text()).toBe(backup.content);
  });

  test('deleteSharedFiles deletes the copy in the cache', async () => {
    await shareFile(backup);
    deleteSharedFiles();
    expect(getLastSharedFile().exists).toBe(false);
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
    await expect(shareFile(backup)).rejects.toThrow('No activity');
  });
});

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

function createCachedFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(text);
  return file;
}
