// The language and units that a reply is written in.
import { formatFor } from '@passada/domain/format';
import { languageOf, textFor } from '@passada/domain/text';

/** The athlete's own `t` and `format`; before sign-in, those of the language they ask for. */
export function wordingFor(request) {
  if (request.scope) return request.scope;
  const language = languageOf(request.headers['accept-language']);
  return { t: textFor(language), format: formatFor({ language, units: 'metric' }) };
}
