// Words and formatters in the athlete's language and units: `const { t, format } = useText()`.
import { useMemo } from 'react';

import { textOf } from '../lib/text';
import { usePreferences } from '../stores/preferences';

export function useText() {
  const language = usePreferences((preferences) => preferences.language);
  const units = usePreferences((preferences) => preferences.units);
  return useMemo(() => textOf({ language, units }), [language, units]);
}
