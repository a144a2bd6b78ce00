// A simulated runner who is guided through a session, behind a GPS with error.
import { aimOf } from '@passada/domain/guide/aim';
import { createAlerts } from '@passada/domain/guide/alerts';
import { createGuide } from '@passada/domain/guide/guide';
import { isWork } from '@passada/domain/plan';
import { isGoodFix } from '@passada/domain/track/fixes';

import { seededRandom } from '../../../dev/samples/outing.js';
import { everySession } from '../../support/everySession.js';
import { NOISES, outing, START, withNoise } from '../track/outings.js';

const JOG_MPS = 2.2;
const CHANGE_OF_PACE_S = 3;
const OFF_MPS = 0.35;
const TOLD_WITHIN_S = 60;
const SETTLED_AT_S = 20;
// A step has to outlast the minute in which its runner may be told.
const SHORTEST_S = { fromTheStart: 120, midway: 240 };

const isPaced = (step) => isWork(step) && step.target?.kind === 'speed';
const SESSIONS = everySession().filter(({ steps }) => steps.some(isPaced));

/** Each gives the radians turned in a second. */
export const ROUTES = {
  /** A bend or corner of up to a right angle, about once a minute. */
  roads(random) {
    let [leftS, turn] = [0, 0];
    return () => {
      if (leftS <= 0 && random() < 1 / 60) [leftS, turn] = [4, (random() - 0.5) * Math.PI];
      return (leftS -= 1) >= 0 ? turn / 4 : 0;
    };
  },
  track() {
    let metres = 0;
    return (speedMps) => ((metres += speedMps) % 200 > 84.4 ? speedMps / 36.8 : 0);
  },
};

/** An error is `{ lat, lon, accuracy }` for each second, or null where no fix came. */
export const inventedErrors = (seed) =>
  withNoise(outing({ seconds: 3600, speedMps: 0 }), NOISES.mixed, seed).map((fix) => ({
    lat: fix.lat - START.lat,
    lon: fix.lon - START.lon,
    accuracy: 5,
  }));

/** Holds the middle of each target, but for the `lapse`: `{ index, fromS, byMps }` or null. */
function run(steps, { errors, route, random, lapse }, onSecond) {
  const turnAt = route(random);
  let heldMps = JOG_MPS;
  const seconds = steps.flatMap(({ durationS, target }, index) =>
    Array.from({ length: durationS }, (_, second) => {
      const isOff = lapse !== null && index === lapse.index && second >= lapse.fromS;
      heldMps += ((target ? (target.low + target.high) / 2 : JOG_MPS) - heldMps) / CHANGE_OF_PACE_S;
      const speedMps = heldMps + (isOff ? lapse.byMps : 0);
      return { seconds: 1, speedMps, turnPerS: turnAt(speedMps) };
    }),
  );

  const [guide, alertFor] = [createGuide(steps), createAlerts()];
  const aims = steps.map((step) => aimOf(step, {}));
  // The errors are played forwards and backwards in turn, so that they last and have no seam.
  const turn = errors.length - 1;
  const firstError = Math.floor(random() * 2 * turn);
  for (const { t, lat, lon } of outing(...seconds).slice(0, -1)) {
    const error = errors[Math.abs(((firstError + t) % (2 * turn)) - turn)];
    const fix = error && {
      t,
      lat: lat + error.lat,
      lon: lon + error.lon,
      accuracy: error.accuracy,
    };
    if (fix && isGoodFix(fix)) guide.addFix(fix, { activeS: t });
    const { step, lap } = guide.read(t);
    const alert = alertFor({ activeS: t, step, lap, aim: aims[lap.index] });
    onSecond({ step, lap, alert, trueMps: seconds[t].speedMps });
  }
}

function runOnTarget(conditions) {
  const result = { falseAlerts: 0, settledErrors: [] };
  run(conditions.pick(SESSIONS).steps, { ...conditions, lapse: null }, (second) => {
    const { step, lap, alert, trueMps } = second;
    if (alert !== null) result.falseAlerts += 1;
    if (isPaced(step) && lap.doneS === SETTLED_AT_S && lap.average.speed !== null) {
      result.settledErrors.push(Math.abs(lap.average.speed.value / trueMps - 1));
    }
  });
  return result;
}

/** Whether a runner who goes off target, `when` 'fromTheStart' of a step or 'midway', is told. */
function isTold(when, conditions) {
  const { pick } = conditions;
  const fits = (step) => isPaced(step) && step.durationS >= SHORTEST_S[when];
  const { steps } = pick(SESSIONS.filter((session) => session.steps.some(fits)));
  const index = pick([...steps.keys()].filter((at) => fits(steps[at])));
  const { target, durationS } = steps[index];
  const side = pick(['above', 'below']);
  const byMps = (side === 'above' ? 1 : -1) * ((target.high - target.low) / 2 + OFF_MPS);
  const lapse = { index: 1, byMps, fromS: when === 'midway' ? durationS / 2 : 0 };

  let wasTold = false;
  // The step before sets the pace that this one is entered at, and nothing earlier matters.
  const last = { ...steps[index], durationS: Math.min(durationS, lapse.fromS + 2 * TOLD_WITHIN_S) };
  run(
    [{ ...steps[index - 1], durationS: 60 }, last],
    { ...conditions, lapse },
    ({ lap, alert }) => {
      const offS = lap.index === lapse.index ? lap.doneS - lapse.fromS : -1;
      wasTold ||= alert === side && offS >= 0 && offS <= TOLD_WITHIN_S;
    },
  );
  return wasTold;
}

/** Three runs through sessions with pace targets. `errors` has a list for each GPS to choose from. */
export function trial(seed, { route, errors }) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const conditions = { random, pick, route, errors: pick(errors) };
  return {
    ...runOnTarget(conditions),
    isToldFromTheStart: isTold('fromTheStart', conditions),
    isToldMidway: isTold('midway', conditions),
  };
}
