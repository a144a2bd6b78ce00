// The release entry with its real adapters, against the real server, from sign-in to sign-out.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { inventOuting } from '../../dev/samples/outing';
import { resetPhone } from './doubles/phoneAudio';
import { phone } from './doubles/wholePhone';

const PATIENCE = { timeout: 30_000 };
const WHOLE_VISIT_MS = 240_000;
// Only the date is set. Fake timers would run ahead of the server and time its replies out.
const REAL_TIMERS = [
  ...['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]),
  'nextTick',
  'queueMicrotask',
];

let server;
beforeAll(async () => {
  server = fork('test/support/serverProcess.js', { execArgv: [] });
  const [{ apiUrl, email, now }] = await once(server, 'message');
  Object.assign(server, { email });
  phone.buildSettings.apiUrl = apiUrl;
  resetPhone();
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: REAL_TIMERS });
});
afterAll(() => {
  server.disconnect();
  return once(server, 'exit');
});

const see = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];
const control = (label) => screen.findByLabelText(label, {}, PATIENCE);
const tap = async (label) => fireEvent.press(await control(label));
const type = async (label, text) => fireEvent.changeText(await control(label), text);

async function signIn() {
  await type('E-mail address', server.email);
  await tap('Send code');
  await see('Check your e-mail');
  server.send('code');
  const [{ code }] = await once(server, 'message');
  await type('Six-digit code', code);
  await tap('Sign in');
}

async function runFor(durationS) {
  const startMs = Date.now();
  const { points } = inventOuting({ durationS, speedMps: 3 });
  jest.setSystemTime(startMs + durationS * 1000);
  const fixes = points.map(({ t, ...place }) => ({ ...place, at: startMs + t * 1000 }));
  await act(() => phone.gps.deliver(...fixes));
}

test(
  'an athlete signs in, uses every tab and signs out',
  async () => {
    require('../../index');
    render(<phone.Root />);
    await signIn();

    await tap('Generate my first week');
    await see('Why this week');
    expect(phone.keychain.size).toBe(1);

    await tap('Record');
    await tap('Run');
    await tap('Start');
    await see('Finding GPS');
    await waitFor(() => expect(phone.gps.options).not.toBeNull(), PATIENCE);
    await runFor(120);
    await tap('Pause');
    await tap('Finish');
    await see('How hard did it feel?');
    await see(/^0\.3\d km$/);
    expect(phone.gps.options).toBeNull();
    await tap('Back');

    await tap('Workouts');
    await see(/^Source: Phone recording, Health store/);
    await tap('Coach');
    await type('Ask your coach', 'How was my last run?');
    await tap('Send');
    await see(/you covered 0\.3\d/);
    await tap('Health');
    await see('Resting HR');

    await tap('Devices');
    await tap('Connect and import');
    await see(/Last sync today/);
    await tap('Back');
    await act(async () => expect(await phone.tasks['catch-up']()).toBe(1));
    expect(phone.bluetooth.wasUsed).toBe(false);

    await tap('Settings');
    fireEvent.press(await see('Sign out'));
    await tap('Sign out');
    await see('Sign in or join');
    await waitFor(() => expect(phone.keychain.size + phone.notifications.size).toBe(0), PATIENCE);
  },
  WHOLE_VISIT_MS,
);
