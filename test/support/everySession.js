// A session of every family and dose, for the tests and benches of what consumes sessions.
import { FAMILIES } from '@passada/domain/plan/sessions/families';
import { buildSession, leastMinutesFor } from '@passada/domain/plan/sessions/session';
import { racePaceTarget, rideTargets, runTargets } from '@passada/domain/plan/sessions/targets';

/** A runner with a threshold of 4:46 /km, who rides at a threshold of 250 W. */
export const KNOWN_PACES = {
  run: {
    easyLoad: 2,
    easyMps: 2.8,
    targets: {
      ...runTargets({
        easy: { low: 2.6, high: 2.95 },
        steady: { low: 3.15, high: 3.3 },
        threshold: { low: 3.45, high: 3.55 },
        interval: { low: 3.72, high: 3.88 },
        repeat: { low: 3.98, high: 4.2 },
      }),
      race: racePaceTarget(3.25),
    },
  },
  cycle: { easyLoad: 2, easyMps: null, targets: rideTargets(250) },
  walk: { easyLoad: 1, easyMps: 1.4, targets: {} },
};

export const UNKNOWN_PACES = {
  run: { easyLoad: 2, easyMps: null, targets: {} },
  cycle: { easyLoad: 2, easyMps: null, targets: {} },
  walk: { easyLoad: 1, easyMps: null, targets: {} },
};

const SPARE_MIN = { longRacePace: 60, runWalk: 3 };

function sessionsOfFamily(sport, kind, paces) {
  const { ladder } = FAMILIES[sport][kind];
  if (!ladder) return buildSession({ sport, kind, minutes: kind === 'long' ? 100 : 45 }, paces);
  return ladder.map((_, rung) => {
    const minutes = leastMinutesFor({ sport, kind, rung }) + (SPARE_MIN[kind] ?? 8);
    return buildSession({ sport, kind, rung, minutes }, paces);
  });
}

export const everySession = (paces = KNOWN_PACES) =>
  Object.entries(FAMILIES).flatMap(([sport, families]) =>
    Object.keys(families)
      .filter((kind) => kind !== 'race')
      .flatMap((kind) => sessionsOfFamily(sport, kind, paces)),
  );
