// The guided strength session that is under way, kept so that it outlasts the app being closed.
import { createPersistedStore } from './persisted';

/** `run` is null, or `{ date, steps, countsFor, place }` with the timer's `placeOf`. */
export const useStrengthRun = createPersistedStore('strengthRun', { run: null });

export const keepRun = (run) => useStrengthRun.setState({ run });
