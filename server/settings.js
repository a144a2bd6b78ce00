// Reads the server's settings from the environment, and names each one that is missing or wrong.
import * as yup from 'yup';

import { features } from './features.js';

// A password with a bare / ? or # ends the host early, and leaves its @ further on.
function isWholeAddress(text = '') {
  if (!text.includes('://')) return true;
  const address = text.replace('@/', '@localhost/');
  if (!URL.canParse(address)) return false;
  const { pathname, searchParams, hash } = new URL(address);
  return ![pathname, ...searchParams.keys(), hash].join().includes('@');
}

const required = (example) => yup.string().required(`\${path} is missing: set it to ${example}`);
const address = (example, schemes) =>
  required(example)
    .matches(new RegExp(`^(${schemes.join('|')})://`), {
      message: `\${path} must start with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    })
    .test(
      'whole',
      '${path} is not a valid address: in a password, write / as %2F, ? as %3F and # as %23',
      isWholeAddress,
    );
const wholeNumber = () => yup.number().typeError('${path} must be a number').integer();

const environmentSchema = yup.object({
  DATABASE_URL: address('postgres://user:password@host/database', ['postgres', 'postgresql']),
  SMTP_URL: address('smtps://user:password@host', ['smtp', 'smtps']),
  MAIL_FROM: required('the address that sign-in codes come from'),
  MAIL_TIMEOUT_S: wholeNumber().min(1).default(7),
  SECRET_KEY: required('the output of `openssl rand -hex 32`').matches(
    /^[\da-f]{64}$/i,
    '${path} must be 64 hex digits, as `openssl rand -hex 32` gives',
  ),
  PUBLIC_URL: address('the address at which phones reach this server', ['https', 'http']),
  HOST: yup.string().default('127.0.0.1'),
  PORT: wholeNumber().min(0).max(65535).default(3000),
  TRUST_PROXY: yup.string(),
});

function readOwnSettings(environment) {
  const env = environmentSchema.validateSync(environment, { abortEarly: false });
  return {
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    mailTimeoutMs: env.MAIL_TIMEOUT_S * 1000,
    secretKey: Buffer.from(env.SECRET_KEY, 'hex'),
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY ?? false,
  };
}

export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const [settings, complaints] = [{}, []];
  for (const read of [readOwnSettings, ...features.map((feature) => feature.readSettings)]) {
    try {
      Object.assign(settings, read?.(given));
    } catch (error) {
      if (!yup.ValidationError.isError(error)) throw error;
      complaints.push(...error.errors);
    }
  }
  if (complaints.length) throw new Error(['Check these settings:', ...complaints].join('\n  '));
  return settings;
}
