// Stands in for the phone's background work, which runs whenever the dev clock jumps.
import { onClockMoved } from './panel';

let isStarted = false;

export const backgroundTask = {
  define: (work) => onClockMoved(() => isStarted && work().catch(() => {})),
  start: async () => (isStarted = true),
  stop: async () => (isStarted = false),
};
