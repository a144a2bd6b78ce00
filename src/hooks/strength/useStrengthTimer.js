// Runs a strength session's timer and keeps the screen awake.
import {
  currentInterval,
  finish,
  pause,
  resume,
  skip,
  startTimer,
  stepBack,
  tick,
} from '@passada/domain/strength/timer';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/services';

const TICK_MS = 250;

/** `onFinish` is told the `{ startAt, durationS }` of what was done, without pauses or skips. */
export function useStrengthTimer(steps, onFinish) {
  const { clock } = useServices();
  const [timer, setTimer] = useState(() => startTimer(steps, clock.now()));
  const interval = currentInterval(timer);
  useKeepAwake('strength', { suppressDeactivateWarnings: true });

  useEffect(() => {
    const ticker = setInterval(() => setTimer((before) => tick(before, clock.now())), TICK_MS);
    return () => clearInterval(ticker);
  }, [clock]);

  const reportFinish = useEffectEvent(() =>
    onFinish({ startAt: timer.startAt.toISOString(), durationS: Math.ceil(timer.activeMs / 1000) }),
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
    finish: control(finish),
  };
}
