// Double taps, damaged or full storage, and a recording that the first release left open.
import { workoutUpload } from '../../../src/lib/uploads/workoutUploads';
import FORMAT_1 from '../../fixtures/stored/format-1/phone.json';
import { lockedPhone } from './lockedPhone';
import { blocks } from './sessions';

let phone;
beforeEach(async () => {
  phone = await lockedPhone();
});

const finished = () => phone.recorder.finish().then(() => phone.queued.at(-1));
const truncate = (key) => phone.disk.set(key, phone.disk.get(key).slice(0, 40));

function leaveFormat1(changes) {
  const header = { ...JSON.parse(FORMAT_1.recording), athleteId: 'ana', ...changes };
  for (const [key, text] of Object.entries({ ...FORMAT_1, recording: JSON.stringify(header) })) {
    if (key.startsWith('recording')) phone.disk.set(key, text);
  }
  phone.nowMs = Date.parse(header.startAt) + 400_000;
}

test('two taps on Start give one running recording, wherever the second lands', async () => {
  await Promise.all([phone.start({ session: blocks() }), phone.start({ session: blocks() })]);
  phone.nowMs += 300;
  for (const button of ['pause', 'extend', 'lap']) await phone.recorder[button]();
  expect(phone.live()).toMatchObject({ status: 'recording', step: { index: 0, durationS: 300 } });
  expect(phone.queued).toEqual([]);
});

test.each([400, 600, 990])('paused %i ms past a second, the report has that second', async (ms) => {
  await phone.start();
  await phone.goOn(20);
  phone.nowMs += ms;
  await phone.recorder.pause();
  await phone.goOn(5);
  await phone.recorder.resume();
  await phone.goOn(24);
  await phone.recorder.pause();
  expect(Math.floor(phone.live().activeS)).toBe(44);
  expect(workoutUpload(await finished()).item.summary.durationS).toBe(44);
});

test.each([
  ['recording', 300, 300],
  ['recording#header', 300, 300],
  ['recording#1', 300, 180],
  ['recording#2', 240, 240],
])(
  'with %s cut short, the rest is kept and the next recording works',
  async (key, seconds, fixes) => {
    await phone.start();
    await phone.goOn(300);
    truncate(key);
    await phone.launch();
    await phone.goOn(10);
    await phone.recorder.pause();
    await phone.launch();
    expect(phone.live().activeS).toBe(seconds + 10);
    expect((await finished()).points).toHaveLength(fixes + 10);

    await phone.start();
    await phone.recorder.discard();
    expect([...phone.disk.keys()].filter((name) => name.startsWith('recording'))).toEqual([]);
  },
);

test('with storage full from before Start and the network up, the workout is sent whole', async () => {
  phone.isFull = true;
  await phone.start();
  await phone.goOn(60);
  expect(phone.live().isUnsaved).toBe(true);
  expect(await finished()).toMatchObject({ endS: 60, points: { length: 60 } });
  expect(phone.live()).toBeNull();
});

describe('a recording of format 1', () => {
  test('resumes whole, at the step that it had reached', async () => {
    const steps = blocks().steps.map(({ target, ...step }) => step);
    leaveFormat1({ session: { title: 'Tempo run', steps } });
    await phone.launch();
    expect(phone.live()).toMatchObject({
      status: 'recording',
      activeS: 301.41,
      step: { index: 1 },
    });
    const { distanceM } = phone.live();

    await phone.goOn(250, { hasSignal: false });
    const workout = await finished();
    expect(workout).toMatchObject({ points: { length: 301 }, laps: { length: 3 } });
    expect(workoutUpload(workout).item.summary.distanceM).toBeCloseTo(distanceM, -1);
  });

  test('with its only header cut short is set aside, and Start works', async () => {
    leaveFormat1();
    truncate('recording');
    await phone.launch();
    await phone.start();
    expect([phone.live().activeS, phone.disk.has('unreadable/recording')]).toEqual([0, true]);
  });
});
