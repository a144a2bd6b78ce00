// A verdict in a few words, for a day card: "8.6 km, kept easy."
import { nounOf } from './sentences.js';

// These say more than their verdict does.
const TELLING = ['keptEasy', 'veryEasy', 'notEasy', 'wentLonger', 'noEfforts', 'raced'];

function outcomeIn({ verdict, efforts, findings: [first] }, t) {
  if (TELLING.includes(first?.code)) return t(`review.lines.${first.code}`);
  const isTallied = first?.code === 'work' && first.planned > 1 && verdict === 'asPlanned';
  if (!isTallied) return t(`review.lines.${verdict}`);
  return t('review.lines.work', { ...first, context: nounOf(efforts) });
}

/** Without a review or a verdict to tell, it is only how far or how long the workout was. */
export function verdictLine({ review, workout: { distanceM, durationS } }, { t, format }) {
  const amount = distanceM ? format.shortDistance(distanceM) : format.roughDuration(durationS);
  const verdict = review?.verdict ?? 'done';
  if (verdict === 'done') return `${amount}.`;
  return t('review.line', { amount, outcome: outcomeIn(review, t) });
}
