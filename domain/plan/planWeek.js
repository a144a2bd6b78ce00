// The pipeline that plans a whole week: history → season → size → sessions → layout → reasons.
import { weekStartOf } from '../calendar.js';
import { holds, isTraining, minutesOf, trainingOf } from './days.js';
import { repeatingDaysOf } from './inForce/repeatedWeek.js';
import { calendarFor } from './layout/calendar.js';
import { fromFirstDay } from './layout/firstDays.js';
import { fitWeek } from './layout/fit.js';
import { daysWithReasons } from './reasons/days.js';
import { limitsOf } from './reasons/limits.js';
import { firstStageOf } from './season/newRunner.js';
import { seasonAt } from './season/season.js';
import { hardDaysWanted } from './sessions/doses.js';
import { pacesFor } from './sessions/paces.js';
import { sessionOf } from './sessions/session.js';
import { strengthFor } from './sessions/strength.js';
import { comebackFor, comebackSize, shareOf } from './size/comeback.js';
import { declaredSize, starterSize } from './size/firstWeek.js';
import { formulaSize } from './size/formula.js';
import { THRESHOLDS } from './thresholds.js';
import { weekOf } from './week.js';

const LIGHT_KINDS = ['stepBack', 'recovery', 'taper', 'race'];

export const isLightOnPurpose = ({ kind }) => LIGHT_KINDS.includes(kind);

const withProgress = (season, changes) => ({
  ...season,
  progress: { ...season.progress, ...changes },
});

function weekOfSize(situation, season, size) {
  const paces = pacesFor(situation, season);
  const strength = strengthFor(situation.profile, season.progress.strengthWeeks);
  const draft = {
    situation,
    season,
    size,
    paces,
    strength,
    calendar: calendarFor(situation, season),
  };
  const hardDays = size.easyBecause === null ? hardDaysWanted(situation, season) : 0;
  const weekdays = fitWeek(draft, hardDays);
  if (weekdays === null) return null;

  const days = daysWithReasons(weekdays, draft);
  const testDay = days.find((day) => holds(day, ({ kind }) => kind === 'test'));
  const hasRoom =
    size.kind === 'ordinary' && size.easyBecause === null && season.progress.stage === null;
  return weekOf(situation, season, size, {
    days,
    limits: limitsOf(days, draft),
    paces,
    room: hasRoom ? { hardDays, forgoneLoad: 0, budgets: size.budgets } : null,
    progress: { ...season.progress, testedOn: testDay?.date ?? season.progress.testedOn },
  });
}

/** A light week doesn't repeat: the last ordinary one does, or one planned as if it were ordinary. */
function planned(situation, season, sizeFor, { isAfresh }) {
  const week = weekOfSize(situation, season, sizeFor(situation, season));
  if (week === null || !isLightOnPurpose(week)) return week;
  if (situation.start !== null && !isAfresh) {
    const atTodaysLoad = (day) => ({
      ...day,
      sessions: day.sessions.map((one) => (isTraining(one) ? sessionOf(one, week.paces) : one)),
    });
    return { ...week, repeats: repeatingDaysOf(situation.current).map(atTodaysLoad) };
  }
  const plain = {
    ...season,
    race: null,
    races: [],
    raceWeek: null,
    weeksLeft: null,
    block: null,
    goal: 'keepFit',
    isLighterDue: false,
  };
  const ordinary =
    weekOfSize(situation, plain, sizeFor(situation, plain)) ??
    weekOfSize(situation, plain, starterSize(situation, plain));
  return { ...week, repeats: ordinary.days };
}

/** Null when the target can't pay for one session in each sport. */
export const planByFormula = (situation, weekStart, options = {}) =>
  planned(
    situation,
    withProgress(seasonAt(situation, weekStart), { comeback: null }),
    formulaSize,
    options,
  );

export function planComeback(situation, weekStart) {
  const season = seasonAt(situation, weekStart);
  const comeback = comebackFor(situation, season);
  const stage =
    season.progress.stage ??
    (shareOf(comeback) ? null : firstStageOf({ ...situation, profile: {} }, true));
  const ladder = stage === null ? {} : { stage, ladderEndedOn: null };
  const sizeFor = (_, sized) => comebackSize(situation, sized, comeback);
  return planned(situation, withProgress(season, { comeback, ...ladder }), sizeFor, {
    isAfresh: true,
  });
}

function planFirst(situation, weekStart, beginsOn) {
  const { history, current, start } = situation;
  const season = withProgress(seasonAt(situation, weekStart), { comeback: null });
  const afresh = { isAfresh: true };
  const hasHistory =
    start === null ? history.isEstablished : start.basis === 'history' || history.isNewlyFound;
  const byFormula = hasHistory ? planned(situation, season, formulaSize, afresh) : null;
  if (byFormula !== null) return fromFirstDay(situation, byFormula, beginsOn, 'history');
  // What onboarding was told was about the sport chosen then.
  const wasTold = current === null || start?.basis === 'declared';
  if (wasTold && declaredSize(situation, season) !== null) {
    return fromFirstDay(
      situation,
      planned(situation, season, declaredSize, afresh),
      beginsOn,
      'declared',
    );
  }
  const starting = withProgress(season, {
    stage: start === null ? firstStageOf(situation, true) : season.progress.stage,
  });
  return fromFirstDay(
    situation,
    planned(situation, starting, starterSize, afresh),
    beginsOn,
    'starter',
  );
}

/** A first week with room for under two sessions is followed by a whole one of the same size. */
function wasTooShort({ start, current, history }) {
  return (
    start.basis !== 'history' &&
    !history.isNewlyFound &&
    current.beginsOn === start.on &&
    start.on > current.weekStart &&
    trainingOf(current.days.filter(({ isBefore }) => !isBefore)).length <
      THRESHOLDS.starter.leastSessions
  );
}

/** A comeback holds its whole share until the formula gives as much. */
function isComebackOver(comebackWeek, byFormula) {
  const share = shareOf(comebackWeek.progress.comeback);
  const isAtItsTop = share === 0 || share === 1;
  return (
    isAtItsTop &&
    byFormula !== null &&
    byFormula.easedSince === null &&
    !isLightOnPurpose(comebackWeek) &&
    minutesOf(byFormula.days) >= minutesOf(comebackWeek.days)
  );
}

/** `options.isAfresh` is for a week whose calendar or goal has changed, so that no old week repeats. */
export function planWeek(situation, weekStart, options = {}) {
  const { start, current, today, history } = situation;
  const firstDay = weekStart > today ? weekStart : today;
  if (start === null) return planFirst(situation, weekStart, firstDay);
  if (weekStartOf(start.on) === weekStart) return planFirst(situation, weekStart, start.on);
  if (wasTooShort(situation)) return planFirst(situation, weekStart, firstDay);

  const byFormula = planByFormula(situation, weekStart, options);
  if (byFormula === null || current.progress.comeback !== null) {
    const comebackWeek = planComeback(situation, weekStart);
    if (!isComebackOver(comebackWeek, byFormula)) return comebackWeek;
  }
  const found = { ...start, basis: 'history', usualWeekdays: history.usualWeekdays };
  return history.isNewlyFound ? withProgress(byFormula, { start: found }) : byFormula;
}
