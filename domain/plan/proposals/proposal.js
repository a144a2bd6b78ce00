// The shape of a proposal.
import { addDays, weekStartOf } from '../../calendar.js';
import { roundTo, sum } from '../../numbers.js';
import { isSameTraining, isSameWeek, loadOf, plannedIn } from '../days.js';
import { approvedWeek, mondayAfter, planAfter, weekInForce } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';

function recentWeeksOf({ workouts }, weekStart) {
  const { chronicWeeks } = THRESHOLDS.history;
  return Array.from({ length: chronicWeeks }, (_, index) => {
    const from = addDays(weekStart, 7 * (index - chronicWeeks));
    const until = addDays(from, 7);
    const own = workouts.filter(({ date }) => date >= from && date < until);
    return {
      weekStart: from,
      load: roundTo(
        sum(own, ({ load }) => load ?? 0),
        2,
      ),
    };
  });
}

/** A repeated week was not sized by the formula, so its own load is its target. */
function figuresOf({ acuteLoad, chronicLoad, ratio }, week, old) {
  const targetLoad = Math.max(loadOf(old?.days ?? []), loadOf(week.days));
  return (
    week.figures ?? {
      acuteLoad,
      chronicLoad,
      ratio,
      factor: null,
      targetLoad,
      ...plannedIn(week.days),
      limits: [],
    }
  );
}

/**
 * A proposal is its request's `kind`, and:
 *   effects          all that Approve stores: `weeks`, and `absences` and `settings` unless null
 *   week, old        the week of `weekStart` as it would be in force, and the one to compare it with
 *   later            `{ days, oldDays }` if the approved week after it changes too, else null
 *   expiresOn        null while it waits for an answer
 *   reasons, advice, offers, recentWeeks
 */
export function proposalOf(situation, { kind, weekStart, effects, ...details }) {
  const { plan, today, history } = situation;
  const after = planAfter(plan, effects);
  const week = weekInForce(after, weekStart);
  const isNewWeek = !approvedWeek(plan, weekStart) && approvedWeek(after, weekStart);
  const old = weekInForce(plan, isNewWeek ? weekStartOf(today) : weekStart);
  const [later, laterOld] = [after, plan].map(
    (one) => approvedWeek(plan, mondayAfter(weekStart)) && weekInForce(one, mondayAfter(weekStart)),
  );
  return {
    kind,
    weekStart,
    effects: { absences: null, settings: null, ...effects },
    week: { weekStart, days: week.days, figures: figuresOf(history, week, old) },
    old: old && { id: old.id, days: old.days },
    later:
      later && !isSameWeek(later.days, laterOld.days)
        ? { days: later.days, oldDays: laterOld.days }
        : null,
    expiresOn: addDays(today, 1),
    advice: { code: 'approve' },
    offers: [],
    recentWeeks: recentWeeksOf(situation, weekStart),
    ...details,
  };
}

function changesShownBy({ week, old, later }) {
  const changed = (days, oldDays) =>
    days.filter((day, at) => !oldDays || !isSameTraining(day, oldDays[at]));
  const days = [...changed(week.days, old?.days), ...changed(later?.days ?? [], later?.oldDays)];
  return JSON.stringify(
    days.map(({ date, sessions }) => [date, sessions.map(({ steps }) => steps)]),
  );
}

/** Whether two proposals change the same days in the same way, whatever became of the other days. */
export const showsTheSame = (one, other) =>
  one.kind === other.kind && changesShownBy(one) === changesShownBy(other);
