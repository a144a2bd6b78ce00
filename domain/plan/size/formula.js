// A week sized from history: target load = chronic load × factor, within the limits.
import { roundTo, sum } from '../../numbers.js';
import { roundUp, shortestOf } from '../days.js';
import { trendOf } from '../history/loads.js';
import { THRESHOLDS } from '../thresholds.js';
import { levelOf } from './level.js';
import { ceiling, sizeOf } from './size.js';

const { lighterWeek, feedback, gentleStart, session } = THRESHOLDS;

/** The longest that a session may be after a longest one of `minutes`. */
export const grownFrom = (minutes) =>
  minutes + Math.max(session.growth * minutes, session.growthMin);

/** A fourth week steps back while the athlete still grows, and recovers once they are at their level. */
function lighterKindOf(situation, season, levels) {
  const { history, sports, profile } = situation;
  const chronicMin = sum(sports, (sport) => history.habits[sport].chronicMin);
  const levelMin = Math.min(sum(levels), profile.weeklyLimitMin ?? Infinity);
  const grownMin = (sport) =>
    Math.max(shortestOf(sport), THRESHOLDS.factor.steady * history.habits[sport].chronicMin);
  const weekMin = Math.min(sum(sports, grownMin), levelMin);
  if (!season.isLighterDue || weekMin < lighterWeek.fromWeekMin) return null;
  return chronicMin >= lighterWeek.atLevelShare * levelMin ? 'recovery' : 'stepBack';
}

/** Why the week has no hard day, and how that shortens its long session. */
function easingOf({ history }, season, lighterKind) {
  const { recentBreak, strain, ratio } = history;
  if (recentBreak) {
    return {
      easing: 'afterBreak',
      easyBecause: { code: 'afterBreak', daysOff: recentBreak.daysOff },
    };
  }
  if (trendOf(history) === 'spike') {
    return { easing: lighterKind ? 'lighter' : 'spike', easyBecause: { code: 'spike', ratio } };
  }
  if (lighterKind) return { easing: 'lighter', easyBecause: { code: lighterKind } };
  const isWorn = strain.level === 'ease' && season.progress.stage === null;
  return isWorn
    ? { easing: 'strain', easyBecause: { code: 'strain' } }
    : { easing: null, easyBecause: null };
}

function purposeOf({ progress, block, emphasis, raceWeek }) {
  if (raceWeek !== null) return [];
  return [{ code: progress.stage === null ? (block ?? emphasis) : 'ladder' }];
}

export function formulaSize(situation, season) {
  const { history, profile, start } = situation;
  const levels = situation.sports.map((sport) => levelOf(sport, situation, season));
  const lighterKind = lighterKindOf(situation, season, levels);
  const { easing, easyBecause } = easingOf(situation, season, lighterKind);
  const factor = Math.min(
    THRESHOLDS.factor[trendOf(history)],
    lighterKind === 'stepBack' ? THRESHOLDS.factor.rising : Infinity,
  );
  const isOnLadder = season.progress.stage !== null;
  const isHeldBack = season.isGentle && !isOnLadder;
  const gentleShare = start === null ? gentleStart.firstShare : 1;
  const timeShare = Math.min(1, (profile.weeklyLimitMin ?? Infinity) / sum(levels));

  const sports = situation.sports.map((sport, at) => {
    const volume = history.habits[sport];
    const { chronicMin, longestMin, unbrokenMin } = volume;
    const [allowedMin, levelMin] = [Math.floor(factor * chronicMin + 1e-6), levels[at]];
    const { recoveryShare } = lighterWeek;
    const ceilings = [
      lighterKind === 'recovery' &&
        ceiling(roundUp(recoveryShare * timeShare * levelMin, 5), {
          code: 'recovery',
          percent: 100 * recoveryShare,
        }),
      easing === 'strain' && ceiling(feedback.easedShare * chronicMin, { code: 'strain' }),
      isHeldBack && ceiling(gentleShare * chronicMin, { code: 'gentle' }),
      ceiling(levelMin, {
        code: isOnLadder && sport === 'run' ? 'ladder' : 'goalLevel',
        sport,
        levelMin,
      }),
      ceiling(allowedMin, { code: 'sportMinutes', sport, allowedMin, chronicMin }),
    ].filter(Boolean);
    return {
      sport,
      volume,
      ceilings,
      maxSessionMin: isHeldBack
        ? gentleShare * longestMin
        : grownFrom(isOnLadder ? longestMin : unbrokenMin),
    };
  });

  return sizeOf(situation, season, {
    kind: lighterKind ?? 'ordinary',
    reasons: easyBecause ? [easyBecause] : purposeOf(season),
    factor,
    targetLoad: roundTo(history.chronicLoad * factor, 2),
    sports,
    easing,
    easyBecause,
  });
}
