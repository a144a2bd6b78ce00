// Looks for straps for as long as the component that calls it is shown.
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { useStrap } from '../../stores/strap';

const KEEP_UP_MS = 1000;

export function usePairing() {
  const { strap, strapRadio } = useServices();

  useEffect(() => {
    strap.search();
    const timer = setInterval(strap.keepUp, KEEP_UP_MS);
    return () => {
      clearInterval(timer);
      strap.endPairing();
    };
  }, [strap]);

  const { search, pair } = strap;
  return { ...useStrap(), search, pair, openSettings: strapRadio.openSettings };
}
