// Invents an outing: streets and bends, hills, a pace that follows them and a heart that lags.

const METRES_PER_DEGREE = 111_195;
const USUAL_SPEED_MPS = { run: 3, walk: 1.4, cycle: 7.2 };
const A_PARK_IN_SAO_PAULO = { lat: -23.5874, lon: -46.6576 };

/** Numbers from 0 to 1 that are the same for the same seed. */
export function seededRandom(seed) {
  let state = (Math.imul(seed, 2_654_435_761) >>> 0) % 2_147_483_646 || 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Hills belong to the ground, so a route that crosses itself meets the same height. */
function hillsFor(random, heightM) {
  const [first, second] = [random() * 6, random() * 6];
  return (east, north) =>
    760 + heightM * (0.6 * Math.sin(east / 520 + first) + 0.4 * Math.sin(north / 330 + second));
}

/** A heading that goes once round in the whole outing, by straight stretches and corners. */
function steeringFor(random, durationS) {
  const first = random() * 2 * Math.PI;
  let heading = first;
  let wanted = first;
  let nextCornerS = 0;
  return (t) => {
    if (t >= nextCornerS) {
      wanted = first + (2 * Math.PI * t) / durationS + (random() - 0.5) * 2.2;
      nextCornerS = t + 30 + random() * 110;
    }
    heading += (wanted - heading) * 0.12;
    return heading;
  };
}

/**
 * A recording as `POST /v1/workouts` takes it, but for `clientId` and `startAt`, and its
 * `trueDistanceM`. `bpm: null` leaves the strap at home; `noiseM` makes the fixes wander.
 * `effortAt(t)` gives the `speedMps` and `bpm` of an outing that isn't even.
 */
export function inventOuting({
  seed = 1,
  sport = 'run',
  durationS = 1800,
  speedMps = USUAL_SPEED_MPS[sport],
  bpm = 142,
  effortAt = () => ({ speedMps, bpm }),
  hillsM = 18,
  noiseM = 0,
  everyS = 1,
  from = A_PARK_IN_SAO_PAULO,
} = {}) {
  const random = seededRandom(seed);
  const heightAt = hillsFor(random, hillsM);
  const headingAt = steeringFor(random, durationS);
  const rounded = (value, decimals) => Number(value.toFixed(decimals));
  const eastDegree = METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);

  const outing = {
    sport,
    endS: durationS,
    points: [],
    heartRate: [],
    pauses: [],
    trueDistanceM: 0,
  };
  let [east, north, mood, pulse] = [0, 0, 0, bpm - 25];
  let error = [0, 0, 0];
  for (let t = 0; t <= durationS; t += 1) {
    error = error.map((metres) => 0.9 * metres + (random() - 0.5) * 1.5 * noiseM);
    if (t % everyS === 0) {
      outing.points.push({
        t,
        lat: rounded(from.lat + (north + error[0]) / METRES_PER_DEGREE, 7),
        lon: rounded(from.lon + (east + error[1]) / eastDegree, 7),
        alt: rounded(heightAt(east, north) + error[2], 1),
        accuracy: rounded(4 + noiseM * (1 + random()), 1),
      });
      if (bpm) outing.heartRate.push({ t, bpm: Math.round(pulse) });
    }

    const heading = headingAt(t);
    const [toEast, toNorth] = [Math.sin(heading), Math.cos(heading)];
    const slope = heightAt(east + toEast, north + toNorth) - heightAt(east, north);
    mood = 0.99 * mood + (random() - 0.5) * 0.01;
    const effort = effortAt(t);
    const stepM = t < durationS ? effort.speedMps * (1 + mood - 2.5 * slope) : 0;
    east += stepM * toEast;
    north += stepM * toNorth;
    outing.trueDistanceM += stepM;
    pulse += (effort.bpm + 350 * slope + 120 * mood - pulse) / 30 + (random() - 0.5) * 0.6;
  }
  return outing;
}
