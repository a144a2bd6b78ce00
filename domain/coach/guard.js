// Turns a model's reply into text in which every figure is a fact that we wrote ourselves.
import { holdsNumber } from './uncited.js';
import { ANY_UNIT, UNIT_SPELLINGS } from './unitWords.js';

const MAX_REPLY_CHARACTERS = 4000;

// While a reply is checked, each reference is one private-use character: its fact's mark.
const FIRST_MARK = 0xe000;
const MARK = '[\\ue000-\\uf8ff]';
const factOf = (mark, facts) => facts[mark.charCodeAt(0) - FIRST_MARK];

// The prompt shows {workout1.distance}. Small models also use other brackets, or none.
const ID = '[a-z]+\\d*\\.[a-z][a-z\\d]*';
const REFERENCE = new RegExp(`[{[<]{1,2} ?(?:\\w+: ?)?(${ID}) ?[}\\]>]{1,2}|\\b(${ID})`, 'gi');
const BROKEN_REFERENCE = /[{}[\]]|<\w+\.\w+>|<\/?(?:tool|function)|\b[a-z]{3,}\.[a-z]{4,}/;
// A figure with a unit, a sign or another figure stuck to it would read as a different one.
// Here 0 stands for a fact that is a bare number, and 1 for one that ends in its own unit.
const ALTERED_FIGURE = new RegExp(
  `[01][\\s*_"”)-]*(?:whole |full )?${ANY_UNIT}|0(?:[^\\w\\s]?| (?:point |v[ií]rgula )?)[01]|(?:−|(?:^|\\s)[-.,])[01]`,
  'i',
);

const SENTENCE_END =
  /(?<=[.!?…]["”’)]? +)(?<!\b(?:app?rox|e\.g|i\.e|vs|avg|ex)\. +)(?! )|(?<=\n)(?!\n)/i;
const LIST_ITEM = /^\s*[-•*] /;

function withoutMarkup(reply) {
  let items = 0;
  return reply
    .replace(/<think>[^]*?(?:<\/think>|$)/gi, '')
    .slice(0, MAX_REPLY_CHARACTERS)
    .replace(/(?![\n\t\u200d])\p{C}|\*\*|`|^#+ /gmu, '')
    .replace(/^(\d)[.)] (?=\S)/gm, (numbering, place) => {
      if (Number(place) !== items + 1) return numbering;
      items += 1;
      return '• ';
    });
}

/** The units that would only repeat a figure's own, as in "{workout1.distance} km". */
function ownUnitOf({ text }) {
  const symbol = /\d:\d\d$/.test(text)
    ? 'min'
    : Object.keys(UNIT_SPELLINGS).find((unit) => text.endsWith(unit));
  return new RegExp(`^(?:${UNIT_SPELLINGS[symbol] ?? ''})$`, 'i');
}

function withMarks(text, facts) {
  const places = new Map(facts.map(({ id }, place) => [id.toLowerCase(), place]));
  return text
    .replace(REFERENCE, (written, bracketed, bare) => {
      const place = places.get((bracketed ?? bare).toLowerCase());
      return place === undefined ? written : String.fromCharCode(FIRST_MARK + place);
    })
    .replace(new RegExp(`(${MARK})(?: ?(${ANY_UNIT})|\\.)`, 'gi'), (written, mark, unit) => {
      const fact = factOf(mark, facts);
      const isRepeated = unit ? ownUnitOf(fact).test(unit) : fact.text.endsWith('.');
      return isRepeated ? mark : written;
    });
}

function altersFigure(sentence, facts) {
  const outline = sentence.replace(/\d/g, 'x').replace(new RegExp(MARK, 'g'), (mark) => {
    const { text } = factOf(mark, facts);
    if (!/^[+-]?\d/.test(text)) return 'x';
    return /\d$/.test(text) ? '0' : '1';
  });
  return ALTERED_FIGURE.test(outline);
}

/** A line such as "Your splits:" goes when all that it introduced has gone. */
const introducesNothing = (sentence, at, kept) =>
  sentence.trimEnd().endsWith(':') && !LIST_ITEM.test(kept[at + 1] ?? '');

function writeFacts(marked, facts) {
  const cited = [];
  let growth = 0;
  const text = marked.replace(new RegExp(MARK, 'g'), (mark, at) => {
    const fact = factOf(mark, facts);
    cited.push({ fact, start: at + growth });
    growth += fact.text.length - 1;
    return fact.text;
  });
  return { text, cited };
}

/**
 * `facts` are `{ id, text }`. Gives the `text` without any sentence that holds another number,
 * where in it each fact is `cited`, and `isClean` when no sentence had to go.
 */
export function guardReply(reply, { facts, names = [] }) {
  const sentences = withMarks(withoutMarkup(reply), facts).split(SENTENCE_END);
  const sound = sentences.filter(
    (one) => !BROKEN_REFERENCE.test(one) && !altersFigure(one, facts) && !holdsNumber(one, names),
  );
  const isClean = sound.length === sentences.length;
  const kept = isClean ? sound : sound.filter((...place) => !introducesNothing(...place));
  return { isClean, ...writeFacts(kept.join('').trim(), facts) };
}
