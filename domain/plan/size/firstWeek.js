// A first week with no history to size it: what onboarding was told, or else the starter week.
import { clamp, sum } from '../../numbers.js';
import { roundDown, shortestOf } from '../days.js';
import { easySpeedOf } from '../sessions/paces.js';
import { THRESHOLDS } from '../thresholds.js';
import { ceiling, sizeOf } from './size.js';

const { starter, gentleStart, goals } = THRESHOLDS;

const shareOfCare = ({ isGentle }) => (isGentle ? gentleStart.firstShare : 1);

const sportOf = (sport, minutes, longestMin, usualLongMin) => ({
  sport,
  volume: { chronicMin: minutes, peakMin: minutes, longestMin, usualLongMin },
  ceilings: [ceiling(minutes)],
  maxSessionMin: longestMin,
});

export const starterSessionsOf = ({ daysPerWeek }) => Math.min(starter.sessions, daysPerWeek);

/** A new runner's are as long as they have already done them, so that their week need never shrink. */
export function starterSessionMinOf({ start, current, history, profile }) {
  if (start === null || current.progress.stage === null) return starter.sessionMin;
  const { longestMin, peakMin } = history.habits.run;
  const stageMin = THRESHOLDS.newRunner.sessionMinByStage[current.progress.stage];
  return clamp(
    roundDown(Math.min(longestMin, peakMin / starterSessionsOf(profile))),
    starter.sessionMin,
    stageMin,
  );
}

/** Up to three short easy sessions. A duathlete's sports take turns. */
export function starterSize(situation, season, kind = 'first') {
  const { sports, profile } = situation;
  const maxSessions = starterSessionsOf(profile);
  const eachMin = roundDown(starterSessionMinOf(situation) * shareOfCare(season));
  const reason = { code: 'starter' };
  return sizeOf(situation, season, {
    kind,
    reasons: [reason],
    easyBecause: reason,
    maxSessions,
    sports: sports.map((sport, order) =>
      sportOf(sport, eachMin * Math.ceil((maxSessions - order) / sports.length), eachMin, 0),
    ),
  });
}

function toldMinutesOf(situation) {
  const { profile, sports } = situation;
  const easyMps = easySpeedOf(sports[0], situation) ?? starter.typicalMps[sports[0]];
  return profile.recentWeeklyMin ?? Math.round((profile.recentWeeklyM ?? 0) / easyMps / 60);
}

/** Null when the answers don't make a week. */
export function declaredSize(situation, season) {
  const { sports, profile } = situation;
  const weekMin = toldMinutesOf(situation);
  if (weekMin < sum(sports, shortestOf) || season.progress.stage !== null) return null;
  const reason = { code: 'declared', weekMin };
  const [careMin, longestMin] = [weekMin, profile.recentLongestMin ?? 0].map(
    (minutes) => minutes * shareOfCare(season),
  );
  return sizeOf(situation, season, {
    kind: 'first',
    reasons: [reason],
    easyBecause: profile.hardSessionsPerWeek ? null : reason,
    sports: sports.map((sport) => {
      const minutes = careMin * (sports.length > 1 ? goals.duathlonShares[sport] : 1);
      // A duathlete's longest session is a ride, and says little about their running.
      const ownLongestMin =
        sport === sports.at(-1) ? longestMin : Math.min(longestMin, minutes / 2);
      return sportOf(sport, minutes, ownLongestMin || minutes, ownLongestMin);
    }),
  });
}
