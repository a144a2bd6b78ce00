// What a change does beyond what was asked, which its proposal says too.
import { addDays } from '../../calendar.js';
import { holds, isHard, isKey, isLong } from '../days.js';
import { daysDuring, lastsTo, restsOn } from '../inForce/absences.js';

const EASED_CODES = ['keptApart', 'enoughHard', 'shortWeek', 'lessWork'];

const wasMoved = (day) => day?.reason.code === 'moved';

/** A word of warning when two demanding days come to lie side by side, also across Sunday. */
function crowdingOf(days, { situation, shown }) {
  const sunday = situation.pastDays.find(({ date }) => date === addDays(days[0].date, -1));
  const eveOf = (at) => (at === 0 ? sunday : days[at - 1]);
  const isNew = (at) => wasMoved(days[at]) && days[at].sessions !== shown[at].sessions;
  const at = days.findIndex(
    (day, each) =>
      (isNew(each) || isNew(each - 1)) && holds(day, isKey) && holds(eveOf(each), isKey),
  );
  if (at < 0) return [];
  return [
    { code: holds(eveOf(at), isHard) && holds(days[at], isLong) ? 'hardBeforeLong' : 'crowded' },
  ];
}

/** `week` is the scene's week after a request of this `kind`, and `absences` those that then stand. */
export function knockOnReasons(kind, scene, week, absences = scene.surroundings.absences) {
  const ofDays = week.days.flatMap((day, weekday) => {
    if (day === scene.week.days[weekday]) return [];
    if (EASED_CODES.includes(day.reason.code)) return { code: day.reason.code, weekday };
    const isSaved = kind !== 'move' && wasMoved(day) && holds(day, isKey);
    return isSaved ? { code: 'saved', weekday: day.reason.weekday, toWeekday: weekday } : [];
  });
  return [...ofDays, ...crowdingOf(daysDuring(absences, week), scene)];
}

/** Illness or pain that reaches race day. */
export function raceDayReasons({ race }, absences) {
  const reaching = absences.filter(
    (one) => race !== null && one.kind !== 'away' && one.toDate !== null && lastsTo(one, race.date),
  );
  if (!reaching.length) return [];
  return [
    {
      code: reaching.some((one) => restsOn(one, race.date)) ? 'raceCalledOff' : 'raceTooSoon',
      date: race.date,
    },
  ];
}
