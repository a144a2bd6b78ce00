// Turns a code and its figures into a sentence. `words` is `{ t, format, zones, goesByFeel, usualTime }`.
import { capitalise } from '../../format/index.js';
import { repetitionsOf } from '../sessions/steps.js';

const SIGN_MEASURES = { hrv: 'milliseconds', restHr: 'heartRate', sleep: 'hoursAndMinutes' };

/** '4 × 8', '8 × 90 s', '12 + 6' or '20 min'. */
function writeDose(repetitionsS, format) {
  const [eachS] = repetitionsS;
  if (repetitionsS.length < 2) return format.minutes((eachS ?? 0) / 60);
  const write = (seconds) => (seconds % 60 ? `${seconds} s` : seconds / 60);
  const isEven = repetitionsS.every((seconds) => seconds === eachS);
  return isEven ? `${repetitionsS.length} × ${write(eachS)}` : repetitionsS.map(write).join(' + ');
}

/** A name that says what the session is, such as 'Threshold 4 × 8'. */
export function sessionName(session, { t, format }) {
  const { sport, kind, repetitionsS = repetitionsOf(session.steps) } = session;
  const dose = writeDose(repetitionsS, format);
  return t(`plan.sessions.${kind}`, { context: sport, count: repetitionsS.length, dose });
}

export function purposeOf(family, { t }) {
  const [sport, kind] = family.split('/');
  return t(`plan.purposes.${kind}`, { context: sport });
}

/** A figure's name says what it measures. */
function writeFigure(name, value, words) {
  const { t, format, zones, goesByFeel } = words;
  if (name.endsWith('Min')) return format.hoursAndMinutes(value);
  if (name.endsWith('Load')) return format.load(value);
  if (name.endsWith('S')) return format.duration(value);
  if (name === 'ratio') return format.factor(value);
  if (name === 'weekday' || name === 'toWeekday') return format.weekday(value);
  if (name === 'date' || name === 'toDate') return format.dayMonth(value);
  if (name === 'percent') return format.percent(value);
  if (name === 'distanceM') return format[value % 1000 ? 'shortDistance' : 'roughDistance'](value);
  if (name === 'zone')
    return goesByFeel ? t('plan.chattingPace') : format.heartRateBand(zones[value - 1]);
  if (name === 'focus') return t(`strength.focus.${value}`);
  if (name === 'sport') return t(`plan.sports.${value}`, { returnObjects: true });
  if (name === 'family') return purposeOf(value, words);
  if (name === 'session') return sessionName(value, words);
  if (name !== 'sign') return value;
  const write = format[SIGN_MEASURES[value.kind]];
  return { value: write(value.value), normal: write(value.normal) };
}

/** The figures `count` and `context` also choose among a text's forms. */
export function say(key, figures, words) {
  const written = Object.entries(figures).map(([name, value]) => [
    name,
    value === null ? '' : writeFigure(name, value, words),
  ]);
  const { count, context } = figures;
  return capitalise(
    words.t(`plan.${key}`, { count, context, replace: Object.fromEntries(written) }),
  );
}

export const sayReasons = (reasons, words) =>
  reasons.map((reason) => say(`weekReasons.${reason.code}`, reason, words)).join(' ');
