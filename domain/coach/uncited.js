// Tells whether a sentence of the model's own holds a number, in digits or in words.
import { NUMBER_WORDS } from './numberWords.js';
import { anyOf, fold, mentions } from './phrases.js';
import { ANY_UNIT } from './unitWords.js';

const ALSO_ARTICLES = ['one', 'um', 'uma'];

const UNIT = new RegExp(ANY_UNIT);
const COUNTED = anyOf`times, vezes, days, dias, weeks, semanas, runs, rides, sessions, workouts, treinos`;
const CARDINAL = new RegExp(
  `(?:${[...NUMBER_WORDS.keys()].filter((word) => !ALSO_ARTICLES.includes(word)).join('|')})`,
);
const ZONE = anyOf`[1-5], one, two, three, four, five, um, dois, tres, quatro, cinco`;

const NOT_FIGURES = anyOf`
  (v|sp)?o ?2( ?max)?(?<=o2|max), z[1-5], doze off, one (day|week) at a time, (from|do) zero, zero in
  zon[ea] ${ZONE} (and|e) ${ZONE}(?=$| (for|to|on|during|is|are|and|para|n[ao]s?|durante|sao|e) )
  zon[ea]s ${ZONE}( (and |or |to |e |ou |a )?${ZONE}(?! ?${UNIT}| ${COUNTED}))+
  zon[ea] ${ZONE} (or|to|ou|a) ${ZONE}(?! ?${UNIT}| ${COUNTED}), zon[ea]s? ${ZONE}(?! ?${UNIT})
  (first|second|last|later|back|other|opening|closing|final|each) half, half marathon, double check
  (primeira|segunda|ultima|outra|na) metade, think twice`;

const SPELLED_FIGURES = anyOf`
  (one)?${CARDINAL}+(one)?(${UNIT}|ish|fold|s|th)?, (thousand|million|billion|dozen)(s|th)?, mil
  milh(ao|oes|ar|ares), bilh(ao|oes), (duzia|dezena|centena)s?, (twen|thir|for|fif|six|seven|eigh|nine)tie(s|th)
  twice, thrice, (doubl|tripl|quadrupl|halv)(e|ed), half, quarters?, (third|fifth|eighth|ninth|twelfth)s?
  dobro, triplo, dobrou, triplicou, metade, tercos?, (um|tres) quartos? d[eoa], e mei[oa](?<=(hora|metro|minuto|km|quilo|milha) e mei[oa])
  (terceir|setim|oitav|non|decim|vigesim)[oa], quinto, sexto, fortnight, (quarta|quinta|sexta) (vez|corrida|semana)
  (one|um(?! segundo (treino|bloco|dia))|uma|meio|meia|single|couple( of)?|par de) ((more|full|whole|extra|single|easy|unic[oa]) )?${UNIT}
  (an|a) ((full|whole|solid|good) )?(hour|mile|kilo*|km|pound|lit(re|er))
  one (more |rest )?(day|week|month|year), once (a|per|this|last) (day|week|month), uma vez por
  (ha|por|so|apenas) (um|uma) (dia|semana|mes|ano)`;

// Another script could hide a numeral, or a letter that only looks like one of ours.
const NUMERAL = /[\p{N}🔟💯]|[^\P{L}\p{Script=Latin}]/u;
const ROMAN_FIGURE = new RegExp(`[Ⅰ-ↈ]|\\b(?:[IVXLC]{2,}|[VXL]) ${ANY_UNIT}`);

const wordsOf = (text) =>
  fold(text)
    .replaceAll('%', ' percent ')
    .replace(/(?<=\d)[-–/](?=\d)/g, ' to ')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();

const holdsFigure = (words) => NUMERAL.test(words) || mentions(words, SPELLED_FIGURES);

const BARE_FIGURE = new RegExp(`[\\d ]+(?:${ANY_UNIT})?|${SPELLED_FIGURES.source}`, 'g');

function withoutName(words, name) {
  const pattern = wordsOf(name).replace(/[$+^|]/g, '\\$&');
  if (!pattern) return words;
  // A race that is called just "10K" is a name in "your 10K", and a figure in "you ran 10K".
  const isOnlyAFigure = !pattern.replace(BARE_FIGURE, '');
  const lead = isOnlyAFigure ? '\\b(?:your|the|seus?|sua|prova de) ' : '(?<![^ ])';
  return words.replace(new RegExp(`${lead}${pattern}(?![^ ]| ${ANY_UNIT})`, 'g'), '');
}

/** `names` are the athlete's own names for things, such as a race, which may hold digits. */
export const holdsNumber = (sentence, names) =>
  ROMAN_FIGURE.test(sentence) ||
  holdsFigure(names.reduce(withoutName, wordsOf(sentence)).replace(NOT_FIGURES, '_'));
