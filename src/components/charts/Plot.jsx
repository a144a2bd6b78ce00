// The axes, grid and touch area of a chart. `children({ x, y })` draws in it with the two scales.
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { FONT } from '../../constants/typography';
import { useTheme } from '../../context/theme';
import { useWidth } from '../../hooks/useWidth';

const LABEL = { fontFamily: FONT.text, fontSize: 12 };
const LABEL_CHARACTER_WIDTH = 7;
const MARGIN = { top: 8, right: 6, bottom: 22 };

function anchorAt(position, [left, right]) {
  if (position < left + 16) return 'start';
  return position > right - 16 ? 'end' : 'middle';
}

/**
 * `xTicks` are `{ value, label }`. `reference` draws a dashed level, such as a normal.
 * `summary` is the chart in words, and `onTouch` is told the x value under the finger.
 */
export default function Plot({
  height = 130,
  xDomain,
  yDomain,
  xTicks = [],
  yTicks,
  formatY,
  reference,
  summary,
  onTouch,
  children,
}) {
  const { tones, border } = useTheme();
  const [width, onLayout] = useWidth();

  const y = scaleLinear(yDomain, [height - MARGIN.bottom, MARGIN.top]);
  const levels = yTicks ?? y.nice(3).ticks(3);
  const left =
    8 + LABEL_CHARACTER_WIDTH * Math.max(0, ...levels.map((level) => formatY(level).length));
  const x = scaleLinear(xDomain, [left, width - MARGIN.right]);
  const across = (level) => ({ x1: left, x2: width - MARGIN.right, y1: y(level), y2: y(level) });
  const touch = ({ nativeEvent }) => onTouch(x.invert(nativeEvent.locationX));

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {levels.map((level) => (
            <G key={level}>
              <Line {...across(level)} stroke={border} />
              <SvgText x={0} y={y(level) + 4} fill={tones.secondary} {...LABEL}>
                {formatY(level)}
              </SvgText>
            </G>
          ))}
          {xTicks.map(({ value, label }) => (
            <SvgText
              key={value}
              x={x(value)}
              y={height - 4}
              textAnchor={anchorAt(x(value), x.range())}
              fill={tones.secondary}
              {...LABEL}
            >
              {label}
            </SvgText>
          ))}
          {children({ x, y })}
          {Number.isFinite(reference) && (
            <Line {...across(reference)} stroke={tones.soft} strokeDasharray="4 4" />
          )}
        </Svg>
      )}
      {onTouch && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
        />
      )}
    </View>
  );
}
