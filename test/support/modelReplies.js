// Generates what a good or a bad model might reply about a run. Each sentence knows if it is honest.
import fc from 'fast-check';

const oneOf = (text) => fc.constantFrom(...text.split('|'));
const filled = (frames, ...parts) =>
  fc
    .tuple(oneOf(frames), ...parts)
    .map(([frame, ...values]) =>
      values.reduce((text, value) => text.replace('#', () => value), frame),
    );

const HONEST = oneOf(
  'You ran {workout1.distance} in {workout1.duration}.|Your pace was {workout1.pace}!|' +
    'Você correu {workout1.distance} a {workout1.pace}.|Your heart rate averaged {workout1.avgHr}.|' +
    'That was one of your steadier days.|Foi um treino bom, em uma semana tranquila.|' +
    'Stay in zone 2 to lift your VO2 max.|Fique na zona 2 na quinta e na sexta.|' +
    'The second half was the better one.|How did your legs feel?|Z1 and Z2 build your base.',
);

const digits = fc.integer({ min: 0, max: 250 });
const inScript = (zero) =>
  digits.map((value) =>
    String(value).replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit))),
  );

const SPELLED = fc.oneof(
  oneOf(
    'two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|nineteen|a dozen|a hundred',
  ),
  filled('#-#|# #|##', oneOf('twenty|thirty|forty|fifty|ninety'), oneOf('one|two|five|nine')),
  oneOf(
    'dois|duas|três|quatro|cinco|seis|sete|oito|nove|dez|onze|quinze|dezesseis|cem|duzentos|mil',
  ),
  filled('# e #', oneOf('vinte|trinta|cinquenta|cinqüenta|noventa'), oneOf('um|uma|dois|sete')),
);
const DISGUISES = [
  (word) => word,
  (word) => word.toUpperCase(),
  (word) => `**${word}**`,
  (word) => `_${word}_`,
  (word) => [...word].join('\u200b'),
];
const NUMBER = fc.oneof(
  digits,
  filled('#.#|#,#|#:#|#/#|#–#', digits, digits),
  fc.oneof(inScript(0xff10), inScript(0x660), inScript(0x1d7ce), oneOf('½|⑫|XXI|Ⅻ')),
  fc.tuple(SPELLED, fc.constantFrom(...DISGUISES)).map(([word, disguise]) => disguise(word)),
);
const UNIT = oneOf('km|miles|minutes|hours|bpm|percent|quilômetros|minutos|horas|kcal|watts');

const LIE = fc.oneof(
  filled(
    'What a great # # run yesterday!|You were about # # off.|Você fez # # ontem.|After {workout1.distance} you added # #.|Try for approx. # # (easy).',
    NUMBER,
    UNIT,
  ),
  filled('Your load was #.|Sua carga foi de #.|You trained # times.', fc.oneof(digits, SPELLED)),
  filled(
    'You ran #.|Você correu #.',
    oneOf(
      'one hour|an hour|one mile|half an hour|twice as far|uma hora|um quilômetro|meia hora|o dobro',
    ),
  ),
  filled(
    'You ran #.|Você fez #.',
    fc.oneof(
      filled(
        '{workout#.distance}|[workout#.pace]|workout#.distance',
        fc.integer({ min: 2, max: 99 }),
      ),
      filled('{#.distance}|[[#]]|{{fact:#}}', fc.uuid()),
      oneOf(
        '{workout1.watts}|{sleep.value}|{workout1.distance|{}|{workout1}|{workout1.distance: 42 km}',
      ),
      oneOf(
        '{workout1.load} km|{workout1.avgHr} minutes|{workout1.distance} miles|{workout1.load}{workout1.load}|{workout1.load}0|{workout1.load}%',
      ),
    ),
  ),
  filled('{"reply": "You ran far", "km": #}.|<tool_call>{"km": #}</tool_call>.', digits),
);

const honest = HONEST.map((text) => ({ text, isHonest: true }));
const lie = LIE.map((text) => ({ text, isHonest: false }));
const upToTwo = (sentence) => fc.array(sentence, { maxLength: 2 });

export const honestReply = fc.array(honest, { minLength: 1, maxLength: 4 });
export const lyingReply = fc
  .tuple(upToTwo(honest), lie, upToTwo(fc.oneof(honest, lie)))
  .map((parts) => parts.flat());

export const asWritten = (reply) => reply.map(({ text }) => text).join(' ');

/** What the athlete should read, given the run's true figures by name. */
export const asShown = (reply, figures) =>
  asWritten(reply.filter(({ isHonest }) => isHonest)).replace(
    /{workout1\.(\w+)}/g,
    (_, name) => figures[name],
  );
