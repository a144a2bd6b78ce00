// Pairing sensors and recording with them, through the real Bluetooth adapter.
import { METER, STRAP } from '../doubles/bluetooth';
import { lockedPhone, settled } from './lockedPhone';

let phone;
beforeEach(async () => {
  phone = await lockedPhone();
});

async function startWithStrap() {
  phone.pair('strap', STRAP);
  await phone.start();
}

test('pairing lists each strap once, tries the chosen one and then lets Bluetooth rest', async () => {
  await phone.sensors.search('strap');
  expect(phone.sensorState().found).toEqual([STRAP]);

  phone.sensors.pair('strap', STRAP);
  await phone.goOn(2, { bpm: 72 });
  expect([phone.sensorState().reading.bpm, phone.radio.onScan]).toEqual([72, null]);

  phone.sensors.endPairing();
  expect(phone.radio.links.size).toBe(0);
});

test('a search stops by itself, when it fails, and when it is left before it began', async () => {
  await phone.sensors.search('strap');
  jest.runOnlyPendingTimers();
  expect([phone.sensorState().pairing, phone.radio.onScan]).toEqual(['searched', null]);

  await phone.sensors.search('strap');
  phone.radio.onScan({ errorCode: 601 }, null);
  expect([phone.sensorState().problem, phone.radio.onScan]).toEqual(['locationOff', null]);

  await Promise.all([phone.sensors.search('strap'), phone.sensors.endPairing()]);
  expect(phone.radio.onScan).toBeNull();
});

test('every form of measurement is read, and one without skin contact is dropped', async () => {
  await startWithStrap();
  for (const value of ['AEg=', 'AZYA', 'BFA=', 'AAA=', null, 'FpcAAg==', 'H6AAEACAAQAC']) {
    phone.nowMs += 1000;
    phone.radio.notify(STRAP, '2a37', value && Buffer.from(value, 'base64'));
  }
  await phone.recorder.finish();
  expect(phone.queued[0].heartRate.map(({ bpm }) => bpm)).toEqual([72, 150, 151, 160]);
});

test('a strap that drops for three minutes reconnects, and its last value is not held', async () => {
  await startWithStrap();
  await phone.goOn(60, { bpm: 155 });
  expect(phone.live()).toMatchObject({ bpm: 155, zone: 3 });

  phone.radio.goOutOfReach();
  await phone.goOn(6);
  expect(phone.live()).toMatchObject({ bpm: null, zone: null });
  await phone.goOn(174);
  phone.radio.isInReach = true;
  await phone.goOn(10, { bpm: 140 });
  expect(phone.live()).toMatchObject({ bpm: 140, zone: 2 });

  await Promise.all([phone.recorder.finish(), settled()]);
  expect(phone.queued[0].heartRate.filter(({ t }) => t > 60 && t <= 240)).toEqual([]);
  expect(phone.radio.links.size).toBe(0);
});

test.each([
  ['Unauthorized', 'denied'],
  ['PoweredOff', 'off'],
])('while Bluetooth is %s, recording goes on without heart rate', async (state, problem) => {
  phone.radio.state = state;
  await startWithStrap();
  await phone.goOn(30);
  expect(phone.sensorState().problem).toBe(problem);
  expect(phone.live()).toMatchObject({ activeS: 30, signal: 'good', bpm: null });

  phone.radio.state = 'PoweredOn';
  await phone.goOn(10);
  expect([phone.sensorState().problem, phone.live().bpm]).toEqual([null, 150]);
});

describe('a power meter', () => {
  const TRAINER = { sport: 'cycle', isIndoor: true };
  const word = (value) => [value & 0xff, (value >> 8) & 0xff];

  async function ride(packets) {
    phone.pair('powerMeter', METER);
    await phone.start(TRAINER);
    for (const bytes of packets) {
      phone.nowMs += 1000;
      phone.radio.notify(METER, '2a63', bytes);
    }
    phone.lastShown = phone.live();
    await phone.recorder.finish();
    const valuesOf = (stream) => phone.queued[0][stream].map(({ value }) => value);
    return { power: valuesOf('power'), cadence: valuesOf('cadence') };
  }

  test.each([
    ['nothing', 0x20, []],
    ['pedal balance', 0x23, [100]],
    ['torque', 0x2c, [9, 9]],
    ['wheel revolutions', 0x30, [1, 2, 3, 4, 5, 6]],
    ['every field', 0x1e3f, [100, 9, 9, 1, 2, 3, 4, 5, 6]],
  ])(
    'gives cadence with %s before the crank, also as both counters wrap',
    async (_, flags, skipped) => {
      const packetAt = (second) => [
        ...[...word(flags), ...word(300), ...skipped],
        ...[...word(65_531 + 3 * second), ...word(60_000 + 2048 * second), 7, 7, 7, 7, 7, 7],
      ];
      expect(await ride([0, 1, 2, 3].map(packetAt))).toEqual({
        power: [300, 300, 300, 300],
        cadence: [90, 90, 90],
      });
    },
  );

  test('holds the cadence between slow turns, and reads zero when coasting', async () => {
    const turn = (count) => [...word(0x20), ...word(0), ...word(count), ...word(1229 * count)];
    const { cadence } = await ride([1, 2, 2, 2, 2, 2, 2].map(turn));
    expect([cadence, phone.lastShown.cadence]).toEqual([[50, 50, 50, 50], 0]);
  });

  test('reads backwards pedalling as no power, and passes over packets that are cut short', async () => {
    const packets = [[0, 0, ...word(-20)], null, [0x20, 0, 1], [0x20, 0, ...word(180), 5]];
    expect(await ride(packets)).toEqual({ power: [0, 180], cadence: [] });
  });

  test('records beside the strap with location denied, and sleeps through a run', async () => {
    phone.pair('strap', STRAP);
    phone.pair('powerMeter', METER);
    await phone.start();
    expect([...phone.radio.links.keys()]).toEqual([STRAP.id]);
    await phone.recorder.discard();

    phone.gps.grant = 'none';
    await phone.start(TRAINER);
    await phone.goOn(10, { watts: 260 });
    expect(phone.live()).toMatchObject({ bpm: 150, watts: 260, signal: null });
  });

  test('shares one connection with the heart rate that it passes on', async () => {
    phone.pair('strap', METER);
    phone.pair('powerMeter', METER);
    await phone.start(TRAINER);
    await phone.goOn(10);
    phone.radio.notify(METER, '2a37', [0, 133]);
    expect(phone.live()).toMatchObject({ bpm: 133, watts: 200 });
  });
});

test('one athlete’s sensors never feed the next one’s recording', async () => {
  phone.pair('strap', STRAP);
  phone.pair('powerMeter', METER);
  await phone.session.end('signedOut');
  await phone.signIn('bia');
  await phone.start({ sport: 'cycle' });
  await phone.goOn(10);
  expect(phone.live()).toMatchObject({ athleteId: 'bia', bpm: null, watts: null });
});
