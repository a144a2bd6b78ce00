// What can go wrong with a vendor, in the few kinds that we handle differently.

/**
 * `code` is one of:
 *   unreachable     no answer in time, or an outage
 *   nonsense        an answer that we can't use
 *   rateLimited     our allowance is spent for the next `waitS` seconds
 *   misconfigured   our own keys are wrong, which is no fault of the athlete's link
 *   consentNeeded   the athlete has terms to accept at the vendor
 *   expired         the athlete's token is refused
 */
export class Trouble extends Error {
  constructor(code, { status, waitS } = {}) {
    super(code);
    Object.assign(this, { name: 'Trouble', code, status, waitS });
  }
}

/** Any other error comes from reading an answer that isn't shaped as documented. */
export const asTrouble = (error) => (error instanceof Trouble ? error : new Trouble('nonsense'));
