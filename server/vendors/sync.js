// The job that works through a link's tasks. Each is struck off together with what it brought.
import { VENDOR_IDS } from '@passada/domain/devices/catalogue';

import { decrypt, encrypt } from '../core/secrets.js';
import { createClient, takingTurns } from './client.js';
import { fetchFile, storeDelivery } from './deliveries.js';
import { changeLink, saveToLink, updateLink } from './links.js';
import { afterSuccess, afterTrouble } from './outcomes.js';
import { queueRevocation } from './revocation.js';
import { beginCatchUp, nextTaskOf, queueOf } from './schedule.js';
import { asTrouble } from './trouble.js';
import { pushToWatch } from './watch.js';

const PERFORMERS = {
  feed: ({ context, vendor, client }, { feed, since, today, id }) =>
    vendor.feeds[feed](client, { id, today, since: new Date(since), now: context.clock.now() }),
  delivery: (_, { delivery }) => delivery,
  file: fetchFile,
  watch: pushToWatch,
};

async function connect(context, link) {
  const { settings } = context;
  const vendor = settings.vendors[link.vendor];

  async function keep(tokens) {
    const sealedTokens = await encrypt(settings, tokens);
    // If the link went during the refresh, this pair is the only one that can still revoke it.
    if (!(await saveToLink(context, link, { sealedTokens })))
      await queueRevocation(context, { ...link, sealedTokens });
  }

  const tokens = await decrypt(settings, link.sealedTokens);
  return { context, link, vendor, client: createClient(context, vendor, tokens, keep) };
}

/** Gives the link with something to do, or null once it can rest until its next catch-up. */
const withNextWork = (context, job) =>
  changeLink(context, job, async (scope, link) => {
    if (link.dueAt > scope.now) return null;
    if (link.tasks.length) return link;
    if (link.catchUpAt <= scope.now) return beginCatchUp(scope, link);
    await updateLink(scope, link, { dueAt: link.catchUpAt });
    return null;
  });

async function performNextTask(context, link) {
  const task = nextTaskOf(link);
  try {
    const delivery = await PERFORMERS[task.work.kind](await connect(context, link), task.work);
    await changeLink(context, link, async (scope, current) => {
      const outcome = await storeDelivery(scope, link.vendor, delivery);
      await updateLink(scope, current, afterSuccess(scope, current, task, outcome));
    });
  } catch (err) {
    context.log.warn({ err, vendor: link.vendor, task: task.work.kind }, 'vendor task failed');
    await changeLink(context, link, (scope, current) =>
      updateLink(scope, current, afterTrouble(scope, current, task, asTrouble(err))),
    );
  }
}

async function sync(context, job) {
  const account = await context.db('linkedAccounts').where(job).first('vendor', 'vendorUserId');
  if (!context.settings.vendors[account?.vendor]) return;
  await takingTurns(context, account, async () => {
    let link;
    while ((link = await withNextWork(context, job))) await performNextTask(context, link);
  });
}

// A queue for each vendor, so that a slow one holds up no other. The sweep does the retrying.
export const SYNC_JOBS = Object.fromEntries(
  VENDOR_IDS.map((id) => [queueOf(id), { handle: sync, policy: 'short', retryLimit: 0 }]),
);
