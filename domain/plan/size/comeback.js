// The way back after a break: rising shares of the minutes before it, with no factor.
import { addDays } from '../../calendar.js';
import { clamp, sum } from '../../numbers.js';
import { minutesOf } from '../days.js';
import { volumeOf } from '../history/habits.js';
import { outingsUpTo, wholeWeeksBetween } from '../history/loads.js';
import { repeatingDaysOf } from '../inForce/repeatedWeek.js';
import { racesOf } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';
import { starterSize } from './firstWeek.js';
import { ceiling, sizeOf, totalOf } from './size.js';

const RULES = THRESHOLDS.comeback;

const sharesAfter = (daysOff) =>
  RULES.shares.find(({ upToDays }) => daysOff <= upToDays)?.shares ?? null;

/** A race is no measure of a usual week. */
function volumesBefore({ sports, workouts, plan }, lastOn) {
  const raceDates = racesOf(plan).map(({ date }) => date);
  const own = workouts.filter(
    ({ sport, date }) => sports.includes(sport) && date <= lastOn && !raceDates.includes(date),
  );
  if (!own.length) return null;
  // The week of the first workout counts whole, as it does for someone who trains on set days.
  const weeks = clamp(
    wholeWeeksBetween(addDays(own[0].date, 1), lastOn) + 1,
    1,
    THRESHOLDS.history.chronicWeeks,
  );
  const outings = outingsUpTo(own, lastOn);
  return Object.fromEntries(
    sports.map((sport) => [
      sport,
      volumeOf(
        outings.filter((one) => one.sport === sport),
        weeks,
      ),
    ]),
  );
}

function wentWell({ current, sports, history }) {
  const doneMin = sum(current.workouts, (one) =>
    sports.includes(one.sport) ? one.durationS / 60 : 0,
  );
  return (
    history.strain.level === null &&
    doneMin >= RULES.doneShare * minutesOf(current.days.filter(({ isOpen }) => !isOpen)) &&
    doneMin >= RULES.leastShareOfWeek * minutesOf(repeatingDaysOf(current))
  );
}

/**
 * A comeback is `{ lastOn, daysOff, before, step }`: the break, each sport's volume before it, and
 * how many shares are behind the athlete. With no volume before, its weeks are the starter week.
 */
export function comebackFor(situation, { progress, weekStart }) {
  const { recentBreak } = situation.history;
  const known = progress.comeback;
  if (known !== null && (recentBreak === null || recentBreak.lastOn <= known.lastOn)) {
    const movesOn = weekStart > situation.today && wentWell(situation);
    const daysOff = Math.max(known.daysOff, recentBreak?.daysOff ?? 0);
    return { ...known, daysOff, step: known.step + (movesOn ? 1 : 0) };
  }
  if (recentBreak === null) return { lastOn: situation.today, daysOff: 0, before: null, step: 0 };
  const { lastOn, daysOff } = recentBreak;
  // A second break on the way back starts the shares again, towards the same level.
  const isOnTheWay = known !== null && known.before !== null && shareOf(known) < 1;
  return isOnTheWay
    ? { ...known, lastOn, daysOff: known.daysOff + daysOff, step: 0 }
    : { lastOn, daysOff, before: volumesBefore(situation, lastOn), step: 0 };
}

/** 0 when the break was so long that nothing from before it counts. */
export function shareOf({ daysOff, before, step }) {
  const shares = sharesAfter(daysOff);
  return before === null || shares === null ? 0 : (shares[step] ?? 1);
}

/** Never less than the starter week. */
export function comebackSize(situation, season, comeback) {
  const starter = starterSize(situation, season, 'comeback');
  const share = shareOf(comeback);
  const weekMin = share && sum(situation.sports, (sport) => comeback.before[sport].chronicMin);
  if (share * weekMin <= totalOf(starter.budgets)) return starter;

  const isWhole = share === 1;
  const reason = {
    code: isWhole ? 'comebackWhole' : 'comeback',
    daysOff: comeback.daysOff,
    percent: 100 * share,
    weekMin,
  };
  // The weeks on the way back were light enough, so the first whole one never steps back.
  const wasWhole = isWhole && shareOf({ ...comeback, step: comeback.step - 1 }) === 1;
  const stepsBack =
    wasWhole && season.isLighterDue && weekMin >= THRESHOLDS.lighterWeek.fromWeekMin;
  return sizeOf(situation, season, {
    kind: 'comeback',
    reasons: [reason],
    easyBecause: isWhole ? (stepsBack ? { code: 'stepBack' } : null) : reason,
    easing: isWhole ? (stepsBack ? 'lighter' : null) : 'comeback',
    sports: situation.sports.map((sport) => {
      const volume = comeback.before[sport];
      const ceilings = [ceiling(share * volume.chronicMin)];
      const gentleMin = Math.min(volume.longestMin, THRESHOLDS.sports[sport].gentleMin);
      return {
        sport,
        volume,
        ceilings,
        maxSessionMin: Math.max(share * volume.longestMin, gentleMin),
      };
    }),
  });
}
