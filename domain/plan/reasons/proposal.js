// What a proposed week says for itself: how this week went, what changes, and only then the loads.
import { sum } from '../../numbers.js';
import { isKey, minutesOf, sessionsOf } from '../days.js';
import { outcomeOf } from '../history/feedback.js';
import { unbrokenMinOf } from '../season/newRunner.js';
import { repetitionsOf } from '../sessions/steps.js';

const NOT_TRAINED = ['before', 'ill', 'pain', 'away'];

/** A week that began late or had days off is no measure for a whole one. */
const wasPart = ({ days }) => days.some(({ reason }) => NOT_TRAINED.includes(reason.code));

/** The key session that says the most: one that was a struggle, or else the last with a verdict. */
function keySessionReasons({ days }) {
  const done = sessionsOf(days, (session) => session.done && isKey(session));
  const verdictOf = (session) => session.done.review?.verdict ?? 'done';
  const struggle = done.find((session) => outcomeOf(session) === 'struggled');
  const session =
    struggle ??
    done
      .filter((one) => verdictOf(one) !== 'done')
      .sort((a, b) => a.zone - b.zone)
      .at(-1);
  if (!session) return [];
  const { sport, kind, steps, status } = session;
  const isOnlyFelt = struggle && ['done', 'asPlanned'].includes(verdictOf(session));
  const verdict =
    status === 'partlyDone' ? 'partial' : isOnlyFelt ? 'feltHard' : verdictOf(session);
  return [
    {
      code: 'went',
      context: verdict,
      session: { sport, kind, repetitionsS: repetitionsOf(steps) },
    },
  ];
}

/** Two or three sentences on the week so far. */
export function weekInReview({ current }) {
  const sessions = sessionsOf(current.days.filter(({ isBefore }) => !isBefore));
  const done = sessions.filter((session) => session.done).length;
  const missed = sessions.filter(({ status }) => status === 'missed').length;
  const own = current.workouts.filter(({ date }) => date >= current.beginsOn);
  // Counted as the new week's minutes are, which the next sentence compares with them.
  const endurance = own.filter(({ sport }) => sport !== 'strength');
  const doneMin = sum(endurance.length ? endurance : own, ({ durationS }) => durationS) / 60;
  return [
    ...(done
      ? [
          {
            code: wasPart(current) ? 'timeDone' : done === sessions.length ? 'allDone' : 'someDone',
            done,
            planned: sessions.length,
            doneMin,
          },
        ]
      : []),
    ...keySessionReasons(current),
    ...(missed ? [{ code: 'missed', count: missed }] : []),
  ];
}

function ladderReasons({ current }, week) {
  const { stage, ladderEndedOn } = week.progress;
  if (current.progress.stage === null) return [];
  if (stage === null) return ladderEndedOn === null ? [] : [{ code: 'ladderDone' }];
  const unbrokenMin = unbrokenMinOf(week);
  return [{ code: unbrokenMin > unbrokenMinOf(current) ? 'stageUp' : 'stageAgain', unbrokenMin }];
}

function strainReasons({ history: { strain } }, week) {
  if (strain.level === null || week.progress.stage !== null) return [];
  return [
    ...(strain.ratings ? [{ code: 'feltHarder', count: strain.ratings }] : []),
    ...(strain.nights ? [{ code: 'poorNights', count: strain.nights }] : []),
    ...(strain.level === 'hold' ? [{ code: 'doseHeld' }] : []),
  ];
}

/** How a proposed next week differs from this one. */
export function whatChanges(situation, week) {
  const { current } = situation;
  const [beforeMin, weekMin] = [minutesOf(current.days), minutesOf(week.days)];
  const change = weekMin > beforeMin ? 'moreTime' : 'lessTraining';
  const code = wasPart(current) || weekMin === beforeMin ? 'sameTime' : change;
  return [
    { code, weekMin, changeMin: Math.abs(weekMin - beforeMin) },
    ...ladderReasons(situation, week),
    ...strainReasons(situation, week),
  ];
}

/** A new runner is spared these. */
export function loadReasons({ history }, { figures, progress }) {
  if (figures.factor === null || progress.stage !== null) return [];
  const { acuteLoad, chronicLoad } = figures;
  return [
    history.isProvisional ? { code: 'afterFirstWeek' } : { code: 'loads', acuteLoad, chronicLoad },
  ];
}
