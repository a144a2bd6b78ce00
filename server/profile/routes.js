// Routes to read and change the profile and the preferences.
import { preferencesSchema, profileSchema } from '@passada/domain/profile';

import { change } from '../core/scope.js';
import { arrayOf, integer, nullable, object, oneOf, string, uuid } from '../http/shapes.js';
import { validate } from '../http/validation.js';
import { describeAthlete, savePreferences, saveProfile } from './profile.js';

const profileFields = {
  type: 'object',
  additionalProperties: true,
  description: 'The profile fields of PUT /v1/me',
};

const response = {
  200: object({
    id: uuid,
    email: nullable(string),
    claimedEmail: nullable(string),
    language: string,
    units: string,
    theme: string,
    profile: nullable(profileFields),
    zones: arrayOf(object({ index: integer, lowBpm: integer, highBpm: integer })),
    zoneBasis: nullable(
      object({
        maxHr: integer,
        maxHrSource: oneOf(['given', 'age']),
        restHr: integer,
        restHrSource: oneOf(['given', 'wearable', 'assumed']),
      }),
    ),
  }),
};

export function routes(app) {
  const config = { access: 'signedIn' };

  app.get(
    '/v1/me',
    { config, schema: { summary: 'The account, its profile and zones', response } },
    async ({ scope }) => describeAthlete(scope),
  );

  app.put(
    '/v1/me',
    {
      config,
      schema: {
        summary:
          'Set the profile and any preferences. A goal or its answers, if left out, are kept',
        body: profileSchema.concat(preferencesSchema),
        response,
      },
    },
    ({ scope, body }) =>
      change(scope, async (locked) => {
        const own = (schema) => schema.cast(body, { stripUnknown: true });
        const withPreferences = await savePreferences(locked, own(preferencesSchema));
        return describeAthlete(await saveProfile(withPreferences, own(profileSchema)));
      }),
  );

  app.patch(
    '/v1/me',
    { schema: { summary: 'Change some fields of the profile', body: profileFields, response } },
    ({ scope, body }) =>
      change(scope, async (locked) => {
        const profile = validate(profileSchema, { ...locked.athlete.profile, ...body }, locked.now);
        return describeAthlete(await saveProfile(locked, profile));
      }),
  );

  app.patch(
    '/v1/me/preferences',
    {
      config,
      schema: { summary: 'Change language, units or theme', body: preferencesSchema, response },
    },
    async ({ scope, body }) =>
      describeAthlete(await change(scope, (locked) => savePreferences(locked, body))),
  );
}
