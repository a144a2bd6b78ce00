// One of a workout's curves over its time, with the value at the second that its parent marks.
import { clamp } from '@passada/domain/numbers';
import { Line, Rect } from 'react-native-svg';

import ChartHeading from '../../../src/components/charts/ChartHeading';
import Plot from '../../../src/components/charts/Plot';
import Series from '../../../src/components/charts/Series';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

const THINNEST_BAND = 12;

/** With no `low` and `high`, a band takes the chart's whole height. */
function Band({ x, y, level, band: { fromS, toS, low, high, colour } }) {
  const [bottom, top] = low === null ? y.range() : [low, high].map((value) => y(level(value)));
  const height = Math.max(bottom - top, THINNEST_BAND);
  return (
    <Rect
      x={x(fromS)}
      y={(top + bottom - height) / 2}
      width={x(toS) - x(fromS)}
      height={height}
      rx={3}
      fill={colour}
      fillOpacity={low === null ? 0.18 : 0.45}
    />
  );
}

/** `bands` are `{ fromS, toS, low, high, colour }`, drawn behind the curve. */
export default function CurveChart({ curve, title, note, height, bands = [], markS, onMark }) {
  const { t, format } = useText();
  const { tones } = useTheme();
  const { name, tone, stepS, values, level, write, axis } = curve;

  const endS = stepS * values.length;
  const bounds = bands.flatMap(({ low, high }) => (low === null ? [] : [low, high]));
  const [low, high] = [Math.min(curve.low, ...bounds), Math.max(curve.high, ...bounds)];
  const points = values.map((value, step) => [
    (step + 0.5) * stepS,
    value === null ? null : level(Math.max(value, low)),
  ]);
  const isMarked = Number.isFinite(markS) && markS >= 0 && markS <= Math.ceil(endS);
  const marked = isMarked ? values[Math.min(Math.floor(markS / stepS), values.length - 1)] : null;

  const measure = t(`workouts.figures.${name}`);
  const range = t('workouts.report.range', { low: write(curve.low), high: write(curve.high) });
  const reading =
    marked !== null &&
    t('workouts.report.reading', { value: write(marked), time: format.duration(markS) });

  return (
    <>
      <ChartHeading
        title={title ?? measure}
        note={reading || (note ?? range)}
        noteTone={reading ? 'text' : 'secondary'}
      />
      <Plot
        height={height}
        xDomain={[0, endS]}
        yDomain={[level(low), level(high)]}
        xTicks={[0, endS / 2, endS].map((value) => ({ value, label: format.duration(value) }))}
        summary={`${measure}: ${range}`}
        onTouch={(second) => onMark(Math.round(clamp(second, 1, endS)))}
        {...axis}
      >
        {({ x, y }) => (
          <>
            {bands.map((band) => (
              <Band key={band.fromS} x={x} y={y} level={level} band={band} />
            ))}
            <Series x={x} y={y} points={points} colour={tones[tone]} filled={!bands.length} />
            {isMarked && (
              <Line
                x1={x(markS)}
                x2={x(markS)}
                y1={y.range()[0]}
                y2={y.range()[1]}
                stroke={tones.text}
              />
            )}
          </>
        )}
      </Plot>
    </>
  );
}
