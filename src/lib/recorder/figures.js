// A recording's live figures, each as `{ name, value, unit, label, tone? }`.
import { STILL_MPS } from '@passada/domain/track/stillness';

import { effortOf } from './wording';

const UNKNOWN = { value: '–' };
// Over the first few steps an average is mostly noise.
const AVERAGE_FROM_M = 50;

const known = (value, write) => (value === null ? UNKNOWN : write(value));

const paceParts = (speedMps, { sport }, format) =>
  speedMps === null || speedMps < STILL_MPS ? UNKNOWN : format.parts.paceOrSpeed(speedMps, sport);

/** Over the step under way, and with no step since the last change of pace. */
export function liveSpeedOf({ status, step, lap, speedMps }) {
  if (step !== null) return lap.average.speed?.value ?? null;
  return status === 'recording' ? speedMps : null;
}

/** Each gives its figure, or false for a recording that has none of that kind. */
const FIGURES = {
  time: ({ status, activeS, earlierS }, { t, format }) => ({
    role: 'timer',
    value: format.duration(Math.floor(earlierS + activeS)),
    tone: status === 'recording' ? 'text' : 'decision',
    label: t(`record.status.${status}`),
  }),
  distance: (live, { t, format }) =>
    !live.isIndoor && {
      ...format.parts.distance(live.distanceM),
      label: t('record.figures.distance'),
    },
  speed: (live, { t, format }) =>
    !live.isIndoor && {
      ...paceParts(liveSpeedOf(live), live, format),
      label: t('record.figures.pace', { context: live.sport }),
    },
  average: (live, { t, format }) =>
    !live.isIndoor && {
      ...paceParts(
        live.distanceM < AVERAGE_FROM_M ? null : live.distanceM / live.activeS,
        live,
        format,
      ),
      label: t('record.figures.average'),
    },
  heart: ({ hasHeart, bpm, zone }, { t, format }) =>
    hasHeart && {
      ...known(bpm, format.parts.heartRate),
      tone: zone ? `zone${zone}` : 'text',
      label: zone ? t('zones.long', { zone }) : t('record.figures.heartRate'),
    },
  power: ({ hasPower, watts }, { t, format }) =>
    hasPower && { ...known(watts, format.parts.power), label: t('record.figures.power') },
  cadence: ({ hasCadence, cadence, sport }, { t, format }) =>
    hasCadence && {
      ...known(cadence, (value) => format.parts.cadence(value, sport)),
      label: t('record.figures.cadence'),
    },
};

/** Those of `names` that the recording has, in that order. */
export const liveFigures = (names, live, words) =>
  names.flatMap((name) => {
    const figure = FIGURES[name](live, words);
    return figure ? [{ name, ...figure }] : [];
  });

/** "Lap 3 · 2:10 · 4:46 /km" */
export function lapLine({ lap, sport }, words) {
  const { t, format } = words;
  const name = t('record.lapNumber', { number: lap.index + 1 });
  const parts = [name, format.duration(Math.floor(lap.doneS)), effortOf(lap, sport, words)];
  return parts.filter(Boolean).join(' · ');
}
