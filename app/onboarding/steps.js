// The steps of onboarding, each with the profile fields that it must get right.
import BodyStep from './components/BodyStep';
import ConsentStep from './components/ConsentStep';
import FitnessStep from './components/FitnessStep';
import ScheduleStep from './components/ScheduleStep';
import SportStep from './components/SportStep';
import StorageStep from './components/StorageStep';

export const STEPS = [
  { name: 'body', Questions: BodyStep, fields: ['birthDate', 'weightKg', 'heightCm'] },
  { name: 'sport', Questions: SportStep, fields: ['sport'] },
  { name: 'schedule', Questions: ScheduleStep, fields: ['daysPerWeek', 'weekdays', 'usualTime'] },
  {
    name: 'fitness',
    Questions: FitnessStep,
    fields: ['recentWeeklyMin', 'recentLongestMin', 'maxHr', 'restHr'],
  },
  { name: 'storage', Questions: StorageStep, fields: ['storageChoice'] },
  { name: 'consent', Questions: ConsentStep, fields: ['consent'] },
];

export const FIRST_ANSWERS = {
  ...Object.fromEntries(STEPS.flatMap((step) => step.fields).map((field) => [field, null])),
  sport: 'run',
  daysPerWeek: 3,
  storageChoice: 'phone',
  consent: false,
};
