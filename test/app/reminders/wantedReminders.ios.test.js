// Which notifications are wanted, and what they say.
import { deviceInstant } from '@passada/domain/calendar';

import { wantedReminders } from '../../../src/lib/reminders/wantedReminders';
import { textOf } from '../../../src/lib/text';
import { useReminderSettings } from '../../../src/stores/reminders';
import {
  EASY,
  FACTS,
  MONDAY,
  NEXT_MONDAY,
  nightOf,
  planOf,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  weekOf,
} from './plans';

const iso = (date, time) => deviceInstant(date, time).toISOString();

const wanted = (kind, { settings, language = 'en', ...facts } = {}) =>
  wantedReminders({
    ...FACTS,
    now: deviceInstant(TUESDAY, '06:00'),
    settings: { ...useReminderSettings.getInitialState(), ...settings },
    text: textOf({ language, units: 'metric' }),
    ...facts,
  }).filter(({ id }) => id.startsWith(kind));

describe('a session’s reminder', () => {
  test('comes 60 minutes before, names the time and opens the session', () => {
    expect(wanted('session')).toMatchObject([
      {
        at: iso(TUESDAY, '17:30'),
        title: 'Your session is at 18:30',
        body: 'Easy run · 35 min · Zone 2',
        opens: { screen: 'Session', params: { date: TUESDAY, index: 0 } },
      },
      { at: iso(THURSDAY, '17:30') },
    ]);
  });

  test('needs a time, the day’s or else the profile’s', () => {
    const plan = planOf(weekOf({ [THURSDAY]: [EASY] }, null));
    expect(wanted('session', { plan })).toEqual([]);
    expect(wanted('session', { plan, profile: { usualTime: '00:30' } })).toMatchObject([
      { at: iso('2027-01-06', '23:30') },
    ]);
  });

  test('speaks only of what is still to do that day', () => {
    const done = { ...EASY, completedWorkoutId: 'a-run' };
    const ride = { ...EASY, title: 'Easy ride' };
    const plan = planOf(weekOf({ [TUESDAY]: [done, ride], [THURSDAY]: [done] }));
    expect(wanted('session', { plan })).toMatchObject([
      { body: 'Easy ride · 35 min · Zone 2', opens: { params: { index: 1 } } },
    ]);
  });

  test('stops for a session that was finished offline', () => {
    const run = { ...EASY, sport: 'run' };
    const plan = planOf(weekOf({ [TUESDAY]: [run], [THURSDAY]: [run] }));
    const queued = [{ date: TUESDAY, sport: 'run' }];
    expect(wanted('session', { plan, queued })).toMatchObject([{ id: `session:${THURSDAY}` }]);
  });

  test('stays until the session starts, since Android may deliver it late', () => {
    expect(wanted('session', { now: deviceInstant(THURSDAY, '18:00') })).toHaveLength(1);
    expect(wanted('session', { now: deviceInstant(THURSDAY, '18:30') })).toEqual([]);
  });

  test('stops for a week that is out of date, and covers an approved next week', () => {
    const nextWeek = weekOf({ [NEXT_MONDAY]: [EASY] });
    const plan = planOf({ ...FACTS.plan.week, isOutOfDate: true }, { nextWeek });
    expect(wanted('session', { plan })).toMatchObject([{ at: iso(NEXT_MONDAY, '17:30') }]);
  });
});

describe('the greeting', () => {
  test.each([
    [null, 'en', 'You slept 7 h 24 min.'],
    [440, 'en', 'You slept 7 h 24 min, about your normal.'],
    [426, 'en', 'You slept 7 h 24 min, 18 min more than your normal.'],
    [510, 'pt', 'Você dormiu 7 h 24 min, 1 h 6 min a menos que o seu normal.'],
  ])('comes at wake-up time, against a normal of %s', (normal, language, body) => {
    expect(wanted('greeting', { health: nightOf(TUESDAY, 444, normal), language })).toMatchObject([
      { at: iso(TUESDAY, '07:00'), body, opens: { params: { screen: 'Health' } } },
    ]);
  });

  test('needs last night’s reading, and a morning', () => {
    expect(wanted('greeting')).toEqual([]);
    expect(wanted('greeting', { health: nightOf(MONDAY) })).toEqual([]);
    const now = deviceInstant(TUESDAY, '15:00');
    expect(wanted('greeting', { health: nightOf(TUESDAY), now })).toEqual([]);
  });
});

describe('Sunday’s reminder', () => {
  const { week } = FACTS.plan;
  const saturdayNight = deviceInstant(SATURDAY, '21:00');

  test('is set while next week waits, and before its proposal is made', () => {
    const plan = planOf(week, { proposals: [{ weekStart: NEXT_MONDAY }], proposalAt: null });
    const onSunday = [{ at: iso(SUNDAY, '18:00') }];
    expect(wanted('review', { plan, now: saturdayNight })).toMatchObject(onSunday);
    expect(wanted('review')).toMatchObject(onSunday);
  });

  test('is dropped when no proposal waits and none is coming', () => {
    expect(wanted('review', { plan: planOf(week, { proposalAt: null }) })).toEqual([]);
  });
});

test('each kind can be turned off', () => {
  const health = nightOf(TUESDAY);
  expect(wanted('', { health })).toHaveLength(4);
  const settings = { sessions: false, greeting: false, review: false };
  expect(wanted('', { health, settings })).toEqual([]);
});
