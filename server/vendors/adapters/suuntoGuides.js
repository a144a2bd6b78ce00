// Planned sessions as SuuntoPlus guides, which a Suunto watch offers on their date.
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

import { idOf, readEach } from './records.js';
import { ACTIVITY_IDS, everyPage } from './suuntoApi.js';

const FILES = '/v2/guides/files';
const ICON = readFileSync(new URL('./suuntoGuideIcon.png', import.meta.url));

const TARGET_FIELDS = { speed: ['targetPace', 'pace'], power: ['targetPower', 'power'] };
const HEART_RATE_GOVERNS_TO_ZONE = 2;

/** The watch shows plain ASCII, and refuses a text that is too long. */
const watchText = (text, length) =>
  text
    .replaceAll('×', 'x')
    .replaceAll('–', '-')
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .slice(0, length)
    .trim();

function targetFieldsOf({ target, zone }) {
  if (!target || zone <= HEART_RATE_GOVERNS_TO_ZONE) return [];
  const [wanted, measured] = TARGET_FIELDS[target.kind];
  return [{ type: wanted, min: target.low, max: target.high }, { type: measured }];
}

function stepOf(step, { t, format }) {
  const value = Math.round(step.durationS);
  const title = watchText(t(`watchGuide.shortSteps.${step.kind}`, { defaultValue: step.name }), 13);
  const aims = [
    format.duration(value),
    step.target && format.target(step.target),
    format.heartRateBand(step),
  ];
  return {
    type: 'fields',
    title,
    fields: [
      { type: 'targetHeartRate', min: step.lowBpm, max: step.highBpm },
      ...targetFieldsOf(step),
      { type: 'stepDurationCountdown', value },
      { type: 'heartRate' },
    ],
    // Without it, the watch changes step in silence.
    notification: { title, text: watchText(aims.filter(Boolean).join(', '), 54) },
    transitions: [{ condition: { type: 'stepDuration', value } }],
  };
}

const guideFor = (
  { t, format, settings },
  { appName },
  { key, date, sport, title, durationMin, steps },
) => ({
  type: 'sequence',
  usage: 'workout',
  name: watchText(t('watchGuide.name', { title, minutes: durationMin }), 60),
  shortDescription: watchText(title, 23),
  description: watchText(t('watchGuide.description'), 256),
  owner: appName,
  url: settings.publicUrl,
  activities: ACTIVITY_IDS[sport],
  localDate: date,
  externalId: key,
  steps: steps.map((step) => stepOf(step, { t, format })),
});

/** The `{ id }` of each of our guides, by its key. */
async function list(client) {
  const items = await everyPage(client, '/v2/guides/items');
  return Object.fromEntries(
    readEach(items, (item) => [[idOf(item.externalId), { id: idOf(item.id) }]]).filter(Boolean),
  );
}

function zipOf(guide) {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from(JSON.stringify(guide)), 'guide.json');
  zip.addBuffer(ICON, 'icon.png');
  zip.end();
  return buffer(zip.outputStream);
}

/** Replaces the guide with this `id`, or adds it. Gives the id that it then has. */
async function put(client, guide, id) {
  const body = await zipOf(guide);
  const upload = (method, path, tolerate) =>
    client.call(path, { method, body, tolerate, headers: { 'content-type': 'application/zip' } });

  // The athlete may have removed it in Suunto's app.
  if (id && (await upload('PUT', `${FILES}/${id}`, [404])).ok) return id;
  const created = await upload('POST', FILES, [409]);
  if (created.ok) return idOf(JSON.parse(created.bytes).payload.id);

  // It is there already, from an upload whose answer was lost.
  const existing = (await list(client))[guide.externalId];
  await upload('PUT', `${FILES}/${existing.id}`);
  return existing.id;
}

const remove = (client, id) => client.call(`${FILES}/${id}`, { method: 'DELETE', tolerate: [404] });

export const suuntoGuides = { guideFor, list, put, remove };
