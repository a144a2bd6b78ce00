// Progress over the last weeks. One period stays on screen while the next one loads.
import { keepPreviousData } from '@tanstack/react-query';

import { useIsOnline } from '../useIsOnline';
import { useServerData } from '../useServer';

export const useProgress = (weeks) =>
  useServerData(['progress', weeks], '/v1/progress', {
    params: { weeks },
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
  });
