// Draws a period of readings: amounts as bars, levels as a line, blood pressure on its bands.
import { isRunningTotal, KINDS } from '@passada/domain/health/kinds';
import { clamp } from '@passada/domain/numbers';
import { UNITS } from '@passada/domain/units';
import { Circle, Line } from 'react-native-svg';

import { extentOf } from '../../../src/components/charts/LineChart';
import Plot from '../../../src/components/charts/Plot';
import Series from '../../../src/components/charts/Series';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { KIND_LOOKS } from '../looks';
import Bars from './Bars';
import PressureBands, { pressureAxis } from './PressureBands';

const LABELLED_POSITIONS = {
  week: [0, 1, 2, 3, 4, 5, 6],
  month: [3, 14, 25],
  year: [4, 17, 30, 43],
};
const DATE_FORMATS = { week: 'weekdayShort', month: 'dayMonthShort', year: 'monthShort' };

const SIDE_ROOM = 0.7;
// Enough that an almost level line still gets a grid in whole tenths.
const HEAD_ROOM = 0.15;

// The two pressures have different bands, so each gets a plot of its own.
const PRESSURES = [
  { pressure: 'systolic', field: 'value', normalField: 'normal' },
  { pressure: 'diastolic', field: 'value2', normalField: 'normal2' },
];

/** Plots are drawn in the athlete's own units, so that their grid falls on round figures. */
function converterFor({ kind, method }, units) {
  if (kind === 'sleep') return (minutes) => minutes / 60;
  const quantity = method === 'deviation' ? 'temperatureChange' : KINDS[kind].measure;
  return UNITS[units][quantity]?.fromMetric ?? ((value) => value);
}

function Panel({ chart, summary, chosen, onChoose, ...part }) {
  const { pressure, field = 'value', normalField = 'normal' } = part;
  const { kind, period } = chart;
  const { format } = useText();
  const { tones, surface } = useTheme();

  const convert = converterFor(chart, format.units);
  const shown = (value) => (value === null ? null : convert(value));
  const values = chart.points.map((point) => shown(point[field]));
  const normal = shown(chart[normalField]);
  const isAmount = kind === 'sleep' || isRunningTotal(kind);
  const Marks = isAmount ? Bars : Series;
  const colour = tones[pressure ? 'text' : KIND_LOOKS[kind].tone];
  // A day with several readings has a stroke that spans them.
  const spans = chart.points.flatMap(({ spread, [field]: last }, position) =>
    spread
      ? [[position, extentOf([spread.lowest[field], spread.highest[field], last].map(shown))]]
      : [],
  );
  const [low, high] = extentOf([...values, normal, ...spans.flatMap(([, ends]) => ends)]);

  return (
    <Plot
      height={pressure ? 160 : 200}
      xDomain={[-SIDE_ROOM, values.length - 1 + SIDE_ROOM]}
      yDomain={isAmount ? [0, high] : [low - HEAD_ROOM, high + HEAD_ROOM]}
      {...(pressure && pressureAxis(pressure, low, high))}
      xTicks={LABELLED_POSITIONS[period].map((value) => ({
        value,
        label: format[DATE_FORMATS[period]](chart.points[value].date),
      }))}
      formatY={(level) =>
        format.number(level, Number.isInteger(level) ? 0 : 1) + (kind === 'sleep' ? ' h' : '')
      }
      reference={normal}
      summary={summary}
      onTouch={(at) => onChoose(clamp(Math.round(at), 0, values.length - 1))}
    >
      {({ x, y }) => (
        <>
          {pressure && <PressureBands x={x} y={y} pressure={pressure} />}
          <Line x1={x(chosen)} x2={x(chosen)} y1={0} y2={y.range()[0]} stroke={tones.secondary} />
          {spans.map(([position, [from, to]]) => (
            <Line
              key={position}
              x1={x(position)}
              x2={x(position)}
              y1={y(from)}
              y2={y(to)}
              stroke={colour}
              strokeOpacity={0.5}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
          <Marks
            x={x}
            y={y}
            points={[...values.entries()]}
            colour={colour}
            dotted={period !== 'year'}
          />
          {values[chosen] !== null && (
            <Circle
              cx={x(chosen)}
              cy={y(values[chosen])}
              r={5}
              fill={surface}
              stroke={tones.text}
              strokeWidth={2}
            />
          )}
        </>
      )}
    </Plot>
  );
}

/** `chosen` is the position of the marked point, and `summary` the chart in words. */
export default function ReadingChart(props) {
  const { t } = useText();
  if (props.chart.kind !== 'bpSys') return <Panel {...props} />;
  return PRESSURES.map((part) => (
    <Stack key={part.pressure} gap="none">
      <Text variant="label" tone="soft">
        {t(`fields.${part.pressure}`)}
      </Text>
      <Panel {...props} {...part} />
    </Stack>
  ));
}
