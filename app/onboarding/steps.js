// The steps of onboarding, each with the fields that it must get right.
import TrainingCards from '../../src/components/profile/TrainingCards';
import { isAsked, recentRaceAnswersOf, TRAINING_QUESTIONS } from '../../src/lib/goalForm';
import BodyStep from './components/BodyStep';
import ConsentStep from './components/ConsentStep';
import GoalStep from './components/GoalStep';
import HealthStep from './components/HealthStep';
import RaceStep from './components/RaceStep';
import ScheduleStep from './components/ScheduleStep';
import SportStep from './components/SportStep';
import StorageStep from './components/StorageStep';

const STEPS = [
  { name: 'goal', Questions: GoalStep, fields: ['goal'], hasWayOut: true },
  {
    name: 'body',
    Questions: BodyStep,
    fields: ['birthDate', 'weightKg', 'heightCm'],
    hasWayOut: true,
  },
  { name: 'sport', Questions: SportStep, fields: ['sport'] },
  { name: 'race', Questions: RaceStep, fields: ['race'] },
  { name: 'training', Questions: TrainingCards, fields: TRAINING_QUESTIONS },
  {
    name: 'schedule',
    Questions: ScheduleStep,
    fields: ['daysPerWeek', 'weekdays', 'usualTime', 'dayLimitsMin'],
  },
  {
    name: 'health',
    Questions: HealthStep,
    fields: ['hasRecentInjury', 'hasCondition', 'maxHr', 'restHr'],
  },
  { name: 'storage', Questions: StorageStep, fields: ['storageChoice'] },
  { name: 'consent', Questions: ConsentStep, fields: ['consent'], hasWayOut: true },
];

/** Only the steps that have a question for this `{ goal, sport }`. */
export const stepsFor = (aim) =>
  STEPS.filter(({ fields }) => fields.some((field) => isAsked(field, aim)));

export const FIRST_ANSWERS = {
  ...Object.fromEntries(STEPS.flatMap((step) => step.fields).map((field) => [field, null])),
  ...recentRaceAnswersOf(null),
  race: { date: null, name: null, goalS: null, distanceM: null, legsM: [null, null, null] },
  sport: 'run',
  daysPerWeek: 3,
  storageChoice: 'phone',
  consent: false,
};
