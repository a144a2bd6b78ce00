// Saves and shows the profile and the preferences.
import { isDeepStrictEqual } from 'node:util';

import { UNANSWERED } from '@passada/domain/profile';

import { announce, scopeFor } from '../core/scope.js';

export function describeAthlete({ athlete }) {
  const { profile, zoneBasis } = athlete;
  return { ...athlete, profile: profile && { ...profile, maxHr: zoneBasis.maxHr } };
}

async function updateUser(scope, columns) {
  const [user] = await scope.db('users').where({ id: scope.athlete.id }).update(columns, '*');
  return scopeFor(scope, user);
}

export function savePreferences(scope, preferences) {
  const { language, units, theme } = { ...scope.athlete, ...preferences };
  return updateUser(scope, { language, units, theme });
}

export async function saveProfile(scope, fields) {
  const before = scope.athlete.profile;
  const profile = { ...UNANSWERED, ...before, ...fields };
  if (isDeepStrictEqual(before, profile)) return scope;
  const consentedAt = scope.athlete.consentedAt ?? scope.now;
  const saved = await updateUser(scope, { profile, consentedAt });
  await announce(saved, 'profileChanged', { before });
  return saved;
}
