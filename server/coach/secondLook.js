// A small model takes many remarks for requests, yet tells the two apart when asked nothing else.
import { quoted } from './prompt.js';

const QUESTION = `\
An athlete writes to their coach. Say in a few words what they mean. Then say whether the coach must now edit the athlete's training plan: yes or no.
Yes when the athlete asks for that, can't train as planned, or is ill, hurt, away or well again. Otherwise no.`;

// Saying first what a message means makes the yes or no far more often right.
const EXAMPLES = [
  ['I have a bad cold', 'They are ill now: yes'],
  ['Minha esposa está doente', 'They tell of their wife: no'],
  ['Muda a terça para sexta', 'They want to move a session: yes'],
  ['Troquei de celular', 'They tell of a phone: no'],
  ['Tornozelo inchado, uns 4', 'They are hurt now: yes'],
  ['My toe healed years ago', 'They tell of the past: no'],
  ['I have just 35 minutes tomorrow', 'They have little time to train: yes'],
  ['Only 5 minutes until my train', 'They tell of a wait: no'],
  ['Esquece o de domingo', 'They want to drop a session: yes'],
  ['Faz mal perder treino?', 'They want to know if it is bad to skip a session: no'],
  ['Vou pro interior sexta e volto segunda', 'They will be away: yes'],
  ['My coworker is on holiday until Monday', 'They tell of a coworker: no'],
  ['Could Monday be a walk?', 'They want to swap a session: yes'],
  ['A aula de terça ficou para quarta', 'They tell of a class: no'],
  ['Sarei, bora retomar', 'They are well again: yes'],
  ['Essa papelada me dá dor de cabeça', 'They use a figure of speech: no'],
  ['Tuesday is impossible, I have an exam', 'They cannot train that day: yes'],
  ['No conference after all, leave it be', 'They want to keep the plan: no'],
  ['Tenho um minutinho e passei pra agradecer', 'They only greet the coach: no'],
  ['Tem como aliviar a terça?', 'They want to ease a session: yes'],
  ['Is Friday shorter than Monday?', 'They want to know something: no'],
];

export async function isRequest(model, text) {
  const messages = [
    { role: 'system', content: QUESTION },
    ...EXAMPLES.flatMap(([message, reply]) => [
      { role: 'user', content: quoted(message) },
      { role: 'assistant', content: reply },
    ]),
    { role: 'user', content: quoted(text) },
  ];
  const answer = await model.complete(messages, { mayCall: false });
  return !/\bn(o|ão)\W*$/i.test(answer.text);
}
