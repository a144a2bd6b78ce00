// Sends picked files through the upload queue, and keeps the result of each.
import { MAX_FILE_MB, MEGABYTE } from '@passada/domain/files/limits';
import { randomUUID } from 'expo-crypto';

import { useImports } from '../../stores/imports';
import { useSession } from '../../stores/session';
import { currentText } from '../text';

// The largest ZIP takes minutes to send on a weak signal, and more to read.
const TIMEOUT_MS = 15 * 60_000;

const showProgress = (id, share) => useImports.setState({ progress: { [id]: share } });

const showResults = (results) =>
  useImports.setState((state) => ({ results: [...results, ...state.results] }));

function resultsOf({ id, summary }, { files, workouts }) {
  const figuresOf = (workoutId) =>
    workouts
      .filter((workout) => workout.id === workoutId)
      .map(({ sport, date, durationS, distanceM }) => {
        return { id: workoutId, sport, date, durationS, distanceM };
      });
  return files.map(({ name, workoutIds, isNew, error }, index) => ({
    id: `${id}/${index}`,
    // React Native percent-encodes the name that it sends.
    name: files.length > 1 ? name.split('/').pop() : summary.name,
    workouts: workoutIds.flatMap(figuresOf),
    isNew,
    refusal: error?.message,
  }));
}

export function createImports({ api, files, session, uploads }) {
  async function send(item, { token }) {
    const form = new FormData();
    form.append('file', await files.formPart(item.id, item.summary.name));
    showProgress(item.id, 0);
    try {
      const reply = await api.post('/v1/workouts/import', form, {
        token,
        timeout: TIMEOUT_MS,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: ({ progress = 0 }) => showProgress(item.id, progress),
      });
      const results = resultsOf(item, reply);
      if (item.athleteId === useSession.getState().athleteId) showResults(results);
    } finally {
      showProgress(item.id, undefined);
    }
  }

  async function enqueue(picked) {
    const { name, size } = picked;
    const id = randomUUID();
    if (size > MAX_FILE_MB * MEGABYTE) {
      const refusal = currentText().t('errors.fileTooLarge', { megabytes: MAX_FILE_MB });
      return showResults([{ id, name, workouts: [], refusal }]);
    }
    await files.keep(id, picked);
    await uploads.add({ id, kind: 'file', summary: { name } });
  }

  uploads.register('file', { send, release: ({ id }) => files.discard(id) });
  session.onEnd(() => useImports.setState({ results: [] }));

  return {
    async pick() {
      for (const picked of await files.pick()) await enqueue(picked);
    },
  };
}
