// Everything that an account holds, as the files of its export.
import { stringify } from 'csv-stringify/sync';

import { inWorkerFor } from '../core/workers.js';
import { gpxSourceOf } from '../files/gpxSource.js';
import { athleteTables, pagesOf, withVendorNames } from './tables.js';

const TASKS = new URL('./exportTasks.js', import.meta.url);

// A spreadsheet would run text that starts with = + - or @, but a negative number must stay one.
const CSV = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
  cast: {
    boolean: String,
    date: (date) => date.toISOString(),
    number: (value) => ({ value: String(value), escape_formulas: false }),
  },
};

// Routes and curves fit in no spreadsheet cell.
const JSON_ONLY = ['workout_copies', 'workout_analyses'];

// A file's checksum is worked out on the main thread, a slice at a time.
const SLICE_BYTES = 2 ** 16;

async function* asJson(pages) {
  let separator = '';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => `\n${JSON.stringify(withVendorNames(row))}`).join();
    separator = ',';
  }
  yield '\n]\n';
}

async function* asCsv(pages) {
  let isFirst = true;
  for await (const rows of pages) {
    yield stringify(rows.map(withVendorNames), { ...CSV, bom: isFirst, header: isFirst });
    isFirst = false;
  }
}

async function* rowsOf(scope, name, columns) {
  for await (const rows of pagesOf(scope, { name, key: ['id'], columns })) yield* rows;
}

async function* madeInWorker({ athlete }, task, input) {
  const bytes = await inWorkerFor(athlete.id, TASKS, task, input);
  for (let from = 0; from < bytes.length; from += SLICE_BYTES) {
    yield bytes.subarray(from, from + SLICE_BYTES);
  }
}

/** Each as `zipOf` takes it. */
export async function* exportFiles(scope) {
  yield { name: 'README.txt', content: [scope.t('export.readme')] };

  for (const table of await athleteTables(scope)) {
    yield { name: `json/${table.name}.json`, content: asJson(pagesOf(scope, table)) };
    if (JSON_ONLY.includes(table.name)) continue;
    yield { name: `csv/${table.name}.csv`, content: asCsv(pagesOf(scope, table)) };
  }

  for await (const workout of rowsOf(scope, 'workouts', ['*'])) {
    const gpx = await gpxSourceOf(scope, workout);
    if (gpx) yield { name: `routes/${gpx.name}`, content: madeInWorker(scope, 'gpxBytes', gpx) };
  }

  for await (const { id, samples } of rowsOf(scope, 'workout_copies', ['id', 'samples'])) {
    if (!samples) continue;
    yield {
      name: `json/samples/${id}.json`,
      content: madeInWorker(scope, 'samplesBytes', samples),
    };
  }
}
