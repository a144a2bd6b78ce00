// Reads an athlete's records once, into everything that the planner's steps ask about.
import { addDays, daysBetween, weekStartOf } from '../calendar.js';
import { sum } from '../numbers.js';
import { sportsOf } from '../sports.js';
import { absencesIn } from './absences.js';
import { isHard, isRace, sessionsOf } from './days.js';
import { historyOf, weeksWithTraining } from './history.js';
import { THRESHOLDS } from './thresholds.js';
import { matchWeek, weekAt } from './weeks.js';

const { chronicWeeks, weeksToBeEstablished } = THRESHOLDS.history;
const { breakDays } = THRESHOLDS.startAgain;

/** A week or more without any of `dates`: still going on, or with just one day's training since. */
export function recentBreak(dates, end) {
  const [last, before] = [...new Set(dates.filter((date) => date <= end))].reverse();
  const breaks = [
    { lastOn: last, daysOff: daysBetween(last, end) },
    { lastOn: before, daysOff: daysBetween(before, last) - 1 },
  ];
  return breaks.find(({ daysOff }) => daysOff >= breakDays) ?? null;
}

function daysOffOf(workouts, origin, end) {
  const dates = workouts.map(({ date }) => date);
  // Someone who has not trained at all has been off since their plan began.
  if (!dates.length && origin) dates.push(addDays(origin.beginsOn, -1));
  return recentBreak(dates, end)?.daysOff ?? 0;
}

/** A new start holds even through a week that was approved before it. */
const latestOrigin = (weeks) =>
  weeks.reduce(
    (latest, { origin }) => (latest?.beginsOn > origin.beginsOn ? latest : origin),
    null,
  );

const isEstablishedBy = (workouts, end) => weeksWithTraining(workouts, end) >= weeksToBeEstablished;

/** Whether workouts from before the plan have arrived since it began without them. */
const isHistoryFound = (workouts, origin) =>
  Boolean(origin?.opening) && isEstablishedBy(workouts, addDays(origin.beginsOn, -1));

/**
 * `records` is `{ profile, today, race, workouts, firstWorkoutOn, weeks }`: the recent workouts
 * and approved weeks, oldest first.
 */
export function situationOf(records) {
  const { profile, today, firstWorkoutOn } = records;
  const workouts = records.workouts.filter(({ excluded }) => !excluded);
  const firstWeek = addDays(weekStartOf(today), -7 * chronicWeeks);
  const pastWeeks = Array.from({ length: chronicWeeks + 1 }, (_, index) =>
    weekAt(records.weeks, addDays(firstWeek, 7 * index)),
  ).flatMap((week) => (week ? matchWeek(week, workouts, today) : []));
  const current = pastWeeks.at(-1) ?? null;

  const latest = latestOrigin(pastWeeks);
  const origin = latest?.sport === profile.sport ? latest : null;
  const countsFrom = latest?.countsFrom ?? null;
  const counts = ({ date }) => !countsFrom || date >= countsFrom;
  const pastDays = pastWeeks.flatMap(({ days }) => days.filter((d) => !d.isBefore && counts(d)));
  const hardIds = new Set(
    sessionsOf(pastDays)
      .filter((session) => session.done && (isHard(session) || isRace(session)))
      .map(({ done }) => done.id),
  );

  const counted = workouts.filter(counts);
  const firstOn = countsFrom ?? firstWorkoutOn;
  const history = historyOf({ workouts: counted, today, firstOn, origin, hardIds });
  const sports = sportsOf(profile.sport);
  const own = counted.filter(({ sport }) => sports.includes(sport));

  return {
    ...records,
    workouts,
    sports,
    current,
    pastDays,
    origin,
    countsFrom,
    absences: absencesIn(records.weeks, today),
    progress: current?.progress ?? { runWalkStage: null, strengthWeeks: 0 },
    history: {
      ...history,
      hardIds,
      chronicMin: sum(sports, (sport) => history.sports[sport].chronicMin),
      daysOff: daysOffOf(own, origin, history.end),
      trainingSince: own[0]?.date ?? null,
      weeksTrained: weeksWithTraining(own, history.end),
      isEstablished: isEstablishedBy(own, history.end),
      isNewlyFound: isHistoryFound(own, origin),
    },
  };
}
