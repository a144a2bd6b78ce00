// This morning's greeting, until the athlete closes it.
import { useServices } from '../../context/services';
import { morningGreeting } from '../../lib/reminders/greeting';
import { useReminderMarks, useReminderSettings } from '../../stores/reminders';
import { useHealth } from '../health/useHealth';
import { useText } from '../useText';

export function useMorningGreeting() {
  const { clock } = useServices();
  const text = useText();
  const settings = useReminderSettings();
  const closedOn = useReminderMarks((marks) => marks.greetingClosedOn);
  // Reading `dataUpdatedAt` renders again on every refresh, which is when the time is looked at.
  const { data: health, dataUpdatedAt } = useHealth();

  const greeting = dataUpdatedAt && morningGreeting({ health, settings, now: clock.now(), text });
  if (!greeting || greeting.date === closedOn) return null;
  return {
    ...greeting,
    close: () => useReminderMarks.setState({ greetingClosedOn: greeting.date }),
  };
}
