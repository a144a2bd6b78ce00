// What one tap on Start records: a leg `{ sport, isRace, isIndoor?, session }`, or several in a row.
// Its `session` is `{ title, steps, fuel }`, and in a planned race `{ title, steps, fuelAtM,
// walkBreaks }`. There each step is a stretch, with `toM` and `clockS` from the start of its leg.
import { capitalise } from '../format/index.js';

const SPREADS = { speed: 0.015, power: 0.05 };

const around = (kind, value) => ({
  kind,
  low: value * (1 - SPREADS[kind]),
  high: value * (1 + SPREADS[kind]),
});

/** Takes a session as the server words it. */
export const legOfSession = ({ sport, kind, title, steps, fuel = null }) => ({
  sport,
  isRace: kind === 'race',
  session: { title, steps, fuel },
});

function targetOf({ sport, speedMps, powerW }, { aim, walkBreaks }, followsTransition) {
  if (sport === 'cycle') return powerW === null ? null : around('power', powerW);
  const isByFeel = aim === 'finish' || walkBreaks !== null || followsTransition;
  return isByFeel ? null : around('speed', speedMps);
}

/** Leg number `leg` of a race plan, from 0. It begins with the transition into it. */
export function legOfRace(plan, leg, { title, zones, t }) {
  const stretches = plan.stretches.filter((stretch) => stretch.leg === leg);
  const start = plan.stretches[plan.stretches.indexOf(stretches[0]) - 1] ?? { toM: 0, clockS: 0 };
  const steps = stretches.map((stretch, index) => ({
    kind: 'race',
    name: capitalise(t(`raceDay.cues.${stretch.cue}`)),
    advice: t(`raceDay.advice.${stretch.cue}`),
    toM: stretch.toM - start.toM,
    clockS: stretch.clockS - start.clockS,
    durationS: stretch.clockS - (stretches[index - 1] ?? start).clockS,
    zone: stretch.zone,
    lowBpm: zones[stretch.zone - 1].lowBpm,
    highBpm: zones[stretch.zone - 1].highBpm,
    target: targetOf(stretch, plan, leg > 0 && index === 0),
    mayBeHigh: stretch === plan.stretches.at(-1),
  }));
  const fuelAtM = (plan.fuel?.stops ?? [])
    .map(({ atM }) => atM - start.toM)
    .filter((atM) => atM > 0 && atM <= steps.at(-1).toM);
  const session = { title, steps, fuelAtM, walkBreaks: plan.walkBreaks };
  return { sport: stretches[0].sport, isRace: true, session };
}
