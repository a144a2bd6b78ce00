// A review as the report shows it: its findings in words, and what follows for next time.
import { daysBetween } from '../calendar.js';
import { feltFarHarder, isRace, outcomeOf, sessionName } from '../plan/index.js';
import { sentenceOf } from './sentences.js';

const MOST_FINDINGS = 3;
// After this, next time may already have come.
const NEXT_TIME_DAYS = 7;

/** The planner's own reading of the session decides what is promised. */
function nextTimeAfter(review, workout, session) {
  const codes = review.findings.map(({ code }) => code);
  if (isRace(session) || workout.isRace) return null;
  if (codes.includes('notEasy')) return 'startSlower';
  if (session.kind === 'runWalk') return review.verdict === 'harder' ? 'startSlower' : 'ladder';
  if (session.kind === 'test') return review.verdict === 'asPlanned' ? 'tested' : null;
  if (session.zone <= 2) return null;
  const outcome = outcomeOf({ ...session, done: { ...workout, review } });
  return outcome === 'neither' && review.verdict === 'harder' ? 'holdBack' : outcome;
}

/**
 * Gives `{ verdict, efforts, findings, zones, next, session }`. A finding is `{ code, text, isMilestone }`,
 * `next` a sentence or null, and `session` the planned one with its `title`, or null.
 */
export function wordReview({ review, workout, session, today, milestones = [] }, words) {
  const isJudged = review.verdict !== null;
  const feltHard = isJudged && !isRace(session) && feltFarHarder(session, workout.effort);
  const told = [
    ...review.findings.slice(0, MOST_FINDINGS - Number(feltHard)),
    ...(feltHard ? [{ code: 'feltHard', effort: workout.effort }] : []),
  ];
  const isRecent = daysBetween(workout.date, today) < NEXT_TIME_DAYS;
  const next = isJudged && isRecent ? nextTimeAfter(review, workout, session) : null;
  // Until a drive home is trimmed off, its paces and distance are the car's.
  const holdsADrive = (workout.trim?.suggestedS ?? null) !== null;
  return {
    ...review,
    findings: (holdsADrive ? [] : [...told, ...milestones]).map((finding) => ({
      code: finding.code,
      text: sentenceOf(finding, words, review),
      isMilestone: milestones.includes(finding),
    })),
    zones: workout.basis.zones,
    next: next && words.t(`review.next.${next}`),
    session: session && { ...session, title: session.title ?? sessionName(session, words) },
  };
}
