// The model stand-in's answers: set sentences about the records that the prompt puts first.

const MOST_RECORDS = 3;

// A sentence is used when its record has all of its facts. Of a nested list, only the first such.
const SENTENCES = {
  en: {
    workout: [
      [
        'On {date} you covered {distance} in {duration}, at {pace}.',
        'On {date} you rode {distance} in {duration}, at {speed}.',
        'On {date} you trained for {duration}.',
      ],
      ['Your heart rate averaged {avgHr}, for a load of {load}.', 'That adds {load} to your load.'],
    ],
    day: [
      [
        'The plan for {weekday}: {session}, {plannedTime} in {zone}.',
        'The plan for {weekday}: {session}.',
      ],
      '{reason}',
    ],
    week: ['You have done {doneTime} of the {plannedTime} planned for the week.', '{reason}'],
    proposal: [
      '{reason}',
      'The week’s load would be {plannedLoad}, and nothing changes until you approve.',
    ],
    load: ['Your load over the past week is {acuteLoad}, against a usual {chronicLoad}.'],
    zones: [
      'Easy training is zone 2, {zone2}. Steady is {zone3}, and hard is {zone4}.',
      'They come from a maximum of {maxHr}.',
    ],
    reading: ['{name} on {date}: {value}.', 'Your normal is {normal}.', 'Its band is {band}.'],
    trend: ['{name} averaged {average} over {period}, between {lowest} and {highest}.'],
    totals: ['{period}: {distance} in {duration}, for a load of {load}.'],
    comparison: ['That is {distance} and {duration} in the first of those.'],
    best: ['{name}: {value}, on {date}.'],
    race: ['Your race is {distance}, on {date}.', 'Days to go: {daysToGo}.'],
    notice: ['{message}'],
    otherwise:
      'I can tell you about your workouts, your week, your load, your zones and your health readings, or propose a change if time is short.',
  },
  pt: {
    workout: [
      [
        'Em {date} você fez {distance} em {duration}, a {pace}.',
        'Em {date} você pedalou {distance} em {duration}, a {speed}.',
        'Em {date} você treinou por {duration}.',
      ],
      [
        'Sua frequência média foi de {avgHr}, com carga de {load}.',
        'Isso soma {load} à sua carga.',
      ],
    ],
    day: [
      [
        'O plano para {weekday}: {session}, {plannedTime} em {zone}.',
        'O plano para {weekday}: {session}.',
      ],
      '{reason}',
    ],
    week: ['Você fez {doneTime} dos {plannedTime} planejados para a semana.', '{reason}'],
    proposal: [
      '{reason}',
      'A carga da semana ficaria em {plannedLoad}, e nada muda até você aprovar.',
    ],
    load: ['Sua carga na última semana é de {acuteLoad}, e a habitual é de {chronicLoad}.'],
    zones: [
      'O treino leve fica na zona 2, {zone2}. O moderado é {zone3}, e o forte, {zone4}.',
      'Elas partem de uma máxima de {maxHr}.',
    ],
    reading: ['{name} em {date}: {value}.', 'Seu normal é {normal}.', 'A faixa é {band}.'],
    trend: ['{name}: média de {average} em {period}, entre {lowest} e {highest}.'],
    totals: ['{period}: {distance} em {duration}, com carga de {load}.'],
    comparison: ['São {distance} e {duration} no primeiro período.'],
    best: ['{name}: {value}, em {date}.'],
    race: ['Sua prova é de {distance}, em {date}.', 'Dias que faltam: {daysToGo}.'],
    notice: ['{message}'],
    otherwise:
      'Posso falar dos seus treinos, da sua semana, da carga, das zonas e das medidas de saúde, ou propor uma mudança se faltar tempo.',
  },
};

export function answerFromFacts({ messages: [instructions, facts] }) {
  const sentences = SENTENCES[instructions.content.includes('Portuguese') ? 'pt' : 'en'];
  const [asked] = facts.content.split('\nOTHER FACTS\n');
  const isKnown = (sentence) => sentence.match(/{.*?}/g).every((one) => asked.includes(`\n${one}`));

  const answer = [...asked.matchAll(/^# (([a-z]+)\d+):/gm)]
    .slice(0, MOST_RECORDS)
    .flatMap(([, key, kind]) =>
      sentences[kind].flatMap(
        (choices) =>
          [choices]
            .flat()
            .map((one) => one.replaceAll('{', `{${key}.`))
            .find(isKnown) ?? [],
      ),
    );
  return answer.join(' ') || sentences.otherwise;
}
