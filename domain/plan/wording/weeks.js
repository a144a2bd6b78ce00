// Puts weeks and proposals into words, in the athlete's language, units and present zones.
import { roundTo, sum } from '../../numbers.js';
import {
  distanceOf,
  durationOf,
  holds,
  isRace,
  isSameTraining,
  isStrength,
  isTraining,
  plannedIn,
  sessionsOf,
  trainingOf,
} from '../days.js';
import { reasonNow } from '../reasons/days.js';
import { familyKeyOf } from '../sessions/doses.js';
import { THRESHOLDS } from '../thresholds.js';
import { purposeOf, say, sayReasons, sessionName } from './sentences.js';

function fuelOf(session, { t }) {
  const { fuelFromMin, moreFuelFromMin } = THRESHOLDS.session;
  if (session.durationMin <= fuelFromMin) return null;
  return t(session.durationMin > moreFuelFromMin ? 'plan.fuel.more' : 'plan.fuel.some');
}

/** The range of all of a hard session's work, or of the steps that give an easy one its zone. */
function mainTargetOf({ steps, zone }) {
  const isMain = (step) => (zone > 2 ? step.zone > 2 : step.zone === zone);
  const targets = steps.flatMap((step) => (isMain(step) && step.target) || []);
  if (!targets.length) return null;
  return { ...targets[0], high: Math.max(...targets.map(({ high }) => high)) };
}

function wordSession(session, words) {
  const { t, zones } = words;
  const { steps, done = null, distanceM = null } = session;
  return {
    ...session,
    distanceM,
    title: sessionName(session, words),
    purpose: isStrength(session)
      ? t(`strength.focus.${session.focus}`)
      : purposeOf(familyKeyOf(session), words),
    fuel: fuelOf(session, words),
    target: mainTargetOf(session),
    verdict: done?.review?.verdict ?? null,
    completedWorkoutId: done?.id ?? null,
    steps: steps.map((step) => ({
      target: null,
      ...step,
      name: t(`plan.steps.${step.kind}`),
      lowBpm: zones[step.zone - 1].lowBpm,
      highBpm: zones[step.zone - 1].highBpm,
    })),
  };
}

function titleOf([first, second, third], t) {
  if (!first) return t('plan.sessions.rest');
  if (isRace(first)) return t('plan.sessions.race');
  if (!second) return first.title;
  if (isStrength(second)) return t('plan.sessions.withStrength', { title: first.title });
  return t(third ? 'plan.sessions.runRideRun' : 'plan.sessions.rideThenRun', {
    title: first.title,
  });
}

/** The requests that apply to a day. */
function changesOf(day) {
  if (!day.isOpen || holds(day, isRace)) return [];
  if (day.reason.code === 'pain') return day.reason.hadTraining ? ['swapSport'] : [];
  if (day.reason.code === 'painless') return ['skip', 'lessTime'];
  if (holds(day, isTraining)) return ['move', 'skip', 'lessTime', 'swapSport', 'easier', 'harder'];
  return day.sessions.length ? ['move', 'skip'] : [];
}

function wordDay(day, reason, words) {
  const { t, usualTime } = words;
  const isDuathlon = holds(day, isRace) && day.sessions.length > 1;
  const sessions = day.sessions.map((session, leg) => ({
    ...wordSession(session, words),
    ...(isDuathlon && { title: t(`plan.sessions.legs.${leg}`) }),
  }));
  const [longest] = [...sessions].sort((a, b) => b.durationMin - a.durationMin);
  const lead = sessions.find(isStrength) ?? longest;
  const zones = [...new Set(sessions.map(({ zone }) => t('zones.short', { zone })))];
  return {
    ...day,
    sessions,
    type: lead?.type ?? 'rest',
    zone: lead?.zone ?? null,
    durationMin: durationOf(sessions),
    distanceM: distanceOf(sessions.filter((session) => !isStrength(session))),
    load: roundTo(
      sum(sessions, ({ load }) => load),
      2,
    ),
    steps: sessions.flatMap(({ steps }) => steps),
    title: titleOf(sessions, t),
    zoneLine: zones.join(' + ') || t('plan.restZone'),
    time: sessions.length && !isRace(lead) ? usualTime : null,
    reason: say(`dayReasons.${reason.code}`, { zone: longest?.zone ?? null, ...reason }, words),
    changes: changesOf(day),
    completedWorkoutId: sessions.find(({ done }) => done)?.done.id ?? null,
  };
}

const wordDays = (days, words) =>
  days.map((day, at) => wordDay(day, reasonNow(day, at, days), words));

const wordFigures = ({ figures }, words) =>
  figures && {
    ...figures,
    limits: figures.limits.map((limit) => ({
      code: limit.code,
      text: say(`limits.${limit.code}`, limit, words),
    })),
  };

/**
 * Training planned against done, since the plan began: strength and race day are on neither side.
 * Distance is for a week of one sport.
 */
export function totalsOf({ days, workouts, beginsOn }) {
  const inForce = days.filter(({ isBefore }) => !isBefore);
  const racedIds = sessionsOf(days, (one) => isRace(one) && one.done).map(({ done }) => done.id);
  const done = workouts.filter(
    ({ id, date, sport }) => date >= beginsOn && sport !== 'strength' && !racedIds.includes(id),
  );
  const training = trainingOf(inForce);
  const sports = [...new Set(training.map(({ sport }) => sport))];
  return {
    ...plannedIn(inForce),
    plannedDistanceM: sports.length === 1 ? distanceOf(training) : null,
    doneLoad: roundTo(
      sum(done, ({ load }) => load ?? 0),
      2,
    ),
    doneMin: Math.round(sum(done, ({ durationS }) => durationS) / 60),
    doneDistanceM: sum(done, ({ sport, distanceM }) =>
      sports.includes(sport) ? (distanceM ?? 0) : 0,
    ),
  };
}

function labelOf({ isOutOfDate, isRepeated, kind }) {
  if (kind !== 'ordinary') return kind;
  if (!isRepeated) return null;
  return isOutOfDate ? 'outOfDate' : 'repeated';
}

function reasonsOf({ isOutOfDate, days, reasons }) {
  if (isOutOfDate) return [{ code: 'outOfDate' }];
  return days.some(({ sessions }) => sessions.length) ? reasons : [{ code: 'allRest' }];
}

/** Takes a matched week. */
export function wordWeek(week, words) {
  const { id, weekStart, kind, isRepeated, isOutOfDate } = week;
  const label = labelOf(week);
  return {
    ...totalsOf(week),
    id,
    weekStart,
    kind,
    isRepeated,
    isOutOfDate,
    label: label && words.t(`plan.labels.${label}`),
    reason: sayReasons(reasonsOf(week), words),
    figures: wordFigures(week, words),
    days: wordDays(week.days, words),
  };
}

export const wordOffer = (offer, words) => ({
  ...offer,
  title: say(`offers.${offer.kind}.title`, offer, words),
  text: say(`offers.${offer.kind}.text`, offer, words),
});

const wordChanged = (days, oldDays, words) =>
  wordDays(days, words).map((day, at) => ({
    ...day,
    isChanged: !oldDays.length || !isSameTraining(day, oldDays[at]),
  }));

export function wordProposal(proposal, words) {
  const { kind, week, old, later, reasons, advice, offers, recentWeeks } = proposal;
  const { t } = words;
  const [oldDays, laterOldDays] = [old?.days ?? [], later?.oldDays ?? []];
  const days = wordChanged(week.days, oldDays, words);
  const hasChestPain = reasons.some(({ code }) => code === 'chestPain');
  return {
    kind,
    days,
    recentWeeks,
    oldDays: wordDays(oldDays, words),
    laterDays: wordChanged(later?.days ?? [], laterOldDays, words),
    laterOldDays: wordDays(laterOldDays, words),
    title: say(`proposals.${kind}`, { date: week.weekStart }, words),
    reason: sayReasons(reasons, words),
    warning: hasChestPain ? t('warningSigns.text', { sign: t('warningSigns.chest') }) : null,
    advice: { code: advice.code, text: say(`advice.${advice.code}`, advice, words) },
    offers: offers.map((offer) => wordOffer(offer, words)),
    changes: days.filter(({ isChanged }) => isChanged).map(({ date }) => date),
    figures: wordFigures(week, words),
  };
}
