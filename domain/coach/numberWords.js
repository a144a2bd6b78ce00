// Numbers as English and Portuguese spell them, without accents.

const counting = (first, step, names) =>
  names
    .split(' ')
    .flatMap((spellings, at) => spellings.split('/').map((word) => [word, first + at * step]));

export const NUMBER_WORDS = new Map([
  ...counting(0, 1, 'zero one two three four five six seven eight nine ten eleven twelve'),
  ...counting(13, 1, 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'),
  ...counting(20, 10, 'twenty thirty forty/fourty fifty sixty seventy eighty ninety hundred'),
  ...counting(1, 1, 'um/uma dois/duas tres quatro cinco seis sete oito nove dez onze doze treze'),
  ...counting(14, 1, 'catorze/quatorze quinze dezesseis/dezasseis dezessete/dezassete dezoito'),
  ...counting(19, 1, 'dezenove/dezanove vinte'),
  ...counting(30, 10, 'trinta quarenta cinquenta sessenta setenta oitenta noventa cem/cento'),
  ...counting(200, 100, 'duzentos/duzentas trezentos/trezentas quatrocentos/quatrocentas'),
  ...counting(500, 100, 'quinhentos/quinhentas seiscentos/seiscentas setecentos/setecentas'),
  ...counting(800, 100, 'oitocentos/oitocentas novecentos/novecentas'),
]);

const WORD = `(?:${[...NUMBER_WORDS.keys()].join('|')})\\b`;
const SPELLED = new RegExp(`\\b${WORD}(?:(?:[ -]| e | and )${WORD})*`, 'g');

function add(total, value) {
  if (value === 100) return (total || 1) * 100;
  // "One eighty" is how 180 is said aloud.
  return total < 10 && value >= 10 ? total * 100 + value : total + value;
}

/** Folded text with each spelled number under a thousand in digits. */
export const withDigits = (text) =>
  text.replace(SPELLED, (spelled) =>
    spelled
      .split(/[ -]/)
      .flatMap((word) => NUMBER_WORDS.get(word) ?? [])
      .reduce(add, 0),
  );
