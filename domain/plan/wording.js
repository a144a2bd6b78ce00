// Puts stored weeks and proposals into words, in the athlete's language, units and present zones.
import { roundTo, sum } from '../numbers.js';
import { isRace, isSameTraining, plannedIn, summaryOf } from './days.js';

const SIGN_MEASURES = { hrv: 'milliseconds', restHr: 'heartRate', sleep: 'hoursAndMinutes' };

/** A figure's name says what it measures. */
function writeFigure(name, value, { t, format, zones }) {
  if (name.endsWith('Min')) return format.hoursAndMinutes(value);
  if (name.endsWith('Load')) return format.load(value);
  if (name === 'eachS') return value % 60 ? format.duration(value) : format.minutes(value / 60);
  if (name === 'factor' || name === 'ratio') return format.factor(value);
  if (name === 'weekday' || name === 'toWeekday') return format.weekday(value);
  if (name === 'date' || name === 'toDate') return format.dayMonth(value);
  if (name === 'percent') return format.percent(value);
  if (name === 'distanceM') return format.distance(value);
  if (name === 'zone') return format.heartRateBand(zones[value - 1]);
  if (name === 'focus') return t(`strength.focus.${value}`);
  if (name === 'sport') return t(`plan.sports.${value}`, { returnObjects: true });
  if (name !== 'sign') return value;
  const write = format[SIGN_MEASURES[value.kind]];
  return { value: write(value.value), normal: write(value.normal) };
}

/** `voice` is `{ t, format, zones }`. */
function say(key, figures, voice) {
  const written = Object.entries(figures).map(([name, value]) => [
    name,
    value === null ? '' : writeFigure(name, value, voice),
  ]);
  return voice.t(`plan.${key}`, { count: figures.count, replace: Object.fromEntries(written) });
}

const sayReasons = (reasons, voice) =>
  reasons.map((reason) => say(`weekReasons.${reason.code}`, reason, voice)).join(' ');

function wordSession(session, { t, zones }) {
  const { kind, sport, steps, done } = session;
  return {
    ...session,
    title: t(`plan.sessions.${kind}`, { context: sport }),
    completedWorkoutId: done?.id ?? null,
    steps: steps.map((step) => ({
      ...step,
      name: t(`plan.steps.${step.kind}`),
      lowBpm: zones[step.zone - 1].lowBpm,
      highBpm: zones[step.zone - 1].highBpm,
    })),
  };
}

function titleOf([first, second], t) {
  if (!first) return t('plan.sessions.rest');
  if (!second || isRace(first)) return first.title;
  const key = second.kind === 'strength' ? 'withStrength' : 'rideThenRun';
  return t(`plan.sessions.${key}`, { title: first.title });
}

function wordDay(day, usualTime, voice) {
  const { t } = voice;
  const sessions = day.sessions.map((session) => wordSession(session, voice));
  const zones = [...new Set(sessions.map(({ zone }) => t('zones.short', { zone })))];
  return {
    ...day,
    ...summaryOf(day),
    sessions,
    steps: sessions.flatMap(({ steps }) => steps),
    title: titleOf(sessions, t),
    zoneLine: zones.join(' + ') || t('plan.restZone'),
    time: sessions.length && !isRace(sessions[0]) ? usualTime : null,
    reason: say(`dayReasons.${day.reason.code}`, day.reason, voice),
    completedWorkoutId: sessions.find(({ done }) => done)?.done.id ?? null,
  };
}

const wordDays = ({ days, usualTime }, voice) => days.map((day) => wordDay(day, usualTime, voice));

const wordFigures = ({ figures }, voice) =>
  figures && {
    ...figures,

    limits: figures.limits.map((limit) => ({
      code: limit.code,
      text: say(`limits.${limit.code}`, limit, voice),
    })),
  };

/** Planned against done, over the days since the plan began. */
export function totalsOf({ days, workouts, beginsOn }) {
  const inForce = days.filter(({ isBefore }) => !isBefore);
  const done = workouts.filter(({ date, sport }) => date >= beginsOn && sport !== 'strength');
  return {
    ...plannedIn(inForce),
    doneLoad: roundTo(sum(done.map(({ load }) => load ?? 0)), 2),
    doneMin: Math.round(sum(done, ({ durationS }) => durationS) / 60),
  };
}

function labelOf({ isOutOfDate, isRepeated, kind }) {
  if (isRepeated) return isOutOfDate ? 'outOfDate' : 'repeated';
  return kind === 'ordinary' ? null : kind;
}

/** Takes a week that was matched with its workouts. */
export function wordWeek(week, voice) {
  const { id, weekStart, kind, isRepeated, isOutOfDate } = week;
  const label = labelOf(week);
  return {
    ...{ id, weekStart, kind, isRepeated, isOutOfDate },
    ...totalsOf(week),
    label: label && voice.t(`plan.labels.${label}`),
    reason: sayReasons(isOutOfDate ? [{ code: 'outOfDate' }] : week.reasons, voice),
    figures: wordFigures(week, voice),
    days: wordDays(week, voice),
  };
}

export const wordOffer = (offer, voice) => ({
  ...offer,
  title: say(`offers.${offer.kind}.title`, offer, voice),
  text: say(`offers.${offer.kind}.text`, offer, voice),
});

export function wordProposal({ kind, week, old, reasons, advice, offers, recentWeeks }, voice) {
  const oldDays = old ? wordDays(old, voice) : [];
  const days = wordDays(week, voice).map((day, at) => ({
    ...day,
    isChanged: !old || !isSameTraining(day, oldDays[at]) || day.time !== oldDays[at].time,
  }));
  return {
    ...{ kind, days, oldDays, recentWeeks },
    title: say(`proposals.${kind}`, { date: week.weekStart }, voice),
    reason: sayReasons(reasons, voice),
    advice: { code: advice.code, text: say(`advice.${advice.code}`, advice, voice) },
    offers: offers.map((offer) => wordOffer(offer, voice)),
    changes: days.filter(({ isChanged }) => isChanged).map(({ date }) => date),
    figures: wordFigures(week, voice),
  };
}

export function wordOutlook(outlook, voice) {
  const { verdict, limitMin } = outlook;
  const keys = verdict !== 'ready' && limitMin ? [verdict, 'limited'] : [verdict];
  return { ...outlook, text: keys.map((key) => say(`outlook.${key}`, outlook, voice)).join(' ') };
}
