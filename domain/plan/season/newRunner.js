// The new runner's ladder, from one minute of running at a time to thirty.
import { addDays, weekStartOf } from '../../calendar.js';
import { sum } from '../../numbers.js';
import { sessionsOf } from '../days.js';
import { FAMILIES } from '../sessions/families.js';
import { longestRunMinOf } from '../sessions/lighter.js';
import { THRESHOLDS } from '../thresholds.js';

const RULES = THRESHOLDS.newRunner;

/** The longest unbroken run of each stage. */
export const STAGES_MIN = FAMILIES.run.runWalk.ladder.map(({ worksMin }) => worksMin[0]);

const runsOf = (workouts, leastMin) =>
  workouts.filter(({ sport, durationS }) => sport === 'run' && durationS >= leastMin * 60);

const runWalksOf = (days) => sessionsOf(days, ({ kind }) => kind === 'runWalk');

/** The longest run of a week on the ladder. Short sessions may not hold the whole of its stage. */
export function unbrokenMinOf({ days, progress }) {
  const planned = runWalksOf(days).map(longestRunMinOf);
  return planned.length ? Math.max(...planned) : STAGES_MIN[progress.stage];
}

/** Someone who has just learnt to run builds minutes until they choose their next goal. */
export const hasNoNextGoal = ({ goal }, { ladderEndedOn }) =>
  ladderEndedOn !== null && (goal ?? 'startRunning') === 'startRunning';

/** Until their runs have replaced their run-walks, a new runner's paces would be a walk's too. */
export const hasNoPacesYet = (profile, progress, weekStart) =>
  progress.stage !== null ||
  hasNoNextGoal(profile, progress) ||
  (progress.ladderEndedOn !== null &&
    weekStart < addDays(progress.ladderEndedOn, RULES.byFeelDays));

const stageOfRun = (minutes) =>
  Math.max(0, STAGES_MIN.filter((each) => each <= minutes).length - 1);

const runsFreely = ({ history }) =>
  runsOf(
    history.outings.map(({ workout }) => workout),
    RULES.beyondLadderMin,
  ).length >= RULES.runsToMoveOn;

/** Where someone who isn't on the ladder joins it, or null. `isStarting` is for a starter week. */
export function firstStageOf(situation, isStarting) {
  const { sports, profile, workouts } = situation;
  if (!sports.includes('run') || runsFreely(situation)) return null;
  const toldMin = profile.recentLongestMin ?? 0;
  const hasRun = runsOf(workouts, RULES.continuousMin).length > 0 || toldMin >= RULES.continuousMin;
  return profile.goal === 'startRunning' || (isStarting && !hasRun) ? 0 : null;
}

/** The stage after this week's; null once the ladder is behind the athlete. */
export function nextStageOf(situation) {
  const { current, history } = situation;
  if (runsFreely(situation)) return null;
  const stage = stageOfRun(unbrokenMinOf(current));
  const runs = runsOf(current.workouts, RULES.countedRunMin);
  if (!runs.length && history.recentBreak)
    return Math.max(0, stage - Math.floor(history.recentBreak.daysOff / 7));

  const whole = runs.filter(({ review }) => review?.verdict !== 'partial');
  const hard = runs.filter(({ effort }) => (effort ?? 0) >= RULES.hardEffort);
  if (whole.length < RULES.runsToMoveOn || hard.length >= RULES.hardRunsToRepeat) return stage;
  return stage + 1 < STAGES_MIN.length ? stage + 1 : null;
}

function weeksInARow(runs, today) {
  const weeks = new Set(runs.map(({ date }) => weekStartOf(date)));
  const thisWeek = weekStartOf(today);
  let count = weeks.has(thisWeek) ? 1 : 0;
  for (let monday = addDays(thisWeek, -7); weeks.has(monday); monday = addDays(monday, -7))
    count += 1;
  return count;
}

/** How far the athlete has come, from every matched week of their plan. Null off the ladder. */
export function ladderOf(weeks, today) {
  const { stage = null, ladderEndedOn = null } = weeks.at(-1)?.progress ?? {};
  if (stage === null && ladderEndedOn === null) return null;
  const runs = weeks.flatMap((week) =>
    runsOf(week.workouts, 1).filter(({ date }) => date >= week.beginsOn),
  );
  const [best] = runWalksOf(weeks.flatMap(({ days }) => days))
    .filter(({ status, done }) => status === 'done' && done.review?.verdict !== 'partial')
    .sort((a, b) => longestRunMinOf(b) - longestRunMinOf(a));
  const [earlier] = runWalksOf(weeks.at(-5)?.days ?? []);
  return {
    stage: stage === null ? STAGES_MIN.length : stage + 1,
    stagesMin: STAGES_MIN,
    isFinished: stage === null,
    fourWeeksAgoMin: earlier ? longestRunMinOf(earlier) : null,
    runs: runs.length,
    distanceM: sum(runs, ({ distanceM }) => distanceM ?? 0),
    weeksInARow: weeksInARow(runs, today),
    milestone: best ? { unbrokenMin: longestRunMinOf(best), date: best.done.date } : null,
  };
}
