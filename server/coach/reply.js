// Makes the coach's reply: warning signs first, then the model's words or, failing those, our own.
import { createFactSheet, isSameRecord } from '@passada/domain/coach/factSheet';
import { findingOf } from '@passada/domain/coach/findings';
import { messageOf } from '@passada/domain/coach/pieces';
import { proposalRecord } from '@passada/domain/coach/records/plan';
import { warningFor } from '@passada/domain/safety/warningSigns';

import { Refusal } from '../core/refusal.js';
import { healthOverview } from '../health/overview.js';
import { requestProposal } from '../plan/proposals.js';
import { catchUp } from '../plan/schedule.js';
import { readPlan } from '../plan/view.js';
import { converse, hasWords } from './conversation.js';

const MOST_RECORDS_TOLD = 6;

const withWarning = (warning, { t }) => ({
  pieces: [{ text: t('replies.afterWarning') }],
  warning,
});

/** What is left of the model's words, after our own finding if the answer went with the rest. */
function piecesToShow({ pieces, isClean, offersChange }, entries, t) {
  const findings = entries.flatMap((entry) => findingOf(entry, t));
  if (!hasWords(pieces)) {
    if (offersChange) return [...findings, { text: t('replies.unchanged') }];
    return findings.length ? findings : [{ text: t('replies.unbacked') }];
  }
  const isAnswered = pieces.some(
    ({ fact }) => fact && entries.some(({ record }) => isSameRecord(record, fact.record)),
  );
  const hasRecord = entries.some(({ record }) => record.kind !== 'notice');
  return isClean || isAnswered || !hasRecord ? pieces : [...findings, ...pieces];
}

/** Asks the model and writes nothing. `finishReply` makes a message of what this resolves to. */
export async function draftReply(outer, message, history) {
  const sign = warningFor(message.text, outer.t);
  // No model is asked: it could delay the warning, or talk the athlete out of it.
  if (sign) return withWarning(sign, outer);
  if (!outer.settings.model) throw new Refusal(503, 'coachUnavailable');

  await catchUp(outer);
  const scope = { ...outer, plan: await readPlan(outer), health: await healthOverview(outer) };
  const answer = await converse(scope, message, history);
  const { request, warning, asked, lookedUp, offersChange } = answer;
  if (warning) return withWarning(warning, scope);
  // Words without a fact, said before the planner has answered, could only promise too much.
  if (request)
    return { request, pieces: answer.pieces.some(({ fact }) => fact) ? answer.pieces : [] };

  const entries = (lookedUp.length ? lookedUp : asked).slice(0, MOST_RECORDS_TOLD);
  const pieces = piecesToShow(answer, entries, scope.t);
  const records = [...entries, ...pieces.flatMap(({ fact }) => fact ?? [])].map(
    ({ record }) => record,
  );
  const isOfPressure = records.some(({ subject }) => subject === 'bpSys');
  return { pieces, entries, offersChange, warning: isOfPressure ? scope.health.warning : null };
}

async function propose(scope, { request, pieces }) {
  const { t } = scope;
  try {
    // A savepoint, so that a refusal undoes the planner's part and the reply is still stored.
    const proposal = await scope.db.transaction((db) => requestProposal({ ...scope, db }, request));
    const [entry] = createFactSheet(t).add([proposalRecord(proposal, scope)]);
    const message = messageOf([
      ...pieces,
      { text: ` ${t('replies.proposed')} ` },
      ...findingOf(entry, t),
    ]);
    return { ...message, request, proposalId: proposal.id, warning: proposal.warning };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const text = ` ${t(`errors.${error.code}`, error.values)}`;
    return { ...messageOf([...pieces, { text }]), offersChange: true };
  }
}

/** Runs in the change that stores the reply, so a proposal is made with its reply or not at all. */
export function finishReply(scope, draft) {
  if (draft.request) return propose(scope, draft);
  const { pieces, entries, warning, offersChange } = draft;
  return { ...messageOf(pieces, entries), warning, offersChange };
}
