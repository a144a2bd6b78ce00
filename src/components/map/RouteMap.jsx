// A route on a map that is only looked at. It follows `position`, or else fits the whole route.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { themedStyles, useTheme } from '../../context/theme';
import { useText } from '../../hooks/useText';
import { useWidth } from '../../hooks/useWidth';
import MapSurface from './MapSurface';
import { viewOf } from './projection';

/** `lines` are lists of `[lon, lat]`, and `position` is `{ lat, lon }`. */
export default function RouteMap({ lines: allLines, position, height = 220 }) {
  const styles = useStyles();
  const { glow } = useTheme();
  const { t } = useText();
  const [width, onLayout] = useWidth();

  const lines = allLines.filter((line) => line.length);
  const dots = [
    { name: 'finish', place: !position && lines.at(-1)?.at(-1), colour: glow.blue },
    { name: 'start', place: lines[0]?.[0], colour: glow.green },
    { name: 'athlete', place: position && [position.lon, position.lat], colour: glow.blue },
  ].filter((dot) => dot.place);

  return (
    <View style={[styles.map, { height }]}>
      {width > 0 && dots.length > 0 && (
        <MapSurface view={viewOf({ lines, position, width, height })} lines={lines} dots={dots} />
      )}
      {/* Lies over the map, which takes no touches, and under the attribution's links. */}
      <View
        accessible
        role="img"
        aria-label={t('workouts.map')}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    map: {
      overflow: 'hidden',
      borderRadius: RADIUS.largeCard,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
  }),
);
