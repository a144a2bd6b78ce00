// Every screen behind sign-in, by area. An area lists its `tab`, if it has one, and its `screens`.
// Each is read only when it is first opened, so that the app starts sooner.
import coach from './coach/screens';
import devices from './devices/screens';
import files from './files/screens';
import health from './health/screens';
import progress from './progress/screens';
import race from './race/screens';
import record from './record/screens';
import settings from './settings/screens';
import strength from './strength/screens';
import week from './week/screens';
import workouts from './workouts/screens';

const AREAS = [
  week,
  workouts,
  record,
  coach,
  health,
  strength,
  race,
  progress,
  devices,
  files,
  settings,
];

export const TABS = AREAS.flatMap((area) => area.tab ?? []);
export const SCREENS = AREAS.flatMap((area) => area.screens ?? []);
