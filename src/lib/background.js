// What Passada does while it is closed: uploads and syncs, then brings reminders up to date.
import { currentLink, useHealthLinks } from '../stores/healthSync';
import { useSession } from '../stores/session';

export function keepUpInBackground({
  backgroundTask,
  healthStore,
  healthSync,
  reminders,
  session,
  uploads,
}) {
  async function catchUp() {
    await session.restore();
    if (!useSession.getState().token) return;
    await Promise.all([uploads.flush(), healthSync.sync()]);
    await reminders.refresh();
  }

  // The phone decides whether any of this runs, and opening the app makes up for what didn't.
  const ifAllowed = (request) => request?.catch(() => {});

  let watching = null;
  function followLink() {
    if (currentLink()) {
      watching ??= ifAllowed(healthStore.watch?.(() => ifAllowed(catchUp())));
    } else {
      ifAllowed(watching?.then((stop) => stop?.()));
      watching = null;
    }
  }

  backgroundTask.define(catchUp);
  useHealthLinks.subscribe(followLink);
  useSession.subscribe(({ token }, before) => {
    if (token === before.token) return;
    ifAllowed(token ? backgroundTask.start() : backgroundTask.stop());
    followLink();
  });
}
