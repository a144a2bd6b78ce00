// Decides what falls on which weekday. Distances wrap from Sunday to Monday, as weeks may repeat.
import { sum } from '../numbers.js';

const daysApart = (a, b) => Math.min((a - b + 7) % 7, (b - a + 7) % 7);

/** The item with the highest score; of equals, the last. */
const best = (items, scoreOf) =>
  items.reduce((top, item) => (scoreOf(item) > scoreOf(top) - 1e-9 ? item : top), items[0]);

const crowding = (day, days) =>
  sum(days, (other) => (other === day ? 0 : 1 / daysApart(day, other) ** 2));

/** Takes days away until `count` are left: the most missed, then the most crowded but the long. */
function thinOut(days, count, { longDay, timesMissed = [] }) {
  if (days.length <= count) return days;
  const scoreOf = (day) =>
    10 * (timesMissed[day] ?? 0) + (day === longDay ? -1 : crowding(day, days));
  const dropped = best(days, scoreOf);
  const left = days.filter((day) => day !== dropped);
  return thinOut(left, count, { longDay, timesMissed });
}

/** Swaps two weekdays if that is what it takes to train on one of `startDays`. */
function startPromptly(days, startDays) {
  const { endurance, strengthOnly, longDay } = days;
  if (!startDays.length || startDays.some((day) => endurance.includes(day))) return days;
  const ordinary = endurance.filter((day) => day !== longDay);
  const from = ordinary.filter((day) => day < startDays[0]).at(-1) ?? ordinary[0] ?? longDay;
  const others = endurance.filter((day) => day !== from);
  const to = best([...startDays].reverse(), (day) => -crowding(day, others));
  const swap = (day) => ({ [from]: to, [to]: from })[day] ?? day;
  return {
    endurance: endurance.map(swap),
    strengthOnly: strengthOnly.map(swap),
    longDay: swap(longDay),
  };
}

export function chooseDays(schedule, count) {
  const { weekdays, enduranceDays, startDays } = schedule;
  const usual = thinOut(weekdays, enduranceDays, { longDay: schedule.longDay });
  const endurance = thinOut(usual, count, schedule);
  const longDay = endurance.includes(schedule.longDay) ? schedule.longDay : endurance.at(-1);
  const strengthOnly = weekdays.filter((day) => !usual.includes(day));
  return startPromptly({ endurance, strengthOnly, longDay }, startDays);
}

/**
 * A slot `{ weekday, sport, role }` for each endurance day. Sports take turns from the long day,
 * which goes to the last of `counts`. Each sport's longest session has the role 'long'.
 */
export function assignSports({ endurance, longDay }, counts) {
  const turns = [...counts]
    .reverse()
    .flatMap(({ sport, count }, order) =>
      Array.from({ length: count }, (_, index) => ({ sport, at: (index + order / 2) / count })),
    )
    .sort((a, b) => a.at - b.at);
  const afterLong = (day) => (day - longDay + 7) % 7;
  const slots = [...endurance]
    .sort((a, b) => afterLong(a) - afterLong(b))
    .map((weekday, index) => ({ weekday, sport: turns[index].sport }));
  const otherSport = slots.filter(({ sport }) => sport !== slots[0].sport);
  const longest = [slots[0], best(otherSport, ({ weekday }) => daysApart(weekday, longDay))];
  return slots.map((slot) => ({ ...slot, role: longest.includes(slot) ? 'long' : 'easy' }));
}

/** Gives each hard set an easy slot, away from the long day. Null when they can't be kept apart. */
export function placeHardSets(slots, sets, { longDay, noHardOn }) {
  const placed = new Map();
  for (const set of sets) {
    const taken = placed.size ? [longDay, ...placed.keys()] : [];
    const free = slots
      .filter(({ role, sport }) => role === 'easy' && sport === set.sport)
      .map(({ weekday }) => weekday)
      .filter(
        (day) => !noHardOn.includes(day) && taken.every((other) => daysApart(day, other) > 1),
      );
    if (!free.length) return null;
    const day = best(free.reverse(), (weekday) => daysApart(weekday, longDay));
    placed.set(day, { role: 'hard', ...set });
  }
  return slots.map((slot) => ({ ...slot, ...placed.get(slot.weekday) }));
}

/** Strength takes its own days first, then shares easy ones, avoiding the eve of a demanding day. */
export function placeStrength(slots, { strengthOnly, longDay }, count) {
  const days = strengthOnly.slice(0, count);
  const isDemanding = ({ role, weekday }) =>
    role === 'hard' || (weekday === longDay && slots.length > 1);
  const scoreOf = ({ weekday, role }) =>
    (role === 'easy' ? 4 : 0) +
    (days.every((day) => daysApart(day, weekday) > 1) ? 2 : 0) +
    (slots.some((next) => next.weekday === (weekday + 1) % 7 && isDemanding(next)) ? 0 : 1);
  while (days.length < count) {
    const free = slots.filter((slot) => !isDemanding(slot) && !days.includes(slot.weekday));
    if (!free.length) break;
    days.push(best(free, scoreOf).weekday);
  }
  return days.sort();
}
