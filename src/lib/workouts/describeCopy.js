// One source's copy of a workout, in words.
import { wallClockAtOffset } from '@passada/domain/calendar';
import { sourceName } from '@passada/domain/health/origins';

/** A `title` and `detail` as a ListRow takes them. A file's origin is the device that wrote it. */
export function describeCopy(copy, workout, { t, format }) {
  const { source, origin, sport, startAt, durationS, distanceM, avgHr } = copy;
  const parts = [
    sport !== workout.sport && t(`sports.${sport}`),
    t('workouts.copies.from', { time: wallClockAtOffset(startAt, workout.utcOffsetMin).time }),
    format.duration(durationS),
    distanceM && format.distance(distanceM),
    avgHr && format.heartRate(avgHr),
  ];
  return {
    title: [sourceName(copy, t), source === 'file' && origin].filter(Boolean).join(' · '),
    detail: parts.filter(Boolean).join(' · '),
  };
}
