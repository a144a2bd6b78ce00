// The athlete's language and formatters, for code outside React.
import { formatFor } from '@passada/domain/format';
import { addCatalogues, textFor } from '@passada/domain/text';

import en from '../data/en';
import pt from '../data/pt';
import { phoneLanguage } from '../services/locale';
import { usePreferences } from '../stores/preferences';

addCatalogues({ en, pt });

const languageAtLaunch = phoneLanguage();

export function textOf(preferences) {
  const language = preferences.language ?? languageAtLaunch;
  return {
    language,
    t: textFor(language),
    format: formatFor({ language, units: preferences.units }),
  };
}

export const currentText = () => textOf(usePreferences.getState());
