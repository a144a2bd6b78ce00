// The upload queue as the app runs it, on a bad disk and a bad network.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { inventOuting } from '../../dev/samples/outing';
import { createUploads } from '../../src/lib/uploads/createUploads';
import { failure } from '../../src/services/api';
import { useSession } from '../../src/stores/session';
import { useUploads } from '../../src/stores/uploads';

const MINUTE_MS = 60_000;
const OUTING = { ...inventOuting({ durationS: 120 }), startAt: '2027-01-03T10:00:00.000Z' };

const run = (clientId) => ({ ...OUTING, clientId });
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const waiting = () => useUploads.getState().items;
const unreachable = () => Promise.reject(failure('unreachable'));
const untilCut = (signal) =>
  new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(failure('unreachable'))),
  );

function launch({ token = 'token' } = {}) {
  useSession.setState({ athleteId: 'ana', token });
  const api = {
    get: jest.fn(async () => ({ ok: true })),
    post: jest.fn(async (_, { clientId }) => ({ externalId: clientId })),
    patch: jest.fn(async () => ({})),
    delete: jest.fn(async () => ''),
  };
  const cache = { refresh: async () => {}, queryClient: { setQueryData() {} } };
  const clock = { now: () => new Date() };
  return { api, uploads: createUploads({ api, cache, clock, session: { onDeleted() {} } }) };
}

async function queueOffline(...ids) {
  const { uploads } = launch({ token: null });
  for (const id of ids) await uploads.addWorkout(run(id));
  await pass();
}

async function cutShort(key) {
  await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).slice(0, 40));
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  // An earlier launch must not hear of the next one's session.
  jest.spyOn(useSession, 'subscribe').mockImplementation(() => {});
  await AsyncStorage.clear();
});

test('a workout deleted while its upload is in flight is deleted on the server too', async () => {
  const { api, uploads } = launch();
  api.post.mockImplementation((_, __, { signal }) => untilCut(signal));
  await uploads.addWorkout(run('a'));
  await pass();

  await uploads.deleteWorkout('a');
  await pass();
  expect(api.post).toHaveBeenCalledTimes(1);
  expect(api.delete.mock.calls).toMatchObject([['/v1/workouts/sent/a', {}, { token: 'token' }]]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an edit made while the upload is in flight reaches the server', async () => {
  const { api, uploads } = launch();
  api.post.mockImplementationOnce(async () => {
    await uploads.amend('a', { edits: { distanceM: 400 } });
    return { externalId: 'a' };
  });
  await uploads.addWorkout(run('a'));
  await pass();
  expect(api.patch.mock.calls).toMatchObject([['/v1/workouts/a', { distanceM: 400 }, {}]]);
  expect(await uploads.amend('a', { edits: {} })).toBe(false);
});

test('stored values that were cut short hold up nothing, and lose no workout', async () => {
  await queueOffline('noItem', 'noSamples', 'neither', 'whole');
  for (const id of ['noItem', 'noSamples#0', 'neither', 'neither#0']) {
    await cutShort(`upload/ana/${id}`);
  }

  const { api, uploads } = launch();
  await uploads.addWorkout(run('later'));
  await pass();
  expect(api.post.mock.calls.map(([, body]) => body)).toMatchObject([
    { clientId: 'noItem', endS: 120 },
    { clientId: 'noSamples', sport: 'run', startAt: OUTING.startAt, durationS: 120 },
    { clientId: 'whole', endS: 120 },
    { clientId: 'later', endS: 120 },
  ]);
  expect(waiting()).toEqual([]);
});

test('with the storage full a workout goes straight up, or the caller keeps it', async () => {
  const { api, uploads } = launch();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await uploads.addWorkout(run('a'));
  expect(api.post.mock.calls).toMatchObject([['/v1/workouts', { clientId: 'a', endS: 120 }, {}]]);

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  api.post.mockImplementation(unreachable);
  await expect(uploads.addWorkout(run('b'))).rejects.toThrow('disk is full');
});

test('behind a proxy that answers 502, one of 200 is sent until the server is back', async () => {
  await queueOffline(...Array.from({ length: 200 }, (_, index) => `run-${index}`));
  const { api, uploads } = launch();
  const working = [api.get, api.post].map((call) => call.getMockImplementation());
  [api.get, api.post].forEach((call) => call.mockImplementation(unreachable));
  uploads.flush();
  await pass(60 * MINUTE_MS);
  expect(api.post).toHaveBeenCalledTimes(1);

  [api.get, api.post].forEach((call, index) => call.mockImplementation(working[index]));
  await pass(15 * MINUTE_MS);
  expect(waiting()).toEqual([]);
});

describe('a large file', () => {
  async function launchWithFile(sendFile) {
    const app = launch();
    const send = jest.fn(sendFile);
    app.uploads.register('file', { send, lane: 'files' });
    await app.uploads.add({ id: 'zip', kind: 'file', summary: {} });
    return { ...app, send };
  }

  test('arrives however slowly it moves, and a run does not wait for it', async () => {
    const { uploads, send } = await launchWithFile(async (_, { signal, onMove }) => {
      for (let second = 0; second < 470 && !signal.aborted; second += 1) {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        onMove();
      }
      if (signal.aborted) throw failure('unreachable');
    });
    await pass(MINUTE_MS);
    await uploads.addWorkout(run('a'));
    await pass();
    expect(waiting()).toMatchObject([{ id: 'zip' }]);

    await pass(8 * MINUTE_MS);
    expect(waiting()).toEqual([]);
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('that keeps stalling is held after four tries, until the athlete asks again', async () => {
    const { uploads, send } = await launchWithFile((_, { signal }) => untilCut(signal));
    await pass(120 * MINUTE_MS);
    expect(send).toHaveBeenCalledTimes(4);
    expect(waiting()).toMatchObject([{ refusal: expect.stringContaining('can’t be reached') }]);

    send.mockResolvedValue();
    await uploads.retry('zip');
    await pass();
    expect(waiting()).toEqual([]);
  });
});
