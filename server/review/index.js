// How each workout went against its session.
import { followPlan, followWorkouts } from './refresh.js';

export default { on: { workoutsChanged: followWorkouts, planApproved: followPlan } };
