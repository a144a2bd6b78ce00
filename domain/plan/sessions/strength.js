// A week's strength sessions.
import { daysBetween } from '../../calendar.js';
import { mobilitySession, strengthSession } from '../../strength/session.js';
import { THRESHOLDS } from '../thresholds.js';

const asSession = (routine) => ({
  ...routine,
  kind: 'strength',
  rung: null,
  distanceM: null,
  load: 0,
});

export const strengthDaysOf = ({ daysPerWeek }) => Math.floor(daysPerWeek / 3);

/** The two routines take turns from week to week. */
export const strengthFor = (profile, weeksDone) =>
  Array.from({ length: strengthDaysOf(profile) }, (_, order) =>
    asSession(strengthSession({ sport: profile.sport, weeksDone, slot: (order + weeksDone) % 2 })),
  );

/** Within a week of a race, a short mobility routine takes the place of `session`. */
export function strengthOn(date, races, session) {
  const isRaceNear = races.some(
    (race) => Math.abs(daysBetween(date, race.date)) <= THRESHOLDS.race.mobilityDays,
  );
  return isRaceNear ? asSession(mobilitySession()) : session;
}
