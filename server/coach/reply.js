// Makes the coach's reply: warning signs first, then facts, the model and the guard.
import { citationsOf, createFactSheet } from '@passada/domain/coach/factSheet';
import { guardReply } from '@passada/domain/coach/guard';
import { warningFor } from '@passada/domain/safety/warningSigns';

import { Refusal } from '../core/refusal.js';
import { openModel } from './clients.js';
import { chooseFacts } from './facts.js';
import { correction, describeEntries, openingMessages } from './prompt.js';
import { runTool, TOOL_LIST } from './tools.js';

const MOST_TOOL_ROUNDS = 3;
const MOST_CALLS_A_ROUND = 4;

/** Lets the model call tools until it answers. Gives its `text` and the records that it `fetched`. */
async function draft(scope, { complete, messages, sheet }) {
  const fetched = [];
  for (let round = 0; ; round += 1) {
    const mayCall = round < MOST_TOOL_ROUNDS;
    const answer = await complete(messages, mayCall ? TOOL_LIST : undefined);
    const calls = answer.calls.slice(0, MOST_CALLS_A_ROUND);
    if (!mayCall || !calls.length) return { text: answer.text, fetched };

    messages.push({ role: 'assistant', content: answer.text, tool_calls: calls });
    for (const call of calls) {
      const records = await runTool(scope, call.function);
      fetched.push(...records);
      messages.push({
        role: 'tool',
        tool_call_id: call.id,
        content: describeEntries(sheet.add(records)),
      });
    }
  }
}

async function askModel(scope, message, history) {
  if (!scope.settings.model) throw new Refusal(503, 'coachUnavailable');
  const chosen = await chooseFacts(scope, message, history);
  const sheet = createFactSheet(scope.t);
  const messages = openingMessages(scope, { sheet, chosen, history, text: message.text });
  const complete = openModel(scope);
  const guard = ({ text }) => guardReply(text, { facts: sheet.facts(), names: chosen.names });

  const first = await draft(scope, { complete, messages, sheet });
  let checked = guard(first);
  if (!checked.isClean) {
    const refused = { role: 'assistant', content: first.text };
    const second = guard(await complete([...messages, refused, correction(message.text)]));
    if (second.text) checked = second;
  }

  const citations = citationsOf(checked.cited);
  const proposal = [...chosen.asked, ...first.fetched].findLast((record) => record.isRequested);
  return {
    text: checked.text || scope.t(proposal ? 'replies.proposed' : 'replies.unbacked'),
    citations,
    proposalId: proposal?.id,
    warning: citations.some(({ subject }) => subject === 'bpSys') ? chosen.pressureWarning : null,
  };
}

export async function replyTo(scope, message, history) {
  const warning = warningFor(message.text, scope.t);
  // No model is asked: it could delay the warning, or talk the athlete out of it.
  if (warning) return { text: scope.t('replies.afterWarning'), citations: [], warning };
  return askModel(scope, message, history);
}
