// One exchange with the model: it may look things up, and then answers, asks for a change or warns.
import { createFactSheet } from '@passada/domain/coach/factSheet';
import { guardReply } from '@passada/domain/coach/guard';

import { chooseFacts } from './facts.js';
import { withoutMeaning } from './instructions.js';
import { openModel } from './model.js';
import { createPrompt } from './prompt.js';
import { isRequest } from './secondLook.js';
import { callsWrittenIn, runTool, TOOL_LIST } from './tools.js';

const MOST_LOOK_UP_ROUNDS = 2;
const MOST_CALLS_A_ROUND = 3;

const firstOf = (results, name) => results.find((result) => result[name])?.[name] ?? null;

export const hasWords = (pieces) => pieces.some(({ text }) => text.trim());

/** "Yes, Sunday" is a request only because of the question or the proposal before it. */
const invitesRequest = (reply) => Boolean(reply?.request) || Boolean(reply?.text.endsWith('?'));

/**
 * Resolves to:
 *   pieces, isClean    what the guard left of the model's words
 *   asked, lookedUp    the fact sheet's entries for the message, and for the model's last look-ups
 *   request, warning   what the model asked of the planner, or told the athlete; each may be null
 *   offersChange       whether the athlete may have wanted a change that the model couldn't ask for
 */
export async function converse(scope, message, history) {
  const chosen = await chooseFacts(scope, message, history);
  const sheet = createFactSheet(scope.t);
  const [asked, others] = [sheet.add(chosen.asked), sheet.add(chosen.others)];
  const prompt = createPrompt(scope, { text: message.text, history, asked, others });
  const model = openModel(scope, TOOL_LIST);
  const names = scope.plan.race?.name ? [scope.plan.race.name] : [];
  let lookedUp = [];
  let roundsLeft = MOST_LOOK_UP_ROUNDS;
  let wantedChange = false;

  // Told what a valid call would be, a model that only wrote one repeats that to the athlete.
  async function faultOfWritten(request) {
    const isWanted = invitesRequest(history.at(-1)) || (await isRequest(model, message.text));
    if (!isWanted) return 'noRequest';
    return request === null ? 'invalid' : null;
  }

  async function draft() {
    const { text: said, calls: made } = await model.complete(prompt.messages());
    const text = withoutMeaning(said);
    const calls = (made.length ? made : callsWrittenIn(text)).slice(0, MOST_CALLS_A_ROUND);
    const results = await Promise.all(
      calls.map((call) => runTool(scope, call.function, message.text)),
    );
    const [request, warning] = [firstOf(results, 'request'), firstOf(results, 'warning')];
    const asksChange = calls.some((call) => call.function.name === 'propose_change');
    wantedChange ||= asksChange;

    const fault = asksChange && !made.length && !warning ? await faultOfWritten(request) : null;
    if (fault) return { text, request: null, warning, pieces: [], isClean: true, fault };
    if (!calls.length || request || warning || roundsLeft === 0) {
      const { pieces, isClean } = guardReply(text, { facts: sheet.facts(), names });
      return {
        text,
        request,
        warning,
        pieces,
        isClean,
        fault: isClean || calls.length ? null : 'number',
      };
    }
    roundsLeft -= 1;
    const entries = results.map(({ records }) => sheet.add(records));
    lookedUp = entries.filter((_, at) => !results[at].hasFailed).flat();
    prompt.addLookUps({ text, calls: made.slice(0, calls.length) }, entries);
    return draft();
  }

  let answer = await draft();
  if (['number', 'noRequest'].includes(answer.fault)) {
    prompt.addCorrection(answer.text, answer.fault);
    const second = await draft();
    if (hasWords(second.pieces) || second.request || second.warning) answer = second;
  }
  const offersChange = answer.request === null && (wantedChange || !model.hasTools());
  return { ...answer, asked, lookedUp, offersChange };
}
