// The privacy policy as a web page, which the app stores and Health Connect ask for.
import { PRIVACY_PATH, PRIVACY_TOPICS } from '@passada/domain/privacy';
import { LANGUAGE_TAGS, languageOf, LANGUAGES, textFor } from '@passada/domain/text';

import { object, string } from '../http/shapes.js';

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.6 system-ui, sans-serif; }
  h1 { line-height: 1.2; }
  h2 { margin: 2rem 0 0; font-size: 1.15rem; }`;

export const readSettings = (env) => ({
  operator: { name: env.OPERATOR_NAME ?? null, contact: env.OPERATOR_CONTACT ?? null },
});

const linkTo = (language) =>
  `<a href="?lang=${language}" lang="${LANGUAGE_TAGS[language]}">${textFor(language)('privacy.title')}</a>`;

function pageIn(language, { name, contact }) {
  const t = (key) =>
    textFor(language)(`privacy.${key}`, { name, contact, interpolation: { escapeValue: true } });
  const section = (topic) => `<h2>${t(`${topic}.title`)}</h2><p>${t(`${topic}.text`)}</p>`;
  const otherLanguages = LANGUAGES.filter((other) => other !== language);

  return `<!doctype html>
<html lang="${LANGUAGE_TAGS[language]}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Passada · ${t('title')}</title>
<style>${STYLE}</style>
<main>
<h1>Passada · ${t('title')}</h1>
<p>${otherLanguages.map(linkTo).join(' ')}</p>
${name === null ? '' : `<p>${t('operator')}</p>`}
${contact === null ? '' : `<p>${t('contact')}</p>`}
${[...PRIVACY_TOPICS, 'medical'].map(section).join('\n')}
</main>
</html>`;
}

export function privacyRoute(app, { settings }) {
  app.get(
    PRIVACY_PATH,
    {
      config: { access: 'public' },
      schema: {
        summary: 'The privacy policy, in the language of `lang` or else the browser’s',
        querystring: object({ lang: string }),
        produces: ['text/html'],
        response: { 200: string },
      },
    },
    ({ query, headers }, reply) => {
      const language = languageOf(query.lang ?? headers['accept-language']);
      return reply.type('text/html; charset=utf-8').send(pageIn(language, settings.operator));
    },
  );
}
