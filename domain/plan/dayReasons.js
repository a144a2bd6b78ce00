// Why each day is what it is, as a code with the figures that decided it.
import { weekdayOf } from '../calendar.js';
import { hardMinutesOf, holds, isHard, isLong, isRace, isStrength, minutesOf } from './days.js';

const because = (code, figures) => ({ code, ...figures });

/** Why a day with no session rests, going by its neighbours. */
export function restReason(days, at) {
  const [before, after] = [days.at(at - 1), days[at + 1]];
  if (holds(after, isRace)) return because('restBeforeRace');
  if (days.slice(0, at).some((day) => holds(day, isRace))) return because('restAfterRace');
  if (holds(after, isHard)) return because('restBeforeHard');
  if (holds(after, isLong)) return because('restBeforeLong', { sport: after.sessions[0].sport });
  if (at > 0 && holds(before, isHard)) return because('restAfterHard');
  if (at > 0 && holds(before, isLong)) {
    return because('restAfterLong', { longMin: minutesOf([before]) });
  }
  return because(at > 0 && before.sessions.length ? 'restAfterTraining' : 'rest');
}

/** Rest days that were explained by their neighbours in `before` are explained by their new ones. */
export const withRestExplained = (days, before) =>
  days.map((day, at) =>
    day === before[at] && day.reason.code === restReason(before, at).code
      ? { ...day, reason: restReason(days, at) }
      : day,
  );

function hardReason(session, days) {
  const efforts = session.steps.filter(({ zone }) => zone > 2);
  return because(session.kind, {
    repeats: efforts.length,
    eachS: efforts[0].durationS,
    zone: session.zone,
    hardMin: hardMinutesOf(session),
    weekMin: minutesOf(days),
  });
}

function longReason({ sport, durationMin }, days, { situation, mood }) {
  const longestMin = Math.round(situation.history.sports[sport].longestMin);
  if (durationMin > longestMin) {
    const code = situation.race?.date > days[0].date ? 'longForRace' : 'longGrows';
    return because(code, { extraMin: durationMin - longestMin, longestMin });
  }
  if (mood && durationMin < longestMin) return because('longEased', { longestMin });
  return because('longHolds', { sport, percent: (100 * durationMin) / minutesOf(days, sport) });
}

function easyReason(session, days, at, { mood }) {
  const { kind, zone, steps, durationMin } = session;
  if (kind === 'runWalk') {
    const runs = steps.filter((step) => step.kind === 'run');
    return because(kind, { count: runs.length, eachS: runs[0].durationS });
  }
  if (kind !== 'easy') return because(kind, { sport: session.sport, zone });
  if (mood) return { ...mood, zone };
  const last = [days[at - 1], days[at - 2]].find((day) => day?.sessions.length);
  if (holds(last, isLong) || holds(last, isHard)) {
    const code = holds(last, isLong) ? 'easyAfterLong' : 'easyAfterHard';
    return because(code, { weekday: weekdayOf(last.date), sport: last.sessions[0].sport, zone });
  }
  return because('easyBase', { durationMin, weekMin: minutesOf(days), zone });
}

function reasonFor(day, at, days, brief) {
  const [session, second] = day.sessions;
  if (!session) return brief.schedule.weekdays.includes(at) ? brief.spareDay : restReason(days, at);
  if (isRace(session)) return because('race', { distanceM: brief.situation.race.distanceM });
  if (isStrength(session)) return because('strength', { focus: session.focus });
  if (second && isStrength(second)) return because('easyWithStrength', { focus: second.focus });
  if (second) return because('rideThenRun', { runMin: second.durationMin });
  if (isHard(session)) return hardReason(session, days);
  return isLong(session) ? longReason(session, days, brief) : easyReason(session, days, at, brief);
}

/** `brief.mood` is why the whole week is easy, if it is; `brief.spareDay` why a chosen day rests. */
export const withReasons = (days, brief) =>
  days.map((day, at) => ({ ...day, reason: reasonFor(day, at, days, brief) }));
