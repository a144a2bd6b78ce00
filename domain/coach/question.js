// Reads what a message is about, so that its facts are at hand even for a model with no tools.
import { addDays, weekStartOf } from '../calendar.js';
import { datesIn, periodsIn } from './dates.js';
import { anyOf, mentions, plainWords } from './phrases.js';

const SPORTS = {
  run: anyOf`runs?, ran, running, jog*, corr(i|o|er|idas?), longao`,
  walk: anyOf`walk*, caminh*, andei`,
  cycle: anyOf`rides?, rode, ridden, riding, cycl*, bik*, peda(l*|is)`,
};

const READINGS = {
  sleep: anyOf`sleep*, slept, last night, recovered, readiness, sono, dorm*, minha noite, recuperad[oa]`,
  restHr: anyOf`resting (heart|hr|pulse), rhr, recovered, (de|em) repouso, recuperad[oa]`,
  hrv: anyOf`hrv, variability, recovered, vfc, variabilidade, recuperad[oa]`,
  spo2: anyOf`oxygen, spo2, oxigen*, saturacao`,
  resp: anyOf`respirat*, breathing rate, respiracao`,
  skinTemp: anyOf`skin, pele`,
  steps: anyOf`steps, passos`,
  caloriesOut: anyOf`calories, calorias`,
  food: anyOf`food, ate, eaten, i eat, comi, comida, alimentacao`,
  water: anyOf`water, hydrat*, agua, hidrat*`,
  bpSys: anyOf`blood pressure, bp, pressao`,
  weight: anyOf`weigh, weight, peso, pesando`,
  bmi: anyOf`bmi, imc`,
  bodyFat: anyOf`body fat, gordura`,
  temp: anyOf`(?<!skin )temperature, temperatura(?! da pele)`,
  vo2max: anyOf`vo2*`,
};

const WORKOUT = anyOf`workout, session, activity, treino, atividade, ${SPORTS.run}, ${SPORTS.walk}, ${SPORTS.cycle}`;

const TOPICS = {
  workout: anyOf`(last|latest|recent|how (was|did)|ultim[oa]|como foi) … ${WORKOUT}, how did i do`,
  totals: anyOf`how (far|much|many|long), total*, compar*, volume, how was, quant[oa]s?, como foi`,
  plan: anyOf`plan*, (my|this|the) week, schedule, (minha|[nd]?es[st]a|d?a) semana`,
  next: anyOf`next (session|workout|run|ride|walk), should i (do|train), proxim[oa] (treino|corrida)`,
  change: anyOf`chang*, propos*, next week, different, mud*, alter*, proxima semana, semana que vem`,
  load: anyOf`load, overtrain*, too (much|hard), fatigue*, tired, carga, demais, exager*, cansa*`,
  zones: anyOf`zones?, z[1-5], max(imum)? (heart|hr), zonas?, (fc|frequencia( cardiaca)?) maxima`,
  bests: anyOf`
    bests?, records?, pbs?, prs?, fastest, longest, f[au]rthest, recordes?, melhor(es)? (tempo|marca)s?
    rp, mais (long|rapid)[oa]`,
  race: anyOf`race, marathon, prova, maratona`,
};

const LOOKS_BACK = anyOf`was, did, went, last, foi, fiz, corri, pedalei, caminhei, passad[oa]`;

export function readQuestion(text, today) {
  const words = plainWords(text);
  const among = (table) => Object.keys(table).filter((key) => mentions(words, table[key]));
  const weekFrom = mentions(words, LOOKS_BACK) ? addDays(today, -6) : weekStartOf(today);
  return {
    topics: among(TOPICS),
    sport: among(SPORTS)[0],
    readings: among(READINGS),
    dates: datesIn(words, today, weekFrom),
    periods: periodsIn(words, today),
  };
}
