// The rules of a week, restated apart from the planner. Each says whether a proposal keeps it.
import { dayNumber, enduranceIn, hardMinutesIn, isHard, minutesIn, total } from './facts.js';

const SHORTEST = { run: 15, walk: 15, cycle: 20 };
const SLACK = 0.02;

const isNear = (a, b) => Math.abs(a - b) <= SLACK;
const holding = (days, test) => days.filter(({ sessions }) => sessions.some(test));
const isStrength = ({ type }) => type === 'strength';
const isAllEasy = (days) =>
  enduranceIn(days).every(({ type }) => type === 'easy') && !hardMinutesIn(days);
const longestIn = (days, sport) =>
  Math.max(0, ...enduranceIn(days, sport).map((one) => one.durationMin));
const within = (days, from, to) =>
  days.filter(({ date }) => dayNumber(date) >= from && dayNumber(date) <= to);
const isNamed = ({ limits }, code) => limits.some((limit) => limit.code === code);

const everySport = ({ sports, facts }, test) =>
  sports.every((sport) => !facts.bySport[sport] || test(sport, facts.bySport[sport]));

export const ANY_PROPOSAL = {
  'seven days from a Monday, each with a reason': ({ days }) =>
    days.length === 7 &&
    days.every(({ date, reason }, at) => reason.code && (dayNumber(date) + 3) % 7 === at),
  'at most two sessions a day': ({ days }) => days.every(({ sessions }) => sessions.length <= 2),
  'steps add up to their session': ({ days }) =>
    days
      .flatMap(({ sessions }) => sessions)
      .every(
        ({ steps, durationMin, zone }) =>
          total(steps, (step) => step.durationS) === durationMin * 60 &&
          steps.some((step) => step.zone === zone) &&
          steps.every(({ durationS }) => Number.isInteger(durationS) && durationS > 0),
      ),
  'strength is zone 1 and has no load': ({ days }) =>
    !holding(days, (one) => isStrength(one) && (one.zone !== 1 || one.load !== 0)).length,
  'no session is too short, and no run over three hours': ({ days }) =>
    enduranceIn(days).every((one) => one.durationMin >= SHORTEST[one.sport]) &&
    longestIn(days, 'run') <= 180,
  'at most two hard days': ({ inForce }) => holding(inForce, isHard).length <= 2,
  'no hard day follows another': ({ inForce, sundayBefore, today }) => {
    const hard = holding([...sundayBefore, ...inForce], isHard).map(({ date }) => dayNumber(date));
    return hard.every((day) => day < today || !hard.includes(day - 1));
  },
  'planned load is within the target': ({ figures }) => figures.plannedLoad <= figures.targetLoad,
  'it expires on Monday, or at midnight in its own week': ({ proposal, days, today }) =>
    dayNumber(proposal.expiresOn) === Math.max(today + 1, dayNumber(days[0].date)),
};

export const AMENDMENT = {
  'days that are over stay as they were': ({ days, oldDays, today }) =>
    days.every(
      (day, at) =>
        dayNumber(day.date) >= today || JSON.stringify(day) === JSON.stringify(oldDays[at]),
    ),
  'a change adds no load': ({ proposal, days, oldDays }) =>
    !['move', 'lessTime', 'ill', 'away', 'poorNight'].includes(proposal.kind) ||
    total(enduranceIn(days), (one) => one.load) <=
      total(enduranceIn(oldDays), (one) => one.load) + SLACK,
};

export const AROUND_ABSENCES = {
  'no training while ill or away': ({ days, absences }) =>
    absences.every(({ from, to }) => !minutesIn(within(days, from, to))),
  'only easy training for three days after an illness': ({ days, absences }) =>
    absences.every(({ to, easyUntil }) => isAllEasy(within(days, to + 1, easyUntil))),
};

/** These are about a week's shape, which an absence breaks. */
export const NEEDING_EVERY_DAY = [
  'one strength day for every three',
  'with 3, 6 or 7 days, one strength day holds an easy session',
  'each chosen sport keeps a session, and no other has one',
  'a time limit that is named is reached',
  'the long session keeps to its share',
  'below the starter week, starting again is offered',
];

export const RESTART_IS_OFFERED = 'after a week off, starting again is offered';

export const WHOLE_WEEK = {
  'no more days than chosen': ({ days, profile }) =>
    holding(days, ({ kind }) => kind !== 'race').length <= profile.daysPerWeek,
  'only the chosen weekdays': ({ days, profile, isFirst }) =>
    isFirst ||
    !profile.weekdays ||
    holding(days, ({ kind }) => kind !== 'race').every((day) =>
      profile.weekdays.includes(days.indexOf(day)),
    ),
  'one strength day for every three': ({ days, profile, isNearRace }) =>
    isNearRace || holding(days, isStrength).length === Math.floor(profile.daysPerWeek / 3),
  'with 3, 6 or 7 days, one strength day holds an easy session': ({
    days,
    profile,
    isNearRace,
  }) => {
    const shared = enduranceIn(holding(days, isStrength));
    const expected = [3, 6, 7].includes(profile.daysPerWeek) ? 1 : 0;
    return (
      shared.every(({ type }) => type === 'easy') && (isNearRace || shared.length === expected)
    );
  },
  'each chosen sport keeps a session, and no other has one': ({ days, sports, isNearRace }) =>
    enduranceIn(days).every(({ sport }) => sports.includes(sport)) &&
    (isNearRace || sports.every((sport) => minutesIn(days, sport))),
  'the figures match the days': ({ days, figures }) =>
    isNear(
      figures.plannedLoad,
      total(enduranceIn(days), (one) => one.load),
    ),
  'within the weekly time limit': ({ days, limitMin }) => minutesIn(days) <= limitMin,
  'a first week trains today or tomorrow': ({ days, today, isFirst, isNearRace }) =>
    !isFirst ||
    isNearRace ||
    days.some((day) => [0, 1].includes(dayNumber(day.date) - today) && minutesIn([day])),
  'a first week uses the formula only with history': ({ isFirst, facts, figures }) =>
    !isFirst || facts.weeksTrained >= 2 || figures.factor === null,
  'a week that no formula sized is all easy': ({ days, figures }) =>
    figures.factor !== null || isAllEasy(days),
};

export const FORMULA_WEEK = {
  'acute and chronic load are the athlete’s': ({ figures, facts }) =>
    isNear(figures.acuteLoad, facts.acute) &&
    (facts.chronic === null || isNear(figures.chronicLoad, facts.chronic)),
  'the factor follows the ratio': ({ figures, facts }) => {
    const ratio = facts.acute / (facts.chronic ?? figures.chronicLoad) - 1e-6;
    return figures.factor === (ratio > 1.3 ? 0.9 : ratio > 1.2 ? 1.05 : 1.1);
  },
  'the target is chronic load times the factor': ({ figures }) =>
    isNear(figures.targetLoad, figures.chronicLoad * figures.factor),
  'the target is used to the minute, or a limit is named': ({ days, figures }) =>
    figures.limits.length > 0 ||
    figures.targetLoad - figures.plannedLoad <
      Math.max(...enduranceIn(days).map((one) => one.load / one.durationMin)) + SLACK,
  'a time limit that is named is reached': ({ days, figures }) =>
    isNamed(figures, 'sessionLength') ||
    figures.limits.every(
      ({ code, limitMin }) => code !== 'weeklyTime' || minutesIn(days) === limitMin,
    ),
  'load buys minutes only in its own sport': (week) =>
    everySport(
      week,
      (sport, { minutes }) =>
        minutesIn(week.days, sport) <=
        Math.max(SHORTEST[sport], week.figures.factor * minutes + SLACK),
    ),
  'no session far outgrows the recent longest': (week) =>
    everySport(
      week,
      (sport, { longest }) =>
        longestIn(week.days, sport) <=
        Math.max(SHORTEST[sport], 1.1 * longest, longest + 5) + SLACK,
    ),
  'the long session keeps to its share': (week) =>
    everySport(week, (sport, { longest }) => {
      const count = enduranceIn(week.days, sport).length;
      const [minutes, long] = [minutesIn(week.days, sport), longestIn(week.days, sport)];
      const share = { 0: 1, 1: 1, 2: 0.6, 3: 0.45, 4: 0.35 }[count] ?? 0.3;
      const mayTakeHalf = week.race || long <= longest + SLACK;
      return long <= Math.max(share, mayTakeHalf ? 0.5 : 0) * minutes + SLACK;
    }),
  'hard days need a big enough week': ({ days }) => {
    const [sessions, minutes] = [
      [0, 0],
      [3, 120],
      [4, 240],
    ][holding(days, isHard).length];
    return enduranceIn(days).length >= sessions && minutesIn(days) >= minutes;
  },
  'no hard work for walkers, after a spike or without a base': ({
    days,
    profile,
    figures,
    facts,
  }) =>
    !hardMinutesIn(days) ||
    (profile.sport !== 'walk' && figures.factor > 1 && facts.weeksTrained === 4),
  'four fifths of the week are easy': ({ days }) =>
    hardMinutesIn(days) <= 0.2 * minutesIn(days) + SLACK,
  'hard minutes start at 8 and grow by 2': ({ days, hardMinutesShown }) =>
    hardMinutesIn(days) <= Math.max(8, hardMinutesShown + 2) + SLACK,
  'recovery follows three full weeks': ({ figures, isRecoveryDue, race }) =>
    isNamed(figures, 'recovery')
      ? isRecoveryDue || Boolean(race)
      : !isRecoveryDue || isNamed(figures, 'taper'),
  'a recovery week is light and easy': (week) =>
    !isNamed(week.figures, 'recovery') ||
    (!hardMinutesIn(week.days) &&
      everySport(
        week,
        (sport, { minutes }) =>
          minutesIn(week.days, sport) <= Math.max(SHORTEST[sport], 0.9 * minutes + SLACK),
      )),
  'after a week off, all is easy': ({ days, facts }) => facts.daysOff < 7 || isAllEasy(days),
  [RESTART_IS_OFFERED]: ({ facts, offersRestart }) => facts.daysOff < 7 || offersRestart,
  'below the starter week, starting again is offered': ({
    days,
    figures,
    starterMin,
    offersRestart,
  }) =>
    minutesIn(days) >= starterMin ||
    offersRestart ||
    isNamed(figures, 'taper') ||
    isNamed(figures, 'recovery'),
  'keeping is advised only for a week within reach': (week) => {
    const { proposal, repeatingDays: kept, facts, figures, isRecoveryDue, sports } = week;
    if (proposal.advice.code !== 'keep')
      return (proposal.advice.code === 'startAgain') === week.offersRestart;
    return (
      minutesIn(week.days) < minutesIn(kept) &&
      facts.daysOff < 7 &&
      figures.factor > 1 &&
      !isRecoveryDue &&
      minutesIn(kept) <=
        2 * total(sports, (sport) => facts.bySport[sport]?.minutes ?? Infinity) + SLACK &&
      everySport(week, (sport, { longest }) => longestIn(kept, sport) <= 1.3 * longest + SLACK)
    );
  },
};
