// The headline figures of a race's plan and of its result.
import { FINISHED_SHARE } from '@passada/domain/race/result';

/** A duathlon's average would mix running with riding, so it shows its distance. */
function average({ sport }, distanceM, durationS, { t, format }) {
  if (sport === 'duathlon') {
    return { ...format.parts.shortDistance(distanceM), label: t('raceDay.distance') };
  }
  const label = t(sport === 'cycle' ? 'raceDay.averageSpeed' : 'raceDay.averagePace');
  return { ...format.parts.paceOrSpeed(distanceM / durationS, sport), label };
}

export const planFigures = (race, { durationS }, words) => [
  { ...words.format.parts.raceTime(durationS), label: words.t('raceDay.plan') },
  average(race, race.distanceM, durationS, words),
];

/** An official time is for the whole course, whatever part of it was recorded. */
export function resultFigures(race, { durationS, distanceM, officialS }, words) {
  const isOfficial = officialS !== null;
  const isPart = isOfficial && distanceM < FINISHED_SHARE * race.distanceM;
  const label = words.t(isOfficial ? 'raceDay.officialTime' : 'raceDay.time');
  return [
    { ...words.format.parts.duration(durationS), label },
    average(race, isPart ? race.distanceM : distanceM, durationS, words),
  ];
}
