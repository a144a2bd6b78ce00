// The notifications that the plan, last night's sleep and the settings call for at a given time.
import { addDays, deviceInstant, deviceWallClock, HOUR_MS } from '@passada/domain/calendar';
import { isRace, mondayAfter } from '@passada/domain/plan';

import { morningGreeting } from './greeting';

const tab = (screen) => ({ screen: 'Tabs', params: { screen } });

function describeSession(session, { t, format }) {
  return t('reminders.session.line', {
    name: session.title,
    duration: format.minutes(session.durationMin),
    zone: t('zones.long', { zone: session.zone }),
  });
}

function dayReminder(day, { profile, queued = [], now, text }) {
  const { date, sessions } = day;
  // A race starts when its organisers say.
  const time = !sessions.some(isRace) && (day.time ?? profile.usualTime);
  const isQueued = ({ sport }) => queued.some((done) => done.date === date && done.sport === sport);
  const left = sessions.filter((session) => !session.completedWorkoutId && !isQueued(session));
  if (!time || !left.length || deviceInstant(date, time) <= now) return [];
  return {
    id: `session:${date}`,
    at: new Date(deviceInstant(date, time) - HOUR_MS),
    // Android may deliver it late, so it names the time and not "in an hour".
    title: text.t('reminders.session.title', { time }),
    body: left.map((session) => describeSession(session, text)).join('\n'),
    opens: { screen: 'Session', params: { date, index: sessions.indexOf(left[0]) } },
  };
}

function sessionReminders(facts) {
  if (!facts.settings.sessions) return [];
  return [facts.plan.week, facts.plan.nextWeek]
    .filter((week) => week && !week.isOutOfDate)
    .flatMap((week) => week.days)
    .flatMap((day) => dayReminder(day, facts));
}

function greetingReminder(facts) {
  const greeting = morningGreeting(facts);
  if (!greeting) return [];
  const { date, ...words } = greeting;
  return { id: `greeting:${date}`, ...words, opens: tab('Health') };
}

function reviewReminder({ plan, settings, now, text: { t } }) {
  const monday = mondayAfter(deviceWallClock(now).date);
  const proposal = plan.proposals.find(({ weekStart }) => weekStart === monday);
  // It is set before the proposal exists, for the athlete who stays away all weekend.
  const isComing = plan.proposalAt !== null;
  if (!settings.review || !(proposal || isComing)) return [];
  return {
    id: `review:${monday}`,
    at: deviceInstant(addDays(monday, -1), settings.reviewTime),
    title: t('reminders.review.title'),
    body: t('reminders.review.body'),
    // A new workout gives the proposal a new id, and This Week always leads to the latest.
    opens: tab('Week'),
  };
}

/**
 * From `{ plan, health, profile, settings, now, text }`, and the workouts still `queued` for
 * upload, to `[{ id, at, title, body, opens }]`.
 * One whose time has passed stays for as long as it would still be worth showing.
 */
export const wantedReminders = (facts) =>
  [sessionReminders, greetingReminder, reviewReminder]
    .flatMap((remindersFor) => remindersFor(facts))
    .map((reminder) => ({ ...reminder, at: reminder.at.toISOString() }));

export const isGreeting = ({ id }) => id.startsWith('greeting:');
