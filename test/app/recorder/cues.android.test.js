// What the athlete hears during a workout, with the phone locked.
import { legOfRace } from '@passada/domain/guide/legs';

import { METER, STRAP } from '../doubles/bluetooth';
import { lockedPhone, ZONES } from './lockedPhone';
import { blocks, step } from './sessions';

const QUIET = { stepCues: false, splitCues: false, paceCues: false, heartCues: false };
const TEMPO = { steps: [step('warmUp', 'Warm-up', 300, 2), step('steady', 'Steady', 1200, 3)] };

async function start(leg, settings) {
  const phone = await lockedPhone();
  if (settings) phone.setSettings({ ...QUIET, ...settings });
  phone.pair('strap', STRAP);
  phone.pair('powerMeter', METER);
  await phone.start(leg);
  return phone;
}

test('each repetition has its number, target, halfway, warning and verdict', async () => {
  const phone = await start({ session: blocks() }, { stepCues: true, splitCues: true });
  for (const [seconds, speedMps] of [
    [300, 3],
    [240, 3.5],
    [60, 2],
    [240, 3.2],
    [60, 2],
    [240, 3.8],
    [125, 3],
  ]) {
    await phone.goOn(seconds, { speedMps });
  }
  const target = '4 minutes at 4 minutes and 46 seconds per kilometre.';
  expect(phone.spoken).toEqual([
    'Warm-up: 5 minutes. You can chat in full sentences.',
    'Threshold in 10 seconds.',
    `Threshold, 1 of 3: ${target}`,
    'Halfway.',
    'Recovery in 10 seconds.',
    'Recovery: one minute. That was 4 minutes and 46 seconds per kilometre: on target.',
    'Threshold in 10 seconds.',
    `Threshold, 2 of 3: ${target}`,
    'Halfway.',
    'Recovery in 10 seconds.',
    expect.stringMatching(/That was 5 minutes and 1\d seconds per kilometre: slower than planned/),
    'Threshold in 10 seconds.',
    `Threshold, last one: ${target}`,
    'Halfway.',
    'Cool-down in 10 seconds.',
    expect.stringMatching(/^Cool-down: 2 minutes\. That was 4 minutes .*: faster than planned/),
    'Session complete. Well done!',
  ]);
});

test('nothing is said twice after a pause and a kill', async () => {
  const phone = await start({ session: TEMPO }, { stepCues: true });
  await phone.goOn(298);
  await phone.recorder.pause();
  await phone.goOn(60);
  await phone.launch();
  await phone.recorder.resume();
  await phone.goOn(10);
  expect(phone.spoken.slice(1)).toEqual([
    'Steady in 10 seconds.',
    'Steady: 20 minutes. Stay in zone 3.',
  ]);
});

test('Android 16 gets a third of the jobs, and still every fix and every cue', async () => {
  const phone = await lockedPhone();
  await phone.start({ session: blocks() });
  await phone.setInFront(false);
  await phone.goOn(601, { speedMps: 3.5 });
  await phone.recorder.finish();
  expect([phone.gps.jobs, phone.queued[0].points.length, phone.spoken.length]).toEqual([
    201, 601, 8,
  ]);
});

test('a new runner hears talk-test words and encouragement, and never a zone or a rate', async () => {
  const [run, walk] = [step('run', 'Gentle run', 180, 2), step('walk', 'Walk', 90, 1)];
  const phone = await start({ session: { steps: [run, walk, run] } });
  await phone.goOn(270, { bpm: 170 });
  await phone.goOn(181);
  expect(phone.spoken).toEqual([
    'Gentle run, 1 of 2: 3 minutes. Go slowly enough to chat.',
    'Halfway there. Keep it easy enough to talk. There’s no hurry. Slow down until you could chat.',
    'Walk in 10 seconds.',
    'Walk: one minute and 30 seconds. Nicely done.',
    'Gentle run in 10 seconds.',
    'Gentle run, last one: 3 minutes.',
    'Halfway there. Keep it easy enough to talk.',
    'That’s it for today. Every run makes the next one easier. Well done!',
  ]);
});

test('a treadmill is given its speed, in Portuguese too', async () => {
  const phone = await start({ session: blocks(), isIndoor: true });
  phone.setPreferences({ language: 'pt' });
  await phone.goOn(400);
  expect(phone.spoken.at(-1)).toBe('Threshold, 1 de 3: 4 minutos, a 12,6 quilômetros por hora.');
});

test('pace governs a hard step whatever the heart does, and a fade is caught', async () => {
  const phone = await start({ session: blocks() }, { paceCues: true, heartCues: true });
  await phone.goOn(300, { bpm: 140 });
  await phone.goOn(150, { speedMps: 3.5, bpm: 140 });
  expect(phone.spoken).toEqual([]);
  await phone.goOn(60, { speedMps: 3.1 });
  expect(phone.spoken).toEqual(['Too slow. Aim for 4 minutes and 46 seconds per kilometre.']);
});

test('power governs a ride', async () => {
  const session = blocks({ kind: 'power', low: 240, high: 260 });
  const phone = await start({ sport: 'cycle', isIndoor: true, session });
  await phone.goOn(541, { watts: 300, bpm: 145 });
  expect(phone.spoken.filter((words) => words.includes('watts'))).toEqual([
    'Threshold, 1 of 3: 4 minutes at 250 watts.',
    ...Array(2).fill(expect.stringContaining('Too hard. Ease back to 250 watts.')),
    'Recovery: one minute. That was 300 watts: more than planned.',
  ]);
});

test.each([
  [
    { units: 'metric' },
    [
      /^one kilometre in (5 minutes.*)\. Last split: \1 per kilometre\.$/,
      /^2 kilometres in 1\d min/,
    ],
  ],
  [{ units: 'imperial', language: 'pt' }, [/^uma milha em \d minutos.* por milha\.$/]],
])('each kilometre or mile is announced with its pace: %j', async (preferences, expected) => {
  const phone = await start({});
  phone.setPreferences(preferences);
  await phone.goOn(800);
  expect(phone.spoken).toEqual(expected.map((words) => expect.stringMatching(words)));
});

test('a gentle warm-up and a brief spike pass in silence', async () => {
  const phone = await start({ session: TEMPO }, { heartCues: true });
  await phone.goOn(340, { bpm: 110 });
  await phone.goOn(100, { bpm: 164 });
  await phone.goOn(20, { bpm: 180 });
  await phone.goOn(100, { bpm: 155 });
  expect(phone.spoken).toEqual([]);

  await phone.goOn(35, { bpm: 140 });
  expect(phone.spoken).toEqual([
    'Heart rate 140. Pick it up if you feel good. Aim for 151 to 163.',
  ]);
});

test('twenty minutes above the band bring three reminders', async () => {
  const phone = await start({ session: TEMPO }, { heartCues: true });
  await phone.goOn(300, { bpm: 140 });
  await phone.goOn(1200, { bpm: 172 });
  expect(phone.spoken).toEqual(
    Array(3).fill('Heart rate 172. Ease off a little. Aim for 151 to 163.'),
  );
});

test('a long session says to eat each half hour, but not just before its end', async () => {
  const session = { steps: [step('easy', 'Easy', 100 * 60, 2)], fuel: 'Eat 30–60 g an hour.' };
  const phone = await start({ session }, {});
  for (let minute = 0; minute < 100; minute += 1) {
    phone.nowMs += 59_000;
    await phone.goOn(1);
  }
  expect(phone.spoken).toEqual(Array(2).fill('Time to eat something, and to drink.'));
});

describe('a race', () => {
  const stretch = { leg: 0, sport: 'run', zone: 3, powerW: null };
  const PLAN = {
    aim: 'goal',
    stretches: [
      { ...stretch, toM: 1200, clockS: 400, speedMps: 3, cue: 'holdBack' },
      { ...stretch, toM: 2000, clockS: 650, speedMps: 3.2, cue: 'race' },
    ],
    walkBreaks: null,
    fuel: { stops: [{ atM: 1500 }] },
  };
  const legOf = (plan) =>
    legOfRace(plan, 0, { zones: ZONES, t: (key) => `${key.split('.').pop()}.` });

  test('goes by distance, with its pace, the standing and its fuel, and ends only by hand', async () => {
    const phone = await start(legOf(PLAN), { stepCues: true, splitCues: true });
    await phone.goOn(700, { speedMps: 3.2 });
    expect(phone.spoken).toEqual([
      'holdBack. Aim for 5 minutes and 33 seconds per kilometre.',
      expect.stringMatching(/^one kilometre\. Last split: 5 min.* 2[01] seconds ahead of plan\.$/),
      'race. Aim for 5 minutes and 13 seconds per kilometre.',
      'Time to eat something, and to drink.',
      expect.stringMatching(/^2 kilometres\..* 2[45] seconds ahead of plan\.$/),
    ]);
    expect(phone.live().step.index).toBe(1);
  });

  test('holds back a fast start, but not a fast finish', async () => {
    const phone = await start(legOf({ ...PLAN, fuel: null }), { paceCues: true });
    await phone.goOn(60, { speedMps: 3.6 });
    await phone.goOn(330);
    await phone.goOn(200, { speedMps: 4 });
    expect(phone.spoken).toEqual([
      expect.stringMatching(/^Too fast\. Ease back to 5 minutes and 33/),
    ]);
  });

  test('to finish has walk breaks, and no word about pace', async () => {
    const plan = { ...PLAN, aim: 'finish', walkBreaks: { runS: 240, walkS: 60 } };
    const phone = await start(legOf(plan), { stepCues: true, paceCues: true });
    await phone.goOn(310, { speedMps: 2 });
    expect(phone.spoken).toEqual([
      'holdBack.',
      'Walk for one minute.',
      'Run gently again, for 4 minutes.',
    ]);
  });
});
