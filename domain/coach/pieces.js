// A reply as pieces: `{ text }` for someone's own words, and `{ text, fact }` for one of our facts.
import { isSameRecord } from './factSheet.js';
import { plainWords } from './phrases.js';

const SENTENCE_END =
  /(?<=[.!?…]["”’)]? +)(?<!\b(?:app?rox|e\.g|i\.e|vs|avg|ex)\. +)(?! )|(?<=\n)(?!\n)/i;

// The prompt shows {workout1.distance}. Small models also use other brackets, or none.
const ID = /[a-z]+\d*\.[a-z][a-z\d]*/i;
const REFERENCE = new RegExp(
  `([{[<]{1,2} ?(?:\\w+: ?)?${ID.source} ?[}\\]>]{1,2}|\\b${ID.source})`,
  'i',
);

const BARE_NUMBER = /^[+-]?[\d.,]+$/;
const LINKING_WORDS = /(?: (?:of|is|was|to|at|would|will|be|de|e|foi|era|em|ficou|ficaria|;))+$/;
const MOST_FIGURES_SHOWN = 4;

/** Each sentence of `text` as its pieces. A reference that is not among `facts` stays as text. */
export function sentencesOf(text, facts) {
  const byId = new Map(facts.map((fact) => [fact.id.toLowerCase(), fact]));
  return text.split(SENTENCE_END).map((sentence) => {
    // Own words and facts take turns, so a fact always has own words, maybe none, on both sides.
    const pieces = [{ text: '' }];
    sentence.split(REFERENCE).forEach((part, at) => {
      const fact = at % 2 === 1 && byId.get(ID.exec(part)[0].toLowerCase());
      if (fact) pieces.push({ text: fact.text, fact }, { text: '' });
      else pieces.at(-1).text += part;
    });
    return pieces;
  });
}

/** A number with no unit could pass for any other, so its name goes beside it. */
function nameAfter({ text, label }, before, after) {
  if (!BARE_NUMBER.test(text)) return '';
  const name = plainWords(label);
  const isNamed =
    plainWords(before).replace(LINKING_WORDS, '').endsWith(name) ||
    plainWords(after.replace(/^ \(/, '')).startsWith(name);
  return isNamed ? '' : ` (${label.replace(/^.(?=[a-zà-ÿ])/, (first) => first.toLowerCase())})`;
}

const citationOf = ({ kind, id, title, date, from, subject }) => ({
  kind,
  id,
  title,
  date,
  from,
  subject,
  facts: [],
});

/**
 * A message's `text` and `citations`. A citation's `facts` say where in the text each one starts.
 * Each of `entries` is cited even if the text has none of its facts, and then shows its `figures`.
 */
export function messageOf(pieces, entries = []) {
  const citations = [];
  const find = (record) => citations.find((citation) => isSameRecord(citation, record));
  let written = '';
  for (const [at, { text, fact }] of pieces.entries()) {
    const start = written.length;
    written += start === 0 ? text.trimStart() : text;
    if (!fact) continue;
    const { record, name, label, isFigure } = fact;
    if (!find(record)) citations.push(citationOf(record));
    find(record).facts.push({ name, label, text, isFigure, start });
    written += nameAfter(fact, pieces[at - 1].text, pieces[at + 1].text);
  }
  for (const { record, facts } of entries.filter((entry) => !find(entry.record))) {
    const figures = facts
      .filter(({ isFigure }) => isFigure)
      .slice(0, MOST_FIGURES_SHOWN)
      .map(({ label, text }) => ({ label, text }));
    citations.push({ ...citationOf(record), figures });
  }
  return { text: written.trimEnd(), citations: citations.filter(({ kind }) => kind !== 'notice') };
}

/** A stored message as pieces again. Those that are facts also carry their `citation`. */
export function piecesOf({ text, citations }) {
  const cited = citations
    .flatMap((citation) => citation.facts.map((fact) => ({ text: fact.text, fact, citation })))
    .sort((a, b) => a.fact.start - b.fact.start);
  let end = 0;
  const pieces = cited.flatMap((piece) => {
    const before = { text: text.slice(end, piece.fact.start) };
    end = piece.fact.start + piece.text.length;
    return [before, piece];
  });
  return [...pieces, { text: text.slice(end) }];
}
