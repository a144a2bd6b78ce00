// Hears the everyday ways of asking for a change of plan, so that they work with any model.
import { addDays, weekStartOf } from '../calendar.js';
import { readTypedNumber } from '../fields.js';
import { datesIn } from './dates.js';
import { withDigits } from './numberWords.js';
import { anyOf, fold, mentions, plainWords } from './phrases.js';

const SHORT_OF_TIME = anyOf`
  only (have|got|do|spare|manage|train|run), just (have|got), (have|got) (only|just), short on time
  (i have|ive got|i have got|time for) (about )?\\d*, (shorten|cut) … to, only \\d*
  so (tenho|terei|vou ter|posso|consigo|da|\\d*), (tenho|terei) (so|apenas|uns|\\d*), (encurt|reduz|diminu)*`;
const ILL = anyOf`
  (im|i am|i feel|feeling|i got|ive been) (a bit |really |so |very |feeling |still )?(ill|sick(?! of)|unwell)
  (have|got|caught) (a |the )?(bad |chest |head )?(cold|flu|fever|covid)
  (estou|to|tou|fiquei|acordei) (meio |muito |bem )?(doente|gripad[oa]|resfriad[oa]|com (febre|gripe|covid|virose|dengue))
  peguei (uma? )?(gripe|resfriado|covid|virose|dengue)`;
const AWAY = anyOf`
  travel(l?ing)?, (im|i am|be) away, trip, out of town, (cant|cannot|wont be able to) (train|run|ride|walk|make it)
  viaj(ar|o|ando), viagem, (estarei|estar|estou) fora, nao (posso|vou poder|vou conseguir) (treinar|correr|pedalar|caminhar)`;
const MOVE = anyOf`move, swap, switch, shift, push, postpone, reschedule, (mov|troc|troqu|pass|mud|adi|jog)(a|e|ar|er)`;
const NOT_MEANT = anyOf`
  what if, if i, why, not (ill|sick|travel*|away), (dont|do not) (have|move|swap|change|want)
  (ran|rode|walked|did|had|slept) (only|just), only (ran|rode|walked|did|had|slept)
  e se, se eu, por que, nao (estou|to|vou viajar|mude|mova|troque|quero)
  (corri|pedalei|caminhei|fiz|dormi) (so|apenas)`;

const HOURS = /\b(\d(?:[.,]\d+)?) ?(?:hours?|horas?|hrs?|h)(?![a-z]) ?(?:and |e )?(\d\d)?/;

function minutesIn(message) {
  const text = withDigits(fold(message))
    .replace(/half an hour|meia hora/, '30 min')
    .replace(/(?:and a half|e meia)\b/, '30')
    .replace(/\ban hour/, '1 hour');
  const [, hours, minutes = 0] = HOURS.exec(text) ?? [];
  if (hours) return Math.round(readTypedNumber(hours) * 60) + Number(minutes);
  return Number(/\b(\d+) ?min/.exec(text)?.[1]);
}

/** The request to hand to the planner, or null when the message asks for no change. */
export function planRequestIn(text, today) {
  const words = withDigits(plainWords(text));
  if (mentions(words, NOT_MEANT)) return null;

  const isNextWeek = /next week|semana que vem|proxima semana/.test(words);
  const weekFrom = isNextWeek ? addDays(weekStartOf(today), 7) : today;
  const dates = datesIn(words, today, weekFrom).filter((date) => date >= today);
  const [first = today] = dates;
  const last = dates.at(-1);
  const minutes = minutesIn(text);

  if (mentions(words, ILL)) return { kind: 'ill' };
  if (minutes && mentions(words, SHORT_OF_TIME)) return { kind: 'lessTime', minutes, date: first };
  if (!last) return null;
  if (mentions(words, MOVE) && dates.length === 2)
    return { kind: 'move', date: first, toDate: last };
  if (!mentions(words, AWAY)) return null;
  const isFromNow = dates.length === 1 && /\b(until|till|ate)\b/.test(words);
  return { kind: 'away', date: isFromNow ? today : first, toDate: last };
}
