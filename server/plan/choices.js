// A changed setting or goal makes one proposal, which waits for its answer. Reject puts them back.
import { isDeepStrictEqual } from 'node:util';

import { approvedWeek, fitsCalendar, mondayAfter, weekToReplanFor } from '@passada/domain/plan';

import { CHOICES_TOPIC, makeProposal, retire } from './pending.js';
import { pendingProposals, readState } from './queries.js';
import { saveSettings, saveState } from './writes.js';

const TIME_SETTINGS = ['weeklyLimitMin', 'dayLimitsMin'];
const SETTINGS = [
  ...TIME_SETTINGS,
  'sport',
  'daysPerWeek',
  'weekdays',
  'longDay',
  'goal',
  'hasRecentInjury',
  'hasCondition',
];

/** What the athlete has chosen that shapes their weeks. `race` is the one to come, or null. */
export const choicesOf = (profile, race) => ({
  settings: Object.fromEntries(SETTINGS.map((name) => [name, profile[name] ?? null])),
  race,
});

// An unanswered question and a "no" plan the same week.
const changedSettings = (before, after) =>
  SETTINGS.filter(
    (name) => !isDeepStrictEqual(before.settings[name] || null, after.settings[name] || null),
  );

const courseOf = (race) => race && [race.date, race.distanceM, race.legsM, race.goalS];

const isSameRace = (one, other) => isDeepStrictEqual(courseOf(one), courseOf(other));

/** The request that the difference calls for; its `date` is null when no week in force is reached. */
function requestFor(situation, before, now) {
  const { current, plan, today } = situation;
  const changed = changedSettings(before, now);
  // More time leaves the week under way as it is.
  const isRoomier = () =>
    changed.every((name) => TIME_SETTINGS.includes(name)) &&
    fitsCalendar(situation, current.repeats ?? current.days);
  if (changed.length && !isRoomier()) return { kind: 'calendar', date: today };
  if (!isSameRace(before.race, now.race))
    return { kind: 'race', date: weekToReplanFor(situation, before.race) };
  const next = changed.length ? approvedWeek(plan, mondayAfter(today)) : null;
  return { kind: 'calendar', date: next?.weekStart ?? null };
}

export async function proposeChoices(scope, situation, previous) {
  const now = choicesOf(situation.profile, situation.race);
  const isUnchanged = !changedSettings(previous, now).length && isSameRace(previous.race, now.race);
  if (situation.current === null || isUnchanged) return;

  const waiting = await pendingProposals(scope).where({ topic: CHOICES_TOPIC }).first('request');
  const before = waiting?.request.before ?? previous;
  await retire(scope, { topic: CHOICES_TOPIC });
  const request = requestFor(situation, before, now);
  if (request.date !== null) await makeProposal(scope, situation, { ...request, before });
}

/** Gives the new scope. A race that has been run meanwhile stays. */
export async function putChoicesBack(scope, { settings, race }) {
  const stored = (await readState(scope)).race;
  const isOver = [stored, race].some((one) => one !== null && one.date < scope.today);
  if (!isOver && !isSameRace(stored, race)) await saveState(scope, { race });
  return saveSettings(scope, settings);
}
