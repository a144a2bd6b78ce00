// Waits for something that a background job brings about.
import { setTimeout as sleep } from 'node:timers/promises';

export async function until(isDone) {
  while (!(await isDone())) await sleep(100);
}
