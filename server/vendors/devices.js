// What the Devices screen shows: each account's state, and the devices that the athlete waits for.
import { VENDOR_IDS } from '@passada/domain/devices/catalogue';

import { change } from '../core/scope.js';
import { ownLinks } from './links.js';
import { isImporting } from './schedule.js';

const NEVER_LINKED = { status: null, lastSyncAt: null, importProgressAt: null, tasks: [] };

const ownInterests = ({ db, athlete }) => db('deviceInterests').where({ userId: athlete.id });

function describeAccount({ settings, now, t }, vendor, link = NEVER_LINKED) {
  const { status, lastSyncAt, problem, tasks, watchSessions } = link;
  const hasWatch = status === 'connected' && settings.vendors[vendor]?.watch;
  const isAvailable = vendor in settings.vendors;
  return {
    vendor,
    isAvailable,
    status,
    lastSyncAt,
    isImporting: isImporting(link, now),
    isSyncing: isAvailable && status === 'connected' && tasks.length > 0 && !problem,
    problem: problem ? t(`vendorProblems.${problem}`, { vendor: t(`sources.${vendor}`) }) : null,
    sessionsOnWatch: hasWatch ? Object.keys(watchSessions ?? {}).length : null,
  };
}

export async function readDevices(scope) {
  const links = new Map((await ownLinks(scope)).map((link) => [link.vendor, link]));
  return {
    accounts: VENDOR_IDS.map((vendor) => describeAccount(scope, vendor, links.get(vendor))),
    interests: await ownInterests(scope).orderBy('model').pluck('model'),
  };
}

export const addInterest = (outer, model) =>
  change(outer, ({ db, athlete, now }) =>
    db('deviceInterests')
      .insert({ userId: athlete.id, model, createdAt: now })
      .onConflict()
      .ignore(),
  );

export const removeInterest = (outer, model) =>
  change(outer, (scope) => ownInterests(scope).where({ model }).delete());
