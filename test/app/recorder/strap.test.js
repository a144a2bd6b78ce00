// Pairing a strap and recording with it, through the real Bluetooth adapter.
import { STRAP } from '../doubles/bluetooth';
import { lockedPhone, settled } from './lockedPhone';

let phone;
beforeEach(async () => {
  phone = await lockedPhone();
});

async function startWithStrap() {
  phone.strap.pair(STRAP);
  phone.strap.endPairing();
  await phone.start();
}

test('pairing lists each strap once, tries the chosen one and then lets Bluetooth rest', async () => {
  await phone.strap.search();
  expect(phone.strapState().found).toEqual([STRAP]);

  phone.strap.pair(STRAP);
  await phone.goOn(2, { bpm: 72 });
  expect([phone.strapState().testBpm, phone.bluetooth.onScan]).toEqual([72, null]);

  phone.strap.endPairing();
  expect(phone.bluetooth.link).toBeNull();
});

test('a search stops by itself, when it fails, and when it is left before it began', async () => {
  await phone.strap.search();
  jest.runOnlyPendingTimers();
  expect([phone.strapState().pairing, phone.bluetooth.onScan]).toEqual(['searched', null]);

  await phone.strap.search();
  phone.bluetooth.onScan({ errorCode: 601 }, null);
  expect([phone.strapState().problem, phone.bluetooth.onScan]).toEqual(['locationOff', null]);

  await Promise.all([phone.strap.search(), phone.strap.endPairing()]);
  expect(phone.bluetooth.onScan).toBeNull();
});

test('every form of measurement is read, and one without skin contact is dropped', async () => {
  await startWithStrap();
  for (const value of ['AEg=', 'AZYA', 'BFA=', 'AAA=', null, 'FpcAAg==', 'H6AAEACAAQAC']) {
    phone.nowMs += 1000;
    phone.bluetooth.notify(value);
  }
  await phone.recorder.finish();
  expect(phone.queued[0].heartRate.map(({ bpm }) => bpm)).toEqual([72, 150, 151, 160]);
});

test('a strap that drops for three minutes reconnects, and its last value is not held', async () => {
  await startWithStrap();
  await phone.goOn(60, { bpm: 155 });
  expect(phone.live()).toMatchObject({ bpm: 155, zone: 3 });

  phone.bluetooth.goOutOfReach();
  await phone.goOn(6);
  expect(phone.live()).toMatchObject({ bpm: null, zone: null });
  await phone.goOn(174);
  phone.bluetooth.isInReach = true;
  await phone.goOn(10, { bpm: 140 });
  expect(phone.live()).toMatchObject({ bpm: 140, zone: 2 });

  await Promise.all([phone.recorder.finish(), settled()]);
  expect(phone.queued[0].heartRate.filter(({ t }) => t > 60 && t <= 240)).toEqual([]);
  expect(phone.bluetooth.link).toBeNull();
});

test.each([
  ['Unauthorized', 'denied'],
  ['PoweredOff', 'off'],
])('while Bluetooth is %s, recording goes on without heart rate', async (state, problem) => {
  phone.bluetooth.state = state;
  await startWithStrap();
  await phone.goOn(30);
  expect(phone.strapState().problem).toBe(problem);
  expect(phone.live()).toMatchObject({ activeS: 30, signal: 'good', bpm: null });

  phone.bluetooth.state = 'PoweredOn';
  await phone.goOn(10);
  expect([phone.strapState().problem, phone.live().bpm]).toEqual([null, 150]);
});
