// Tells a file's sport: from its type, else its title, else the speed of its track.
import { speedAtShare } from './movement.js';
import { INDOORS, MOTOR, plainWords, SPORT_WORDS, TREADMILL, VIRTUAL } from './sportWords.js';

const FASTEST_USUAL_MPS = { walk: 2, run: 5.3, cycle: 14 };
// A slow ride has a runner's usual speed, but its descents give it away.
const FASTEST_SURGE_MPS = 6.2;
// A title is believed up to this much over its sport's usual speed. A "coffee run" may be a ride.
const TITLE_SLACK = 1.25;

const sportsIn = (words) =>
  Object.keys(SPORT_WORDS).filter((sport) => SPORT_WORDS[sport].test(words));

export const sportsNamedIn = (text) => sportsIn(plainWords(text));

const hasTrack = (stretches) => stretches.some(({ trackedM }) => trackedM !== null);

function sportAtSpeed(stretches) {
  const [usual, surge] = [0.5, 0.9].map((share) => speedAtShare(stretches, share));
  if (usual === null || usual > FASTEST_USUAL_MPS.cycle) return 'other';
  if (usual <= FASTEST_USUAL_MPS.walk) return 'walk';
  return usual > FASTEST_USUAL_MPS.run || surge > FASTEST_SURGE_MPS ? 'cycle' : 'run';
}

/** In a title such as "Run on the bike path", the track decides. */
function sportInTitle(title, stretches) {
  const usual = speedAtShare(stretches, 0.5) ?? 0;
  const isPossible = (sport) => usual <= TITLE_SLACK * (FASTEST_USUAL_MPS[sport] ?? Infinity);
  const named = sportsIn(title).filter(isPossible);
  return named.find((sport) => sport === sportAtSpeed(stretches)) ?? named[0] ?? null;
}

function sportOnTreadmill({ distanceM, durationS }, stretches) {
  const speed = speedAtShare(stretches, 0.5) ?? distanceM / durationS;
  return speed > 0 && speed <= FASTEST_USUAL_MPS.walk ? 'walk' : 'run';
}

function sportNamed({ type, title, isTypeSure, totals }, stretches) {
  if (isTypeSure) return sportsIn(type)[0] ?? 'other';
  const onTreadmill = TREADMILL.test(`${type} ${title}`)
    ? sportOnTreadmill(totals, stretches)
    : null;
  return sportsIn(type)[0] ?? sportInTitle(title, stretches) ?? onTreadmill;
}

/** Gives `{ sport, isSportGuessed, isIndoor, isVirtual }`. `creator` is what wrote the file. */
export function sportOf(activity, stretches, creator) {
  const [type, title] = [plainWords(activity.type), plainWords(activity.title)];
  const named = sportNamed({ ...activity, type, title }, stretches);
  // Without a track, a rowing machine's count would pass for a run.
  const sport = named ?? (hasTrack(stretches) ? sportAtSpeed(stretches) : 'other');
  const isVirtual = VIRTUAL.test(`${type} ${plainWords(creator)}`);
  return {
    // A motor does part of that work.
    sport: sport === 'cycle' && MOTOR.test(`${type} ${title}`) ? 'other' : sport,
    isSportGuessed: named === null,
    isIndoor: isVirtual || INDOORS.test(hasTrack(stretches) ? type : `${type} ${title}`),
    isVirtual,
  };
}
