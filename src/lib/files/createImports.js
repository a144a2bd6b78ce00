// Sends picked files through the upload queue, follows their import, and keeps the result of each.
import { MAX_ARCHIVE_MB, MAX_FILE_MB, MEGABYTE } from '@passada/domain/files/limits';
import { randomUUID } from 'expo-crypto';

import { ApiError, failure } from '../../services/api';
import { useImports } from '../../stores/imports';
import { useSession } from '../../stores/session';
import { currentText } from '../text';

const ASK_EVERY_MS = 1000;
const NOTHING_IMPORTED = { added: 0, known: 0, refused: 1, workouts: [], refusals: [] };

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const showCurrent = (current) => useImports.setState({ current });

const showResult = (result) =>
  useImports.setState((state) => ({ results: [result, ...state.results] }));

export function createImports({ api, files, session, uploads }) {
  /** Null if the server doesn't have this file, or lost it in a restart. */
  const progressOf = (id, { token, signal }) =>
    api.get(`/v1/imports/${id}`, {}, { token, signal }).catch((error) => {
      if (error.status !== 404) throw error;
      return null;
    });

  function upload(id, { token, signal, onMove }) {
    function onProgress(sentShare) {
      onMove();
      showCurrent({ id, sentShare, fileCount: null, filesRead: 0 });
    }
    onProgress(0);
    const carry = (request) => files.upload(id, { ...request, signal, onProgress });
    return api.upload(`/v1/workouts/import?clientId=${id}`, carry, { token });
  }

  async function send(item, trip) {
    const { id, athleteId, summary } = item;
    // An earlier try may have arrived whole, though its answer never did.
    let progress = await progressOf(id, trip);
    if (progress === null || progress.error !== null) progress = await upload(id, trip);

    while (!progress.isDone) {
      trip.onMove();
      showCurrent({
        id,
        sentShare: 1,
        fileCount: progress.fileCount,
        filesRead: progress.filesRead,
      });
      await pause(ASK_EVERY_MS);
      progress = await progressOf(id, trip);
      if (progress === null) throw failure('unreachable');
    }
    if (progress.error !== null) throw new ApiError({ ...progress.error, status: 400 });
    const isTheirs = athleteId === useSession.getState().athleteId;
    if (isTheirs) showResult({ ...progress, id, name: summary.name, refusal: null });
  }

  async function enqueue(picked) {
    const { name, size } = picked;
    const id = randomUUID();
    if (size > (/\.zip$/i.test(name) ? MAX_ARCHIVE_MB : MAX_FILE_MB) * MEGABYTE) {
      const refusal = currentText().t('errors.fileTooLarge', { megabytes: MAX_FILE_MB });
      return showResult({ ...NOTHING_IMPORTED, id, name, refusal });
    }
    await files.keep(id, picked);
    await uploads.add({ id, kind: 'file', summary: { name } });
  }

  uploads.register('file', {
    lane: 'files',
    send: (item, trip) => send(item, trip).finally(() => showCurrent(null)),
    release: ({ id }) => files.discard(id),
  });
  session.onEnd(() => useImports.setState({ results: [] }));

  return {
    async pick() {
      for (const picked of await files.pick()) await enqueue(picked);
    },
  };
}
