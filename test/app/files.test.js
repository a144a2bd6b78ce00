import { File, Paths } from 'expo-file-system';

import { files } from '../../src/services/files';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: async () => ({ canceled: true, assets: null }),
}));

test('closing the picker picks nothing', async () => {
  expect(await files.pick()).toEqual([]);
});

test('a picked file is kept outside the cache, uploaded from there, and discarded', async () => {
  const picked = new File(Paths.cache, 'run.fit');
  picked.write('a run');
  await files.keep('one', { uri: picked.uri });

  const upload = jest.spyOn(File.prototype, 'upload');
  const request = { url: 'https://api.example/import', headers: { Authorization: 'Bearer a' } };
  const onProgress = jest.fn();
  expect(await files.upload('one', { ...request, onProgress })).toMatchObject({
    status: 200,
    body: '',
  });
  const [kept] = upload.mock.contexts;
  const [url, options] = upload.mock.lastCall;
  expect({ url, ...options }).toMatchObject({ ...request, uploadType: 1, fieldName: 'file' });
  expect([kept.uri.startsWith(Paths.document.uri), await kept.text()]).toEqual([true, 'a run']);
  expect(onProgress).toHaveBeenLastCalledWith(1);

  await files.discard('one');
  await files.discard('one');
  expect(kept.exists).toBe(false);
});

test('only the latest download stays on the phone, until it is forgotten', async () => {
  const download = async (name) =>
    new File(await files.download({ url: 'https://api.example/export', headers: {}, name }));
  const [first, second] = [await download('a.zip'), await download('b.gpx')];
  expect([first.exists, second.exists]).toEqual([false, true]);

  await files.forgetDownloads();
  expect(second.exists).toBe(false);
});
