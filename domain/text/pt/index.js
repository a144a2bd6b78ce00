import account from './account.js';
import coach from './coach.js';
import common from './common.js';
import files from './files.js';
import fitness from './fitness.js';
import health from './health.js';
import plan from './plan.js';
import profile from './profile.js';
import progress from './progress.js';
import race from './race.js';
import review from './review.js';
import strength from './strength.js';
import vendors from './vendors.js';
import workouts from './workouts.js';

export default [
  account,
  coach,
  common,
  files,
  fitness,
  health,
  plan,
  profile,
  progress,
  race,
  review,
  strength,
  vendors,
  workouts,
].flat();
