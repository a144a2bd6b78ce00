// The guideline's bands as stripes behind a plot of the systolic or the diastolic pressure.
import { BANDS } from '@passada/domain/health/bloodPressure';
import { clamp } from '@passada/domain/numbers';
import { Rect } from 'react-native-svg';

import { BAND_FILLS } from '../looks';

const MARGIN_MMHG = 5;
const LABELLED_BANDS = ['normal', 'stage1', 'stage2', 'stage3'];

/** An axis that holds the readings and always reaches from the optimal band into stage 1. */
export function pressureAxis(pressure, low, high) {
  const starts = BANDS.filter(({ name }) => LABELLED_BANDS.includes(name)).map(
    (band) => band[pressure],
  );
  const top = Math.max(high, starts[1]) + MARGIN_MMHG;
  return {
    yDomain: [Math.min(low, starts[0]) - MARGIN_MMHG, top],
    yTicks: starts.filter((start) => start < top),
  };
}

export default function PressureBands({ x, y, pressure }) {
  const [left, right] = x.range();
  const edge = (band) => y(clamp(band?.[pressure] ?? Infinity, ...y.domain()));
  return BANDS.map((band, position) => (
    <Rect
      key={band.name}
      x={left}
      y={edge(BANDS[position + 1])}
      width={right - left}
      height={edge(band) - edge(BANDS[position + 1])}
      fill={BAND_FILLS[band.name]}
      fillOpacity={0.24}
    />
  ));
}
