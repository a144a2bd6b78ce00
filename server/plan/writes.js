// Writes the plan's tables. Runs inside a change.
import { scopeFor } from '../core/scope.js';
import { own } from './queries.js';

export function saveState({ db, athlete }, state) {
  // The driver would send a list as an SQL array.
  const columns = Object.fromEntries(
    Object.entries(state).map(([name, value]) => [
      name,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ]),
  );
  return db('plans')
    .insert({ userId: athlete.id, ...columns })
    .onConflict('userId')
    .merge(columns);
}

export async function activateWeek(scope, { id, ...week }) {
  const { weekStart } = week;
  await own(scope, 'planWeeks')
    .where({ weekStart, status: 'active' })
    .update({ status: 'superseded' });
  await scope.db('planWeeks').insert({
    userId: scope.athlete.id,
    weekStart,
    status: 'active',
    content: week,
    createdAt: scope.now,
  });
}

/** For settings that the answer to a proposal decides, and so call for no further one. Gives the new scope. */
export async function saveSettings(scope, settings) {
  const { id, profile } = scope.athlete;
  const [user] = await scope
    .db('users')
    .where({ id })
    .update({ profile: { ...profile, ...settings } }, '*');
  return scopeFor(scope, user);
}
