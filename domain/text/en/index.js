import account from './account.js';
import coach from './coach.js';
import common from './common.js';
import files from './files.js';
import health from './health.js';
import plan from './plan.js';
import profile from './profile.js';
import progress from './progress.js';
import strength from './strength.js';
import vendors from './vendors.js';
import workouts from './workouts.js';

export default [
  account,
  coach,
  common,
  files,
  health,
  plan,
  profile,
  progress,
  strength,
  vendors,
  workouts,
].flat();
