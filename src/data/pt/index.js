import coach from './coach';
import common from './common';
import devices from './devices';
import files from './files';
import health from './health';
import healthSync from './healthSync';
import progress from './progress';
import raceDay from './raceDay';
import record from './record';
import reminders from './reminders';
import review from './review';
import settings from './settings';
import strength from './strength';
import week from './week';
import welcome from './welcome';
import workouts from './workouts';

export default [
  coach,
  common,
  devices,
  files,
  health,
  healthSync,
  progress,
  raceDay,
  record,
  reminders,
  review,
  settings,
  strength,
  week,
  welcome,
  workouts,
].flat();
