// What is known of a workout that is still on the phone: the same that the server will make of it.
// Each takes the queued `payload`, and the `request` of edits that will be sent after it.
import { wallClockAtOffset } from '@passada/domain/calendar';
import { normalCopy } from '@passada/domain/workouts/copy';
import { editsOf, momentAfter, NO_EDITS, retyped } from '@passada/domain/workouts/edits';
import { copyFromPhone, editsFromPhone } from '@passada/domain/workouts/input';
import { unpackWorkout } from '@passada/domain/workouts/packing';
import { analyseWorkout, reportOf } from '@passada/domain/workouts/report';

function asEdited(payload, request) {
  const body = unpackWorkout(payload);
  const sent = normalCopy(copyFromPhone(body));
  const copy = sent.source === 'manual' ? retyped(sent, request) : sent;
  const trimmedAt = request.keptS ? momentAfter(copy, request.keptS) : null;
  return { copy, edits: { ...NO_EDITS, ...editsFromPhone(body), ...editsOf(request), trimmedAt } };
}

export function pendingReport(payload, basis, request = {}) {
  const { copy, edits } = asEdited(payload, request);
  return reportOf([copy], basis, edits);
}

/** What lists and the plan show of it, small enough to keep beside the queue's item. */
export function pendingSummary(payload, request = {}) {
  const { copy, edits } = asEdited(payload, request);
  const { source, startAt, utcOffsetMin } = copy;
  const { effort, isRace, excluded, countsFor } = edits;
  return {
    ...analyseWorkout([copy], edits).figures,
    sport: edits.chosenSport ?? copy.sport,
    source,
    startAt,
    utcOffsetMin,
    date: wallClockAtOffset(startAt, utcOffsetMin).date,
    effort,
    isRace,
    excluded,
    countsFor,
  };
}
