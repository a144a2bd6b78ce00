// Reads the server's settings from the environment, and names each one that is missing or wrong.
import * as yup from 'yup';

import { features } from './features.js';

const required = () => yup.string().required('${path} is missing');
const address = (...schemes) =>
  required().matches(new RegExp(`^(${schemes.join('|')})://`), {
    message: `\${path} must start with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
  });

const environmentSchema = yup.object({
  DATABASE_URL: address('postgres', 'postgresql'),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: required(),
  MAIL_TIMEOUT_S: yup.number().typeError('${path} must be a number').integer().min(1).default(7),
  SECRET_KEY: required().matches(/^[\da-f]{64}$/i, '${path} must be 64 hex digits'),
  PUBLIC_URL: address('https', 'http'),
  HOST: yup.string().default('127.0.0.1'),
  PORT: yup.number().typeError('${path} must be a number').min(0).max(65535).default(3000),
  TRUST_PROXY: yup.string(),
});

export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    const env = environmentSchema.validateSync(given, { abortEarly: false });
    const ofFeatures = features.map((feature) => feature.readSettings?.(given));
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
      ...Object.assign({}, ...ofFeatures),
    };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new Error(`Check these settings: ${error.errors.join('; ')}.`);
  }
}
