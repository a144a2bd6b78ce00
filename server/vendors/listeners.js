// How linked accounts follow what happens in the other features.
import { Refusal } from '../core/refusal.js';
import { ownLinks } from './links.js';
import { queueRevocation } from './revocation.js';
import { addWork, isImporting, PUSH_TO_WATCH } from './schedule.js';

async function refreshWatch(scope) {
  for (const vendor of Object.values(scope.settings.vendors).filter(({ watch }) => watch)) {
    const link = await ownLinks(scope).where({ vendor: vendor.id, status: 'connected' }).first();
    if (link) await addWork(scope, link, [PUSH_TO_WATCH]);
  }
}

export const listeners = {
  planChanged: refreshWatch,
  profileChanged: refreshWatch,

  async firstWeekRequested(scope) {
    const links = await ownLinks(scope).select('importProgressAt');
    if (links.some((link) => isImporting(link, scope.now))) throw new Refusal(409, 'importRunning');
  },

  async accountDeleting(scope) {
    const links = await ownLinks(scope).whereNotNull('sealedTokens');
    for (const link of links) await queueRevocation(scope, link);
  },
};
