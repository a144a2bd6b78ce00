// What the athlete hears during a workout, with the phone locked.
import { STRAP } from '../doubles/bluetooth';
import { lockedPhone } from './lockedPhone';

const easy = { zone: 2, lowBpm: 138, highBpm: 150 };
const TEMPO = {
  title: 'Tempo run',
  steps: [
    { kind: 'warmUp', name: 'Warm-up', durationS: 300, ...easy },
    { kind: 'steady', name: 'Steady', durationS: 1200, zone: 3, lowBpm: 151, highBpm: 163 },
    { kind: 'coolDown', name: 'Cool-down', durationS: 90, ...easy },
  ],
};

async function startTempo(settings) {
  const phone = await lockedPhone();
  phone.setSettings({ stepCues: false, splitCues: false, heartCues: false, ...settings });
  phone.strap.pair(STRAP);
  await phone.start({ session: TEMPO });
  return phone;
}

test('each step is announced once, through a pause and a kill', async () => {
  const phone = await startTempo({ stepCues: true });
  await phone.goOn(298);
  await phone.recorder.pause();
  await phone.goOn(60);
  phone.bluetooth.link = null;
  await phone.launch();
  expect(phone.spoken).toEqual(['Warm-up: 5 minutes in zone 2.']);

  await phone.recorder.resume();
  await phone.goOn(1400);
  expect(phone.spoken.slice(1)).toEqual([
    'Steady: 20 minutes in zone 3.',
    'Cool-down: one minute and 30 seconds in zone 2.',
    'Session complete. Well done!',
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
  const phone = await startTempo({ splitCues: true });
  phone.setPreferences(preferences);
  await phone.goOn(800);
  expect(phone.spoken).toEqual(expected.map((words) => expect.stringMatching(words)));
});

test('a gentle warm-up and a brief spike pass in silence', async () => {
  const phone = await startTempo({ heartCues: true });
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
  const phone = await startTempo({ heartCues: true });
  await phone.goOn(300, { bpm: 140 });
  await phone.goOn(1200, { bpm: 172 });
  expect(phone.spoken).toEqual(
    Array(3).fill('Heart rate 172. Ease off a little. Aim for 151 to 163.'),
  );
});
