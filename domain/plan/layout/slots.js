// Decides what falls on which weekday. Distances wrap from Sunday to Monday, as weeks may repeat.
import { sum } from '../../numbers.js';
import { shortestOf } from '../days.js';
import { leastMinutesFor } from '../sessions/session.js';

const daysApart = (a, b) => Math.min((a - b + 7) % 7, (b - a + 7) % 7);

/** The item with the highest score; of equals, the last. */
const best = (items, scoreOf) =>
  items.reduce((top, item) => (scoreOf(item) > scoreOf(top) - 1e-9 ? item : top), items[0]);

const crowding = (day, days) =>
  sum(days, (other) => (other === day ? 0 : 1 / daysApart(day, other) ** 2));

/** Takes days away until `count` are left: the most missed, then the most crowded but the long. */
function thinOut(days, count, calendar) {
  if (days.length <= count) return days;
  const scoreOf = (day) =>
    10 * calendar.weeksMissed[day] + (day === calendar.longDay ? -15 : crowding(day, days));
  const dropped = best(days, scoreOf);
  return thinOut(
    days.filter((day) => day !== dropped),
    count,
    calendar,
  );
}

/**
 * A slot `{ weekday, sport, role }` for each session, the long day's first. Sports take turns from
 * there, the last of `counts` going first. Each sport's longest session has the role 'long'.
 */
export function slotsFor(counts, calendar) {
  const days = thinOut(
    calendar.weekdays,
    sum(counts, ({ count }) => count),
    calendar,
  );
  const longDay = days.includes(calendar.longDay) ? calendar.longDay : days.at(-1);
  const turns = [...counts]
    .reverse()
    .flatMap(({ sport, count }, order) =>
      Array.from({ length: count }, (_, index) => ({ sport, at: (index + order / 2) / count })),
    )
    .sort((a, b) => a.at - b.at);
  const afterLong = (day) => (day - longDay + 7) % 7;
  const slots = [...days]
    .sort((a, b) => afterLong(a) - afterLong(b))
    .map((weekday, index) => ({ weekday, sport: turns[index].sport }));
  const otherSport = slots.filter(({ sport }) => sport !== slots[0].sport);
  const longest = [slots[0], best(otherSport, ({ weekday }) => daysApart(weekday, longDay))];
  return slots.map((slot) => ({ ...slot, role: longest.includes(slot) ? 'long' : 'easy' }));
}

/** Every way to give each of `doses` a slot, with a day between any two. */
function placings([dose, ...others], slots, calendar) {
  if (!dose) return [[]];
  const fitting = slots.filter(
    ({ weekday, sport, role }) =>
      sport === dose.sport &&
      role === (dose.kind === 'longRacePace' ? 'long' : 'easy') &&
      !calendar.noHardOn.includes(weekday) &&
      calendar.limitsMin[weekday] >= leastMinutesFor(dose),
  );
  return fitting.flatMap((slot) => {
    const apart = slots.filter(({ weekday }) => daysApart(weekday, slot.weekday) > 1);
    return placings(others, apart, calendar).map((rest) => [slot, ...rest]);
  });
}

/** Gives each hard dose a slot, away from the long day. Null when they can't be kept apart. */
export function withHardDoses(slots, doses, calendar) {
  if (!doses.length || !slots.length) return doses.length ? null : slots;
  const fromLong = (slot) => (slot === slots[0] ? 3 : daysApart(slot.weekday, slots[0].weekday));
  const ways = placings(doses, slots, calendar).filter(
    (way) => way.length === 1 || way.every((slot) => fromLong(slot) > 1),
  );
  if (!ways.length) return null;
  const way = best(ways.reverse(), (each) => sum(each, fromLong));
  return slots.map((slot) =>
    way.includes(slot) ? { ...slot, dose: doses[way.indexOf(slot)] } : slot,
  );
}

/**
 * The weekdays of `count` strength sessions. They take the days that endurance leaves, then follow
 * easy sessions, and avoid the eve of a demanding day.
 */
export function strengthWeekdays(slots, count, durationMin, calendar) {
  const days = [];
  const slotOn = (day) => slots.find(({ weekday }) => weekday === day);
  const isDemanding = (slot) =>
    Boolean(slot) && (Boolean(slot.dose) || (slot === slots[0] && slots.length > 1));
  const scoreOf = (day) =>
    (slotOn(day) ? 0 : 16) +
    (slotOn(day)?.role === 'long' ? 0 : 4) +
    (days.every((other) => daysApart(day, other) > 1) ? 2 : 0) +
    (isDemanding(slotOn((day + 1) % 7)) ? 0 : 1);
  while (days.length < count) {
    const free = calendar.weekdays.filter((day) => {
      const slot = slotOn(day);
      const hasTime = calendar.limitsMin[day] >= durationMin + (slot ? shortestOf(slot.sport) : 0);
      return hasTime && !isDemanding(slot) && !days.includes(day);
    });
    if (!free.length) break;
    days.push(best(free, scoreOf));
  }
  return days.sort();
}
