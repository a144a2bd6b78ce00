// Whether the map has the middle of the live screen, where it takes turns with a step's target.
// On a small phone it never does, and lies under the figures instead.
import { useState } from 'react';

import { useIsRoomy } from './useIsRoomy';
import { useRecording } from './useRecording';

const hasAim = ({ session, hasHeart }) => hasHeart || session.steps.some(({ target }) => target);

export function useMapChoice() {
  const [choice, setChoice] = useState(null);
  const isOutdoors = useRecording((live) => !live.isIndoor);
  const fits = useIsRoomy() && isOutdoors;
  const isOptional = useRecording((live) => live.step !== null) && fits;
  const isUsual = useRecording((live) => live.step === null || !hasAim(live));
  const isShown = isOptional ? (choice ?? isUsual) : fits;
  return { isOptional, isShown, toggle: () => setChoice(!isShown) };
}
