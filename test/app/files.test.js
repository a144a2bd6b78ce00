import { File, Paths } from 'expo-file-system';

import { files } from '../../src/services/files';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: async () => ({ canceled: true, assets: null }),
}));

test('closing the picker picks nothing', async () => {
  expect(await files.pick()).toEqual([]);
});

test('a picked file is kept outside the cache until it is discarded', async () => {
  const picked = new File(Paths.cache, 'run.fit');
  picked.write('a run');
  await files.keep('one', { uri: picked.uri });

  const part = await files.formPart('one', 'run.fit');
  expect(part).toMatchObject({ name: 'run.fit', uri: expect.stringContaining(Paths.document.uri) });
  expect(await new File(part.uri).text()).toBe('a run');

  await files.discard('one');
  await files.discard('one');
  expect(new File(part.uri).exists).toBe(false);
});

test('only the latest download stays on the phone, until it is forgotten', async () => {
  const download = async (name) =>
    new File(await files.download({ url: 'https://api.example/export', headers: {}, name }));
  const [first, second] = [await download('a.zip'), await download('b.gpx')];
  expect([first.exists, second.exists]).toEqual([false, true]);

  await files.forgetDownloads();
  expect(second.exists).toBe(false);
});
