// Keeps of a model's reply only the sentences in which every figure is one of our facts.
import { sentencesOf } from './pieces.js';
import { holdsNumber } from './uncited.js';
import { ANY_UNIT, COUNTED, UNIT_SPELLINGS } from './unitWords.js';

const MAX_REPLY_CHARACTERS = 4000;

const BROKEN_REFERENCE = /[{}[\]]|<\w+\.\w+>|<\/?(?:tool|function)|\b[a-z]{3,}[._][a-z]{4,}/;
// A small model sometimes copies the prompt's lines in place of an answer.
const COPIED_LINE = /^(?:{[\w.]+} ["\d]|Athlete: ).*/gm;
const LEADING_UNIT = new RegExp(
  `^[\\s*_"”)-]*(?:whole |full |straight |consecutive )?(${ANY_UNIT}|${COUNTED})`,
  'i',
);
const TRAILING_SIGN = /(?:−|(?:^|\s)[-.,])$/;
const JOINS_NUMBERS = /^(?:[^\w\s]?| (?:point |v[ií]rgula )?)$/i;
const LIST_ITEM = /^\s*[-•*] /;

function withoutMarkup(reply) {
  let items = 0;
  return reply
    .slice(0, MAX_REPLY_CHARACTERS)
    .replace(/(?![\n\t\u200d])\p{C}|\*\*|`|^#+ /gmu, '')
    .replace(/^(\d)[.)] (?=\S)/gm, (numbering, place) => {
      if (Number(place) !== items + 1) return numbering;
      items += 1;
      return '• ';
    });
}

function isOwnUnit(unit, { text, label }) {
  const symbol = /\d:\d\d$/.test(text)
    ? 'min'
    : Object.keys(UNIT_SPELLINGS).find((one) => new RegExp(`\\d ?[rsp]?${one}$`).test(text));
  if (symbol) return new RegExp(`^(?:${UNIT_SPELLINGS[symbol]})$`, 'i').test(unit);
  return `${text} ${label}`.toLowerCase().split(' ').includes(unit.toLowerCase());
}

const endingsOf = (text) => text.split(' ').map((_, at, words) => words.slice(at).join(' '));

/** The words after a fact, less what only repeats its end, as in "{workout1.distance} km". */
function afterFact(fact, text) {
  if (fact.text.endsWith('.')) return text.replace(/^\./, '');
  const echo = endingsOf(fact.text).find((ending) =>
    `${text} `.replace(/[.,!]/, ' ').startsWith(` ${ending} `),
  );
  if (echo && !fact.isFigure) return text.slice(echo.length + 1);
  const isRepeat = (unit) => /[^\d.,]/.test(fact.text) && isOwnUnit(unit, fact);
  return text.replace(LEADING_UNIT, (written, unit) => (isRepeat(unit) ? '' : written));
}

const withoutRepeats = (pieces) =>
  pieces.map((piece, at) => {
    const fact = pieces[at - 1]?.fact;
    return fact ? { text: afterFact(fact, piece.text) } : piece;
  });

/** A figure with another unit, a sign or a second figure stuck to it would read as a different one. */
function isAltered({ text, fact }, at, pieces) {
  if (!fact || !/^[+-]?\d/.test(text)) return false;
  const [before, , after, next] = pieces.slice(at - 1).map((piece) => piece.text);
  const [, unit] = LEADING_UNIT.exec(after) ?? [];
  return (
    (Boolean(unit) && !isOwnUnit(unit, fact)) ||
    TRAILING_SIGN.test(before) ||
    (/\d$/.test(text) && /^\d/.test(next ?? '') && JOINS_NUMBERS.test(after))
  );
}

function isSound(pieces, names) {
  const ownWords = pieces.map(({ text, fact }) => (fact ? ' FACT ' : text)).join('');
  return (
    !BROKEN_REFERENCE.test(ownWords) && !holdsNumber(ownWords, names) && !pieces.some(isAltered)
  );
}

/** A line such as "Your splits:" goes when all that it introduced has gone. */
const introducesNothing = (pieces, at, kept) =>
  pieces.at(-1).text.trimEnd().endsWith(':') && !LIST_ITEM.test(kept[at + 1]?.[0].text ?? '');

/**
 * Gives the `pieces` of the sentences that hold no number of the model's own, and `isClean` when
 * none had to go. `names` are the athlete's names for things, such as a race, which may hold digits.
 */
export function guardReply(reply, { facts, names = [] }) {
  const ownLines = reply.replace(COPIED_LINE, '');
  const sentences = sentencesOf(withoutMarkup(ownLines), facts).map(withoutRepeats);
  const sound = sentences.filter((pieces) => isSound(pieces, names));
  const isClean = sound.length === sentences.length && ownLines === reply;
  const kept = isClean ? sound : sound.filter((...place) => !introducesNothing(...place));
  return { isClean, pieces: kept.flat() };
}
