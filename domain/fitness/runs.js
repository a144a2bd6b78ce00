// The runs that can be believed, each with what it would be worth on the flat.
import { daysBetween } from '../calendar.js';
import { clamp, sum } from '../numbers.js';
import { thresholdFrom, usualCurve } from './raceCurve.js';

// What a minute of running is taken to cover, for someone who told us only their minutes.
const USUAL_M_PER_MIN = 160;

/**
 * A run: `{ id, date, daysAgo, distanceM, durationS, avgHr, isRace, isMeasured, flat, stretches,
 * review }`. `flat` is the `{ distanceM, durationS }` of an unbroken flat run that is as hard, and
 * `stretches` are its fastest parts. A treadmill's or a game's distance is not `isMeasured`.
 */
function runOf(workout, isRace, today, { runs, hills, bestRuns }) {
  const { id, date, distanceM, durationS } = workout;
  const climb =
    clamp((workout.ascentM ?? 0) / distanceM, ...hills.gradeRange) - hills.gradeRange[0];
  const pausedS = clamp((workout.elapsedS ?? durationS) - durationS, 0, durationS);
  return {
    id,
    date,
    daysAgo: daysBetween(date, today),
    distanceM,
    durationS,
    avgHr: workout.avgHr ?? null,
    isRace,
    isMeasured: !workout.isIndoor && !workout.isVirtual,
    flat: {
      distanceM: distanceM * (1 + hills.flatMetresPerMetre * climb),
      durationS: durationS + (isRace ? 0 : runs.pauseShare * pausedS),
    },
    stretches: (workout.bestEfforts ?? []).filter((best) => best.distanceM >= bestRuns.leastM),
    review: workout.review ?? null,
  };
}

const wasRaced = ({ isRace, review }) =>
  Boolean(isRace || review?.findings.some(({ code }) => code === 'raced'));

const isTest = ({ review }) =>
  review !== null && review.efforts.some(({ kind }) => kind === 'test');

/** A run far above the third best was a ride or a glitch, unless it was plainly harder too. */
function withoutOutliers(runs, model) {
  const curve = usualCurve(model.volume.usualM, model);
  const rated = runs.map((run) => ({ run, speedMps: thresholdFrom(run.flat, curve) }));
  const [, , peer] = [...rated].sort((a, b) => b.speedMps - a.speedMps);
  if (!peer) return runs;
  const harderBy = ({ avgHr }) =>
    avgHr === null || peer.run.avgHr === null ? 1 : Math.max(1, avgHr / peer.run.avgHr);
  const most = peer.speedMps * (1 + model.runs.mostOverPeers);
  return rated
    .filter(({ run, speedMps }) => run.isRace || isTest(run) || speedMps <= most * harderBy(run))
    .map(({ run }) => run);
}

/** Oldest first. A duathlon's runs are not races, since they are paced around the ride. */
export function believableRuns(workouts, today, model) {
  const [slowest, fastest] = model.runs.speedRangeMps;
  const isOnFoot = ({ distanceM, durationS }) =>
    distanceM !== null && distanceM >= slowest * durationS && distanceM <= fastest * durationS;
  const isLeg = ({ date }) =>
    workouts.some((other) => other.date === date && other.sport === 'cycle' && wasRaced(other));
  const runs = workouts
    .filter((workout) => workout.sport === 'run' && isOnFoot(workout))
    .map((workout) => runOf(workout, wasRaced(workout) && !isLeg(workout), today, model));

  const [fromM, toM] = model.races.marathonRangeM;
  return withoutOutliers(runs, model).map((run) =>
    run.distanceM >= fromM && run.distanceM <= toM ? { ...run, isRace: true } : run,
  );
}

/** The result typed in the profile, as a run with no id. Null if there is none, or it is old. */
export function typedRace({ recentRace }, today, model) {
  if (!recentRace) return null;
  const race = runOf({ ...recentRace, id: null }, true, today, model);
  return race.daysAgo >= 0 && race.daysAgo <= model.races.days ? race : null;
}

/** Metres a week lately. Until there are enough runs to tell, what the athlete said counts too. */
export function weeklyDistance(runs, profile, { volume }) {
  const weeks = clamp((runs[0]?.daysAgo ?? 0) / 7, 2, volume.weeks);
  const lately = runs.filter(({ daysAgo }) => daysAgo <= 7 * weeks);
  const measuredM = sum(lately, (run) => run.distanceM) / weeks;
  if (runs.length >= volume.leastRuns) return measuredM;
  const minutes = profile.recentWeeklyMin ?? null;
  const toldM =
    profile.recentWeeklyM ?? (minutes === null ? volume.usualM : minutes * USUAL_M_PER_MIN);
  return Math.max(measuredM, toldM);
}

/** Gives the share of some day's fitness that the breaks since then have left. */
export function keptAfterBreaks(allRuns, { timeOff }) {
  // Races from before the first training run were entered on their own: the gaps were no breaks.
  const logBegan = allRuns.findIndex((run) => !run.isRace);
  const runs = logBegan < 0 ? [] : allRuns.slice(logBegan);
  const breaks = runs.flatMap(({ daysAgo }, index) => {
    const endedDaysAgo = runs[index + 1]?.daysAgo ?? 0;
    const idleDays = daysAgo - endedDaysAgo - timeOff.freeDays;
    if (idleDays <= 0) return [];
    const loss = Math.min(timeOff.mostLoss, idleDays * timeOff.lossPerDay);
    return { daysAgo, loss: loss * 0.5 ** (endedDaysAgo / timeOff.halfRegainedInDays) };
  });
  return (daysAgo) => 1 - sum(breaks, (each) => (each.daysAgo <= daysAgo ? each.loss : 0));
}
