// The settings of each identity provider. One without its client id is not offered.
import * as yup from 'yup';

const neededForApple = () =>
  yup.string().when('APPLE_CLIENT_ID', {
    is: Boolean,
    then: (setting) => setting.required('${path} is missing'),
  });

const environmentSchema = yup.object({
  APPLE_CLIENT_ID: yup.string(),
  APPLE_TEAM_ID: neededForApple(),
  APPLE_KEY_ID: neededForApple(),
  APPLE_PRIVATE_KEY: neededForApple().matches(
    /^-----BEGIN PRIVATE KEY-----/,
    '${path} must be the text of the .p8 file',
  ),
  APPLE_URL: yup.string().default('https://appleid.apple.com'),
  GOOGLE_CLIENT_IDS: yup.string(),
  GOOGLE_KEYS_URL: yup.string().default('https://www.googleapis.com/oauth2/v3/certs'),
});

export function readSettings(environment) {
  const env = environmentSchema.validateSync(environment, { abortEarly: false });
  const identityProviders = {};
  if (env.APPLE_CLIENT_ID) {
    identityProviders.apple = {
      audience: env.APPLE_CLIENT_ID,
      keysUrl: `${env.APPLE_URL}/auth/keys`,
      url: env.APPLE_URL,
      teamId: env.APPLE_TEAM_ID,
      keyId: env.APPLE_KEY_ID,
      privateKey: env.APPLE_PRIVATE_KEY.replaceAll('\\n', '\n'),
    };
  }
  if (env.GOOGLE_CLIENT_IDS) {
    identityProviders.google = {
      audience: env.GOOGLE_CLIENT_IDS.split(/\s*,\s*/),
      keysUrl: env.GOOGLE_KEYS_URL,
    };
  }
  return { identityProviders };
}
