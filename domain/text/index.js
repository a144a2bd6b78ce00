// Words that the server and the app share. The app adds its screens' catalogues to these.
import { createInstance } from 'i18next';

import en from './en/index.js';
import pt from './pt/index.js';

export const LANGUAGE_TAGS = { en: 'en-GB', pt: 'pt-BR' };
export const LANGUAGES = Object.keys(LANGUAGE_TAGS);

const i18n = createInstance();
// Texts are shown as text and never as HTML, so escaping would only garble them.
i18n.init({ lng: 'en', resources: {}, initAsync: false, interpolation: { escapeValue: false } });

/** Catalogues are merged deeply, so each area can add its own `errors` and `fields`. */
export function addCatalogues(byLanguage) {
  for (const [language, catalogues] of Object.entries(byLanguage)) {
    for (const catalogue of catalogues) {
      i18n.addResourceBundle(language, 'translation', catalogue, true);
    }
  }
}

addCatalogues({ en, pt });

const translators = Object.fromEntries(LANGUAGES.map((code) => [code, i18n.getFixedT(code)]));

/** The `t(key, values)` function of a language. */
export const textFor = (language) => translators[language];

/** Our language for a tag such as 'pt-BR'; English for any that we don't speak. */
export const languageOf = (tag) =>
  LANGUAGES.find((code) => tag?.toLowerCase().startsWith(code)) ?? 'en';
