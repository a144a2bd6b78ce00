// Runs a strength session's timer and keeps the screen awake.
import {
  currentInterval,
  finish,
  pause,
  placeOf,
  restart,
  resume,
  skip,
  startTimer,
  stepBack,
  tick,
  timerAt,
} from '@passada/domain/strength/timer';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/services';
import { keepRun } from '../../stores/strengthRun';

const TICK_MS = 250;
const KEPT_EVERY_MS = 5000;

/** Goes on from the `run`'s place, if it has one. `onFinish` is told the workout that was done. */
export function useStrengthTimer(run, onFinish) {
  const { clock } = useServices();
  const [timer, setTimer] = useState(() =>
    run.place === null
      ? startTimer(run.steps, clock.now())
      : timerAt(run.place, run.steps, clock.now()),
  );
  const interval = currentInterval(timer);
  useKeepAwake('strength', { suppressDeactivateWarnings: true });

  useEffect(() => {
    const ticker = setInterval(() => setTimer((before) => tick(before, clock.now())), TICK_MS);
    return () => clearInterval(ticker);
  }, [clock]);

  const keepPlace = useEffectEvent(() => keepRun({ ...run, place: placeOf(timer) }));
  const stretch = Math.floor(timer.positionMs / KEPT_EVERY_MS);
  useEffect(() => {
    keepPlace();
  }, [stretch]);

  const reportFinish = useEffectEvent(() =>
    onFinish({
      startAt: timer.startAt.toISOString(),
      durationS: Math.ceil(timer.activeMs / 1000),
      countsFor: run.countsFor,
    }),
  );
  useEffect(() => {
    if (!interval) reportFinish();
  }, [interval]);

  const control = (move) => () => setTimer((before) => move(tick(before, clock.now())));
  return {
    timer,
    interval,
    pause: control(pause),
    resume: control(resume),
    skip: control(skip),
    stepBack: control(stepBack),
    restart: control(restart),
    finish: control(finish),
  };
}
