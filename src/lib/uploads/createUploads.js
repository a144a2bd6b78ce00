// Runs the upload queue in the app: sends whenever there is a chance, and tries again by itself.
import { unpackWorkout } from '@passada/domain/workouts/packing';
import { onlineManager } from '@tanstack/react-query';

import { onForeground } from '../../services/presence';
import { useSession } from '../../stores/session';
import { useUploads } from '../../stores/uploads';
import { readingSender } from '../health/readingSender';
import { oneAtATime } from '../oneAtATime';
import { storage } from '../storage';
import { createCourier } from './courier';
import { createQueue, UNTRIED } from './queue';
import { createShelf } from './shelf';
import { deletionOf, deletionSender, workoutSender } from './workoutSenders';
import { workoutUpload } from './workoutUploads';

const FIRST_RETRY_MS = 3000;
const SLOWEST_RETRY_MS = 15 * 60_000;

function signedIn() {
  const session = useSession.getState();
  return session.token && onlineManager.isOnline() ? session : null;
}

/** Runs `round` when called, and again after ever longer waits until it resolves to true. */
function untilDone(round) {
  let retryMs = FIRST_RETRY_MS;
  let timer;
  const run = oneAtATime(async () => {
    const isDone = await round();
    clearTimeout(timer);
    if (!isDone) timer = setTimeout(run, retryMs);
    retryMs = isDone ? FIRST_RETRY_MS : Math.min(2 * retryMs, SLOWEST_RETRY_MS);
  });
  return run;
}

export function createUploads({ api, cache, clock, session }) {
  const shelf = createShelf(storage, (payload) => workoutUpload(unpackWorkout(payload)).item);
  const queue = createQueue({ shelf, store: useUploads, clock });
  const isServerUp = () => api.get('/healthz').then(Boolean, () => false);
  const courier = createCourier({ queue, signedIn, isServerUp, onSent: cache.refresh });
  const sendRecords = untilDone(() => courier.round('records'));
  const sendFiles = untilDone(() => courier.round('files'));

  /** Resolves once the records have had their round. Files follow, and may take an hour. */
  async function flush() {
    await sendRecords();
    sendFiles();
  }

  async function add(item, payload, athleteId = useSession.getState().athleteId) {
    await courier.add({ ...item, athleteId }, payload);
    flush();
  }

  /** A changed item gets a fresh chance. Resolves to false if it has already left. */
  const amend = (id, fields) =>
    queue.amend(id, { ...fields, ...UNTRIED }).finally(() => {
      flush();
    });

  // A report that is open under the client id goes straight on with the server's reply.
  function showStored({ id, athleteId }, workout) {
    const isTheirs = athleteId === useSession.getState().athleteId;
    if (isTheirs) cache.queryClient.setQueryData(['workout', id], workout);
  }

  courier.register('workout', workoutSender(api, showStored));
  courier.register('workoutDeletion', deletionSender(api));
  courier.register('reading', readingSender(api));
  // After a plain sign-out the items wait, for the same athlete to sign in again.
  session.onDeleted(courier.erase);
  useSession.subscribe(flush);
  onlineManager.subscribe(flush);
  onForeground(flush);

  return {
    register: courier.register,
    read: queue.read,
    discard: courier.discard,
    flush,
    add,
    amend,
    retry: (id) => amend(id, {}),

    async addWorkout(body, athleteId) {
      const { item, payload } = workoutUpload(body);
      await add(item, payload, athleteId);
    },

    /** The server is told too, since an upload may have reached it without the phone knowing. */
    async deleteWorkout(id) {
      await courier.discard(id);
      await add(deletionOf(id));
    },
  };
}
