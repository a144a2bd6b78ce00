// Reads blood pressures from chat: "185/112", "190 over 100" and, as in Brazil, "18 por 11".
import { withDigits } from '../coach/numberWords.js';
import { anyOf, fold, mentions } from '../coach/phrases.js';

const PRESSURE = anyOf`
  (blood ?)?pres+ure, pres+[uo]r*, b.?p, mm ?hg, cuff, [sd][yi]a?stolic*, hypertens*, reading, omron
  pre[sc]+[ao]+, presi?sao, p.?a, hipertens*, aparelho, medi, mediu, aferi*, farmacia`;
const SOMETHING_ELSE = anyOf`
  t[iy]res?( pres+ure)?, psi, cadence, heart rate, hr, bpm, watts?, power, ftp, sets?, reps?
  weigh*, squats?, strides, intervals?, zones?, date, pneus?, libras, cadencia, fc
  batimentos?, frequencia, potencia, series?, repeticoes, agachamentos?, abdominais, peso, tiros?, fiz
  troca*, zonas?, nota`;
const TOPIC = anyOf`${SOMETHING_ELSE}, ${PRESSURE}`;

const VALUE = String.raw`(\d{1,3}(?:[.,]\d)?)`;
const LINK = String.raw`([/\\x×*:-]|por|p/?|pra|sobre|over|ovr|on|by|and|e| )`;
const UNIT = String.raw`\s*(?:min|seg|sec|km|kg|reps|bpm|dias|days|[mskhw]\b|%)`;
const PAIR = new RegExp(
  String.raw`(?<![\d/]|\d[.,])${VALUE}\s*${LINK}\s*${VALUE}(?!\d|/\d|${UNIT})`,
  'g',
);
const labelled = (names) => new RegExp(String.raw`\b(?:${names})\D{0,24}?(\d{2,3})\b(?!${UNIT})`);
const SYSTOLIC = labelled(
  's[yi]stolica?|top number|blood pres+ure|bp|pres+ao (?:arterial|maxima|\\w* ?(?:deu|em|a|pra|para|bateu|de|ta|esta)(?= \\d))',
);
const DIASTOLIC = labelled(
  'd[yi]astolica?|(?:bottom|lower) number|pres+ao minima|minima(?=\\D{1,8}1\\d\\b.*maxima)',
);

// Brazilians give pressure in centimetres of mercury.
function inMmHg(typed = '0') {
  const value = Number(typed.replace(',', '.'));
  return value <= 30 ? value * 10 : value;
}

function isAboutPressure(text, { index, 0: pair, 1: first, 2: link }) {
  const earlier = text.slice(0, index);
  const clause = earlier.split(/[,.;!?] | (?:but|and it|mas) /).pop();
  const before = clause.match(TOPIC)?.pop() ?? earlier.match(PRESSURE)?.pop();
  const after = text.slice(index + pair.length);
  const topic =
    before ?? after.match(PRESSURE)?.[0] ?? after.split(' ', 3).join(' ').match(TOPIC)?.[0];
  if (/\b(dia|on) $/.test(earlier)) return false;
  if (topic && mentions(topic, PRESSURE) && !mentions(topic, SOMETHING_ELSE)) return true;
  // With nothing to say what it is, 18/11 is a date, but 185/112 and 18 por 11 are pressures.
  return !topic && (Number(first) > 30 ? /[/x]|over|por/ : /por/).test(link);
}

/** Each as `{ systolic, diastolic }` in mmHg, with 0 for a half that was not given. */
export function typedPressures(message) {
  const text = withDigits(fold(message));
  const pairs = [...text.matchAll(PAIR)]
    .filter((pair) => isAboutPressure(text, pair))
    .map(([, first, , second]) => ({ systolic: inMmHg(first), diastolic: inMmHg(second) }))
    .filter(({ systolic, diastolic }) => systolic > diastolic && diastolic >= 40);
  const rest = text.replace(PAIR, '0');
  const halves = {
    systolic: inMmHg(SYSTOLIC.exec(rest)?.[1]),
    diastolic: inMmHg(DIASTOLIC.exec(rest)?.[1]),
  };
  return [...pairs, halves].filter(({ systolic, diastolic }) => systolic <= 300 && diastolic < 180);
}
