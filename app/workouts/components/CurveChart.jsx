// One of a workout's curves over its time. A touch reads the value at that moment.
import { clamp } from '@passada/domain/numbers';
import { useState } from 'react';
import { Line } from 'react-native-svg';

import { extentOf } from '../../../src/components/charts/LineChart';
import Plot from '../../../src/components/charts/Plot';
import Series from '../../../src/components/charts/Series';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

/** With `onMark`, the parent keeps the marked second and hands it back as `markS`. */
export default function CurveChart({ curve, markS, onMark }) {
  const { t, format } = useText();
  const { tones } = useTheme();
  const [touchedS, setTouchedS] = useState(null);
  const { name, tone, stepS, values, level, write, axis } = curve;

  const endS = stepS * values.length;
  const points = values.map((value, step) => [
    (step + 0.5) * stepS,
    value === null ? null : level(value),
  ]);
  const atS = markS ?? touchedS;
  const isMarked = Number.isFinite(atS) && atS >= 0 && atS <= Math.ceil(endS);
  const marked = isMarked ? values[Math.min(Math.floor(atS / stepS), values.length - 1)] : null;

  const title = t(`workouts.figures.${name}`);
  const known = values.filter(Number.isFinite);
  const range = t('workouts.report.range', {
    low: write(Math.min(...known)),
    high: write(Math.max(...known)),
  });

  return (
    <>
      <Row spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="caption" tone={marked === null ? 'secondary' : 'text'}>
          {marked === null
            ? range
            : t('workouts.report.reading', { value: write(marked), time: format.duration(atS) })}
        </Text>
      </Row>
      <Plot
        xDomain={[0, endS]}
        yDomain={extentOf(points.map(([, height]) => height))}
        xTicks={[0, endS / 2, endS].map((value) => ({ value, label: format.duration(value) }))}
        summary={`${title}: ${range}`}
        onTouch={(second) => (onMark ?? setTouchedS)(Math.round(clamp(second, 1, endS)))}
        {...axis}
      >
        {({ x, y }) => (
          <>
            <Series x={x} y={y} points={points} colour={tones[tone]} filled />
            {isMarked && (
              <Line
                x1={x(atS)}
                x2={x(atS)}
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
