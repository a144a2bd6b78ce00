// Puts the goal and the outlook to a race into words.
import { raceTitle } from '../../race/title.js';
import { say, sessionName } from './sentences.js';

export function wordGoal({ race, ...goal }, words) {
  const { kind, block } = goal;
  return {
    ...goal,
    title: race === null ? words.t(`plan.goals.${kind ?? 'none'}`) : raceTitle(race, words),
    blockName: block && words.t(`plan.blocks.${block}`),
  };
}

function placeOfGoal(goalS, { durationS, lowS, highS }) {
  if (goalS < lowS) return 'beyond';
  if (goalS > highS) return 'modest';
  return goalS < durationS ? 'fastEnd' : 'within';
}

function goalTextOf({ goalS }, prediction, words) {
  if (prediction === null) return words.t('plan.goalReach.unknown');
  return goalS === null
    ? null
    : say(`goalReach.${placeOfGoal(goalS, prediction)}`, prediction, words);
}

export function wordOutlook(outlook, { race, prediction }, words) {
  const { verdict, otherSport, isHeldByTime, alternatives, breakCost, keySessions } = outlook;
  const sentences = [
    say(`outlook.${verdict}`, outlook, words),
    otherSport !== null && say('outlook.otherSport', otherSport, words),
    isHeldByTime && words.t('plan.outlook.limited'),
    alternatives.date !== null && say('outlook.laterDate', alternatives, words),
    alternatives.distanceM !== null && say('outlook.shorter', alternatives, words),
  ];
  return {
    ...outlook,
    text: sentences.filter(Boolean).join(' '),
    goalText: goalTextOf(race, prediction, words),
    breakText:
      breakCost &&
      `${say('outlook.breakCost', breakCost, words)} ${words.t(`plan.outlook.stands.${verdict}`)}`,
    keySessions: keySessions.map((session) => ({ ...session, title: sessionName(session, words) })),
  };
}
