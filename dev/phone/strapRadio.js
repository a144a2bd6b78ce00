// Stands in for Bluetooth, with one strap that beats along with the replayed outing.
import { switches } from './panel';
import { followReplay } from './replay';

const STRAP = { id: 'C4:1F:00:00:7A:21', name: 'Pulso HR 7A21' };

function isInReach() {
  const { bluetooth, strap } = switches.getState();
  return bluetooth === 'granted' && strap === 'worn';
}

export const strapRadio = {
  access: async () => switches.getState().bluetooth,
  scan: ({ onFound }) => followReplay(() => isInReach() && onFound(STRAP)),
  connect(_, { onBpm, onLost }) {
    const disconnect = followReplay(({ bpm }) => {
      if (isInReach()) return onBpm(bpm);
      disconnect();
      onLost();
    });
    return disconnect;
  },
  openSettings: async () => alert('Bluetooth is allowed or refused in the dev panel.'),
};
