// The morning greeting with last night's sleep, for the notification and for This Week.
import { deviceInstant, deviceWallClock, HOUR_MS } from '@passada/domain/calendar';
import { sleepAgainstNormal } from '@passada/domain/health/cards';

const MORNING_MS = 5 * HOUR_MS;

/** Null when last night has no sleep reading, and once the morning is over. */
export function morningGreeting({ health, settings, now, text: { t, format } }) {
  const { date } = deviceWallClock(now);
  const sleep = health?.cards.sleep;
  const at = deviceInstant(date, settings.wakeTime);
  const hasSlept = sleep?.date === date && !sleep.night?.isNap;
  if (!settings.greeting || !hasSlept || now - at > MORNING_MS) return null;

  return {
    date,
    at,
    title: t('reminders.greeting.title'),
    body: t(`reminders.greeting.${sleepAgainstNormal(sleep) ?? 'alone'}`, {
      sleep: format.hoursAndMinutes(sleep.value),
      difference: format.hoursAndMinutes(Math.abs(sleep.value - sleep.normal)),
    }),
  };
}
