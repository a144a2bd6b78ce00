// Marks the way: each kilometre or mile, each lap, and when to eat.
import { isStretch } from '@passada/domain/guide/guide';
import { sum } from '@passada/domain/numbers';
import { UNITS } from '@passada/domain/units';
import { timesAt } from '@passada/domain/workouts/timeline';

import { effortOf, standingOf } from '../wording';

// Among shorter steps a split would mix efforts with rests, and talk over their cues.
const SPLITS_FROM_STEP_S = 15 * 60;
const FUEL = { everyS: 30 * 60, tooLateS: 15 * 60 };

export function createSplitCue(first) {
  let splitStart = first;
  return (before, live, words) => {
    const { t, format } = words;
    const { size } = UNITS[format.units].distance;
    const distanceM = Math.floor(live.distanceM / size) * size;
    if (distanceM <= splitStart.distanceM) return null;
    const times = [before.activeS, live.activeS];
    const [activeS] = timesAt({ times, values: [before.distanceM, live.distanceM] }, [distanceM]);
    const speedMps = (distanceM - splitStart.distanceM) / (activeS - splitStart.activeS);
    splitStart = { distanceM, activeS };

    const { step, session } = live;
    if (step !== null && step.durationS < SPLITS_FROM_STEP_S) return null;
    const isRacing = step !== null && isStretch(step);
    const text = t(isRacing ? 'cues.raceSplit' : 'cues.split', {
      distance: format.distance(distanceM),
      time: format.duration(activeS),
      pace: format.paceOrSpeed(speedMps, live.sport),
      standing: isRacing && standingOf(session.steps, splitStart, words),
    });
    return { tone: 'mark', text };
  };
}

export function lapCue(before, { lap, lastLap, sport }, { t, format }) {
  if (lap.index === before.lap.index || lastLap.step !== null) return null;
  const figure = effortOf(lastLap, sport, { format });
  const values = { number: lap.index, time: format.duration(lastLap.doneS), figure };
  return { tone: 'mark', text: t(figure ? 'cues.lapAt' : 'cues.lap', values) };
}

function isFuelDue(before, { session, distanceM, activeS }) {
  if (session.fuelAtM) {
    return session.fuelAtM.some((atM) => before.distanceM < atM && atM <= distanceM);
  }
  const isNewTurn = Math.floor(activeS / FUEL.everyS) > Math.floor(before.activeS / FUEL.everyS);
  if (!session.fuel || !isNewTurn) return false;
  return sum(session.steps, (step) => step.durationS) - activeS > FUEL.tooLateS;
}

export const fuelCue = (before, live, { t }) =>
  live.session && isFuelDue(before, live) ? { tone: 'mark', text: t('cues.fuel') } : null;
