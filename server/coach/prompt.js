// Writes the thread and the facts for the model, within a context of 4,096 tokens.
import { isSameRecord } from '@passada/domain/coach/factSheet';
import { piecesOf } from '@passada/domain/coach/pieces';

import { athleteTurn, coachTurn, CORRECTIONS, openingIn, READY } from './instructions.js';

// The rest of the context is for the tools and the reply.
const MOST_TOKENS = { messages: 2900, asked: 600, others: 550, lookedUp: 350 };
const TOKENS_A_MESSAGE = 5;
const REMEMBERED_CHARACTERS = 400;

// Tokenizers differ. This is about right for a small model's Portuguese, the costliest case.
const tokensIn = (text) => text.match(/[a-z]{1,4}|[^ ]/gi)?.length ?? 0;

const EMAIL_OR_PLACE = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+|-?\d{1,3}\.\d{4,}/g;
const withoutPrivate = (text) => text.replace(EMAIL_OR_PLACE, '(private)');

const shortened = (text) => withoutPrivate(text).slice(0, REMEMBERED_CHARACTERS);

// Only our own words are instructions. Names and notes are sent as quoted data.
export const quoted = (text) => JSON.stringify(shortened(text));

function describeEntry({ record, facts }) {
  const heading = [record.title, record.hint, record.kind === 'workout' && `record ${record.id}`];
  return [
    `# ${heading.filter(Boolean).join(' | ')}`,
    ...facts.map(({ id, text, isFigure }) => `{${id}} ${isFigure ? text : quoted(text)}`),
    ...(record.note ? [`The athlete's note: ${quoted(record.note)}`] : []),
  ].join('\n');
}

/** The first of the entries, and as many more as fit. */
function describeEntries(entries, mostTokens) {
  const texts = entries.map(describeEntry);
  while (texts.length > 1 && tokensIn(texts.join('\n')) > mostTokens) texts.pop();
  return texts.join('\n');
}

// An earlier reply is shown as the model should write it, or it would learn to write digits.
function recall(message, facts) {
  if (message.role === 'user') return athleteTurn(shortened(message.text));
  if (message.request) return coachTurn({ change: message.request });
  const pieces = piecesOf(message).map(({ text, fact, citation }) => {
    if (!fact) return text;
    const known = facts.find(
      ({ name, record }) => name === fact.name && isSameRecord(record, citation),
    );
    return `{${known?.id ?? `earlier.${fact.name}`}}`;
  });
  return coachTurn({ text: shortened(pieces.join('')) });
}

/** Takes entries of the fact sheet. The facts go last, so that all before them can be cached. */
export function createPrompt({ athlete, today, format }, { text, history, asked, others }) {
  const [rules, ...examples] = openingIn(athlete.language);
  const facts = [...asked, ...others].flatMap((entry) => entry.facts);
  const earlier = history.map((message) => recall(message, facts));
  const heading = `Today is ${format.weekday(today)}, ${today}. Sport: ${athlete.profile.sport}.`;
  // In a turn of their own, the other facts don't draw a small model away from the message.
  const latest = [
    { role: 'user', content: `${heading}\n${describeEntries(others, MOST_TOKENS.others)}` },
    coachTurn({ meaning: 'have not written yet', text: READY[athlete.language] }),
    athleteTurn(withoutPrivate(text), describeEntries(asked, MOST_TOKENS.asked)),
  ];

  return {
    /** When all of it doesn't fit, the oldest of the thread goes first, and then examples. */
    messages() {
      const all = () => [rules, ...examples, ...earlier, ...latest];
      const size = () =>
        all().reduce((total, { content }) => total + tokensIn(content) + TOKENS_A_MESSAGE, 0);
      for (const turns of [earlier, examples]) {
        while (turns.length && size() > MOST_TOKENS.messages) turns.splice(0, 2);
      }
      return all();
    },

    /** `results` are each call's entries. A call that was only written has no id to answer. */
    addLookUps({ text: content, calls }, results) {
      const texts = results.map((entries) =>
        describeEntries(entries, MOST_TOKENS.lookedUp / results.length),
      );
      if (!calls.length)
        return latest.push(
          { role: 'assistant', content },
          { role: 'user', content: texts.join('\n') },
        );
      return latest.push(
        { role: 'assistant', content, tool_calls: calls },
        ...calls.map(({ id }, at) => ({ role: 'tool', tool_call_id: id, content: texts[at] })),
      );
    },

    /** `fault` is one of `CORRECTIONS`. */
    addCorrection(refused, fault) {
      latest.push(
        { role: 'assistant', content: shortened(refused) },
        athleteTurn(shortened(text), CORRECTIONS[fault]),
      );
    },
  };
}
