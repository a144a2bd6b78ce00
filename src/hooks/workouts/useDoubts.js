// Holds a save back while its typed figures look unlikely.
import { doubtsAbout } from '@passada/domain/workouts/doubts';
import { useState } from 'react';

import { useMe } from '../account/useMe';

/** `saveIfLikely(figures, save)` saves, or else sets `doubts`: the props of a DoubtsSheet. */
export function useDoubts() {
  const { zoneBasis } = useMe().data;
  const [doubts, setDoubts] = useState(null);
  const onClose = () => setDoubts(null);

  function saveIfLikely(figures, save) {
    const codes = figures ? doubtsAbout(figures, zoneBasis) : [];
    function onSave() {
      onClose();
      save();
    }
    if (codes.length) setDoubts({ figures, codes, onSave, onClose });
    else save();
  }

  return { doubts, saveIfLikely };
}
