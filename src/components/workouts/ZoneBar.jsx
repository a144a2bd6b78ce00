// The share of time in each heart rate zone, as one bar with a label for each zone.
import { sum } from '@passada/domain/numbers';
import { ZONE_INDEXES } from '@passada/domain/zones';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../context/theme';
import { useText } from '../../hooks/useText';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import ZoneChip from '../ui/ZoneChip';

const HEIGHT = 14;

export default function ZoneBar({ zoneSeconds }) {
  const { zoneFills, surface } = useTheme();
  const { format } = useText();
  const zones = ZONE_INDEXES.filter((zone) => zoneSeconds[zone - 1] > 0);
  const share = (seconds) => `${(100 * seconds) / sum(zoneSeconds)}%`;
  const written = (seconds) =>
    seconds < 60 ? `${Math.round(seconds)} s` : format.hoursAndMinutes(seconds / 60);

  return (
    <Stack>
      <View style={styles.bar} aria-hidden>
        <Svg width="100%" height={HEIGHT}>
          {zones.map((zone) => (
            <Rect
              key={zone}
              x={share(sum(zoneSeconds.slice(0, zone - 1)))}
              y={-HEIGHT}
              width={share(zoneSeconds[zone - 1])}
              height={3 * HEIGHT}
              fill={zoneFills[zone]}
              stroke={surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <Row wrap>
        {zones.map((zone) => (
          <ZoneChip key={zone} zone={zone} detail={written(zoneSeconds[zone - 1])} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.round, overflow: 'hidden' } });
