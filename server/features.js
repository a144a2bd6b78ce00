// Every feature of the server. Each is a folder whose index.js may offer:
//   routes(app, context)   registers its routes
//   readSettings(env)      returns what it adds to `settings`
//   catchUp(context)       brings what an earlier release stored up to date, before any request
//   sweep(context, now)    does its timed work, and is safe to run twice
//   jobs                   { queueName: { handle(context, data), ...pg-boss queue options } }
//   on                     { eventName(scope, detail) }, run in the announcer's transaction
import account from './account/index.js';
import auth from './auth/index.js';
import coach from './coach/index.js';
import files from './files/index.js';
import fitness from './fitness/index.js';
import health from './health/index.js';
import plan from './plan/index.js';
import profile from './profile/index.js';
import progress from './progress/index.js';
import race from './race/index.js';
import review from './review/index.js';
import social from './social/index.js';
import vendors from './vendors/index.js';
import workouts from './workouts/index.js';

export const features = [
  auth,
  social,
  profile,
  workouts,
  files,
  health,
  // Listeners run in this order, and the planner reads the reviews.
  review,
  plan,
  race,
  progress,
  fitness,
  vendors,
  coach,
  account,
];
