// What the Devices screen shows: each account's state, and the devices that the athlete waits for.
import { daysBetween } from '@passada/domain/calendar';
import { VENDOR_IDS } from '@passada/domain/devices/catalogue';

import { change } from '../core/scope.js';
import { ownLinks } from './links.js';
import { isImporting } from './schedule.js';

const NEVER_LINKED = {
  status: null,
  lastSyncAt: null,
  importProgressAt: null,
  tasks: [],
  hasData: false,
};

export const UNREAD_KINDS = ['workouts', 'files', 'readings'];
const UNREAD_SHOWN_DAYS = 14;

const ownInterests = ({ db, athlete }) => db('deviceInterests').where({ userId: athlete.id });

function describeUnread({ today, t, format }, { vendor, unreadOn }) {
  const isRecent = (kind) =>
    kind in unreadOn && daysBetween(unreadOn[kind], today) <= UNREAD_SHOWN_DAYS;
  return UNREAD_KINDS.filter(isRecent).map((kind) => {
    const values = { vendor: t(`sources.${vendor}`), date: format.dayMonth(unreadOn[kind]) };
    return { kind, text: t(`vendorUnread.${kind}`, values) };
  });
}

function describeAccount(scope, vendor, link = NEVER_LINKED) {
  const { settings, now, t } = scope;
  const { status, lastSyncAt, hasData, problem, tasks, watchSessions } = link;
  const hasWatch = status === 'connected' && settings.vendors[vendor]?.watch;
  const isAvailable = vendor in settings.vendors;
  return {
    vendor,
    isAvailable,
    status,
    lastSyncAt,
    hasData,
    unread: status === 'connected' ? describeUnread(scope, link) : [],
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
