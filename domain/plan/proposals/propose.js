// Answers a request with a proposal. Nothing here changes the plan.
import { weekdayOf, weekStartOf } from '../../calendar.js';
import { ABSENCE_CHANGES } from '../changes/absences.js';
import { easier, lessTime, move, poorNight, skip, swapSport } from '../changes/days.js';
import { harder } from '../changes/harder.js';
import { aroundAbsences, keptSafe } from '../changes/safety.js';
import { amended, sceneOf } from '../changes/scene.js';
import { isSameWeek } from '../days.js';
import { situationOf } from '../history/situation.js';
import { approvedWeek, mondayAfter, planAfter, weekInForce } from '../inForce/weekInForce.js';
import { knockOnReasons, raceDayReasons } from '../reasons/changes.js';
import { offersFor } from './offers.js';
import { proposalOf } from './proposal.js';
import { WHOLE_WEEKS } from './wholeWeeks.js';

const DAY_CHANGES = { move, skip, lessTime, swapSport, easier, harder, poorNight };
const FOR_THE_WEEK = ['easier', 'harder'];

function proposeDayChange(situation, { kind, ...request }) {
  const { plan, today } = situation;
  const date = request.date ?? (FOR_THE_WEEK.includes(kind) ? null : today);
  const weekStart = weekStartOf(date ?? today);
  const isInForce =
    weekStart === weekStartOf(today) || (weekStart > today && approvedWeek(plan, weekStart));
  if (!isInForce) return { refusal: 'dayClosed' };

  const scene = sceneOf(situation, weekStart);
  const isDespitePain = () =>
    kind !== 'move' &&
    scene.surroundings.isOpen(date) &&
    scene.shown[weekdayOf(date)].reason.code === (kind === 'swapSport' ? 'pain' : 'painless');
  if (date !== null && !scene.isFree(date) && !isDespitePain()) return { refusal: 'dayClosed' };

  const change = DAY_CHANGES[kind](scene, { ...request, date });
  if (change.refusal) return change;
  if (isSameWeek(change.week.days, scene.week.days)) return { refusal: 'nothingToChange' };
  const week = keptSafe(change.week, scene.surroundings);
  return proposalOf(situation, {
    kind,
    weekStart,
    effects: { weeks: [amended(scene, week, change)] },
    reasons: [...change.reasons, ...knockOnReasons(kind, scene, week)],
  });
}

/** It stands beside the weeks, and its card shows the first week that it changes. */
function proposeAbsence(situation, request) {
  const { plan, today } = situation;
  const { refusal, absences, reasons } = ABSENCE_CHANGES[request.kind](situation, request);
  if (refusal) return { refusal };

  const mondays = [weekStartOf(today), mondayAfter(today)];
  const changes = mondays
    .filter((monday) => monday <= today || approvedWeek(plan, monday))
    .map((monday) => sceneOf(situation, monday))
    .map((scene) => ({
      scene,
      week: aroundAbsences(scene.week, { ...scene.surroundings, absences }),
    }));
  const effects = { absences, weeks: changes.map(({ scene, week }) => amended(scene, week)) };
  const after = planAfter(plan, effects);
  const differs = (monday) =>
    !isSameWeek(weekInForce(after, monday).days, weekInForce(plan, monday).days);
  const offers =
    request.kind === 'back' ? offersFor(situationOf({ ...situation, plan: after })) : [];
  return proposalOf(situation, {
    kind: request.kind,
    weekStart: mondays.find(differs) ?? mondays[0],
    effects,
    reasons: [
      ...reasons,
      ...changes.flatMap(({ scene, week }) => knockOnReasons(request.kind, scene, week, absences)),
      ...raceDayReasons(situation, absences),
      ...(offers.some(({ kind }) => kind === 'startAgain') ? [{ code: 'comebackFollows' }] : []),
    ],
  });
}

export const isWholeWeek = ({ kind }) => kind in WHOLE_WEEKS;

/** A proposal, or `{ refusal }` with the reason why there is none. */
export function propose(situation, asked) {
  const request = { date: null, ...asked };
  const { kind } = request;
  if (situation.current === null && !['first', 'nextWeek'].includes(kind))
    return { refusal: 'noPlan' };
  if (kind in WHOLE_WEEKS) return WHOLE_WEEKS[kind](situation, request);
  return (kind in ABSENCE_CHANGES ? proposeAbsence : proposeDayChange)(situation, request);
}
