// Chooses the records that a message needs, before the model is asked.
import { planRequestIn } from '@passada/domain/coach/planRequest';
import { readQuestion } from '@passada/domain/coach/question';
import { readingRecord, zonesRecord } from '@passada/domain/coach/records/body';
import {
  dayRecord,
  loadRecord,
  proposalRecord,
  raceRecord,
  weekRecord,
} from '@passada/domain/coach/records/plan';
import { workoutRecord } from '@passada/domain/coach/records/training';

import { healthOverview } from '../health/overview.js';
import { readProposal } from '../plan/proposals.js';
import { readLoad, readPlan } from '../plan/view.js';
import { listWorkouts } from '../workouts/queries.js';
import * as lookUp from './lookUps.js';

const RECENT_WORKOUTS = 3;
const MOST_DAYS = 3;
const RECOVERY_KINDS = ['sleep', 'restHr', 'hrv'];

/** The athlete's state, which is sent with every message. */
async function readState(scope) {
  const plan = await readPlan(scope);
  const health = await healthOverview(scope);
  const { items } = await listWorkouts(scope, { limit: RECENT_WORKOUTS });
  const weeks = [plan.week, plan.nextWeek].filter(Boolean);
  const daysOf = (week, isWanted) =>
    week.days.filter(isWanted).map((day) => dayRecord(day, week, scope));

  return {
    health,
    raceName: plan.race?.name,
    workouts: items.map((workout) => workoutRecord(workout, scope)),
    weeks: weeks.map((week) => weekRecord(week, scope)),
    days: plan.week
      ? daysOf(plan.week, (day) => day.sessions.length || day.date === scope.today)
      : [],
    comingDays: weeks.flatMap((week) => daysOf(week, (day) => day.status === 'planned')),
    proposals: plan.proposals.map((proposal) => proposalRecord(proposal, scope)),
    races: plan.race ? [raceRecord(plan.race, scope)] : [],
    load: loadRecord(await readLoad(scope), scope),
  };
}

const cardsOf = (scope, { health }, kinds) =>
  kinds
    .filter((kind) => health.cards[kind])
    .map((kind) => readingRecord(health.cards[kind], scope));

const subjectOf = async (scope, { kind, id }) => [
  kind === 'workout'
    ? await lookUp.report(scope, { id })
    : proposalRecord(await readProposal(scope, id), scope),
];

function aboutReadings(scope, state, { readings, periods, dates }) {
  const [period] = [
    ...periods,
    ...dates.filter((date) => date < scope.today).map((date) => ({ from: date, to: date })),
  ];
  if (period) return readings.map((kind) => lookUp.readings(scope, { kind, ...period }));
  return [lookUp.orNotice(cardsOf(scope, state, readings), scope, 'noReading')];
}

function aboutTraining(scope, state, question) {
  const { topics, sport, dates } = question;
  const periods = question.periods.slice(0, 2);
  const planned = (records) => lookUp.orNotice(records, scope, 'noPlan');
  const wantsTotals = periods.length > 0 && (topics.includes('totals') || !topics.includes('plan'));
  const byTopic = {
    workout: () => (dates.length ? [] : lookUp.lastWorkout(scope, { sport })),
    next: () => (dates.length ? [] : planned(state.comingDays.slice(0, 1))),
    change: () => planned(state.proposals.length ? state.proposals : state.weeks.slice(-1)),
    plan: () =>
      wantsTotals || dates.length || topics.includes('change')
        ? []
        : planned(state.weeks.slice(0, 1)),
    load: () => [state.load],
    zones: () => [zonesRecord(scope)],
    bests: () => lookUp.bests(scope, { sport }),
    race: () => state.races,
  };
  return [
    ...dates.slice(0, MOST_DAYS).map((date) => lookUp.day(scope, { date })),
    wantsTotals ? lookUp.totals(scope, { periods, sport }) : [],
    ...topics.map((topic) => byTopic[topic]?.() ?? []),
  ];
}

async function aboutQuestion(scope, state, text) {
  const question = readQuestion(text, scope.today);
  const isAboutHealth = question.readings.length > 0 && !question.topics.includes('workout');
  const parts = (isAboutHealth ? aboutReadings : aboutTraining)(scope, state, question);
  return (await Promise.all(parts)).flat();
}

/** Gives the records that the message `asked` about, and `others` that may help. */
export async function chooseFacts(scope, { text, about }, history) {
  const request = planRequestIn(text, scope.today);
  // The planner goes first, so that the state read below holds its proposal.
  const proposed =
    request && (await lookUp.orRefusal(scope, () => lookUp.proposal(scope, request)));
  const state = await readState(scope);
  // "And my heart rate?" is about whichever workout the last reply spoke of.
  const followed = history.at(-1)?.citations.find(({ kind }) => kind === 'workout');

  return {
    asked:
      proposed ?? (await (about ? subjectOf(scope, about) : aboutQuestion(scope, state, text))),
    others: [
      followed ? await lookUp.orRefusal(scope, () => subjectOf(scope, followed)) : [],
      state.workouts,
      state.weeks,
      state.days,
      state.proposals,
      state.races,
      state.load,
      zonesRecord(scope),
      cardsOf(scope, state, state.health.warning ? [...RECOVERY_KINDS, 'bpSys'] : RECOVERY_KINDS),
    ].flat(),
    names: state.raceName ? [state.raceName] : [],
    pressureWarning: state.health.warning,
  };
}
