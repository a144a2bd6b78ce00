// Lives an athlete's season day by day: trains as their habits say, and takes the app's advice.
import { addDays, daysBetween, weekdayOf, weekStartOf } from '@passada/domain/calendar';

import { seededRandom } from '../../../dev/samples/outing.js';
import { createAccount } from './account.js';
import { createJudge } from './judge.js';

const SATURDAY = 5;

/** What a strap measures when the steps are followed, with `drift` of the time one zone too high. */
function zoneSecondsOf(steps, stretch, drift) {
  const seconds = [0, 0, 0, 0, 0];
  for (const { zone, durationS } of steps) {
    seconds[zone - 1] += Math.floor(durationS * stretch * (1 - drift));
    seconds[zone] += Math.floor(durationS * stretch * drift);
  }
  return seconds;
}

/** `habit` is `[weekday, sport, minutes, zone]` for each workout of a usual week. */
export function addHistory(account, habit, { until, weeks }) {
  for (let date = addDays(until, -7 * weeks); date < until; date = addDays(date, 1)) {
    for (const [weekday, sport, minutes, zone = 2] of habit) {
      const avgHr = zone ? account.zones[zone - 1].lowBpm : null;
      if (weekday === weekdayOf(date))
        account.add({ sport, minutes, avgHr, startAt: account.at(date) });
    }
  }
}

function followPlan(athlete, { account, date, random }) {
  const { completion = 1, hasStrap = true, drift = 0, sloppiness = 0, skips, extraOn } = athlete;
  const startAt = account.at(date, athlete.time);
  const done = account
    .weekOn(date)
    .days[weekdayOf(date)].sessions.filter(() => !skips?.(date) && random() < completion)
    .map(({ sport, durationMin, steps }) => {
      const stretch = 1 + sloppiness * (2 * random() - 1);
      const zoneSeconds = hasStrap ? zoneSecondsOf(steps, stretch, drift) : null;
      return { sport, startAt, minutes: durationMin * stretch, zoneSeconds };
    });
  return [...done, ...(extraOn?.(date) ?? []).map((extra) => ({ ...extra, startAt }))];
}

/**
 * Gives the week in force on each Sunday, every proposal, and the rules that those broke.
 * `athlete.workoutsOn(date)` replays real training in place of following the plan.
 */
export function liveSeason(athlete) {
  const { profile, firstDay = '2027-01-04', weeks = 52, seed = 1, race } = athlete;
  const account = createAccount(profile, firstDay, race);
  const judge = createJudge(account);
  const random = seededRandom(seed);
  const season = { account, weeks: [], proposals: [], faults: [] };

  function ask(instant, request) {
    const proposal = account.ask(instant, request);
    if (proposal.refusal) return;
    season.proposals.push(proposal);
    season.faults.push(...judge.faultsOf(proposal, instant, request));
    const { code } = request.kind === 'first' ? { code: 'approve' } : proposal.advice;
    if (code === 'startAgain') ask(instant, proposal.offers[0].request);
    if (code !== 'approve') return;
    judge.noteApproval(proposal, instant, request);
    account.approve(proposal);
  }

  athlete.prepare?.(account, firstDay);
  ask(account.at(firstDay, '00:00'), { kind: 'first' });
  const end = addDays(weekStartOf(firstDay), 7 * weeks);
  for (let date = firstDay; date < end; date = addDays(date, 1)) {
    const request = athlete.requestOn?.(date, account);
    if (request) ask(account.at(date, '00:00'), request);

    const evening = account.at(date, '18:00');
    const done = athlete.workoutsOn?.(date) ?? followPlan(athlete, { account, date, random });
    done.filter(({ startAt }) => startAt < evening).forEach(account.add);
    const isAnswered = !athlete.ignoresWeek?.(Math.floor(daysBetween(firstDay, date) / 7));
    const isDue = weekdayOf(date) === SATURDAY && account.weekOn(addDays(date, 2)).isRepeated;
    if (isDue && isAnswered) ask(evening, { kind: 'nextWeek' });
    done.filter(({ startAt }) => startAt >= evening).forEach(account.add);
    if (weekdayOf(date) === SATURDAY + 1) season.weeks.push(account.weekOn(date));
  }
  return season;
}
