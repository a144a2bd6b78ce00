// Tells whether a sentence of the model's own holds a number, in digits or in words.
import { NUMBER_WORDS } from './numberWords.js';
import { anyOf, fold, mentions } from './phrases.js';
import { ANY_UNIT, COUNTED as ANY_COUNTED } from './unitWords.js';

const ALSO_ARTICLES = ['one', 'um', 'uma'];

const UNIT = new RegExp(ANY_UNIT);
const COUNTED = new RegExp(ANY_COUNTED);
const SPAN = anyOf`day, night, week, month, year, dia, noite, semana, mes, ano`;
const OUTING = anyOf`session, workout, run, ride, walk, rep, repetition, lap, treino, sessao, corrida, pedal, caminhada, tiro`;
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
  (primeira|segunda|ultima|outra|na) metade, think twice, (take|tire) (a|um) (minute|minuto|second) (to|para)
  (um dia|uma semana|um treino) de cada vez, no one, mais uma vez, rest for a day, take a couple of days off`;

const SPELLED_FIGURES = anyOf`
  (one)?${CARDINAL}+(one)?(${UNIT}|ish|fold|s|th)?, (thousand|million|billion|dozen)(s|th)?, mil
  milh(ao|oes|ar|ares), bilh(ao|oes), (duzia|dezena|centena)s?, (twen|thir|for|fif|six|seven|eigh|nine)tie(s|th)
  twice, thrice, (doubl|tripl|quadrupl|halv)(e|ed), half, quarters?, (third|fifth|eighth|ninth|twelfth)s?
  dobro, triplo, dobrou, triplicou, metade, tercos?, (um|tres) quartos? d[eoa], e mei[oa](?<=(hora|metro|minuto|km|quilo|milha) e mei[oa])
  (terceir|setim|oitav|non|decim|vigesim)[oa], quinto, sexto, fortnight, (quarta|quinta|sexta) (vez|corrida|semana)
  (one|um(?! segundo (treino|bloco|dia))|uma|meio|meia|single|couple( of)?|par de) ((more|full|whole|extra|single|easy|unic[oa]) )?${UNIT}
  (an|a) ((full|whole|solid|good) )?(hour|minute|mile|kilo*|km|pound|lit(re|er)), a second (faster|slower|quicker|off|per)`;

// "Take a day off" is advice. "You have not trained for a week" is a figure.
const COUNTS_OF_ONE = anyOf`
  (one|single|couple of|par de|unic[oa]) ((?!of )\\w+ )?(${SPAN}|${OUTING}|${COUNTED}|time)
  (missed|skipped|lost|took|only|perdeu|pulou|tirou|treinou|faltou( a)?|deixou de fazer|so|apenas) (an?|uma?) (${SPAN}|${OUTING})
  (missed|skipped) one, one more to go, (did|fez) (a|uma?) ${OUTING} (this|last|[nd]?es[st][ae]), a beat (higher|lower)
  (for|in|over|about|almost|nearly|after|within|been|than|ha|faz|por|durante|quase|apos|(depois|mais|menos|cerca) de|falta|daqui a) (a|uma?) (full |whole )?${SPAN}(?! (off|of|de (descanso|folga)))
  (a|uma?) (full |whole )?${SPAN} (ago|since|without|behind|ahead|late|early|left|away|before|after|from|to go|atras|sem|parad[oa]|antes|depois), em uma? ${SPAN}$
  once (a|per|this|last) ${SPAN}, (only|just|ran|rode|trained) once, uma (so |unica )?vez(?! que), (your|seu|sua) (second|segund[oa]) (\\w+ )?(${SPAN}|${OUTING})`;

// Another script could hide a numeral, or a letter that only looks like one of ours.
const NUMERAL = /[\p{N}🔟💯]|(?!\p{Script=Latin})\p{L}/u;
const ROMAN_FIGURE = new RegExp(`[Ⅰ-ↈ]|\\b(?:[IVXLC]{2,}|[VXL]) ${ANY_UNIT}`);

const wordsOf = (text) =>
  fold(text)
    .replaceAll('%', ' percent ')
    .replace(/(?<=\d)[-–/](?=\d)/g, ' to ')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();

const holdsFigure = (words) =>
  NUMERAL.test(words) || mentions(words, SPELLED_FIGURES) || mentions(words, COUNTS_OF_ONE);

const BARE_FIGURE = new RegExp(`[\\d ]+(?:${ANY_UNIT})?|${SPELLED_FIGURES.source}`, 'g');

function withoutName(words, name) {
  const pattern = wordsOf(name).replace(/[$+^|]/g, '\\$&');
  if (!pattern) return words;
  // A race that is called just "10K" is a name in "your 10K", and a figure in "you ran 10K".
  const isOnlyAFigure = !pattern.replace(BARE_FIGURE, '');
  const lead = isOnlyAFigure ? '\\b(?:your|the|seus?|sua|prova de) ' : '(?<![^ ])';
  return words.replace(new RegExp(`${lead}${pattern}(?![^ ]| ${ANY_UNIT})`, 'g'), '');
}

export const holdsNumber = (sentence, names) =>
  ROMAN_FIGURE.test(sentence) ||
  holdsFigure(names.reduce(withoutName, wordsOf(sentence)).replace(NOT_FIGURES, '_'));
