// Stands in for the GPS with the replayed outing. The dev panel sets its permission and its signal.
import { switches } from './panel';
import { followReplay } from './replay';

const WEAK_ACCURACY_M = 24;

let onFixes;
let unfollow = null;

function deliver({ fix }) {
  const { gpsSignal, locationAccess } = switches.getState();
  if (gpsSignal === 'lost' || locationAccess !== 'granted') return;
  onFixes([gpsSignal === 'weak' ? { ...fix, accuracy: WEAK_ACCURACY_M } : fix]);
}

export const location = {
  listen(listener) {
    onFixes = listener;
  },
  access: async () => switches.getState().locationAccess,
  async start() {
    unfollow ??= followReplay(deliver);
  },
  async stop() {
    unfollow?.();
    unfollow = null;
  },
  openSettings: async () => alert('Location is allowed or refused in the dev panel.'),
};
