// The planner's one door. docs/planner.md shows the way through it.
export { isRace, isStrength, sessionsOf } from './days.js';
export { absenceAhead } from './changes/absences.js';
export { feltFarHarder, outcomeOf } from './history/feedback.js';
export { loadsOf, trendOf, wholeWeeksBetween } from './history/loads.js';
export { situationOf } from './history/situation.js';
export { suggestedDayLimits } from './history/weekdays.js';
export { matchWeek, plannedWeightsOf } from './inForce/matching.js';
export {
  approvedWeek,
  mondayAfter,
  planAfter,
  racesOf,
  storedWeek,
  weekInForce,
} from './inForce/weekInForce.js';
export { fitsCalendar } from './layout/calendar.js';
export { isOutOfDate } from './proposals/advice.js';
export { offersFor } from './proposals/offers.js';
export { showsTheSame } from './proposals/proposal.js';
export { isWholeWeek, propose } from './proposals/propose.js';
export { earliestProposalIn, proposalMomentOf } from './proposals/timing.js';
export { isOvertaken, SETTING_KINDS, weekToReplanFor } from './proposals/wholeWeeks.js';
export {
  CHANGE_KINDS,
  PAIN_PLACES,
  proposalRequestSchema,
  raceFieldsSchema,
  raceSchema,
} from './requests.js';
export { goalOf, goesByFeel, lastRaceOf, predictionOf } from './season/goal.js';
export { ladderOf } from './season/newRunner.js';
export { outlookOf, weeksBehind } from './season/outlook.js';
export { raceOf, racePlanOf, raceSessionsOf } from './season/race.js';
export { usualSpeeds } from './sessions/paces.js';
export { isWork, repetitionsOf } from './sessions/steps.js';
export { THRESHOLDS } from './thresholds.js';
export { wordGoal, wordOutlook } from './wording/season.js';
export { sessionName } from './wording/sentences.js';
export { totalsOf, wordOffer, wordProposal, wordWeek } from './wording/weeks.js';
