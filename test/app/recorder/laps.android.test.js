// Steps, laps, legs and indoor workouts, from the buttons to the upload queue.
import { STRAP } from '../doubles/bluetooth';
import { lockedPhone } from './lockedPhone';
import { blocks } from './sessions';

let phone;
beforeEach(async () => {
  phone = await lockedPhone();
});

const finished = (typed) => phone.recorder.finish(typed).then(() => phone.queued.at(-1));
const twice = (command) => Promise.all([command(), command()]);

test('a skipped step, a lengthened one, a pause and a kill are all in the laps', async () => {
  await phone.start({ session: blocks() });
  await phone.goOn(100);
  await twice(phone.recorder.lap);
  await phone.goOn(200);
  await phone.recorder.extend();
  phone.nowMs += 30_000;
  await phone.launch();
  expect(phone.live()).toMatchObject({ step: { index: 1, leftS: 100 }, lap: { doneS: 200 } });
  expect(phone.live().lap.average.speed.value).toBeCloseTo(3, 1);

  await phone.goOn(120);
  await phone.recorder.pause();
  await phone.goOn(50);
  await phone.recorder.resume();
  await phone.goOn(70);
  expect((await finished()).laps).toEqual([
    { from: 0, to: 100, step: 0 },
    { from: 100, to: 430, step: 1 },
    { from: 430, to: 540, step: 2 },
    { from: 540, to: 570, step: 3 },
  ]);
});

test('live pace has settled 20 s into a repetition', async () => {
  await phone.start({ session: blocks() });
  await phone.goOn(303, { speedMps: 2.5 });
  await phone.goOn(17, { speedMps: 4 });
  expect(phone.live().lap.average.speed.value).toBeCloseTo(4, 1);
});

test('a free recording has laps only once Lap is tapped', async () => {
  await phone.start();
  await phone.goOn(10);
  expect((await finished()).laps).toEqual([]);

  await phone.start();
  await phone.goOn(90);
  await phone.recorder.lap();
  await phone.goOn(30);
  expect(phone.spoken).toEqual([
    'Lap 1: one minute and 30 seconds, at 5 minutes and 33 seconds per kilometre.',
  ]);
  expect((await finished()).laps).toEqual([
    { from: 0, to: 90, step: null },
    { from: 90, to: 120, step: null },
  ]);
});

test('auto-pause lets a standing recovery run out, and never stops a race', async () => {
  phone.setSettings({ autoPause: true });
  await phone.start({ session: blocks() });
  await phone.goOn(540);
  await phone.goOn(50, { speedMps: 0 });
  expect(phone.live()).toMatchObject({ status: 'recording', step: { kind: 'recover', leftS: 10 } });
  await phone.recorder.discard();

  await phone.start({ isRace: true });
  await phone.goOn(60, { speedMps: 0 });
  expect(phone.live().activeS).toBe(60);
});

test('a duathlon goes from leg to leg with one tap, and its GPS and strap stay on', async () => {
  phone.pair('strap', STRAP);
  await phone.start(...['run', 'cycle', 'run'].map((sport) => ({ sport, isRace: true })));
  const link = phone.radio.links.get(STRAP.id);
  await phone.goOn(60);
  await twice(phone.recorder.nextLeg);
  await phone.goOn(100);
  expect(phone.gps.starts).toBe(1);
  expect(phone.radio.links.get(STRAP.id)).toBe(link);

  await phone.launch();
  await phone.recorder.nextLeg();
  await phone.goOn(40);
  expect(phone.live()).toMatchObject({ earlierS: 160, legsAfter: [] });
  await finished();
  expect(phone.queued).toMatchObject([
    { sport: 'run', isRace: true, endS: 60, startAt: '2027-01-04T12:00:00.000Z' },
    { sport: 'cycle', isRace: true, endS: 100, startAt: '2027-01-04T12:01:00.000Z' },
    { sport: 'run', isRace: true, endS: 40, startAt: '2027-01-04T12:02:40.000Z' },
  ]);
});

describe('indoors', () => {
  test('needs no location, and takes the typed distance', async () => {
    phone.gps.grant = 'none';
    await phone.start({ isIndoor: true });
    await phone.goOn(60);
    const workout = await finished({ distanceM: 200 });
    expect(workout).toMatchObject({ isIndoor: true, endS: 60, distanceM: 200, points: [] });
    expect([phone.gps.starts, phone.spoken]).toEqual([0, []]);
  });

  test('a run outdoors after the trainer still needs location, from the start', async () => {
    phone.gps.grant = 'none';
    await phone.start({ sport: 'cycle', isIndoor: true }, { sport: 'run' });
    expect([phone.live(), phone.locationProblem()]).toEqual([null, 'denied']);
  });

  test('the clock goes on while the app is dead, but not overnight', async () => {
    await phone.start({ isIndoor: true, session: blocks() });
    phone.nowMs += 610_000;
    await phone.launch();
    expect(phone.live()).toMatchObject({ status: 'recording', activeS: 610, step: { index: 3 } });

    phone.nowMs += 86_400_000;
    await phone.launch();
    expect(phone.live()).toMatchObject({ status: 'paused', activeS: 610 });
  });
});
