// Finds phrases in what an athlete typed, whatever its case, accents and punctuation.

export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .toLowerCase();

/** Folded words with one space between them, and a `;` where a clause ends. */
export const plainWords = (text) =>
  fold(text.replace(/['‘’`´]/g, ''))
    .replace(/[.,;:!?()\n]+/g, ' ; ')
    .replace(/[^a-z\d;]+/g, ' ')
    .trim();

/**
 * A pattern for any of a list of phrases, given with commas or line breaks between them.
 * In a phrase, `*` is the rest of a word and ` … ` is up to three words of the same clause.
 * Groups work as in any regular expression, and another list can be put in with `${}`.
 */
export function anyOf(texts, ...lists) {
  const compiled = texts.map((text) =>
    text.replaceAll('*', '\\w*').replaceAll(' … ', '(?: \\w+){0~3} '),
  );
  const source = compiled
    .map((text) => text.replace(/\s*[,\n]\s*/g, '|').replaceAll('~', ','))
    .reduce((whole, text, at) => whole + lists[at - 1].source + text)
    .replace(/^\||\|$/g, '');
  return new RegExp(`\\b(?:${source})\\b`, 'g');
}

export const mentions = (words, phrases) => words.search(phrases) >= 0;
