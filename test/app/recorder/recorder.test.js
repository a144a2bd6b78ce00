// Recording from Start to the upload queue, driven by the GPS's callbacks alone.
import { analyseTrack } from '@passada/domain/track/analyseTrack';

import { STRAP } from '../doubles/bluetooth';
import { lockedPhone, settled } from './lockedPhone';

let phone;
beforeEach(async () => {
  phone = await lockedPhone();
});

const journalKeys = () => [...phone.disk.keys()].filter((key) => key.startsWith('recording'));
const finished = () => phone.recorder.finish().then(() => phone.queued.at(-1));

test.each([
  ['denied', { grant: 'none' }],
  ['approximate', { grant: 'rough' }],
  ['off', { isSwitchedOn: false }],
])('with location %s, nothing is recorded', async (problem, settings) => {
  Object.assign(phone.gps, settings);
  await phone.start();
  expect([phone.locationProblem(), phone.live(), phone.gps.starts]).toEqual([problem, null, 0]);

  Object.assign(phone.gps, { grant: 'precise', isSwitchedOn: true });
  await phone.setInFront(true);
  expect(phone.locationProblem()).toBeNull();
});

test.each(['finish', 'discard'])('location is on from Start to %s', async (end) => {
  expect(phone.gps.options).toBeNull();
  await phone.start();
  await phone.goOn(10);
  expect(phone.gps.options).toMatchObject({
    accuracy: 6,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording your workout' },
  });

  await Promise.all([phone.recorder[end](), phone.recorder[end]()]);
  await settled();
  expect([phone.gps.options, phone.gps.starts, journalKeys()]).toEqual([null, 1, []]);
  expect(phone.queued).toHaveLength(end === 'finish' ? 1 : 0);
  expect(phone.radio.wasUsed).toBe(false);
});

test('a pause counts neither time nor distance, on the screen or in the report', async () => {
  await phone.start();
  await phone.goOn(100);
  await phone.recorder.pause();
  await phone.goOn(300);
  await phone.recorder.resume();
  await phone.goOn(100);
  await phone.recorder.pause();
  await phone.goOn(30);

  const { activeS, distanceM, lines } = phone.live();
  const workout = await finished();
  expect(workout).toMatchObject({ endS: 500, pauses: [{ from: 100, to: 400 }] });
  expect([activeS, lines.length]).toEqual([200, 2]);
  expect(distanceM).toBeCloseTo(600, -2);
  expect(distanceM).toBe(analyseTrack(workout).distanceM);
});

test('auto-pause leaves out a stop, and never undoes the athlete’s own pause', async () => {
  phone.setSettings({ autoPause: true });
  await phone.start();
  await phone.goOn(60);
  await phone.goOn(120, { speedMps: 0 });
  await phone.goOn(60);
  expect(Math.abs(phone.live().activeS - 120)).toBeLessThanOrEqual(5);
  expect(phone.spoken).toEqual(['Paused.', 'Resumed.']);

  await phone.recorder.pause();
  await phone.goOn(30);
  expect(phone.live().status).toBe('paused');
});

test('remembered, repeated and vague fixes are dropped, and a batch is put in order', async () => {
  await phone.start();
  const startMs = phone.nowMs;
  const fix = (t, more) => ({
    at: startMs + t * 1000,
    lat: 1,
    lon: 1,
    alt: 9,
    accuracy: 5,
    ...more,
  });
  phone.nowMs += 5000;
  await phone.gps.deliver(fix(-9000), fix(1, { accuracy: 31 }), fix(2, { accuracy: -1 }));
  await phone.gps.fail();
  expect(phone.live().signal).toBe('finding');

  await phone.gps.deliver(fix(4, { alt: null, accuracy: 25 }), fix(3), fix(3));
  expect(phone.live().signal).toBe('weak');
  expect((await finished()).points).toMatchObject([
    { t: 3, alt: 9 },
    { t: 4, alt: null },
  ]);
});

test('when fixes stop, the athlete is told, the clock runs on and updates restart', async () => {
  phone.pair('strap', STRAP);
  await phone.start();
  await phone.goOn(60);
  await phone.goOn(150, { hasSignal: false });
  expect(phone.live()).toMatchObject({ signal: 'lost', activeS: 210, speedMps: null });
  expect(phone.gps.starts).toBe(3);

  await phone.goOn(30);
  expect(phone.spoken).toEqual(['No GPS signal. The recording goes on.', 'GPS signal found.']);
  expect(phone.live().distanceM).toBeGreaterThan(600);
});

test('a clock that is set back loses nothing', async () => {
  await phone.start();
  await phone.goOn(60);
  phone.nowMs -= 3_600_000;
  await phone.goOn(61);
  expect(await finished()).toMatchObject({ endS: 120, points: { length: 120 } });
});

test.each([-300, 3600])('a GPS clock %i s from the phone’s loses no route', async (skewS) => {
  await phone.start();
  await phone.goOn(60, { skewS });
  const { points } = await finished();
  expect(points.length).toBeGreaterThanOrEqual(59);
  expect(points.at(-1).t).toBe(60);
});

test('auto-pause lets the clock run when the signal is lost', async () => {
  phone.setSettings({ autoPause: true });
  phone.pair('strap', STRAP);
  await phone.start();
  await phone.goOn(30, { speedMps: 0 });
  expect(phone.live().status).toBe('autoPaused');
  await phone.goOn(50, { hasSignal: false });
  expect(phone.live().status).toBe('recording');
});

test('a full disk is announced, and everything is saved once there is room', async () => {
  await phone.start();
  phone.isFull = true;
  await phone.goOn(5);
  expect(phone.live().isUnsaved).toBe(true);
  expect(phone.spoken).toEqual(['Your phone is full. Free some space to keep this workout.']);

  await phone.goOn(291);
  phone.isFull = false;
  await phone.goOn(4);
  await phone.launch();
  Object.assign(phone, { isFull: true, isOffline: true });
  await expect(phone.recorder.finish()).rejects.toThrow('full');
  phone.isFull = false;
  expect(await finished()).toMatchObject({ endS: 300, points: { length: 300 } });
});

describe('on relaunch', () => {
  test('an open recording goes on with its sensors, less the time that the app was dead', async () => {
    phone.pair('strap', STRAP);
    await phone.start();
    await phone.goOn(60);
    Object.assign(phone.gps, { options: null, isInFront: false });
    phone.radio.links.clear();
    await phone.goOn(200);

    await phone.launch();
    await phone.setInFront(true);
    await phone.goOn(10);
    expect(phone.live()).toMatchObject({ activeS: 70, bpm: 150, isJustRecovered: true });
    expect(phone.live().distanceM).toBeCloseTo(210, -2);
  });

  test('one from yesterday waits, paused', async () => {
    await phone.start();
    await phone.goOn(60);
    phone.nowMs += 86_400_000;
    await phone.launch();
    expect(phone.live().status).toBe('paused');
    expect(await finished()).toMatchObject({ endS: 60, pauses: [] });
  });

  test('updates with no recording are stopped', async () => {
    phone.gps.options = {};
    await phone.launch();
    expect(phone.gps.options).toBeNull();
  });
});

test('a forgotten recording finishes by itself after 48 hours', async () => {
  await phone.start();
  phone.nowMs += 48 * 3_600_000;
  await phone.goOn(1);
  expect([phone.queued.length, phone.gps.options]).toEqual([1, null]);
});

describe('when the session ends', () => {
  const sensors = () => [phone.gps.options, ...phone.radio.links.values()].filter(Boolean);

  beforeEach(async () => {
    phone.pair('strap', STRAP);
    await phone.start();
    await phone.goOn(20);
  });

  test('by an expired token, the recording goes on and stays its athlete’s', async () => {
    await phone.session.end('expired');
    await phone.goOn(20);
    expect(sensors()).toHaveLength(2);

    await phone.signIn('bia');
    await settled();
    expect(phone.queued).toMatchObject([{ athleteId: 'ana', endS: 40 }]);
    expect(sensors()).toEqual([]);
  });

  test.each([
    ['signedOut', [{ athleteId: 'ana', endS: 20 }]],
    ['deleted', []],
  ])('as %s, the sensors stop and no journal is left', async (reason, queued) => {
    await phone.session.end(reason);
    await settled();
    expect(phone.queued).toMatchObject(queued);
    expect([...sensors(), ...journalKeys()]).toEqual([]);
  });
});
