// A card's last two weeks in miniature, around a dashed normal. The chart screen has the figures.
import { isRunningTotal } from '@passada/domain/health/kinds';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { extentOf } from '../../../src/components/charts/LineChart';
import Series from '../../../src/components/charts/Series';
import { useTheme } from '../../../src/context/theme';
import { useWidth } from '../../../src/hooks/useWidth';
import { KIND_LOOKS } from '../looks';
import Bars from './Bars';

const HEIGHTS = { short: 28, tall: 64 };
const INSET = 3;

export default function Trend({ card: { kind, trend, normal }, tall }) {
  const { tones } = useTheme();
  const [width, onLayout] = useWidth();
  if (trend.filter(Number.isFinite).length < 2) return null;

  const size = tall ? 'tall' : 'short';
  const height = HEIGHTS[size];
  const isTotal = isRunningTotal(kind);
  const Marks = isTotal ? Bars : Series;
  const x = scaleLinear([-0.5, trend.length - 0.5], [0, width]);
  const y = scaleLinear(extentOf([...trend, normal, isTotal ? 0 : null]), [height - INSET, INSET]);
  const level = { x1: 0, x2: width, y1: y(normal), y2: y(normal) };

  return (
    <View aria-hidden onLayout={onLayout} style={styles[size]}>
      <Svg width={width} height={height} style={styles.drawing}>
        <Marks x={x} y={y} points={[...trend.entries()]} colour={tones[KIND_LOOKS[kind].tone]} />
        {normal !== null && <Line {...level} stroke={tones.secondary} strokeDasharray="3 3" />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  short: { height: HEIGHTS.short },
  tall: { height: HEIGHTS.tall, flex: 1.4 },
  drawing: { position: 'absolute' },
});
