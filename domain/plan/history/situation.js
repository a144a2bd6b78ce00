// Reads an athlete's records once, into everything that the later steps ask about.
import { addDays, weekStartOf } from '../../calendar.js';
import { ENDURANCE_SPORTS, sportsOf } from '../../sports.js';
import { sessionsOf } from '../days.js';
import { matchWeek } from '../inForce/matching.js';
import { mondayAfter, weekInForce } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';
import { recentBreakOf } from './breaks.js';
import { strainOf } from './feedback.js';
import { habitOf, usualDaysOf } from './habits.js';
import { hardWorkOf } from './hardWork.js';
import { loadsIn, outingsUpTo, weeksWithTraining, windowOf } from './loads.js';
import { usualWeekdaysOf } from './weekdays.js';

const { chronicWeeks, weeksToBeEstablished } = THRESHOLDS.history;

const isEstablishedBy = (outings) => weeksWithTraining(outings) >= weeksToBeEstablished;

/**
 * The loads, with:
 *   end, outings          the windows' last day, and its 28 days' outings in the athlete's sports
 *   habits                a habit for each endurance sport
 *   usualDays, hardWork   how many days a week they train, and how much of it is hard
 *   usualWeekdays         the days that they trained on before the plan
 *   recentBreak, strain   what holds the next week back
 *   breakByMonday         the break that next week begins with, if Sunday too passes with no training
 *   isNewlyFound          workouts from before the plan have arrived since it began without them
 */
function historyOf({ workouts, today, firstWorkoutOn, plan, poorNights, sports, start, pastDays }) {
  const completed = sessionsOf(pastDays, ({ done }) => done);
  const sessionsById = new Map(completed.map((session) => [session.done.id, session]));
  const window = windowOf({ workouts, today, start, sessionsById });
  const isOwn = ({ sport, date }) => sports.includes(sport) && date <= today;
  const [own, outings] = [workouts.filter(isOwn), window.outings.filter(isOwn)];
  const habits = Object.fromEntries(
    ENDURANCE_SPORTS.map((sport) => [sport, habitOf(sport, window, workouts)]),
  );
  // A plan that began with no history counts days off from its own first day.
  const eve = start !== null && start.basis !== 'history' ? addDays(start.on, -1) : null;
  const trainedOn = own.map(({ date }) => date).filter((date) => eve === null || date > eve);
  const since = eve ?? (trainedOn.length || start === null ? null : start.on);
  const dates = [...new Set([...(since === null ? [] : [since]), ...trainedOn])];
  const recentBreak = recentBreakOf(dates, plan.absences, today);
  const isSunday = addDays(today, 1) === mondayAfter(today);
  const isNewlyFound = eve !== null && isEstablishedBy(outingsUpTo(own, eve));
  return {
    ...loadsIn(window, workouts, firstWorkoutOn),
    end: window.end,
    outings,
    habits,
    usualDays: usualDaysOf(outings),
    hardWork: hardWorkOf(window.outings, habits, sports),
    recentBreak,
    breakByMonday:
      recentBreak ?? (isSunday ? recentBreakOf(dates, plan.absences, mondayAfter(today)) : null),
    strain: strainOf(pastDays, poorNights, today),
    trainingSince: own[0]?.date ?? null,
    isEstablished: isEstablishedBy(outings),
    isNewlyFound,
    usualWeekdays: start === null || isNewlyFound ? usualWeekdaysOf(outings) : start.usualWeekdays,
  };
}

/**
 * `records` is `{ profile, today, time, plan, workouts, firstWorkoutOn, fitness, poorNights }`, with
 * the recent workouts oldest first, each with its `review` if it has one. A situation adds:
 *   sports, race        the sports that are trained, and the race to come or null
 *   current, pastDays   this week in force or null, and the days of the last five, all matched
 *   start, history      how the plan in this sport began or null, and what the athlete has done
 */
export function situationOf(records) {
  const { profile, today, plan } = records;
  const workouts = records.workouts.filter(({ excluded }) => !excluded);
  const firstWeek = addDays(weekStartOf(today), -7 * chronicWeeks);
  const pastWeeks = Array.from({ length: chronicWeeks + 1 }, (_, index) =>
    weekInForce(plan, addDays(firstWeek, 7 * index)),
  ).flatMap((week) => (week ? matchWeek(week, workouts, today) : []));
  const current = pastWeeks.at(-1) ?? null;
  const known = {
    ...records,
    workouts,
    sports: sportsOf(profile.sport),
    race: plan.race !== null && plan.race.date >= today ? plan.race : null,
    current,
    pastDays: pastWeeks.flatMap(({ days }) => days.filter(({ isBefore }) => !isBefore)),
    start: current?.progress.start.sport === profile.sport ? current.progress.start : null,
  };
  return { ...known, history: historyOf(known) };
}
