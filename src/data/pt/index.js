import coach from './coach';
import common from './common';
import devices from './devices';
import files from './files';
import health from './health';
import healthSync from './healthSync';
import progress from './progress';
import record from './record';
import reminders from './reminders';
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
  record,
  reminders,
  settings,
  strength,
  week,
  welcome,
  workouts,
].flat();
