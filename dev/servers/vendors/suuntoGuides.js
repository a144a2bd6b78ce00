// The Suunto stand-in's guides, which it checks by the documented rules.
import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

const TEXT_LIMITS = { name: 60, description: 256, shortDescription: 23, url: 256, externalId: 64 };
const FIELDS = ['heartRate', 'pace', 'speed', 'power', 'stepDurationCountdown'];
const TARGETS = ['targetHeartRate', 'targetPace', 'targetSpeed', 'targetPower'];

const answer = (payload) => ({ error: null, payload, metadata: {} });
const refusal = (description) => ({ error: { description }, payload: null, metadata: {} });

export const pageOf = (items, { offset = 0, limit = 50 }) =>
  answer(items.slice(Number(offset), Number(offset) + Number(limit)));

const fits = (text, limit) => new RegExp(`^[ -~]{1,${limit}}$`).test(text ?? '');

function isGoodField({ type, min, max }) {
  if (!type.startsWith('target')) return FIELDS.includes(type);
  const isWhole = type !== 'targetHeartRate' || [min, max].every(Number.isInteger);
  return TARGETS.includes(type) && isWhole && min <= max;
}

const isGoodStep = ({ title, fields, transitions, notification }) =>
  fits(title, 13) &&
  transitions.length > 0 &&
  fields.every(isGoodField) &&
  (!notification || (fits(notification.title, 13) && fits(notification.text, 54)));

function guideIn(zip, appName) {
  const files = unzipSync(zip);
  const guide = JSON.parse(strFromU8(files['guide.json']));
  const iconWidth = Buffer.from(files['icon.png']).readUInt32BE(16);
  const isGood =
    iconWidth === 300 &&
    guide.owner === appName &&
    Object.entries(TEXT_LIMITS).every(([name, limit]) => fits(guide[name], limit)) &&
    guide.steps.length > 0 &&
    guide.steps.every(isGoodStep);
  return isGood ? guide : null;
}

export function serveGuides(api, appName) {
  api.addContentTypeParser('application/zip', { parseAs: 'buffer' }, async (_, zip) =>
    guideIn(zip, appName),
  );

  api.get('/v2/guides/items', async ({ member, query }) =>
    pageOf(
      [...member.guides].map(([id, { externalId, localDate, name }]) => ({
        id,
        externalId,
        localDate,
        name,
      })),
      query,
    ),
  );

  api.post('/v2/guides/files', async ({ member, body: guide }, reply) => {
    if (!guide) return reply.code(400).send(refusal('Invalid guide'));
    const isTaken = [...member.guides.values()].some((one) => one.externalId === guide.externalId);
    if (isTaken) return reply.code(409).send(refusal('Duplicate externalId'));
    const id = randomUUID().slice(0, 8);
    member.guides.set(id, guide);
    return reply.code(201).send(answer({ id }));
  });

  api.put('/v2/guides/files/:id', async ({ member, params: { id }, body: guide }, reply) => {
    if (!guide) return reply.code(400).send(refusal('Invalid guide'));
    if (!member.guides.has(id)) return reply.code(404).send(refusal('No such guide'));
    member.guides.set(id, guide);
    return answer({ id });
  });

  api.delete('/v2/guides/files/:id', async ({ member, params }, reply) =>
    member.guides.delete(params.id) ? answer(null) : reply.code(404).send(refusal('No such guide')),
  );
}
