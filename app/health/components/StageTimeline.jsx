// Sleep stages through the night, one lane for each, from falling asleep to waking.
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';
import { useWidth } from '../../../src/hooks/useWidth';
import { STAGE_FILLS } from '../looks';

const LANE_HEIGHT = 23;
const SPAN_HEIGHT = 17;
const NARROWEST = 3;

function Label({ style, children }) {
  return (
    <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} style={style}>
      {children}
    </Text>
  );
}

export default function StageTimeline({ night, summary }) {
  const { t } = useText();
  const [width, onLayout] = useWidth();
  const lanes = night.stages.map(({ stage }) => stage);
  const across = (minutes) => (width * minutes) / night.lengthMin;

  return (
    <Row top accessible role="img" aria-label={summary}>
      <View>
        {lanes.map((stage) => (
          <Label key={stage} style={styles.lane}>
            {t(`health.stages.${stage}`)}
          </Label>
        ))}
      </View>
      <Stack gap="none" grow onLayout={onLayout}>
        <Svg width={width} height={lanes.length * LANE_HEIGHT}>
          {night.timeline.map(({ stage, from, to }, position) => (
            <Rect
              key={position}
              x={across(from)}
              y={lanes.indexOf(stage) * LANE_HEIGHT}
              width={Math.max(NARROWEST, across(to - from))}
              height={SPAN_HEIGHT}
              rx={4}
              fill={STAGE_FILLS[stage]}
            />
          ))}
        </Svg>
        <Row spread>
          <Label>{night.bedtime}</Label>
          <Label>{night.wakeTime}</Label>
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ lane: { height: LANE_HEIGHT } });
