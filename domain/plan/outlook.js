// The weeks to a race, found by running the planner ahead as if every session were done.
import { addDays, daysBetween, weekStartOf } from '../calendar.js';
import { minutesOf, trainingOf } from './days.js';
import { raceLegs } from './race.js';
import { situationOf } from './situation.js';
import { THRESHOLDS } from './thresholds.js';
import { planWeek } from './week.js';
import { matchWeek, weekAt } from './weeks.js';

const longestIn = (days, sport) =>
  Math.max(0, ...trainingOf(days, sport).map(({ durationMin }) => durationMin));

/** The records as they will be on the Sunday of `week`, with all that is left of it done. */
function afterDoing(records, week) {
  const { days } = matchWeek(week, records.workouts, records.today);
  const done = days.flatMap((day) =>
    trainingOf([day])
      .filter(({ status }) => status === 'planned')
      .map(({ sport, durationMin, load }) => ({
        id: `${day.date}/${sport}`,
        date: day.date,
        durationS: durationMin * 60,
        sport,
        load,
      })),
  );
  // Old workouts matter only for the athlete's usual speed.
  const since = addDays(week.weekStart, -7 * (THRESHOLDS.history.chronicWeeks + 1));
  const telling = records.workouts.filter(({ date, distanceM }) => date >= since || distanceM);
  return {
    ...records,
    today: days.at(-1).date,
    workouts: [...telling, ...done],
    firstWorkoutOn: records.firstWorkoutOn ?? done[0]?.date,
    weeks: [...records.weeks.filter(({ weekStart }) => weekStart < week.weekStart), week],
  };
}

function weeksToRace(start) {
  const weeks = [];
  let records = start;
  for (
    let monday = weekStartOf(start.today);
    monday <= start.race.date;
    monday = addDays(monday, 7)
  ) {
    const inForce = weekAt(start.weeks, monday);
    const isSettled = inForce && (monday <= start.today || !inForce.isRepeated);
    weeks.push(isSettled ? inForce : planWeek(situationOf(records), monday));
    records = afterDoing(records, weeks.at(-1));
  }
  return weeks;
}

function verdictOf(readiness) {
  if (readiness >= THRESHOLDS.race.readyShare) return 'ready';
  return readiness >= THRESHOLDS.race.tightShare ? 'tight' : 'tooShort';
}

/** Judges by the sport whose long session will be furthest from what the race needs. */
export function outlookOf(records) {
  const situation = situationOf(records);
  const weeks = weeksToRace(records);
  const ahead = weeks.flatMap(({ days }) => days).filter(({ date }) => date >= records.today);
  const [weakest] = raceLegs(situation)
    .map(({ sport, longMin }) => {
      const doneMin = Math.round(situation.history.sports[sport].longestMin);
      const peakLongMin = Math.max(doneMin, longestIn(ahead, sport));
      return { sport, peakLongMin, neededLongMin: longMin, readiness: peakLongMin / longMin };
    })
    .sort((a, b) => a.readiness - b.readiness);
  const limits = weeks.flatMap(({ figures }) => figures?.limits ?? []);
  return {
    ...weakest,
    verdict: verdictOf(weakest.readiness),
    daysLeft: daysBetween(records.today, records.race.date),
    limitMin: limits.find(({ code }) => code === 'weeklyTime')?.limitMin ?? null,
    weeks: weeks.map(({ weekStart, kind, days }) => ({
      weekStart,
      phase: ['first', 'ordinary'].includes(kind) ? 'build' : kind,
      minutes: minutesOf(days),
      longestMin: longestIn(days),
    })),
  };
}
