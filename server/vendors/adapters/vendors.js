// The vendors, each behind the same interface:
//   id, prefix                    its workout source, and the start of its settings' names
//   addresses, scope              for OAuth and its API; also refreshScope? and takesSecretInBody?
//   headersFor?(keys)             what every call carries besides the token
//   troubleCodeOf?(reply)         where a failed reply doesn't mean what its status usually does
//   doubtHours?                   how long it must keep refusing a token before that is believed
//   secondsToWait(reply)          how long its rate limit lasts
//   identify(client, grant)       the user's id at the vendor
//   revoke(client, details)       ends the link; details are the keys and `vendorUserId`
//   feeds                         { name(client, { since, now, today, id? }) }, giving deliveries
//   fileOf?(client, id)           the FIT file, where the feeds' workouts are only summaries
//   webhook                       how a notice is signed, and `read(notice)`, which gives its
//                                 `vendorUserId` with a `delivery` or the `feeds` to read
//   catchUpHours, or watch        how often it is read unasked, or how sessions reach its watch
// A delivery is `{ workouts?, readings?, removedIds? }`, in the shapes that every source uses.
// A null among them stands for a record that could not be read.
import { polar } from './polar.js';
import { suunto } from './suunto.js';
import { whoop } from './whoop.js';

export const ADAPTERS = [polar, whoop, suunto];
