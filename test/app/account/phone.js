// A phone with the real session, stores and cache, on a server that only knows accounts.
import { readdirSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { killableStorage } from '../../support/killableStorage';

/** An athlete's token is their id. */
export function accountServer(...ids) {
  const profile = { timeZone: 'UTC' };
  const defaults = { language: 'en', units: 'metric', theme: 'dark', profile };
  const server = { isDown: false, accounts: new Map(ids.map((id) => [id, { id, ...defaults }])) };

  server.apiFor = (useSession) => {
    const answer = (reply) => async (_, body, options) => {
      if (server.isDown) throw new Error('Unreachable');
      return reply(options?.token ?? useSession.getState().token, body);
    };
    const { accounts } = server;
    return {
      get: answer((id) => accounts.get(id)),
      patch: answer((id, body) => accounts.set(id, { ...accounts.get(id), ...body }).get(id)),
      post: answer((_, { athleteId }) => ({ isDeleted: !accounts.has(athleteId) })),
      delete: answer((id) => accounts.delete(id)),
    };
  };
  return server;
}

/** A new process on the phone that `disk` belongs to. */
export async function launch(server, disk = new Map()) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => killableStorage(disk));
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-GB' }],
    getCalendars: () => [{ timeZone: 'UTC' }],
  }));

  const modules = readdirSync('src/stores').map((file) => require(`../../../src/stores/${file}`));
  const stores = Object.assign({}, ...modules);
  const services = {
    api: server.apiFor(stores.useSession),
    cache: require('../../../src/lib/cache').createCache(),
    secureStore: {
      read: async (key) => disk.get(`secure.${key}`) ?? null,
      write: async (key, text) => disk.set(`secure.${key}`, text),
      remove: async (key) => disk.delete(`secure.${key}`),
    },
  };
  const session = require('../../../src/lib/session').createSession(services);
  const syncAccount = require('../../../src/lib/accountSync').createAccountSync(services);
  await session.restore();
  await session.forgetDeleted();

  const kept = Object.values(stores)
    .flatMap((one) => (typeof one === 'function' ? one : Object.values(one)))
    .filter((store) => store?.persist);
  return {
    ...stores,
    ...services,
    session,
    disk,
    athletesOnPhone: require('../../../src/lib/storage').athletesOnPhone,
    marks: () => kept.map((store) => store.getState().mark ?? null),
    /** Writes `mark` into every store that is kept on the phone, and into the cache. */
    async markAll(mark) {
      for (const store of kept) store.setState({ mark });
      services.cache.queryClient.setQueryData(['plan'], { mark });
      await jest.advanceTimersByTimeAsync(2000);
      await setImmediate();
    },
    async sync() {
      await syncAccount();
      if (!server.isDown) services.cache.queryClient.setQueryData(['me'], await services.api.get());
      await syncAccount();
    },
  };
}
