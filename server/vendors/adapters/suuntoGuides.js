// Planned sessions as SuuntoPlus guides, which a Suunto watch offers on their date.
import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import { idOf, readEach } from './records.js';
import { ACTIVITY_IDS, everyPage } from './suuntoApi.js';

const FILES = '/v2/guides/files';
const ICON = new Uint8Array(readFileSync(new URL('./suuntoGuideIcon.png', import.meta.url)));

/** The watch shows plain ASCII, and refuses a text that is too long. */
const watchText = (text, length) =>
  text
    .replaceAll('×', 'x')
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .slice(0, length)
    .trim();

function stepOf({ kind, name, durationS, lowBpm, highBpm }, t) {
  const value = Math.round(durationS);
  return {
    type: 'fields',
    title: watchText(t(`watchGuide.shortSteps.${kind}`, { defaultValue: name }), 13),
    fields: [
      { type: 'targetHeartRate', min: lowBpm, max: highBpm },
      { type: 'heartRate' },
      { type: 'stepDurationCountdown', value },
    ],
    transitions: [{ condition: { type: 'stepDuration', value } }],
  };
}

const guideFor = (
  { t, settings },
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
  steps: steps.map((step) => stepOf(step, t)),
});

/** The `{ id }` of each of our guides, by its key. */
async function list(client) {
  const items = await everyPage(client, '/v2/guides/items');
  return Object.fromEntries(
    readEach(items, (item) => [[idOf(item.externalId), { id: idOf(item.id) }]]),
  );
}

/** Replaces the guide with this `id`, or adds it. Gives the id that it then has. */
async function put(client, guide, id) {
  const body = zipSync({ 'guide.json': strToU8(JSON.stringify(guide)), 'icon.png': ICON });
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
