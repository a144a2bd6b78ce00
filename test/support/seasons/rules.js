// The rules of a week, restated apart from the planner. Each says whether a proposal keeps it.
import {
  dayNumber,
  enduranceIn,
  hardMinutesIn,
  holding,
  isAllEasy,
  isHard,
  loadIn,
  longestIn,
  minutesIn,
  mondayOf,
  total,
} from './facts.js';

const SHORTEST = { run: 15, walk: 15, cycle: 20 };
const SLACK = 0.02;

const isNear = (a, b) => Math.abs(a - b) <= SLACK;
const isStrength = ({ type }) => type === 'strength';
const isNotRace = ({ kind }) => kind !== 'race';
const isNamed = ({ limits }, ...codes) => limits.some(({ code }) => codes.includes(code));
const outlineOf = ({ sessions }) =>
  sessions.map((one) => [one.sport, one.kind, one.durationMin]).join();
const starterMinOf = ({ daysPerWeek }) => 30 * Math.min(3, daysPerWeek);

const everySport = ({ sports, facts }, test) =>
  sports.every((sport) => !facts.bySport[sport] || test(sport, facts.bySport[sport]));

function carriesItsHardDays({ days, today }) {
  const hard = holding(days, isHard);
  if (!hard.some(({ date }) => dayNumber(date) > today)) return true;
  const [sessions, minutes] = hard.length > 1 ? [4, 240] : [3, 120];
  return (
    enduranceIn(days).length >= sessions &&
    minutesIn(days) >= minutes &&
    hardMinutesIn(days) <= minutesIn(days) / 4
  );
}

/** Never a plan's first week. A race on Monday or Tuesday closes the week before. */
function isLighterDue({ race, monday, beganOn, today }) {
  const daysIn = monday - mondayOf(beganOn ?? today);
  return daysIn > 0 && (race ? mondayOf(race.day - 2) - monday : daysIn + 7) % 28 === 0;
}

export const ANY_PROPOSAL = {
  'a first week made late plans nothing for that night': ({
    isFirst,
    isLate,
    days,
    today,
    monday,
  }) => !isFirst || !isLate || days[today - monday].sessions.length === 0,
  'seven days from a Monday, each with a reason': ({ days }) =>
    days.length === 7 &&
    days.every(({ date, reason }, at) => reason.code && (dayNumber(date) + 3) % 7 === at),
  'at most two sessions a day, or a duathlon’s three': ({ days }) =>
    days.every(
      ({ sessions }) =>
        sessions.length <= 2 || sessions.map(({ sport }) => sport).join() === 'run,cycle,run',
    ),
  'steps add up to their session': ({ days }) =>
    days
      .flatMap(({ sessions }) => sessions)
      .every(
        ({ steps, durationMin, zone }) =>
          Number.isInteger(durationMin) &&
          total(steps, (step) => step.durationS) === durationMin * 60 &&
          steps.some((step) => step.zone === zone) &&
          steps.every(({ durationS }) => Number.isInteger(durationS) && durationS > 0),
      ),
  'rides never go by speed, and hills go by effort': ({ days }) =>
    enduranceIn(days).every(({ sport, steps }) =>
      steps.every(
        ({ kind, target }) =>
          !target ||
          (kind !== 'hill' &&
            target.low < target.high &&
            (target.kind === 'power') === (sport === 'cycle')),
      ),
    ),
  'strength is zone 1 and has no load': ({ days }) =>
    !holding(days, (one) => isStrength(one) && (one.zone !== 1 || one.load !== 0)).length,
  'no session is too short, and no run over three hours': ({ days }) =>
    enduranceIn(days).every((one) => one.durationMin >= SHORTEST[one.sport]) &&
    longestIn(days, 'run') <= 180,
  'at most two hard days': ({ days }) => holding(days, isHard).length <= 2,
  'no hard day follows another': ({ days, weekBefore, today }) => {
    const hard = holding([...(weekBefore?.days ?? []), ...days], isHard).map(({ date }) =>
      dayNumber(date),
    );
    return hard.every((day) => day < today || !hard.includes(day - 1));
  },
  'hard days need a big enough week, three quarters of it easy': carriesItsHardDays,
  'planned load is within the target': ({ figures }) =>
    figures.plannedLoad >= -SLACK && figures.plannedLoad <= figures.targetLoad + SLACK,
  'it expires on Monday or at midnight, or waits for a setting’s answer': ({
    proposal,
    request,
    today,
    monday,
    isAmendment,
  }) => {
    if (['calendar', 'race'].includes(request.kind)) return proposal.expiresOn === null;
    return (
      dayNumber(proposal.expiresOn) === (isAmendment ? today + 1 : Math.max(today + 1, monday))
    );
  },
};

export const AMENDMENT = {
  'days that are over stay as they were': ({ days, oldDays, today }) =>
    days.every(
      (day, at) => dayNumber(day.date) >= today || outlineOf(day) === outlineOf(oldDays[at]),
    ),
  'a change adds no load': ({ request, days, oldDays }) =>
    !['move', 'skip', 'lessTime', 'swapSport', 'easier', 'away', 'poorNight'].includes(
      request.kind,
    ) ||
    days.some(({ reason }) => reason.code === 'painless') ||
    loadIn(days) <= loadIn(oldDays) + SLACK,
  'less time fits the time': ({ request, days, today }) =>
    request.kind !== 'lessTime' ||
    total(days[today - mondayOf(today)].sessions, (one) => one.durationMin) <= request.minutes,
};

export const WHOLE_WEEK = {
  'no more days than chosen': ({ days, profile }) =>
    holding(days, isNotRace).length <= profile.daysPerWeek,
  'no other sport than the chosen': ({ days, sports }) =>
    enduranceIn(days).every(({ sport }) => sports.includes(sport)),
  'strength shares a day only with an easy session': ({ days }) =>
    enduranceIn(holding(days, isStrength)).every(({ type }) => type === 'easy'),
  'the figures match the days': ({ days, figures }) => isNear(figures.plannedLoad, loadIn(days)),
  'within the athlete’s time, and no limit that they didn’t set': ({ days, profile, figures }) =>
    minutesIn(days) <= (profile.weeklyLimitMin ?? Infinity) &&
    (Boolean(profile.weeklyLimitMin) || !isNamed(figures, 'weeklyTime')) &&
    days.every(
      ({ sessions }, at) =>
        total(sessions.filter(isNotRace), (one) => one.durationMin) <=
        (profile.dayLimitsMin?.[at] ?? Infinity),
    ),
  'a first week has no session before its first day': ({ days, today }) =>
    days.every(({ date, sessions }) => dayNumber(date) >= today || !sessions.length),
  'a first week uses the formula only with history': ({ isFirst, facts, figures }) =>
    !isFirst || facts.weeksTrained >= 2 || figures.factor === null,
  'no hard day for walkers or new runners': ({ days, profile }) =>
    !holding(days, isHard).length ||
    (profile.sport !== 'walk' && !holding(days, ({ kind }) => kind === 'runWalk').length),
  'a hard run has at most 35 easy minutes': ({ days }) =>
    enduranceIn(days, 'run').every(
      (one) =>
        one.type === 'long' ||
        !isHard(one) ||
        one.durationMin - hardMinutesIn([{ sessions: [one] }]) <= 35,
    ),
};

/** These are about a week's shape, which an absence, a race or a late beginning breaks. */
export const UNBROKEN_WEEK = {
  'only the chosen weekdays': ({ days, profile }) =>
    !profile.weekdays ||
    holding(days, isNotRace).every((day) => profile.weekdays.includes(days.indexOf(day))),
  'one strength day for every three': ({ days, profile, request }) =>
    Boolean(profile.dayLimitsMin) ||
    holding(days, isStrength).length ===
      Math.floor((profile.daysPerWeek - (request.kind === 'dropDay')) / 3),
  'each chosen sport keeps a session': ({ days, sports }) =>
    sports.every((sport) => minutesIn(days, sport)),
  'four fifths of the week are easy': ({ days }) =>
    hardMinutesIn(days) <= 0.2 * minutesIn(days) + SLACK,
  'from 150 minutes, easy sessions are multiples of five': ({ days, race }) =>
    minutesIn(days) < 150 ||
    enduranceIn(days).every(
      (one) =>
        one.durationMin % 5 === 0 ||
        (isHard(one) && one.type !== 'long') ||
        one.kind === 'runWalk' ||
        (race && one.durationMin === longestIn(days, one.sport)),
    ),
};

export const FORMULA_WEEK = {
  'acute and chronic load are the athlete’s': ({ figures, facts }) =>
    isNear(figures.acuteLoad, facts.acute) &&
    (facts.chronic === null || isNear(figures.chronicLoad, facts.chronic)),
  'the factor follows the ratio': (week) => {
    const { figures, facts } = week;
    const ratio = facts.acute / (facts.chronic ?? figures.chronicLoad) - 1e-6;
    if (ratio > 1.2) return figures.factor === (ratio > 1.3 ? 0.9 : 1.05);
    return figures.factor === 1.1 || (figures.factor === 1.05 && isLighterDue(week));
  },
  'the target is chronic load times the factor': ({ figures }) =>
    isNear(figures.targetLoad, figures.chronicLoad * figures.factor),
  'the target is used to within five minutes, or a limit is named': ({ days, figures }) =>
    figures.limits.length > 0 ||
    figures.targetLoad - figures.plannedLoad <=
      5 * Math.min(...enduranceIn(days).map((one) => one.load / one.durationMin)) + SLACK,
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
  'a run over 150 minutes is followed by one a fifth shorter': ({ days, workouts, monday }) => {
    const last = Math.max(
      0,
      ...workouts
        .slice(-25)
        .filter(({ sport, day }) => sport === 'run' && day >= monday - 7 && day < monday)
        .map(({ minutes }) => minutes),
    );
    return last <= 150 || longestIn(days, 'run') <= 0.8 * last + SLACK;
  },
  'no hard day after a spike, in a lighter week or without a base': ({
    days,
    profile,
    figures,
    facts,
  }) =>
    !holding(days, isHard).length ||
    (figures.factor > 1 &&
      !isNamed(figures, 'recovery') &&
      (facts.weeksTrained === 4 || profile.recentWeeklyMin > 0)),
  'each fourth week of 150 minutes is lighter': (week) =>
    !isLighterDue(week) ||
    week.races.some(({ day }) => day >= week.monday - 16 && day <= week.monday + 22) ||
    minutesIn(week.days) < 150 ||
    ['stepBack', 'recovery'].includes(week.weekBefore?.kind) ||
    (isAllEasy(week.days) &&
      (week.figures.factor < 1.1 || week.proposal.effects.weeks[0].kind === 'recovery')),
  'after a week off, all is easy and a comeback is advised': ({ days, facts, proposal, isFirst }) =>
    facts.daysOff < 7 ||
    (isAllEasy(days) &&
      (isFirst || proposal.kind !== 'nextWeek' || proposal.advice.code === 'startAgain')),
  'keeping is advised only for a week within reach': (week) => {
    const { proposal, repeatingDays: kept, facts, figures, sports, offers } = week;
    if (proposal.advice.code !== 'keep')
      return (proposal.advice.code === 'startAgain') === offers.includes('startAgain');
    return (
      facts.daysOff < 7 &&
      figures.factor > 1 &&
      minutesIn(kept) <=
        2 * total(sports, (sport) => facts.bySport[sport]?.minutes ?? Infinity) + SLACK &&
      everySport(week, (sport, { longest }) => longestIn(kept, sport) <= 1.3 * longest + SLACK)
    );
  },
};

export const UNBROKEN_FORMULA_WEEK = {
  'the long session keeps to its share': (week) =>
    everySport(week, (sport, { longest }) => {
      const count = enduranceIn(week.days, sport).length;
      const [minutes, long] = [minutesIn(week.days, sport), longestIn(week.days, sport)];
      const share = { 0: 1, 1: 1, 2: 0.6, 3: 0.45, 4: 0.35 }[count] ?? 0.3;
      const topShare = week.race || long <= longest + SLACK ? (count >= 5 ? 0.45 : 0.55) : 0;
      return long <= Math.max(share, topShare) * minutes + SLACK;
    }),
  'below the starter week, a comeback is offered': ({ days, profile, offers, proposal }) =>
    proposal.kind !== 'nextWeek' ||
    minutesIn(days) >= starterMinOf(profile) ||
    offers.includes('startAgain') ||
    Boolean(profile.dayLimitsMin || profile.weeklyLimitMin || profile.hasRecentInjury) ||
    ['taper', 'recovery'].includes(proposal.effects.weeks[0].kind),
};

export const COMEBACK_WEEK = {
  'a comeback has no factor': ({ figures }) => figures.factor === null,
  'a comeback passes neither what was done before nor the starter week': ({
    days,
    workouts,
    profile,
    sports,
  }) => {
    const own = workouts.filter(({ sport }) => sports.includes(sport));
    const weekFrom = ({ day }) =>
      total(own, (one) => (one.day >= day && one.day < day + 7 ? one.minutes : 0));
    return (
      minutesIn(days) <=
        Math.max(starterMinOf(profile), ...own.map(weekFrom)) + 20 * (sports.length - 1) &&
      longestIn(days) <= Math.max(30, ...own.map(({ minutes }) => minutes))
    );
  },
  'a comeback begins easy': ({ days, facts }) => facts.daysOff < 7 || isAllEasy(days),
};
