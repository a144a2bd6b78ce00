// Runs the upload queue in the app: sends whenever there is a chance, and tries again by itself.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { onForeground } from '../../services/presence';
import { useSession } from '../../stores/session';
import { useUploads } from '../../stores/uploads';
import { createQueue } from './queue';
import { workoutSender, workoutUpload } from './workoutUploads';

const FIRST_RETRY_MS = 3000;
const SLOWEST_RETRY_MS = 120_000;

function signedIn() {
  const session = useSession.getState();
  return session.token && onlineManager.isOnline() ? session : null;
}

export function createUploads({ api, cache, clock, session }) {
  const queue = createQueue({
    storage: AsyncStorage,
    store: useUploads,
    clock,
    signedIn,
    onSent: cache.refresh,
  });
  let retryMs = FIRST_RETRY_MS;
  let timer;

  async function flush() {
    const isDone = await queue.flush();
    clearTimeout(timer);
    if (!isDone) timer = setTimeout(flush, retryMs);
    retryMs = isDone ? FIRST_RETRY_MS : Math.min(2 * retryMs, SLOWEST_RETRY_MS);
  }

  async function add(item, payload, athleteId = useSession.getState().athleteId) {
    await queue.add({ ...item, athleteId }, payload);
    flush();
  }

  // A report that is open under the client id goes straight on with the server's reply.
  function showStored({ id, athleteId }, workout) {
    const isTheirs = athleteId === useSession.getState().athleteId;
    if (isTheirs && !workout.deleted) cache.queryClient.setQueryData(['workout', id], workout);
  }

  queue.register('workout', workoutSender(api, showStored));
  // After any other end the items wait, for the same athlete to sign in again.
  session.onEnd(({ athleteId, reason }) => reason === 'deleted' && queue.erase(athleteId));
  useSession.subscribe(flush);
  onlineManager.subscribe(flush);
  onForeground(flush);

  return {
    register: queue.register,
    read: queue.read,
    discard: queue.discard,
    flush,
    add,
    async addWorkout(body, athleteId) {
      const { item, payload } = workoutUpload(body);
      await add(item, payload, athleteId);
    },
    retry: (id) => queue.clearRefusal(id).then(flush),
  };
}
