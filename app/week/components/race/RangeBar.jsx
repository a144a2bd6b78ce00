// The range of likely finish times, fastest on the left, with the prediction and the goal on it.
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { FONT } from '../../../../src/constants/typography';
import { useTheme } from '../../../../src/context/theme';
import { useText } from '../../../../src/hooks/useText';
import { useWidth } from '../../../../src/hooks/useWidth';

const [HEIGHT, MIDDLE, MARGIN] = [58, 28, 6];
// Room on either side, as a share of what is shown.
const ROOM = 0.25;
const LABEL = { fontFamily: FONT.text, fontSize: 13, textAnchor: 'middle' };

export default function RangeBar({ prediction: { durationS, lowS, highS }, goalS }) {
  const { t, format } = useText();
  const { tones, track, glow } = useTheme();
  const [width, onLayout] = useWidth();
  const [fastest, slowest] = [Math.min(lowS, goalS ?? lowS), Math.max(highS, goalS ?? highS)];
  const roomS = ROOM * (slowest - fastest);
  const x = scaleLinear([fastest - roomS, slowest + roomS], [MARGIN, width - MARGIN]);
  const bar = ([x1, x2]) => ({
    x1,
    x2,
    y1: MIDDLE,
    y2: MIDDLE,
    strokeWidth: 10,
    strokeLinecap: 'round',
  });
  const [low, high] = [lowS, highS].map((seconds) => format.raceTime(seconds));

  return (
    <View
      accessible
      role="img"
      aria-label={t('raceScreen.range', { low, high })}
      onLayout={onLayout}
      style={styles.frame}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Line {...bar(x.range())} stroke={track} />
          <Line {...bar([x(lowS), x(highS)])} stroke={glow.blue} />
          <SvgText x={x(lowS)} y={HEIGHT - 4} fill={tones.secondary} {...LABEL}>
            {low}
          </SvgText>
          <SvgText x={x(highS)} y={HEIGHT - 4} fill={tones.secondary} {...LABEL}>
            {high}
          </SvgText>
          <Circle cx={x(durationS)} cy={MIDDLE} r={9} fill={tones.text} />
          {goalS !== null && (
            <>
              <Line
                x1={x(goalS)}
                x2={x(goalS)}
                y1={MIDDLE - 12}
                y2={MIDDLE + 12}
                stroke={tones.decision}
                strokeWidth={3}
              />
              <SvgText x={x(goalS)} y={11} fill={tones.decision} {...LABEL}>
                {t('raceScreen.goalMark')}
              </SvgText>
            </>
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
