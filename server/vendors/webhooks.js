// A vendor's notice that something is new. It is checked and noted here, and fetched by a job.
import { timingSafeEqual } from 'node:crypto';

import { found, Refusal } from '../core/refusal.js';
import { hashToken } from '../core/secrets.js';
import { parseBytes } from '../http/largeBodies.js';
import { changeLink } from './links.js';
import { addWork, feedWork } from './schedule.js';

function isSigned({ webhook, keys }, headers, bytes) {
  const secret = webhook.secretIn(keys);
  const given = headers[webhook.signatureHeader];
  if (!secret || !given) return false;
  // Hashes have one length, which a comparison in constant time needs.
  const both = [given, webhook.sign(secret, bytes, headers)];
  return timingSafeEqual(...both.map((signature) => Buffer.from(hashToken(signature))));
}

function readNotice({ webhook }, bytes) {
  try {
    return webhook.read(parseBytes(bytes));
  } catch {
    throw new Refusal(400, 'unreadable');
  }
}

export async function receiveWebhook(context, vendorId, headers, bytes = Buffer.alloc(0)) {
  const vendor = found(context.settings.vendors[vendorId]);
  if (vendor.webhook.isPing?.(parseBytes(bytes))) return;
  if (!isSigned(vendor, headers, bytes)) throw new Refusal(401, 'badSignature');

  const { vendorUserId, feeds = [], id, delivery } = readNotice(vendor, bytes);
  const link = await context
    .db('linkedAccounts')
    .where({ vendor: vendorId, vendorUserId })
    .first('id', 'userId');
  if (!link || !(feeds.length || delivery)) return;

  await changeLink(context, link, (scope, current) => {
    const reads = feeds.map((feed) => ({ ...feedWork(feed, scope.today), ...(id && { id }) }));
    return addWork(scope, current, delivery ? [{ kind: 'delivery', delivery }] : reads);
  });
}
