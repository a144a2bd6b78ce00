// The phone's notifications follow the plan, the settings and the session.
import { deviceInstant } from '@passada/domain/calendar';
import { waitFor } from '@testing-library/react-native';

import { keepUpInBackground } from '../../../src/lib/background';
import { createReminders } from '../../../src/lib/reminders/createReminders';
import { setLink } from '../../../src/stores/healthSync';
import { usePreferences } from '../../../src/stores/preferences';
import { useReminderMarks, useReminderSettings } from '../../../src/stores/reminders';
import { useSession } from '../../../src/stores/session';
import { createRecordingNotifier } from '../doubles/recordingNotifier';
import { EASY, FACTS, NEXT_MONDAY, nightOf, planOf, THURSDAY, TUESDAY, weekOf } from './plans';

const REVIEW = `review:${NEXT_MONDAY}`;
const RESTED = { ...FACTS, health: nightOf(TUESDAY) };

let now;
let endSession;
const notifier = createRecordingNotifier();
const replies = { '/v1/plan': FACTS.plan, '/v1/health': FACTS.health, '/v1/me': FACTS };
const reminders = createReminders({
  notifier,
  api: { get: async (path) => replies[path] },
  clock: { now: () => now },
  session: { onEnd: (listener) => (endSession = listener) },
});
const pendingIds = () => [...notifier.pending.keys()].sort();

beforeEach(async () => {
  now = deviceInstant(TUESDAY, '06:00');
  await endSession();
  notifier.shown = [];
  for (const store of [useReminderSettings, useReminderMarks, usePreferences]) {
    store.setState(store.getInitialState());
  }
});

test('a changed plan cancels and moves reminders, and the same plan touches none', async () => {
  await reminders.follow(FACTS);
  expect(pendingIds()).toEqual([REVIEW, `session:${TUESDAY}`, `session:${THURSDAY}`]);

  notifier.schedule.mockClear();
  await reminders.follow(FACTS);
  expect(notifier.schedule).not.toHaveBeenCalled();

  await reminders.follow({ ...FACTS, plan: planOf(weekOf({ [THURSDAY]: [EASY] }, '07:00')) });
  expect(pendingIds()).toEqual([REVIEW, `session:${THURSDAY}`]);
  expect(notifier.pending.get(`session:${THURSDAY}`).at).toBe(
    deviceInstant(THURSDAY, '06:00').toISOString(),
  );
});

test('a reminder that was set in another time zone moves to this one', async () => {
  await reminders.follow(FACTS);
  const here = notifier.pending.get(REVIEW);
  notifier.pending.set(REVIEW, { ...here, at: '2027-01-10T03:07:00.000Z' });
  await reminders.follow(FACTS);
  expect(notifier.pending.get(REVIEW)).toEqual(here);
});

test('settings and language take effect by themselves', async () => {
  await reminders.follow(FACTS);
  useReminderSettings.setState({ sessions: false });
  await waitFor(() => expect(pendingIds()).toEqual([REVIEW]));
  usePreferences.setState({ language: 'pt' });
  await waitFor(() => expect(notifier.pending.get(REVIEW).title).toMatch(/próxima semana/));
});

test('a night that arrives after wake-up time is greeted at once, and once', async () => {
  now = deviceInstant(TUESDAY, '07:40');
  await reminders.follow(RESTED);
  await reminders.follow(RESTED);
  expect(notifier.shown).toMatchObject([{ title: 'Good morning' }]);
});

test('what the phone has delivered is not shown again', async () => {
  const facts = { ...RESTED, plan: planOf(weekOf({ [TUESDAY]: [EASY] }, '08:00')) };
  await reminders.follow(facts);
  expect(pendingIds()).toEqual([`greeting:${TUESDAY}`, REVIEW, `session:${TUESDAY}`]);

  now = deviceInstant(TUESDAY, '07:10');
  notifier.pending.clear();
  await reminders.follow(facts);
  expect([...notifier.shown, ...pendingIds()]).toEqual([REVIEW]);
});

test('signing out clears them all, even while they are being set', async () => {
  reminders.follow(FACTS);
  await endSession();
  expect(pendingIds()).toEqual([]);
});

test('in the background, a sync that brings the night leads to the greeting', async () => {
  const backgroundTask = { define: jest.fn(), start: jest.fn(), stop: jest.fn() };
  const stopWatching = jest.fn();
  keepUpInBackground({
    backgroundTask,
    reminders,
    uploads: { flush: async () => {} },
    healthStore: { watch: async () => stopWatching },
    healthSync: { sync: async () => (replies['/v1/health'] = RESTED.health) },
    session: { restore: async () => useSession.setState({ token: 'token', athleteId: 'ana' }) },
  });
  setLink('ana', {});

  const [[catchUp]] = backgroundTask.define.mock.calls;
  await catchUp();
  expect(backgroundTask.start).toHaveBeenCalled();
  expect(pendingIds()).toContain(`greeting:${TUESDAY}`);

  useSession.setState({ token: null, athleteId: null });
  expect(backgroundTask.stop).toHaveBeenCalled();
  await waitFor(() => expect(stopWatching).toHaveBeenCalled());
});
