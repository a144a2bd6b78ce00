// Sessions in a few words, the same on cards, on Session and in a proposal.
import { isRace } from '@passada/domain/plan';

const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/** "65 min · 12 km", for a day or a session. Empty for rest. */
export const describeSize = ({ durationMin, distanceM }, { format }) =>
  unbroken(
    [durationMin && format.minutes(durationMin), distanceM && format.roughDistance(distanceM)]
      .filter(Boolean)
      .join(' · '),
  );

/** "At 4:42–4:50 /km.", or null when none of the day's sessions has a pace or a power. */
function describeTarget({ sessions }, { t, format }) {
  const targets = sessions.flatMap(({ target }) => (target ? unbroken(format.target(target)) : []));
  // A race has a plan of its own for this.
  if (!targets.length || sessions.some(isRace)) return null;
  return t('thisWeek.atTarget', { target: targets.join(t('thisWeek.then')) });
}

/** The day's reason, led by its pace or power. */
export const describeDay = (day, words) =>
  [describeTarget(day, words), day.reason].filter(Boolean).join(' ');
