// The weeks to a race, found by running the planner ahead as if every session were done.
import { addDays, daysBetween, weekStartOf } from '../../calendar.js';
import { RACE_DISTANCES_M } from '../../fitness/index.js';
import { sum } from '../../numbers.js';
import { distanceOf, isHard, isLong, longestOf, minutesOf, trainingOf } from '../days.js';
import { volumeOf } from '../history/habits.js';
import { situationOf } from '../history/situation.js';
import { matchWeek } from '../inForce/matching.js';
import { approvedWeek, planAfter, racesOf, weekInForce } from '../inForce/weekInForce.js';
import { planComeback, planWeek } from '../planWeek.js';
import { shareOf } from '../size/comeback.js';
import { THRESHOLDS } from '../thresholds.js';
import { longSessionFor, raceOf } from './race.js';
import { placeBefore } from './season.js';

const RULES = THRESHOLDS.race;
const WEEKS_KEPT = THRESHOLDS.history.chronicWeeks + 1;
const KEY_SESSIONS = 5;

/** The records as they will be on the Sunday of `week`, with all that is left of it done. */
function afterDoing(records, week) {
  const { days } = matchWeek(week, records.workouts, records.today);
  const done = days.flatMap(({ date, sessions }) =>
    sessions
      .filter(({ status }) => status === 'planned')
      .map(({ sport, durationMin, distanceM, load }, at) => ({
        id: `${date}/${at}`,
        date,
        durationS: durationMin * 60,
        sport,
        distanceM,
        load,
      })),
  );
  // A break is measured against the weeks before it, so those stay until it is over.
  const since =
    week.easedSince === null && done.length ? addDays(week.weekStart, -7 * WEEKS_KEPT) : '';
  return {
    ...records,
    today: days.at(-1).date,
    workouts: [...records.workouts.filter(({ date }) => date >= since), ...done],
    firstWorkoutOn: records.firstWorkoutOn ?? done[0]?.date ?? null,
    plan: { ...records.plan, weeks: records.plan.weeks.slice(-WEEKS_KEPT - 1) },
  };
}

function weeksToRace(known, race) {
  // Pain has no end yet, so the outline supposes that it passes with this week.
  const sunday = addDays(weekStartOf(known.today), 6);
  const absences = known.plan.absences.map((one) => ({
    ...one,
    toDate: one.toDate ?? sunday,
    easyUntil: one.easyUntil ?? sunday,
  }));
  let records = { ...known, plan: { ...known.plan, absences } };
  const weeks = [];
  for (let monday = weekStartOf(known.today); monday <= race.date; monday = addDays(monday, 7)) {
    if (!(monday <= known.today ? weekInForce : approvedWeek)(records.plan, monday)) {
      const situation = situationOf(records);
      const comesBack = situation.start !== null && situation.history.recentBreak !== null;
      const week = (comesBack ? planComeback : planWeek)(situation, monday);
      records = { ...records, plan: planAfter(records.plan, { weeks: [week] }) };
    }
    weeks.push(weekInForce(records.plan, monday));
    records = afterDoing(records, weeks.at(-1));
  }
  return weeks;
}

/** A later day, and a shorter distance, that the long session could be ready for. */
function alternativesTo(situation, { sport, peakLongMin, neededLongMin }, isHeldByTime) {
  const { race, today } = situation;
  const moreWeeks = Math.ceil(
    Math.log(neededLongMin / Math.max(peakLongMin, 1)) / Math.log(RULES.safeWeeklyGrowth),
  );
  const { every } = THRESHOLDS.lighterWeek;
  const date = addDays(race.date, 7 * every * Math.ceil(moreWeeks / every));
  const isInReach = (distanceM) => {
    const shorter = raceOf({ date: race.date, distanceM }, situation, situation.workouts);
    return longSessionFor(shorter, sport, situation).enoughMin <= peakLongMin;
  };
  const scaled =
    race.sport === 'duathlon'
      ? []
      : [5000 * Math.floor((race.distanceM * peakLongMin) / neededLongMin / 5000)];
  const distances = race.sport === 'run' ? RACE_DISTANCES_M : scaled;
  return {
    date: isHeldByTime || daysBetween(today, date) > RULES.maxDaysAhead ? null : date,
    distanceM:
      distances
        .filter((metres) => metres > 0 && metres < race.distanceM && isInReach(metres))
        .at(-1) ?? null,
  };
}

/** The race-pace sessions and the longest one; for a race without those, the biggest hard ones. */
function keySessionsOf(days) {
  const ahead = days.flatMap(({ date, sessions }) =>
    sessions.map((session) => ({ ...session, date, weekStart: weekStartOf(date) })),
  );
  const longest = ahead
    .filter(isLong)
    .sort((a, b) => b.durationMin - a.durationMin)
    .slice(0, 1);
  const atRacePace = ahead.filter(({ kind }) => kind === 'longRacePace');
  const hardest = ahead.filter(isHard).sort((a, b) => b.load - a.load);
  const ofEachFamily = hardest.filter(
    (one, at) => hardest.findIndex(({ kind }) => kind === one.kind) === at,
  );
  return [...new Set([...longest, ...atRacePace, ...ofEachFamily])]
    .slice(0, KEY_SESSIONS)
    .sort((a, b) => daysBetween(b.date, a.date));
}

/** `{ daysOff, count, date }`: the weeks of growth that a break took, and when the athlete is back. */
function breakCostOf(weeks) {
  const comeback = weeks
    .slice(0, 2)
    .map(({ progress }) => progress.comeback)
    .find((one) => one?.daysOff);
  if (!comeback) return null;
  const back = weeks.find(({ progress }, at) =>
    progress.comeback ? shareOf(progress.comeback) === 1 : at > 0,
  );
  const until = back?.weekStart ?? weeks.at(-1).weekStart;
  return {
    daysOff: comeback.daysOff,
    count: Math.max(1, Math.round(daysBetween(comeback.lastOn, until) / 7)),
  };
}

const PHASES = { stepBack: 'recovery', recovery: 'recovery', taper: 'taper', race: 'race' };

function outlineOf({ weekStart, kind, days }, race) {
  const training = trainingOf(days);
  const [longest] = [...training].sort((a, b) => b.durationMin - a.durationMin);
  return {
    weekStart,
    kind,
    phase: PHASES[kind] ?? 'build',
    block: placeBefore(race, weekStart).block,
    minutes: minutesOf(days),
    distanceM: distanceOf(training),
    longestMin: longest?.durationMin ?? 0,
    longestM: longest?.distanceM ?? null,
  };
}

/** The weeks since the race was set, in the outline's shape, from what was done in them. */
export function weeksBehind({ race, today, sports }, workouts) {
  const first = [race.setOn, addDays(today, -RULES.firstLookBackDays)].sort().at(-1);
  return Array.from(
    { length: daysBetween(weekStartOf(first), weekStartOf(today)) / 7 },
    (_, index) => {
      const weekStart = addDays(weekStartOf(first), 7 * index);
      const until = addDays(weekStart, 7);
      const sessions = workouts
        .filter(
          (one) =>
            !one.excluded &&
            sports.includes(one.sport) &&
            one.date >= weekStart &&
            one.date < until,
        )
        .map((one) => ({ ...one, durationMin: Math.round(one.durationS / 60) }));
      const outline = outlineOf({ weekStart, kind: 'ordinary', days: [{ sessions }] }, race);
      return { ...outline, distanceM: sum(sessions, ({ distanceM }) => distanceM ?? 0) };
    },
  );
}

/** Judges by the sport whose long session will be furthest from what the race needs. */
export function outlookOf(situation) {
  const { race, today, sports, history } = situation;
  const weeks = weeksToRace(situation, race);
  const ahead = weeks
    .flatMap(({ days }) => days)
    .filter(({ date }) => date >= today && date < race.date);
  const raceDates = racesOf(situation.plan).map(({ date }) => date);
  const longestTrained = (sport) =>
    Math.round(
      volumeOf(
        history.outings.filter((one) => one.sport === sport && !raceDates.includes(one.date)),
        THRESHOLDS.history.chronicWeeks,
      ).longestMin,
    );
  const [weakest, otherSport = null] = sports
    .map((sport) => ({
      sport,
      peakLongMin: Math.max(longestTrained(sport), longestOf(ahead, sport)),
      neededLongMin: longSessionFor(race, sport, situation).enoughMin,
    }))
    .sort((a, b) => a.peakLongMin * b.neededLongMin - b.peakLongMin * a.neededLongMin);
  const isReady = weakest.peakLongMin >= weakest.neededLongMin;
  const isTight = weakest.peakLongMin >= RULES.tightShare * weakest.neededLongMin;
  const limits = weeks.flatMap(({ figures }) => figures?.limits ?? []);
  const isHeldByTime =
    !isReady && limits.some(({ code }) => code === 'weeklyTime' || code === 'dayTime');
  return {
    ...weakest,
    otherSport,
    verdict: isReady ? 'ready' : isTight ? 'tight' : 'tooShort',
    isHeldByTime,
    alternatives: isReady
      ? { date: null, distanceM: null }
      : alternativesTo(situation, weakest, isHeldByTime),
    breakCost: breakCostOf(weeks),
    keySessions: keySessionsOf(ahead),
    weeks: weeks.map((week) => outlineOf(week, race)),
  };
}
