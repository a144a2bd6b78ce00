// The recorder and the upload queue together, in an app that is killed again and again.
import { sum } from '@passada/domain/numbers';
import { zonesFor } from '@passada/domain/zones';
import { createStore } from 'zustand';

import { inventOuting, seededRandom } from '../../../dev/samples/outing';
import { createRecorder } from '../../../src/lib/recorder/recorder';
import { createCourier } from '../../../src/lib/uploads/courier';
import { createQueue } from '../../../src/lib/uploads/queue';
import { createShelf } from '../../../src/lib/uploads/shelf';
import { workoutSender } from '../../../src/lib/uploads/workoutSenders';
import { workoutUpload } from '../../../src/lib/uploads/workoutUploads';
import { killableStorage } from '../../support/killableStorage';

const ANA = { athleteId: 'ana', token: 'token' };
const DETAILS = { athleteId: 'ana', sport: 'run', zones: zonesFor({ maxHr: 190, restHr: 60 }) };
const KILLED = new Error('The app was killed.');

const newWorld = () => ({
  nowMs: Date.parse('2027-01-04'),
  disk: new Map(),
  posted: [],
  starts: 0,
});

/** `step()` runs around every write, request and second, and throws once the app is dead. */
function launch(world, step = () => {}) {
  const clock = { now: () => new Date(world.nowMs) };
  const storage = killableStorage(world.disk, step);
  const store = createStore(() => ({ items: [] }));
  const queue = createQueue({ shelf: createShelf(storage), store, clock });
  const courier = createCourier({
    queue,
    signedIn: () => ANA,
    isServerUp: async () => true,
    onSent: async () => {},
  });

  async function post(_, body) {
    step();
    world.posted.push(body);
    step();
    return { externalId: body.clientId };
  }
  function addWorkout(body, athleteId) {
    const { item, payload } = workoutUpload(body);
    return courier.add({ ...item, athleteId }, payload);
  }
  courier.register(
    'workout',
    workoutSender({ post }, () => {}),
  );

  const app = {
    flush: () => courier.round('records'),
    recorder: createRecorder({
      storage,
      clock,
      uploads: { addWorkout },
      newId: () => `w${(world.starts += 1)}`,
      isAutoPauseOn: () => false,
      onChange: (live) => (app.live = live),
    }),
    async takeSecond({ points, heartRate }, index) {
      step();
      world.nowMs += 1000;
      const { t, ...place } = points[index];
      await Promise.all([
        app.recorder.addFixes([{ ...place, at: world.nowMs }]),
        app.recorder.addReading({ bpm: heartRate[index].bpm }),
      ]);
    },
  };
  return app;
}

test('killed at 1,000 random points, it loses at most 5 s and delivers each workout', async () => {
  const random = seededRandom(11);
  const outing = inventOuting({ durationS: 400 });
  const world = newWorld();
  const lengthsS = new Map();
  const killsWhile = { starting: 0, recording: 0, finishing: 0, uploading: 0 };
  let [shown, doing, worstLossS] = [null, null, 0];

  async function carryOn(app, step) {
    doing = 'starting';
    await app.recorder.restore();
    if (app.live && app.live.clientId === shown?.clientId) {
      worstLossS = Math.max(worstLossS, Math.abs(shown.activeS - app.live.activeS));
    }
    await app.recorder.start(DETAILS);
    step();
    const { clientId } = app.live;
    if (!lengthsS.has(clientId)) lengthsS.set(clientId, random() < 0.1 ? 300 : 7);

    doing = 'recording';
    while (app.live.activeS < lengthsS.get(clientId)) {
      await app.recorder[random() < 0.02 ? 'pause' : 'resume']();
      await app.takeSecond(outing, app.live.activeS);
      shown = app.live;
    }
    doing = 'finishing';
    await app.recorder.finish();
    doing = 'uploading';
    await app.flush();
    step();
  }

  for (let kill = 0; kill < 1000; kill += 1) {
    let stepsLeft = random() * 120;
    function step() {
      if ((stepsLeft -= 1) < 0) throw KILLED;
    }
    const app = launch(world, step);
    const untilKilled = () => carryOn(app, step).then(untilKilled);
    await expect(untilKilled()).rejects.toBe(KILLED);
    killsWhile[doing] += 1;
    world.nowMs += 1000 * Math.ceil(random() * 2400);
  }
  await carryOn(launch(world), () => {});

  expect(Math.min(...Object.values(killsWhile))).toBeGreaterThan(20);
  expect(worstLossS).toBeLessThanOrEqual(5);
  expect(world.disk.size).toBe(0);

  // The server keeps one workout for each client id, so a repeat must be the very same body.
  const arrived = [...new Set(world.posted.map((body) => JSON.stringify(body)))].map((text) =>
    JSON.parse(text),
  );
  expect(arrived.map(({ clientId }) => clientId).sort()).toEqual([...lengthsS.keys()].sort());
  for (const { clientId, endS, pauses, points, heartRate } of arrived) {
    const lengthS = lengthsS.get(clientId);
    expect(endS - sum(pauses, ({ from, to }) => to - from)).toBe(lengthS);
    expect([points.length, heartRate.length]).toEqual([lengthS, lengthS]);
  }
});

test('six hours at 1 Hz take under 1 MB, and survive a kill but for the last 5 s', async () => {
  const seconds = 6 * 3600 + 1;
  const outing = inventOuting({ sport: 'cycle', durationS: seconds, noiseM: 3 });
  const world = newWorld();
  const first = launch(world);
  await first.recorder.start({ ...DETAILS, sport: 'cycle' });
  for (let second = 1; second <= seconds; second += 1) await first.takeSecond(outing, second);

  const sizes = [...world.disk].map(([key, value]) => key.length + value.length);
  expect(sum(sizes)).toBeLessThan(1_000_000);
  expect(Math.max(...sizes)).toBeLessThan(5000);
  expect(first.live.lines.flat().length).toBeLessThanOrEqual(201);

  world.nowMs += 60_000;
  const second = launch(world);
  await second.recorder.restore();
  expect(second.live.status).toBe('recording');
  expect(Math.abs(seconds - second.live.activeS)).toBeLessThanOrEqual(5);
  expect(Math.abs(first.live.distanceM - second.live.distanceM)).toBeLessThan(5 * 7.2);

  await second.recorder.finish();
  await second.flush();
  expect(world.posted[0].points).toEqual(outing.points.slice(1, seconds));
});
