// Follows one athlete's season with its own notes, and names the rules that a proposal breaks.
import { dateOf, dayNumber, factsOf, hardMinutesIn, minutesIn, total } from './facts.js';
import {
  ANY_PROPOSAL,
  AROUND_ABSENCES,
  AMENDMENT,
  FORMULA_WEEK,
  NEEDING_EVERY_DAY,
  RESTART_IS_OFFERED,
  WHOLE_WEEK,
} from './rules.js';

const ENDURANCE_DAYS = { 2: 2, 3: 3, 4: 3, 5: 4, 6: 5, 7: 6 };
const MINUTES_A_DAY = { run: 60, walk: 45, cycle: 90, duathlon: 75 };
const STARTER = {
  run: [20, 20, 20],
  walk: [20, 20, 20],
  cycle: [30, 30, 30],
  duathlon: [20, 30, 20],
};

function absencesAskedFor({ kind, days, toDate }, today) {
  if (kind === 'ill') return [{ from: today, to: today + days - 1, easyUntil: today + days + 2 }];
  return kind === 'away'
    ? [{ from: today, to: dayNumber(toDate), easyUntil: dayNumber(toDate) }]
    : [];
}

function rulesFor({ isAmendment, figures, absences, proposal }) {
  if (isAmendment) return AMENDMENT;
  const whole = { ...WHOLE_WEEK, ...(figures.factor !== null && FORMULA_WEEK) };
  if (absences.length) NEEDING_EVERY_DAY.forEach((rule) => delete whole[rule]);
  if (['ill', 'away'].includes(proposal.kind)) delete whole[RESTART_IS_OFFERED];
  return { ...whole, ...AROUND_ABSENCES };
}

export function createJudge(account) {
  const { profile, race } = account;
  const sports = profile.sport === 'duathlon' ? ['run', 'cycle'] : [profile.sport];
  const calendar = new Intl.DateTimeFormat('en-CA', { timeZone: profile.timeZone });
  const dayOf = (instant) => dayNumber(calendar.format(instant));
  const plan = { beganOn: null, restartedOn: null, startingMin: 0 };
  const approved = new Map();
  const workouts = [];
  const absences = [];

  function factsAt(today) {
    for (const { startAt, durationS, ...rest } of account.workouts.slice(workouts.length)) {
      workouts.push({ ...rest, day: dayOf(startAt), minutes: durationS / 60 });
    }
    return factsOf(workouts, { ...plan, today, sports });
  }

  function startingMinWith({ kind, week }, facts) {
    if (kind !== 'first' && kind !== 'startAgain') return plan.startingMin;
    const usualMin = total(sports, (sport) => facts.bySport[sport]?.minutes ?? Infinity);
    return Math.max(
      plan.startingMin,
      week.figures.factor ? Math.round(usualMin) : minutesIn(week.repeats),
    );
  }

  function hardMinutesShown(monday) {
    const planned = [7, 14, 21, 28, 35].flatMap(
      (back) => account.weekOn(dateOf(monday - back)) ?? [],
    );
    const recent = workouts.filter(({ day }) => day >= monday - 35);
    const measured = total(recent, ({ zoneSeconds: seconds, load, minutes }) =>
      seconds ? (seconds[3] + seconds[4]) / 60 : load > 3.5 * minutes ? minutes : 0,
    );
    return Math.max(measured / 4, ...planned.map((week) => hardMinutesIn(week.days)));
  }

  function contextOf(proposal, instant, request) {
    const { days, figures, beginsOn } = proposal.week;
    const [today, monday] = [dayOf(instant), dayNumber(proposal.weekStart)];
    const facts = factsAt(today);
    const current = account.weekOn(calendar.format(instant));
    const byDays = ENDURANCE_DAYS[profile.daysPerWeek] * MINUTES_A_DAY[profile.sport];
    const limitMin =
      profile.weeklyLimitMin ?? Math.max(1.2 * startingMinWith(proposal, facts), byDays);
    const isAbsenceFromApproved = approved.has(monday) && ['ill', 'away'].includes(request.kind);
    const isFull = (week) =>
      week && !week.isRepeated && week.kind !== 'recovery' && minutesIn(week.days) >= 150;
    return {
      ...{ proposal, days, figures, facts, profile, sports, race, today, limitMin },
      absences: [...absences, ...absencesAskedFor(request, today)].filter(
        ({ easyUntil }) => easyUntil >= monday,
      ),
      isFirst: !current,
      isAmendment: Boolean(current) && (monday <= today || isAbsenceFromApproved),
      inForce: days.filter(({ date }) => date >= beginsOn),
      oldDays: account.weekOn(proposal.weekStart)?.days,
      repeatingDays: current?.repeats ?? current?.days,
      sundayBefore: monday > today ? current.days.slice(6) : [],
      isNearRace: Boolean(race) && Math.abs(dayNumber(race.date) - monday - 2.5) < 5,
      isRecoveryDue: [7, 14, 21].every((back) => isFull(approved.get(monday - back))),
      offersRestart: proposal.offers.some(({ kind }) => kind === 'startAgain'),
      starterMin: Math.min(
        limitMin,
        total(STARTER[profile.sport].slice(0, profile.daysPerWeek), Number),
      ),
      hardMinutesShown: hardMinutesShown(monday),
    };
  }

  return {
    faultsOf(proposal, instant, request = {}) {
      const context = contextOf(proposal, instant, request);
      const rules = { ...ANY_PROPOSAL, ...rulesFor(context) };
      return Object.keys(rules)
        .filter((rule) => !rules[rule](context))
        .map((rule) => `${rule} (${proposal.kind}, ${proposal.weekStart})`);
    },
    noteApproval(proposal, instant, request) {
      const [today, monday] = [dayOf(instant), dayNumber(proposal.weekStart)];
      plan.startingMin = startingMinWith(proposal, factsAt(today));
      if (proposal.kind === 'startAgain')
        plan.restartedOn = Math.max(today, monday, plan.restartedOn);
      plan.beganOn = plan.restartedOn ?? plan.beganOn ?? today;
      approved.set(monday, proposal.week);
      absences.push(...absencesAskedFor(request, today));
    },
  };
}
