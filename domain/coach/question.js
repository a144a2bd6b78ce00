// Reads which records a message is about, so that they are at hand before the model is asked.
import { addDays } from '../calendar.js';
import { OVERNIGHT_KINDS } from '../health/kinds.js';
import { datesIn, LOOKS_BACK, periodsIn } from './dates.js';
import { anyOf, mentions, plainWords } from './phrases.js';

const SPORTS = {
  run: anyOf`runs?, ran, running, jog*, corr(i|o|er|idas?), longao`,
  walk: anyOf`walk*, caminh*, andei(?! de)`,
  cycle: anyOf`rides?, rode, ridden, riding, cycl*, bik*, peda(l*|is), bicicleta`,
};

const SESSION_TYPES = {
  long: anyOf`long (run|ride|walk|session|one|day), ^long$, longest, f[au]rthest, mais long[oa], maior distancia
    longao, (treino|pedal|corrida|caminhada|o) long[oa]`,
  interval: anyOf`intervals?, repeats, tiros?, intervalados?`,
  tempo: anyOf`(my|the) tempo, tempo (run|ride|session), threshold, limiar`,
  strength: anyOf`strength, gym, forca, fortalecimento, musculacao`,
};

const NIGHT = anyOf`
  (last|my) night, night before last, (ontem|anteontem|feira|sabado|domingo) a noite, \\w+day night
  ([nd]?es[st]a|minha|ultima) noite, noite (passada|de)`;

const READINGS = {
  sleep: anyOf`sleep*, slept, ^(how was|and) (last|my) night, recovered, readiness, sono, dorm*, minha noite, recuperad[oa]`,
  restHr: anyOf`resting (heart|hr|pulse), rhr, recovered, (fc|frequencia|cardiaca|batimentos?|pulso) (de|em) repouso, recuperad[oa]`,
  hrv: anyOf`hrv, variability, recovered, vfc, variabilidade, recuperad[oa]`,
  spo2: anyOf`oxygen, spo2, oxigen*, saturacao`,
  resp: anyOf`respirat*, breathing rate, respiracao`,
  skinTemp: anyOf`skin, pele`,
  steps: anyOf`steps, step count, passos`,
  caloriesOut: anyOf`calories(?! … (eat*|ate)), calorias(?! … (comi|consumi|ingeri))`,
  food: anyOf`food, i ate, eaten, did i eat, comi, consumi, ingeri, comida, alimentacao`,
  water: anyOf`water, hydrat*, agua, hidrat*`,
  bpSys: anyOf`blood pressure, bp, pressao`,
  weight: anyOf`weigh, weight, heavy am i, peso, pesando, quilos, kg`,
  bmi: anyOf`bmi, imc`,
  bodyFat: anyOf`body fat, gordura`,
  temp: anyOf`(?<!skin )temperature, temperatura(?! da pele)`,
  vo2max: anyOf`vo2*`,
};

const WORKOUT = anyOf`workout, session, activity, intervals, treino, atividade, tiros, ${SPORTS.run}, ${SPORTS.walk}, ${SPORTS.cycle}`;

const TOPICS = {
  workout: anyOf`(last(?! (week|month|year|night))|latest|recent|how (was|were|did)|ultim[oa](?! (semana|mes|ano))|como fo(i|ram)) … ${WORKOUT}, ${WORKOUT} (mais recente|passad[oa]), how did i do, than planned, que o planejado`,
  totals: anyOf`how (far|much|many) … (did|have), so far, total*, compar*, volume, mileage, quant[oa]s? … (corri|pedalei|caminhei|treinei|fiz), ate (agora|hoje)`,
  plan: anyOf`plan*, my week, how am i doing, como estou indo, schedule*, miss(ed)?, minha semana, perdi, faltei`,
  next: anyOf`next ${WORKOUT}, should i (do|train), proxim[oa] ${WORKOUT}, fuel*, gels?, carb*, geis`,
  proposals: anyOf`(why|what) … chang*, propos*, different, (por que|o que) … (mud*|alter*)`,
  load: anyOf`load, overtrain*, too (much|hard), fatigue*, carga, demais, exager*`,
  zones: anyOf`zones?, z[1-5], max(imum)? (heart|hr), zonas?, (fc|frequencia( cardiaca)?) maxima`,
  bests: anyOf`
    (my|personal) (bests?|records?), pbs?, prs?, fastest, longest, f[au]rthest, recordes?, rp
    melhor(es)? (tempo|marca)s?, (corrida|pedal|caminhada|treino|km) mais (long|rapid)[oa], maior distancia`,
  fitness: anyOf`
    predict*, (could|can|would|will) i … (run|finish|do|break) … (\\d+ ?km?|half|marathon), fitness, fitter, getting faster, ftp, paces
    (easy|threshold|tempo|interval|race|training) (pace|power), pace should, previs*, eu (faria|correria|fecharia)
    consigo (fazer|correr|fechar) … (\\d+ ?km?|meia|maratona), condicionamento, ritmos, (ritmo|pace|potencia) (leve|de (limiar|prova|treino)|devo)`,
  race: anyOf`(my|the|for) race, race (day|plan), marathon, goal, season, phase, taper, prova, maratona, minha meia, meta, objetivo, temporada, fase, polimento`,
};

const FOLLOWS_ON = anyOf`^(and|what about|how about|e)`;
const UP_TO = anyOf`until, since, up to, desde, (?<!\\bi )ate`;
const MOST_DAYS = 3;

const among = (table, words) => Object.keys(table).filter((key) => mentions(words, table[key]));

/** The spec's type of the session that plain words name, such as "my long run"; or null. */
export const sessionTypeIn = (words) => among(SESSION_TYPES, words)[0] ?? null;

/** The sports that plain words name, such as "bike" or "caminhada". */
export const sportsIn = (words) => among(SPORTS, words);

/** A night belongs to the morning after, and "how did I sleep yesterday?" means last night. */
function morningsAfter(dates, { words, readings, today }) {
  const isOfNights = readings.some((kind) => OVERNIGHT_KINDS.includes(kind));
  const isEvening = (date) =>
    mentions(words, NIGHT) || (readings.includes('sleep') && date === addDays(today, -1));
  return dates.map((date) =>
    isOfNights && date < today && isEvening(date) ? addDays(date, 1) : date,
  );
}

/** "From Monday until today" is a period, and "until today" names no one day. */
function timesIn(words, today, isPast) {
  const dates = datesIn(words, today, isPast ? addDays(today, -6) : today);
  const periods = periodsIn(words, today);
  if (!isPast || !dates.length || !mentions(words, UP_TO)) return { dates, periods };
  const [from, to = today] = dates;
  return { dates: [], periods: from < to ? [{ from, to }] : periods };
}

function partsOf(text, today, before) {
  const words = plainWords(text);
  const [readings, topics] = [among(READINGS, words), among(TOPICS, words)];
  const isPast = readings.length > 0 || mentions(words, LOOKS_BACK);
  const { dates, periods } = timesIn(words, today, isPast);
  const what = { readings, topics, isPast, type: sessionTypeIn(words) };
  const when = { dates: morningsAfter(dates, { words, readings, today }), periods };
  const sport = sportsIn(words)[0] ?? null;

  if (before === null || !mentions(words, FOLLOWS_ON)) return { what, when, sport };
  return {
    what: readings.length + topics.length > 0 ? what : before.what,
    when: dates.length + periods.length + topics.length > 0 ? when : before.when,
    sport: sport ?? before.sport,
  };
}

function lookUpsFor(
  { what: { readings, topics, isPast, type }, when: { dates, periods }, sport },
  today,
) {
  const days = dates.slice(0, MOST_DAYS).map((date) => ({ from: date, to: date }));
  const each = (names, over = []) => names.map((topic) => ({ topic, sport, type, periods: over }));
  const asked = (...names) => names.filter((name) => topics.includes(name));

  const isOfWorkout =
    topics.includes('workout') || (sport !== null && readings.includes('caloriesOut'));
  if (readings.length && !isOfWorkout) return each(readings, days.length ? days : periods);
  const timeless = each(asked('zones', 'bests', 'fitness', 'race', 'load', 'proposals'));
  if (days.length) return [...timeless, ...each(['day'], days)];
  if (periods.length) {
    const isOfPlan = topics.includes('plan') || periods[0].from > today;
    if (timeless.length && !isOfPlan) return timeless;
    return each([isOfPlan ? 'plan' : 'totals'], periods.slice(0, 2));
  }
  if (timeless.length) return [...each(asked('workout')), ...timeless];
  if (type !== null && !isPast) return each(['next']);
  const [topic] = asked('workout', 'next', 'plan', 'totals');
  const soFar = periodsIn('this week ; this month ; this year', today);
  return topic ? each([topic], topic === 'totals' ? soFar : []) : [];
}

/**
 * The look-ups that answer the last of an athlete's `texts`, each `{ topic, sport, type, periods }`.
 * A text such as "and in November?" takes what it leaves unsaid from the one before.
 */
export const readQuestion = (texts, today) =>
  lookUpsFor(
    texts.reduce((before, text) => partsOf(text, today, before), null),
    today,
  );
