// Makes one session harder, as far as the week's target and limits leave room.
import { weekdayOf } from '../../calendar.js';
import { sum } from '../../numbers.js';
import {
  dayOf,
  durationOf,
  holds,
  isHard,
  isKey,
  isTraining,
  loadOf,
  longestOf,
  minutesOf,
  roundUp,
} from '../days.js';
import { FAMILIES } from '../sessions/families.js';
import { buildSession, leastMinutesFor, workMinutesOf } from '../sessions/session.js';
import { THRESHOLDS } from '../thresholds.js';
import { dayLimitOf } from '../week.js';
import { keptSafe, withDay } from './safety.js';

const FIRST_HARD_KIND = { run: 'fartlek', cycle: 'tempo' };

/** The harder forms of a session, the best first: its next dose, some hard work, more minutes. */
function harderForms(session, hasHardDayToSpare) {
  const { sport, kind, rung = null, durationMin } = session;
  const inTime = (dose) => ({
    ...dose,
    minutes: Math.max(durationMin, roundUp(leastMinutesFor(dose), 5)),
  });
  const family = FAMILIES[sport][kind];
  if (!family || (family.ladder && rung === null)) return [];
  const nextDose = family.ladder?.[rung + 1] ? [inTime({ sport, kind, rung: rung + 1 })] : [];
  if (isKey(session)) return nextDose;

  const longer = THRESHOLDS.change.longerMin.map((more) => ({
    sport,
    kind,
    rung,
    minutes: durationMin + more,
  }));
  if (!hasHardDayToSpare || !(sport in FIRST_HARD_KIND)) return [...nextDose, ...longer];
  const dose = inTime({ sport, kind: FIRST_HARD_KIND[sport], rung: 0 });
  const isTooLong =
    sport === 'run' && dose.minutes > workMinutesOf(dose) + THRESHOLDS.session.maxEasyInHardRunMin;
  return [...nextDose, ...(isTooLong ? [] : [dose]), ...longer];
}

/** What is left of the target. Load that was missed or dropped is not given back, and extras use it up. */
function spareLoadOf({ week, matched }) {
  const beyondPlan = sum(matched.days, (day) => {
    const done = [...day.extras, ...day.sessions.flatMap((session) => session.done ?? [])];
    return Math.max(0, sum(done, ({ load }) => load) - (day.isOpen ? 0 : loadOf([day])));
  });
  return week.figures.targetLoad - loadOf(week.days) - week.room.forgoneLoad - beyondPlan;
}

export function harder(scene, { date }) {
  const { week, shown, surroundings, isFree } = scene;
  if (week.room === null) return { refusal: 'noRoom' };
  const spareLoad = spareLoadOf(scene);
  const hasHardDayToSpare =
    week.days.filter((day) => holds(day, isHard)).length < week.room.hardDays;
  const days = week.days
    .filter(
      (day, at) => (date === null || day.date === date) && isFree(day.date) && day === shown[at],
    )
    .filter((day) => holds(day, isTraining))
    .sort((a, b) => holds(b, isHard) - holds(a, isHard));

  for (const day of days) {
    const [session, ...others] = day.sessions;
    const budget = week.room.budgets.find(({ sport }) => sport === session.sport);
    for (const form of budget ? harderForms(session, hasHardDayToSpare && !others.length) : []) {
      const reason = { code: 'harder', weekday: weekdayOf(day.date) };
      const sessions = [buildSession(form, week.paces), ...others];
      const changed = withDay(week, dayOf(day.date, sessions, reason));
      const addedLoad = loadOf(changed.days) - loadOf(week.days);
      const fits =
        addedLoad > 0 &&
        addedLoad <= spareLoad &&
        minutesOf(changed.days, session.sport) <= budget.minutes &&
        form.minutes <= longestOf(week.days, session.sport) &&
        durationOf(sessions) <= dayLimitOf(week, reason.weekday) &&
        keptSafe(changed, surroundings) === changed;
      if (fits) return { week: changed, reasons: [reason] };
    }
  }
  return { refusal: 'noRoom' };
}
