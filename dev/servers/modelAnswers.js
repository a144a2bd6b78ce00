// The model stand-in's answers: Passada's own findings on the records that were asked about.
import { findingOf } from '@passada/domain/coach/findings';
import { textFor } from '@passada/domain/text';

// It can't understand a request, so it knows only the one that the Coach tab suggests.
const SHORT_OF_TIME = /Athlete: "(?:I only have|Só tenho|Hoje só tenho) (\d+) min/i;

const OTHERWISE = {
  en: 'I can tell you about your workouts, your week, your race times, your zones and your health readings, or propose a change if time is short.',
  pt: 'Posso falar dos seus treinos, da sua semana, dos tempos de prova, das zonas e das medidas de saúde, ou propor uma mudança se faltar tempo.',
};

/** A message that calls a tool. `input` is an object, or the text to send as its arguments. */
export const toolCall = (name, input = {}) => ({
  tool_calls: [
    {
      id: 'call_local',
      type: 'function',
      function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
    },
  ],
});

export function answerFromFacts({ messages }) {
  const language = messages[0].content.includes('Portuguese') ? 'pt' : 'en';
  const { content } = messages.at(-1);
  const [, minutes] = SHORT_OF_TIME.exec(content) ?? [];
  if (minutes) return toolCall('propose_change', { kind: 'lessTime', minutes: Number(minutes) });

  const facts = [...content.matchAll(/^{((\w+)\.\w+)}/gm)].map(([text, id, key]) => ({
    text,
    id,
    key,
  }));
  const pieces = [...new Set(facts.map(({ key }) => key))].flatMap((key) =>
    findingOf({ key, facts, record: { kind: key.replace(/\d+/, '') } }, textFor(language)),
  );
  return pieces.map(({ text }) => text).join('') || OTHERWISE[language];
}
