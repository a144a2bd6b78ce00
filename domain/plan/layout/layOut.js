// Turns each sport's minutes and the hard doses into the sessions of each weekday.
import { sum } from '../../numbers.js';
import { shortestOf } from '../days.js';
import { mostMinutesOn, raceSizeOf } from '../season/raceWeeks.js';
import { doseOf, DRILLS } from '../sessions/doses.js';
import { runWalkOf } from '../sessions/lighter.js';
import { buildSession, leastMinutesFor, workMinutesOf } from '../sessions/session.js';
import { strengthOn } from '../sessions/strength.js';
import { totalOf } from '../size/size.js';
import { THRESHOLDS } from '../thresholds.js';
import { spread, spreadEvenly } from './minutes.js';
import { sessionCounts } from './sessionCounts.js';
import { slotsFor, strengthWeekdays, withHardDoses } from './slots.js';

const RULES = THRESHOLDS.session;

/** A day's sessions in the order in which they are done. */
const ROLE_ORDER = ['beforeTheBike', 'long', 'easy', 'offTheBike'];

export const unitOf = (budgets) =>
  totalOf(budgets) >= RULES.roundFromWeekMin ? RULES.roundToMin : 1;

const isOnLadder = (sport, { progress }) => sport === 'run' && progress.stage !== null;

/** A duathlete runs off the long ride, and in a rehearsal before it too, if running has the minutes. */
function runsBesideTheBike(slots, budgets, { season, size, calendar }) {
  const run = budgets.find(({ sport }) => sport === 'run');
  if (!run || slots[0]?.sport !== 'cycle' || isOnLadder('run', season)) return [];
  if (size.easyBecause !== null || season.weeksLeft === 0) return [];
  const { weekday } = slots[0];
  const isRehearsal =
    season.race !== null && raceSizeOf(season.race).rehearsalAt.includes(season.weeksLeft);
  const runs = slots.filter(({ sport }) => sport === 'run').length;
  // Beside only this short run, the long session's share would cut the week's one real run.
  if (runs < 2) return [];
  const spareMin = Math.min(
    run.minutes - runs * THRESHOLDS.starter.sessionMin,
    calendar.limitsMin[weekday] - THRESHOLDS.sports.cycle.gentleMin,
  );
  return ['offTheBike', ...(isRehearsal ? ['beforeTheBike'] : [])]
    .filter((_, at) => spareMin >= (at + 1) * RULES.besideTheBikeMin)
    .map((role) => ({ weekday, sport: 'run', role }));
}

function boundsOf(slot, takenMin, isLight, { calendar, season }) {
  const { sport, role, dose, weekday } = slot;
  if (role.endsWith('TheBike')) {
    return { leastMin: RULES.besideTheBikeMin, mostMin: RULES.besideTheBikeMin, weight: 0 };
  }
  const mostMin = Math.min(
    calendar.limitsMin[weekday] - takenMin,
    mostMinutesOn(calendar.dates[weekday], season.races, sport),
  );
  if (!dose)
    return {
      leastMin: shortestOf(sport),
      mostMin,
      weight: RULES.weights[isLight ? 'light' : 'easy'],
    };
  const workMin = workMinutesOf(dose);
  if (role === 'long') return { leastMin: workMin / THRESHOLDS.hard.racePaceShareOfLong, mostMin };
  return {
    leastMin: Math.max(leastMinutesFor(dose), shortestOf(sport)),
    mostMin: Math.min(mostMin, sport === 'run' ? workMin + RULES.maxEasyInHardRunMin : Infinity),
    weight: RULES.weights.hard,
  };
}

/** The largest dose up to `dose` that fits in `minutes`, or null. */
function fitting(dose, minutes) {
  if (dose.rung < 0) return null;
  return leastMinutesFor(dose) <= minutes
    ? dose
    : fitting({ ...dose, rung: dose.rung - 1 }, minutes);
}

function standsOut(slot, slots) {
  const { fromMin, timesOthers } = THRESHOLDS.longSession;
  const others = slots.filter(
    (other) => other !== slot && other.role === 'easy' && other.sport === slot.sport,
  );
  const rivals = others.length ? others : slots.filter((other) => other !== slot);
  const isLongest = slot.minutes * rivals.length >= timesOthers * totalOf(rivals);
  return slot.minutes >= (isLongest ? fromMin : THRESHOLDS.goals.longMin[slot.sport]);
}

function sessionFor(slot, slots, strengthDays, { situation, season, size, paces }) {
  const { sport, role, dose, minutes, weekday } = slot;
  const build = (family) => buildSession({ sport, minutes, ...family }, paces);
  if (isOnLadder(sport, season)) return runWalkOf(season.progress.stage, minutes, paces);
  if (dose) return build(dose);
  if (role === 'offTheBike') return build({ kind: role, rung: 0 });
  if (role === 'long') {
    const isLong = standsOut(slot, slots) && !strengthDays.includes(weekday) && size.hasLongSession;
    return build({ kind: isLong ? 'long' : 'easy' });
  }
  const plain = slots
    .filter((other) => other.sport === sport && other.role === 'easy' && !other.dose)
    .sort((a, b) => b.weight - a.weight);
  const kind = size.easyBecause === null && !season.isGentle && DRILLS[sport][plain.indexOf(slot)];
  return build(
    (kind && fitting(doseOf({ sport, kind }, situation, season), minutes)) || { kind: 'easy' },
  );
}

/**
 * `draft` is `{ situation, season, size, calendar, paces, strength }`. Gives the sessions of each weekday, or
 * null when these minutes can't hold these doses.
 */
export function layOut(draft, budgets, doses) {
  const { season, calendar, strength } = draft;
  const placed = withHardDoses(slotsFor(sessionCounts(draft, budgets), calendar), doses, calendar);
  if (placed === null) return null;

  const strengthMin = Math.max(0, ...strength.map(({ durationMin }) => durationMin));
  const placeStrength = (slots) => strengthWeekdays(slots, strength.length, strengthMin, calendar);
  const strengthDays = placeStrength(placed);
  // A hard day never takes the place of strength.
  if (
    doses.length &&
    strengthDays.length < placeStrength(placed.map(({ dose, ...slot }) => slot)).length
  )
    return null;

  const beside = runsBesideTheBike(placed, budgets, draft);
  const bounded = [...placed, ...beside].map((slot) => {
    const hasStrength = strengthDays.includes(slot.weekday);
    const takenMin =
      (hasStrength ? strengthMin : 0) +
      (slot === placed[0] ? sum(beside, () => RULES.besideTheBikeMin) : 0);
    const eve = placed.find(({ weekday }) => (weekday + 1) % 7 === slot.weekday);
    const isLight = hasStrength || eve === placed[0] || Boolean(eve?.dose);
    return { ...slot, ...boundsOf(slot, takenMin, isLight, draft) };
  });

  const slots = [];
  for (const budget of budgets) {
    const own = bounded
      .filter(({ sport }) => sport === budget.sport)
      .sort((a, b) => (b.role === 'long') - (a.role === 'long'));
    if (!own.length) continue;
    const minutes = (isOnLadder(budget.sport, season) ? spreadEvenly : spread)(
      budget,
      own,
      unitOf(budgets),
    );
    if (minutes === null) return null;
    slots.push(...own.map((slot, at) => ({ ...slot, minutes: minutes[at] })));
  }

  slots.sort((a, b) => ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role));
  return calendar.dates.map((date, weekday) => [
    ...slots
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => sessionFor(slot, slots, strengthDays, draft)),
    ...(strengthDays.includes(weekday)
      ? [strengthOn(date, season.races, strength[strengthDays.indexOf(weekday)])]
      : []),
  ]);
}
