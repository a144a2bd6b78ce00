// How the phone sends a file and follows its import.
import { createImports } from '../../src/lib/files/createImports';
import { ApiError, createApi } from '../../src/services/api';
import { useImports } from '../../src/stores/imports';
import { useSession } from '../../src/stores/session';

const UNKNOWN = new ApiError({ code: 'notFound', status: 404 });
const HALFWAY = { isDone: false, fileCount: 40, filesRead: 20, error: null };
const DONE = { ...HALFWAY, isDone: true, filesRead: 40, added: 40 };

const answer = (status, data) => async () => ({ status, body: JSON.stringify(data) });

function launch(upload) {
  useSession.setState({ athleteId: 'ana' });
  useImports.setState({ results: [] });
  const api = { ...createApi({ apiUrl: '' }), get: jest.fn().mockRejectedValue(UNKNOWN) };
  const [files, uploads] = [{ upload: jest.fn(upload) }, { register: jest.fn() }];
  createImports({ api, files, uploads, session: { onEnd() {} } });
  const item = { id: 'zip', athleteId: 'ana', summary: { name: 'export.zip' } };
  const send = () => uploads.register.mock.calls[0][1].send(item, { token: 'a', onMove() {} });
  return { api, files, send };
}

test('an upload whose answer was lost is followed, and not sent again', async () => {
  const { api, files, send } = launch(() => Promise.reject(new Error('timeout')));
  await expect(send()).rejects.toMatchObject({ code: 'unreachable' });

  api.get.mockResolvedValueOnce(HALFWAY).mockImplementationOnce(async () => {
    expect(useImports.getState().current).toMatchObject({ id: 'zip', filesRead: 20 });
    return DONE;
  });
  await send();
  expect(files.upload).toHaveBeenCalledTimes(1);
  expect(useImports.getState()).toMatchObject({
    current: null,
    results: [{ name: 'export.zip', added: 40 }],
  });
});

test.each([
  ['a restart of the server', answer(202, HALFWAY), { code: 'unreachable' }],
  ['a Wi-Fi sign-in page', async () => ({ status: 200, body: '<html>' }), { code: 'unreachable' }],
  [
    'a refusal at the door',
    answer(413, { error: { code: 'fileTooLarge', message: 'Too large.' } }),
    { status: 413 },
  ],
  [
    'a refusal after reading',
    answer(202, { ...DONE, error: { code: 'archiveEmpty', message: 'Empty.' } }),
    { status: 400, message: 'Empty.' },
  ],
])('%s is not taken for an import', async (_, upload, error) => {
  await expect(launch(upload).send()).rejects.toMatchObject(error);
  expect(useImports.getState().results).toEqual([]);
});
