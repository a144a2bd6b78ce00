// Why each day is what it is, as a code with the figures that decided it.
import { weekdayOf } from '../../calendar.js';
import {
  dayOf,
  hardMinutesOf,
  holds,
  isHard,
  isLong,
  isStrength,
  isTraining,
  minutesOf,
} from '../days.js';
import { usualHardWork } from '../history/hardWork.js';
import { familyKeyOf } from '../sessions/doses.js';
import { longestRunMinOf } from '../sessions/lighter.js';

const because = (code, figures) => ({ code, ...figures });

const USUAL = because('usual');

function doseReason(session, { situation, season }) {
  const family = familyKeyOf(session);
  const last = season.progress.doses[family];
  const why = (context, figures) => because('dose', { family, context, ...figures });
  if (session.kind === 'test') return USUAL;
  if (season.block === 'taper') return why('taper');
  if (!last)
    return why(usualHardWork(situation).minutes ? 'asUsual' : 'first', {
      workMin: hardMinutesOf(session),
    });
  const { date } = last;
  if (session.rung > last.rung) return why('up', { date });
  if (last.outcome === 'struggled')
    return why(session.rung < last.rung ? 'down' : 'again', { date });
  if (session.rung < last.rung) return why('fitted', { date });
  return why(situation.history.strain.level ? 'held' : 'same', { date });
}

function longReason({ sport, durationMin }, { situation, season, size }) {
  const { history } = situation;
  const longestMin = Math.round(history.habits[sport].longestMin);
  // Until there is a week of history, the longest may be one that was only planned.
  if (history.isProvisional || size.factor === null) return size.easyBecause ?? USUAL;
  if (durationMin > longestMin) {
    return because(season.race ? 'longForRace' : 'longGrows', {
      extraMin: durationMin - longestMin,
      longestMin,
    });
  }
  const isLighterWeek = size.easyBecause !== null || season.raceWeek !== null;
  return isLighterWeek && durationMin < longestMin ? because('longEased', { longestMin }) : USUAL;
}

function reasonFor(sessions, weekday, draft) {
  const { season, size, calendar } = draft;
  const [session] = sessions;
  if (!session) {
    const isBeginning = size.easyBecause?.code === 'starter' || season.progress.stage !== null;
    return calendar.chosen.includes(weekday)
      ? because(isBeginning ? 'restStarter' : 'restDropped')
      : USUAL;
  }
  if (sessions.length > 1 || isStrength(session)) return USUAL;
  if (isHard(session)) return doseReason(session, draft);
  if (isLong(session)) return longReason(session, draft);
  if (session.kind !== 'easy') return USUAL;
  if (season.races.some(({ date }) => date >= season.weekStart && date < calendar.dates[weekday]))
    return because('afterRace');
  return size.easyBecause ?? (season.raceWeek ? because('taper') : USUAL);
}

export const daysWithReasons = (weekdays, draft) =>
  weekdays.map(
    (sessions, weekday) =>
      draft.calendar.raceDays[weekday] ??
      dayOf(draft.calendar.dates[weekday], sessions, reasonFor(sessions, weekday, draft)),
  );

const happens = (test) => (session) =>
  test(session) && !['missed', 'before'].includes(session.status);

function restReason(days, at) {
  const [before, after] = [days[at - 1], days[at + 1]];
  const about = (code, day) =>
    because(code, {
      weekday: weekdayOf(day.date),
      sport: day.sessions.find(isLong)?.sport ?? null,
    });
  if (holds(after, isLong)) return about('restBeforeLong', after);
  if (holds(after, isHard)) return about('restBeforeHard', after);
  if (holds(before, happens(isLong))) return about('restAfterLong', before);
  if (holds(before, happens(isHard))) return about('restAfterHard', before);
  return holds(before, happens(Boolean)) ? about('restAfterTraining', before) : because('rest');
}

function easyReason({ zone }, days, at) {
  const last = [days[at - 1], days[at - 2]].find((day) => holds(day, happens(isTraining)));
  const long = last?.sessions.find(isLong);
  if (long)
    return because('easyAfterLong', { weekday: weekdayOf(last.date), sport: long.sport, zone });
  if (holds(last, isHard)) return because('easyAfterHard', { weekday: weekdayOf(last.date), zone });
  return because('easyBase', { weekMin: minutesOf(days), zone });
}

/**
 * The reason to show for a day. One that was planned as 'usual' is explained by the week as it now
 * stands, so that it never speaks of a session that was moved, dropped or missed.
 */
export function reasonNow({ reason, sessions }, at, days) {
  if (reason.code !== 'usual') return reason;
  const [session, second] = sessions;
  if (!session) return restReason(days, at);
  if (isStrength(session)) return because('strength', { focus: session.focus });
  if (session.kind === 'runWalk')
    return because('runWalk', { unbrokenMin: longestRunMinOf(session) });
  if (second && isStrength(second)) return because('easyWithStrength', { focus: second.focus });
  if (second)
    return because(sessions.length > 2 ? 'runRideRun' : 'rideThenRun', {
      runMin: sessions.at(-1).durationMin,
    });
  if (session.kind === 'easy') return easyReason(session, days, at);
  if (session.kind !== 'long' || days[0].reason.code === 'before')
    return because('purpose', { family: familyKeyOf(session) });
  const { sport, durationMin } = session;
  return because('longHolds', { sport, percent: (100 * durationMin) / minutesOf(days, sport) });
}
