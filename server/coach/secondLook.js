// A small model takes many remarks for requests, yet tells the two apart when asked nothing else.
import { quoted } from './prompt.js';

const QUESTION =
  'Does the writer want their own training plan changed, or say that they themselves are now ill, hurt or away? Answer yes or no.';

const EXAMPLES = [
  ['I have a bad cold', 'yes'],
  ['My wife is ill', 'no'],
  ['O almoço durou 90 minutos', 'no'],
  ['Muda a terça para sexta', 'yes'],
  ['I broke a toe last year', 'no'],
  ['My calf aches', 'yes'],
  ['Troquei de celular', 'no'],
  ['I have just 35 minutes tomorrow', 'yes'],
  ['Não vou treinar domingo', 'yes'],
  ['Faz mal perder treino?', 'no'],
];

export async function isRequest(model, text) {
  const answer = await model.complete([
    { role: 'system', content: QUESTION },
    ...EXAMPLES.flatMap(([message, reply]) => [
      { role: 'user', content: quoted(message) },
      { role: 'assistant', content: reply },
    ]),
    { role: 'user', content: quoted(text) },
  ]);
  return !/^\W*n(o|ão)\b/i.test(answer.text);
}
