// Follows one athlete's season with its own notes, and names the rules that a proposal, or the plan
// in force on a day, breaks.
import { IN_FORCE } from './dayRules.js';
import { dateOf, dayNumber, enduranceIn, factsOf, mondayOf } from './facts.js';
import {
  AMENDMENT,
  ANY_PROPOSAL,
  COMEBACK_WEEK,
  FORMULA_WEEK,
  UNBROKEN_FORMULA_WEEK,
  UNBROKEN_WEEK,
  WHOLE_WEEK,
} from './rules.js';

const ASKED_CHANGES = [
  'move',
  'skip',
  'lessTime',
  'swapSport',
  'easier',
  'harder',
  'poorNight',
  'ill',
  'pain',
  'away',
  'back',
];

/** Each is rest `from` one day `to` another, and is followed by `easyDays`. */
function absencesAfter(absences, request, today) {
  const { kind, days = 3, date, toDate, level, place } = request;
  const endedToday = (one) => ({
    ...one,
    to: today - 1,
    easyDays: one.from < today ? one.easyDays : 0,
  });
  const holdsToday = ({ from, to }) => from <= today && to >= today;
  if (kind === 'away')
    return [
      ...absences,
      { kind, from: Math.max(today, dayNumber(date)), to: dayNumber(toDate), easyDays: 0 },
    ];
  if (kind === 'back') {
    const [first] = absences
      .filter((one) => one.to >= today || (one.isMild && one.to + one.easyDays >= today))
      .sort((a, b) => a.from - b.from);
    return absences.flatMap((one) =>
      holdsToday(one) ? endedToday(one) : one === first ? [] : one,
    );
  }
  if (kind === 'ill') {
    const others = absences.map((one) =>
      one.kind === kind && holdsToday(one) ? endedToday(one) : one,
    );
    return [...others, { kind, from: today, to: today + days - 1, easyDays: 3 }];
  }
  if (kind !== 'pain') return absences;
  const isMild = level <= 3 && !request.changesGait && !request.atRest && !request.onBone;
  const isReplaced = (one) =>
    one.kind === kind && holdsToday(one) && (!isMild || one.place === place);
  const told = { kind, place, from: today, to: isMild ? today - 1 : Infinity, easyDays: 3 };
  const others = absences.map((one) => (isReplaced(one) ? endedToday(one) : one));
  return [
    ...others,
    { ...told, isMild: isMild && !absences.some((one) => isReplaced(one) && one.from < today) },
  ];
}

function rulesFor({ isAmendment, isBroken, figures, proposal, isFirst }) {
  if (isAmendment) return AMENDMENT;
  const isByFormula = figures.factor !== null;
  return {
    ...WHOLE_WEEK,
    ...(!isBroken && UNBROKEN_WEEK),
    ...(isByFormula && FORMULA_WEEK),
    ...(isByFormula && !isBroken && UNBROKEN_FORMULA_WEEK),
    ...(proposal.kind === 'startAgain' && !isFirst && COMEBACK_WEEK),
  };
}

const broken = (rules, context, when) =>
  Object.keys(rules)
    .filter((rule) => !rules[rule](context))
    .map((rule) => `${rule} (${when})`);

export function createJudge(account) {
  const { profile } = account;
  const sports = profile.sport === 'duathlon' ? ['run', 'cycle'] : [profile.sport];
  const calendar = new Intl.DateTimeFormat('en-CA', { timeZone: profile.timeZone });
  const dayOf = (instant) => dayNumber(calendar.format(instant));
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone: profile.timeZone, hour: 'numeric' });
  const isLate = (instant) => Number(clock.format(instant)) >= 21;
  const beginsTomorrow = ({ effects }, instant) =>
    isLate(instant) && effects?.weeks[0].beginsOn === dateOf(dayOf(instant) + 1);
  const workouts = [];
  const notes = { beganOn: null, absences: [], races: [], promised: new Map() };

  function contextOf(proposal, instant, request) {
    const { days, figures } = proposal.week;
    const [today, monday] = [dayOf(instant), dayNumber(proposal.weekStart)];
    for (const { startAt, durationS, ...rest } of account.workouts.slice(workouts.length)) {
      workouts.push({ ...rest, day: dayOf(startAt), minutes: durationS / 60 });
    }
    const current = account.weekOn(dateOf(today));
    const absences = absencesAfter(notes.absences, request, today);
    const isNearRace = notes.races.some(({ day }) => day >= monday - 3 && day <= monday + 7);
    return {
      ...{ proposal, request, days, figures, profile, sports, today, monday, workouts, isNearRace },
      facts: factsOf(workouts, { today, sports, beganOn: notes.beganOn }),
      beganOn: notes.beganOn,
      race: notes.races.find(({ day }) => day >= Math.max(monday, today)) ?? null,
      races: notes.races,
      isFirst: !current,
      isLate: isLate(instant),
      isAmendment: Boolean(current) && (monday <= today || ASKED_CHANGES.includes(request.kind)),
      isBroken:
        isNearRace ||
        today > monday ||
        (!current && beginsTomorrow(proposal, instant)) ||
        absences.some(({ from, to }) => from <= monday + 6 && to + 7 >= monday),
      oldDays: account.weekOn(proposal.weekStart)?.days,
      weekBefore: account.weekOn(dateOf(monday - 7)),
      repeatingDays: current?.repeats ?? current?.days,
      offers: proposal.offers.map(({ kind }) => kind),
    };
  }

  return {
    faultsOf(proposal, instant, request = {}) {
      const context = contextOf(proposal, instant, request);
      return broken(
        { ...ANY_PROPOSAL, ...rulesFor(context) },
        context,
        `${proposal.kind}, ${proposal.weekStart}`,
      );
    },
    faultsOn(date) {
      const today = dayNumber(date);
      const week = account.weekOn(date);
      const context = {
        ...notes,
        sports,
        today,
        week,
        day: week?.days[today - mondayOf(today)],
        yesterday: notes.lastDay,
      };
      const faults = broken(IN_FORCE, context, `in force, ${date}`);
      notes.lastDay = context.day;
      for (const day of week?.days ?? []) notes.promised.set(day.date, day);
      return faults;
    },
    noteApproval(proposal, instant, request) {
      const today = dayOf(instant);
      const first = notes.beganOn !== null && account.weekOn(dateOf(notes.beganOn));
      const hadNoRoom =
        first && mondayOf(today) === mondayOf(notes.beganOn) && enduranceIn(first.days).length < 2;
      const startsOn = proposal.effects?.weeks.at(-1)?.progress.start.on ?? null;
      const beginsAgain = hadNoRoom && startsOn !== null && startsOn >= dateOf(mondayOf(today) + 7);
      notes.beganOn ??= beginsTomorrow(proposal, instant) ? today + 1 : today;
      if (beginsAgain) notes.beganOn = mondayOf(today) + 7;
      notes.absences = absencesAfter(notes.absences, request, today);
      notes.promised.clear();
      for (const day of [...proposal.week.days, ...(proposal.later?.days ?? [])])
        notes.promised.set(day.date, day);
    },
    noteRace(race, date) {
      const today = dayNumber(date);
      const over = notes.races.filter(({ day }) => day < today);
      notes.races = race ? [...over, { ...race, day: dayNumber(race.date), setOn: today }] : over;
      for (const key of notes.promised.keys())
        if (dayNumber(key) >= mondayOf(today) + 7) notes.promised.delete(key);
    },
  };
}
