// Keeps the phone's scheduled notifications equal to the ones that are wanted.
import { onForeground } from '../../services/presence';
import { usePreferences } from '../../stores/preferences';
import {
  useNotificationPermission,
  useReminderMarks,
  useReminderSettings,
} from '../../stores/reminders';
import { useSession } from '../../stores/session';
import { oneAtATime } from '../oneAtATime';
import { currentText } from '../text';
import { isGreeting, wantedReminders } from './wantedReminders';

const isSame = (a, b) => ['id', 'at', 'title', 'body'].every((field) => a[field] === b[field]);

export function createReminders({ api, clock, notifier, session }) {
  let facts = null;

  async function handOver(reminder) {
    const isOwedGreeting =
      isGreeting(reminder) && useReminderMarks.getState().lastGreetingId !== reminder.id;
    if (new Date(reminder.at) > clock.now()) await notifier.schedule(reminder);
    // A watch often hands over the night only after its wearer is up.
    else if (isOwedGreeting) await notifier.schedule({ ...reminder, at: undefined });
    if (isOwedGreeting) useReminderMarks.setState({ lastGreetingId: reminder.id });
  }

  async function matchNotifier() {
    const permission = await notifier.permission();
    useNotificationPermission.setState({ permission });
    // Until the plan is known, what an earlier launch scheduled is the best there is.
    if (!facts || permission !== 'granted') return;

    const settings = useReminderSettings.getState();
    const wanted = wantedReminders({ ...facts, settings, now: clock.now(), text: currentText() });
    const scheduled = await notifier.scheduled();
    const unwanted = scheduled.filter(({ id }) => !wanted.some((reminder) => reminder.id === id));
    const missing = wanted.filter((reminder) => !scheduled.some((set) => isSame(set, reminder)));
    await Promise.all([...unwanted.map(({ id }) => notifier.cancel(id)), ...missing.map(handOver)]);
  }

  // A failure needs no message: the next change, or the next opening of the app, tries again.
  const reconcile = oneAtATime(() => matchNotifier().catch(() => {}));

  /** Takes the latest `{ plan, health, profile, queued? }`. */
  function follow(latest) {
    facts = latest;
    return reconcile();
  }

  useReminderSettings.subscribe(reconcile);
  usePreferences.subscribe(reconcile);
  onForeground(reconcile);
  session.onEnd(async () => {
    await follow(null);
    await notifier.clear();
  });

  return {
    follow,

    /** Asks the server itself, for when no screen is open. */
    async refresh() {
      const { token } = useSession.getState();
      const paths = ['/v1/plan', '/v1/health', '/v1/me'];
      const [plan, health, { profile }] = await Promise.all(paths.map((path) => api.get(path)));
      if (useSession.getState().token === token) await follow({ plan, health, profile });
    },

    async askPermission() {
      useReminderMarks.setState({ hasAsked: true });
      await notifier.requestPermission();
      await reconcile();
    },
  };
}
