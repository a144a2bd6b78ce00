// Everything that an account holds, as the files of its export.
import { stringify } from 'csv-stringify/sync';

import { inWorker } from '../core/workers.js';
import { gpxSourceOf } from '../files/gpxSource.js';
import { athleteTables, pagesOf } from './tables.js';
import { packPiece } from './zip.js';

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
const JSON_ONLY = ['workout_copies'];

async function* asJson(pages) {
  let separator = '';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => `\n${JSON.stringify(row)}`).join();
    separator = ',';
  }
  yield '\n]\n';
}

async function* asCsv(pages) {
  let isFirst = true;
  for await (const rows of pages) {
    yield stringify(rows, { ...CSV, bom: isFirst, header: isFirst });
    isFirst = false;
  }
}

async function* rowsOf(scope, name, columns) {
  for await (const rows of pagesOf(scope, { name, key: ['id'], columns })) yield* rows;
}

async function* packed(texts) {
  let piece;
  for await (const text of texts) yield (piece = packPiece(text, piece));
}

/** Each as `zipOf` takes it. */
export async function* exportFiles(scope) {
  yield { name: 'README.txt', pieces: packed([scope.t('export.readme')]) };

  for (const table of await athleteTables(scope)) {
    yield { name: `json/${table.name}.json`, pieces: packed(asJson(pagesOf(scope, table))) };
    if (JSON_ONLY.includes(table.name)) continue;
    yield { name: `csv/${table.name}.csv`, pieces: packed(asCsv(pagesOf(scope, table))) };
  }

  for await (const workout of rowsOf(scope, 'workouts', ['*'])) {
    const gpx = await gpxSourceOf(scope, workout);
    if (!gpx) continue;
    yield { name: `routes/${gpx.name}`, pieces: [await inWorker(TASKS, 'packGpx', gpx)] };
  }

  for await (const { id, samples } of rowsOf(scope, 'workout_copies', ['id', 'samples'])) {
    if (!samples) continue;
    const piece = await inWorker(TASKS, 'packSamples', samples);
    yield { name: `json/samples/${id}.json`, pieces: [piece] };
  }
}
