// Requests that begin or end an absence. Each gives the `absences` that would stand, and `reasons`.
import { addDays, daysBetween, weekdayOf } from '../../calendar.js';
import { absenceOf, lastsTo, restsOn } from '../inForce/absences.js';
import { mondayAfter } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';

const { mildLevel, professionalAfterDays } = THRESHOLDS.pain;

/** A session that is done stays done, so rest begins after it. */
function firstOpenDay({ today, current }) {
  return current.days[weekdayOf(today)].isOpen ? today : addDays(today, 1);
}

export const absenceReason = ({ kind, date, toDate }) =>
  kind === 'pain'
    ? { code: toDate === null ? 'painRest' : 'painEasy' }
    : { code: kind, date, toDate, count: daysBetween(date, toDate) + 1 };

const ended = (absence, today) =>
  absenceOf({ ...absence, toDate: addDays(today > absence.date ? today : absence.date, -1) });

function ill(situation, { days }) {
  const { today, plan } = situation;
  const toDate = addDays(today, (days ?? THRESHOLDS.absence.illDays) - 1);
  // Still being ill prolongs the illness, so that its days off add up.
  const running = plan.absences.find(
    (one) => one.kind === 'ill' && one.toDate >= addDays(today, -1),
  );
  const absence = absenceOf({
    kind: 'ill',
    date: running?.date ?? firstOpenDay(situation),
    toDate,
  });
  return {
    absences: [...plan.absences.filter((one) => one !== running), absence],
    reasons: [absenceReason({ ...absence, date: today })],
  };
}

function away(situation, { date, toDate }) {
  const firstDay = firstOpenDay(situation);
  if (date >= mondayAfter(mondayAfter(situation.today))) return { refusal: 'tooFarAhead' };
  const absence = absenceOf({ kind: 'away', date: date > firstDay ? date : firstDay, toDate });
  const isKnown = (one) =>
    one.kind === 'away' && restsOn(one, absence.date) && restsOn(one, toDate);
  if (toDate < firstDay || situation.plan.absences.some(isKnown))
    return { refusal: 'nothingToChange' };
  return { absences: [...situation.plan.absences, absence], reasons: [absenceReason(absence)] };
}

function pain(situation, { place, level, changesGait, atRest, onBone }) {
  const { today, plan } = situation;
  const recent = plan.absences.filter(
    (one) => one.kind === 'pain' && lastsTo(one, addDays(today, -professionalAfterDays)),
  );
  const resting = recent.find(({ toDate }) => toDate === null);
  const since = recent.find((one) => one.place === place)?.since ?? today;
  const isMild = level <= mildLevel && !changesGait && !atRest && !onBone && place !== 'chest';

  const told = { kind: 'pain', place, since, checkedOn: today };
  // Mild pain somewhere else doesn't end the rest that a worse one needs.
  const replaced = isMild && resting?.place !== place ? null : resting;
  const open = absenceOf({
    ...told,
    date: replaced?.date ?? firstOpenDay(situation),
    toDate: null,
  });
  const absence = isMild ? ended(open, today) : open;
  const needsProfessional = atRest || onBone || daysBetween(since, today) >= professionalAfterDays;
  return {
    absences: [...plan.absences.filter((one) => one !== replaced), absence],
    reasons:
      place === 'chest'
        ? [{ code: 'chestPain' }]
        : [absenceReason(absence), ...(needsProfessional ? [{ code: 'seeProfessional' }] : [])],
  };
}

/** The absence that Back again would end: the one that holds today, or else the next to come. */
export function absenceAhead({ plan, today }) {
  const isOn = (one) =>
    one.kind === 'pain' && one.toDate !== null && one.toDate < one.date
      ? lastsTo(one, today)
      : (one.toDate ?? today) >= today;
  return plan.absences.filter(isOn).sort((a, b) => daysBetween(b.date, a.date))[0] ?? null;
}

function back(situation) {
  const { today, plan } = situation;
  const first = absenceAhead(situation);
  if (first === null) return { refusal: 'notAway' };
  const over = plan.absences.filter((one) => one === first || restsOn(one, today));
  const yesterday = addDays(today, -1);
  // Mild pain, and a trip that never began, need no easy days after them.
  const leftOf = (absence) =>
    absence.kind === 'ill' || restsOn(absence, yesterday)
      ? ended(absence, today)
      : { ...ended(absence, absence.date), easyUntil: yesterday };
  return {
    absences: plan.absences.map((one) => (over.includes(one) ? leftOf(one) : one)),
    reasons: [...new Set(over.map(({ kind }) => kind))].map((kind) => ({
      code: 'back',
      context: kind,
    })),
  };
}

export const ABSENCE_CHANGES = { ill, away, pain, back };
