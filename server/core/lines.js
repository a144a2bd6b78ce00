// Named waiting lines within this process. A line exists only while something is in it.
import PQueue from 'p-queue';

const lines = new Map();

/** The queue of that name, which runs `atOnce` of its tasks at a time. Add to it straight away. */
export function lineOf(name, atOnce = 1) {
  if (!lines.has(name)) {
    lines.set(
      name,
      new PQueue({ concurrency: atOnce }).once('idle', () => lines.delete(name)),
    );
  }
  return lines.get(name);
}

/** Runs `work` once everything that joined this line before it has ended. */
export const afterThoseIn = (name, work) => lineOf(name).add(() => work());
