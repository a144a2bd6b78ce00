// Each vendor's keys and addresses. One without its client id is unavailable.
import { LINK_RETURN_URL } from '@passada/domain/devices/catalogue';
import * as yup from 'yup';

import { ADAPTERS } from './adapters/vendors.js';

const neededWith = (clientId) =>
  yup.string().when(clientId, {
    is: Boolean,
    then: (setting) => setting.required('${path} is missing'),
  });

const origin = () => yup.string().matches(/^https?:\/\//, '${path} must be a web address');

const environmentSchema = yup.object({
  POLAR_CLIENT_SECRET: neededWith('POLAR_CLIENT_ID'),
  POLAR_URL: origin(),
  WHOOP_CLIENT_SECRET: neededWith('WHOOP_CLIENT_ID'),
  WHOOP_URL: origin(),
  SUUNTO_CLIENT_SECRET: neededWith('SUUNTO_CLIENT_ID'),
  SUUNTO_SUBSCRIPTION_KEY: neededWith('SUUNTO_CLIENT_ID'),
  SUUNTO_WEBHOOK_SECRET: neededWith('SUUNTO_CLIENT_ID'),
  SUUNTO_APP_NAME: neededWith('SUUNTO_CLIENT_ID'),
  SUUNTO_URL: origin(),
  LINK_RETURN_URL: yup.string().default(LINK_RETURN_URL),
  VENDOR_TIMEOUT_S: yup.number().typeError('${path} must be a number').integer().min(1).default(12),
});

function keysOf({ prefix, addresses }, env) {
  const setting = (name) => env[`${prefix}_${name}`];
  const moved = (address) => address.replace(/^https:\/\/[^/]+/, (own) => setting('URL') ?? own);
  return {
    clientId: setting('CLIENT_ID'),
    clientSecret: setting('CLIENT_SECRET'),
    webhookSecret: setting('WEBHOOK_SECRET'),
    subscriptionKey: setting('SUBSCRIPTION_KEY'),
    appName: setting('APP_NAME'),
    authorizeUrl: moved(addresses.authorize),
    tokenUrl: moved(addresses.token),
    apiUrl: moved(addresses.api),
    timeoutMs: env.VENDOR_TIMEOUT_S * 1000,
  };
}

/** `vendors` holds each available vendor's adapter, with its `keys`. */
export function readSettings(environment) {
  const env = environmentSchema.validateSync(environment, { abortEarly: false });
  const available = ADAPTERS.map((vendor) => ({ ...vendor, keys: keysOf(vendor, env) })).filter(
    ({ keys }) => keys.clientId,
  );
  return {
    vendors: Object.fromEntries(available.map((vendor) => [vendor.id, vendor])),
    linkReturnUrl: env.LINK_RETURN_URL,
  };
}
