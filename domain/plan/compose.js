// Turns each sport's minutes into seven days of sessions.
import { sum } from '../numbers.js';
import { strengthSession } from '../strength/session.js';
import { canCarry, inTurn } from './intensity.js';
import { assignSports, chooseDays, placeHardSets, placeStrength } from './layout.js';
import { sessionCounts, shortestOf, spread, totalOf } from './minutes.js';
import { raceSessions } from './race.js';
import { buildSession } from './sessions.js';
import { THRESHOLDS } from './thresholds.js';

const { fromMin, timesOthers } = THRESHOLDS.longSession;

/** How a slot's length compares with that of an ordinary easy session. */
const WEIGHTS = { hard: 1.2, easy: 1, light: 0.8, offTheBike: 0.3 };

/** A duathlete runs off the long ride, once their running has a session's minutes to spare. */
function withRunOffTheBike(slots, budgets) {
  const run = budgets.find(({ sport }) => sport === 'run');
  if (!run || slots[0]?.sport !== 'cycle') return slots;
  const runs = slots.filter(({ sport }) => sport === 'run').length;
  if (run.minutes < (runs + 2) * shortestOf(run)) return slots;
  return [...slots, { weekday: slots[0].weekday, sport: 'run', role: 'offTheBike' }];
}

function withMinutes(slots, budgets, lightDays) {
  const weighted = slots.map((slot) => {
    const isLight = slot.role === 'easy' && lightDays.includes(slot.weekday);
    return { ...slot, weight: WEIGHTS[isLight ? 'light' : slot.role] };
  });
  // Rides go first, so that a run off the bike follows its ride.
  return [...budgets].reverse().flatMap((budget) => {
    const own = weighted.filter(({ sport }) => sport === budget.sport);
    return own.length ? spread(budget, own) : [];
  });
}

function standsOut(slot, slots) {
  const others = slots.filter((other) => other !== slot && other.sport === slot.sport);
  const rivals = others.length ? others : slots.filter((other) => other !== slot);
  const usualMin = totalOf(rivals) / rivals.length;
  return slot.minutes >= fromMin && slot.minutes >= timesOthers * usualMin;
}

function drillOf(sport, { weekStart }) {
  if (sport === 'run') return inTurn(['cadence', 'easy'], weekStart);
  return sport === 'walk' ? 'brisk' : 'cadence';
}

function kindOf(slot, slots, { brief, intensity, strengthDays }) {
  const { sport, role, weekday } = slot;
  if (role === 'hard') return slot.kind;
  if (sport === 'run' && brief.progress.runWalkStage !== null) return 'runWalk';
  if (role === 'offTheBike') return role;
  const easy = slots.filter((other) => other.sport === sport && other.role === 'easy');
  const isDrill = slot === (easy.find(({ weight }) => weight === WEIGHTS.easy) ?? easy.at(-1));
  if (isDrill && sport === 'run' && intensity.hasStrides) return 'strides';
  if (brief.isAllEasy) return 'easy';
  if (role === 'long') {
    return standsOut(slot, slots) && !strengthDays.includes(weekday) ? 'long' : 'easy';
  }
  return brief.hasDrills && isDrill ? drillOf(sport, brief) : 'easy';
}

function strengthOn(weekday, strengthDays, { situation, progress }) {
  if (!strengthDays.includes(weekday)) return [];
  const weeksDone = progress.strengthWeeks;
  const slot = (strengthDays.indexOf(weekday) + weeksDone) % 2;
  const session = strengthSession({ sport: situation.profile.sport, weeksDone, slot });
  return [{ ...session, kind: 'strength', load: 0 }];
}

/** Seven days without their reasons, or null when these minutes can't carry that intensity. */
export function composeDays(brief, budgets, intensity) {
  const { situation, schedule, dates, noHardOn, progress } = brief;
  const counts = sessionCounts(budgets, brief.maxSessions);
  const sessionCount = sum(counts, ({ count }) => count);
  if (!canCarry(intensity, sessionCount, totalOf(budgets))) return null;

  const days = chooseDays(schedule, sessionCount);
  const placed = placeHardSets(assignSports(days, counts), intensity.sets, { ...days, noHardOn });
  if (!placed) return null;
  const strengthDays = placeStrength(placed, days, schedule.strengthDays);
  const slots = withMinutes(
    brief.hasDrills ? withRunOffTheBike(placed, budgets) : placed,
    budgets,
    [...strengthDays, (days.longDay + 1) % 7],
  );

  const sessions = slots.map((slot) =>
    buildSession({
      ...slot,
      kind: kindOf(slot, slots, { brief, intensity, strengthDays }),
      stage: progress.runWalkStage,
    }),
  );
  if (sessions.includes(null) || !canCarry(intensity, sessionCount, totalOf(slots))) return null;
  if (intensity.hasStrides && !sessions.some(({ kind }) => kind === 'strides')) return null;

  return dates.map((date, weekday) => ({
    date,
    sessions: [
      ...(date === situation.race?.date ? raceSessions(situation) : []),
      ...sessions.filter((_, at) => slots[at].weekday === weekday),
      ...strengthOn(weekday, strengthDays, brief),
    ],
  }));
}
