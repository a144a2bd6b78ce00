// Keeps the next seven days' runs and rides on the watch, sending only what differs.
import { createHash } from 'node:crypto';

import { upcomingDays } from '../plan/view.js';
import { changeLink, saveToLink } from './links.js';

const WATCH_DAYS = 7;
const WATCH_SPORTS = ['run', 'cycle'];

const digestOf = (guide) => createHash('sha256').update(JSON.stringify(guide)).digest('base64');

/** The guides that belong on the watch, each under a key that its session keeps when it changes. */
async function wantedGuides(scope, { watch, keys }) {
  const guides = new Map();
  for (const { date, sessions } of await upcomingDays(scope, WATCH_DAYS)) {
    for (const [index, session] of sessions.entries()) {
      if (!WATCH_SPORTS.includes(session.sport) || !session.steps.length) continue;
      const key = `passada-${date}-${index}`;
      guides.set(key, watch.guideFor(scope, keys, { ...session, date, key }));
    }
  }
  return guides;
}

/** The link's `watchSessions` hold the `{ id, digest }` of what was sent under each key. */
export async function pushToWatch({ context, link, vendor, client }) {
  const { watch } = vendor;
  const wanted = await changeLink(context, link, (scope) => wantedGuides(scope, vendor));
  if (!wanted || !(wanted.size || link.watchSessions)) return;

  // An earlier link may have left sessions there.
  const sent = link.watchSessions ?? (await watch.list(client));
  const save = () => saveToLink(context, link, { watchSessions: sent });
  const outdated = Object.keys(sent).filter((key) => !wanted.has(key));
  const changed = [...wanted].filter(([key, guide]) => sent[key]?.digest !== digestOf(guide));

  for (const [key, guide] of changed) {
    sent[key] = { id: await watch.put(client, guide, sent[key]?.id), digest: digestOf(guide) };
    if (!(await save())) return;
  }
  for (const key of outdated) {
    await watch.remove(client, sent[key].id);
    delete sent[key];
    if (!(await save())) return;
  }
}

export async function clearWatch({ watch }, client) {
  for (const { id } of Object.values(await watch.list(client))) await watch.remove(client, id);
}
