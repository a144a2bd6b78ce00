// Lives an athlete's season day by day: trains as their habits say, and takes the app's advice.
import { addDays, daysBetween, weekdayOf, weekStartOf } from '@passada/domain/calendar';

import { seededRandom } from '../../../dev/samples/outing.js';
import { createAccount } from './account.js';
import { createJudge } from './judge.js';

const [SATURDAY, SUNDAY] = [5, 6];

/** What a strap measures when the steps are followed, with `drift` of the time one zone too high. */
function zoneSecondsOf(steps, stretch, drift) {
  const seconds = [0, 0, 0, 0, 0];
  for (const { zone, durationS } of steps) {
    seconds[zone - 1] += Math.floor(durationS * stretch * (1 - drift));
    seconds[Math.min(zone, 4)] += Math.floor(durationS * stretch * drift);
  }
  return seconds;
}

/** `habit` is `[weekday, sport, minutes, zone, fields]` for each workout of a usual week. */
export function addHistory(account, habit, { until, weeks }) {
  for (let date = addDays(until, -7 * weeks); date < until; date = addDays(date, 1)) {
    for (const [weekday, sport, minutes, zone = 2, fields] of habit) {
      const avgHr = zone ? account.zones[zone - 1].lowBpm : null;
      if (weekday === weekdayOf(date))
        account.add({ sport, minutes, avgHr, startAt: account.at(date), ...fields });
    }
  }
}

function followPlan(athlete, { account, date, random }) {
  const {
    completion = 1,
    hasStrap = true,
    drift = 0,
    sloppiness = 0,
    skips,
    extraOn,
    fieldsOf,
  } = athlete;
  const startAt = account.at(date, athlete.time);
  const done = account
    .weekOn(date)
    .days[weekdayOf(date)].sessions.filter(() => !skips?.(date) && random() < completion)
    .map((session) => {
      const { sport, durationMin, distanceM, steps } = session;
      const stretch = 1 + sloppiness * (2 * random() - 1);
      return {
        sport,
        startAt,
        minutes: durationMin * stretch,
        distanceM: distanceM ? distanceM * stretch : null,
        zoneSeconds: hasStrap ? zoneSecondsOf(steps, stretch, drift) : null,
        ...fieldsOf?.(session, date),
      };
    });
  return [...done, ...(extraOn?.(date) ?? []).map((extra) => ({ ...extra, startAt }))];
}

/**
 * Gives the week in force on each Sunday, every proposal, and the rules that were broken.
 * `athlete.workoutsOn(date)` replays real training in place of following the plan, and
 * `openAccount` may be another version's.
 */
export function liveSeason(athlete, openAccount = createAccount) {
  const {
    profile,
    firstDay = '2027-01-04',
    weeks = 52,
    seed = 1,
    race,
    takesOffers = [],
  } = athlete;
  const account = openAccount(profile, firstDay);
  const judge = createJudge(account);
  const random = seededRandom(seed);
  const season = { account, weeks: [], proposals: [], faults: [] };

  function ask(instant, request) {
    const proposal = account.ask(instant, request);
    if (proposal.refusal) return;
    season.proposals.push(proposal);
    if (openAccount === createAccount)
      season.faults.push(...judge.faultsOf(proposal, instant, request));
    const { code } = request.kind === 'first' ? { code: 'approve' } : proposal.advice;
    const offer = proposal.offers.find(({ kind }) => kind === code || takesOffers.includes(kind));
    if (offer) ask(instant, offer.request);
    if (offer || code !== 'approve') return;
    judge.noteApproval(proposal, instant, request);
    account.approve(proposal);
  }

  function setRace(date, fields) {
    const instant = account.at(date, '00:00');
    const request = account.setRace(instant, fields);
    judge.noteRace(fields, date);
    if (request) ask(instant, request);
  }

  athlete.prepare?.(account, firstDay);
  if (race) setRace(firstDay, race);
  ask(account.at(firstDay, athlete.joinsAt ?? '00:00'), { kind: 'first' });
  const end = addDays(weekStartOf(firstDay), 7 * weeks);
  let proposedOn = null;
  for (let date = firstDay; date < end; date = addDays(date, 1)) {
    const request = athlete.requestOn?.(date, account);
    if (request?.kind === 'race') setRace(date, request.race);
    else if (request) ask(account.at(date, '00:00'), request);
    season.faults.push(...judge.faultsOn(date));

    (athlete.workoutsOn?.(date) ?? followPlan(athlete, { account, date, random })).forEach(
      account.add,
    );
    const weekday = weekdayOf(date);
    if (weekday < SATURDAY) continue;
    const week = account.weekOn(date);
    const hasCome = weekday === SUNDAY || !week.days[SUNDAY].sessions.length;
    if (hasCome && proposedOn !== week.weekStart) {
      proposedOn = week.weekStart;
      const isAnswered = !athlete.ignoresWeek?.(Math.floor(daysBetween(firstDay, date) / 7));
      if (isAnswered && account.weekOn(addDays(date, 2)).isRepeated)
        ask(account.at(date, '23:45'), { kind: 'nextWeek' });
    }
    if (weekday === SUNDAY) season.weeks.push(week);
  }
  return season;
}
