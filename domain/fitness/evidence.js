// Each kind of evidence gives a reading of threshold speed, `{ kind, speedMps, runs }`, with the
// runs behind it, or null when there is too little. All take the same things:
//   runs       see runs.js
//   worth      (run, effort = run.flat) => today's threshold speed, had the effort been all out
//   kept       (daysAgo) => the share of that day's fitness which breaks have left
//   zoneBasis  the athlete's maximum and resting heart rates
//   model      see model.js
import { clamp, mean, median, sum } from '../numbers.js';

export const EVIDENCE_KINDS = ['race', 'effort', 'sessions', 'training', 'heartRate'];

const PACE_OF_STEP = { steady: 'steady', threshold: 'threshold', fast: 'interval' };

const fastestFirst = (readings) => readings.sort((a, b) => b.speedMps - a.speedMps);

const aged = (speedMps, { daysAgo }, per100Days) =>
  speedMps * Math.exp((per100Days * daysAgo) / 100);

// An effort's speed leaves out any stop at a crossing, and its distance doesn't.
const measuredEfforts = ({ review }, { sessions }) =>
  (review?.efforts ?? [])
    .filter(({ speedMps, durationS }) => speedMps !== null && durationS >= sessions.leastEffortS)
    .map(({ kind, speedMps, durationS }) => ({ kind, durationS, distanceM: speedMps * durationS }));

/** Every race, oldest first, with the `lowMps` and `highMps` that fitness may have drifted to. */
export const raceReadings = ({ runs, worth, model }) =>
  runs
    .filter((run) => run.isRace)
    .map((run) => ({
      kind: 'race',
      speedMps: worth(run),
      lowMps: aged(worth(run), run, -model.races.driftPer100Days),
      highMps: aged(worth(run), run, model.races.driftPer100Days),
      runs: [run],
    }));

/** What the athlete has shown twice, or once in a test. One run alone could be a glitch. */
export function effortReading({ runs, worth, model }) {
  const readingOf = (run, efforts) => {
    const best = Math.max(...efforts.map((effort) => worth(run, effort)));
    return { kind: 'effort', speedMps: aged(best, run, -model.agePer100Days), runs: [run] };
  };
  const tests = runs.flatMap((run) => {
    const efforts = measuredEfforts(run, model).filter(({ kind }) => kind === 'test');
    return efforts.length ? readingOf(run, efforts) : [];
  });
  const longEnough = runs.filter((run) => run.distanceM >= model.bestRuns.leastM);
  const bests = fastestFirst(longEnough.map((run) => readingOf(run, [run.flat, ...run.stretches])));
  const shownTwice = bests.length < model.bestRuns.least ? [] : [bests[1]];
  return fastestFirst([...tests, ...shownTwice])[0] ?? null;
}

/** The threshold that the last hard sessions' paces belong to, and whether they were all missed. */
export function sessionReading({ runs, kept, model }) {
  const { days, least, most, harderShare } = model.sessions;
  const sessions = runs
    .filter(({ daysAgo }) => daysAgo <= days)
    .map((run) => ({
      run,
      work: measuredEfforts(run, model).filter(({ kind }) => kind in PACE_OF_STEP),
    }))
    .filter(({ work }) => work.length > 0)
    .slice(-most);
  if (sessions.length < least) return null;

  const atThreshold = ({ kind, distanceM }) => distanceM / mean(model.paces[PACE_OF_STEP[kind]]);
  const speeds = sessions.map(({ run, work }) => {
    // Part of beating the targets is trying harder, and not being fitter.
    const share = run.review.verdict === 'harder' ? harderShare : 1;
    const shownMps = sum(work, atThreshold) / sum(work, (effort) => effort.durationS);
    return { speedMps: share * kept(run.daysAgo) * shownMps };
  });
  return {
    kind: 'sessions',
    speedMps: fastestFirst(speeds)[1].speedMps,
    wereMissed: sessions.every(({ run }) => ['easier', 'partial'].includes(run.review.verdict)),
    runs: sessions.map(({ run }) => run).reverse(),
  };
}

/** The best training runs bar the very best, plus what people hold back in training. */
export function trainingReading({ runs, worth, model }) {
  const { leastM, least, most } = model.bestRuns;
  const rated = runs
    .filter((run) => run.distanceM >= leastM && !run.isRace)
    .map((run) => ({ run, speedMps: aged(worth(run), run, -model.agePer100Days) }));
  if (rated.length < least) return null;
  const best = fastestFirst(rated).slice(1, most);
  return {
    kind: 'training',
    speedMps: mean(best.map(({ speedMps }) => speedMps)) * (1 + model.trainingReserve),
    runs: best.map(({ run }) => run),
  };
}

/** Speed rises in step with the share of heart rate reserve, so an easy run points to threshold. */
export function heartRateReading({ runs, kept, zoneBasis, model }) {
  const { thresholdShare, shareRange, least, most } = model.heartRate;
  const { maxHr, restHr } = zoneBasis;
  const shareOf = ({ avgHr }) => (avgHr - restHr) / (maxHr - restHr);
  const recent = runs
    .filter((run) => run.avgHr !== null && run.distanceM >= model.bestRuns.leastM)
    .filter((run) => shareOf(run) >= shareRange[0] && shareOf(run) <= shareRange[1])
    .slice(-most);
  if (recent.length < least) return null;
  const speeds = recent.map(
    (run) =>
      (kept(run.daysAgo) * run.flat.distanceM * thresholdShare) /
      (run.flat.durationS * shareOf(run)),
  );
  const [low, high] = model.onlyEasy.shareRange;
  const [, secondHardest] = recent.map(shareOf).sort((a, b) => b - a);
  const ease = clamp((high - secondHardest) / (high - low), 0, 1);
  return {
    kind: 'heartRate',
    speedMps: median(speeds),
    weight: model.heartRateWeight * (1 - ease) + model.onlyEasy.heartRateWeight * ease,
    runs: recent.reverse(),
  };
}
