// A route drawn in SVG, over whichever tiles load and otherwise on the plain background.
import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import Attribution from './Attribution';
import { pointIn, tilesOf } from './projection';
import { fillIn, useTileTemplate } from './tileAddress';

function Tiles({ view, template }) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const showCredit = useCallback(() => setHasLoaded(true), []);
  return (
    <>
      {tilesOf(view).map((tile) => (
        <Image
          key={tile.key}
          source={{ uri: fillIn(template, tile) }}
          onLoad={showCredit}
          style={[styles.layer, tile.frame]}
        />
      ))}
      {hasLoaded && <Attribution />}
    </>
  );
}

function Dot({ at: [cx, cy], colour, hasHalo }) {
  const { tones } = useTheme();
  return (
    <>
      {hasHalo && <Circle cx={cx} cy={cy} r={16} fill={colour} fillOpacity={0.25} />}
      <Circle cx={cx} cy={cy} r={6} fill={colour} stroke={tones.onFill} strokeWidth={2} />
    </>
  );
}

export default function DrawnMap({ view, lines, dots }) {
  const { tones } = useTheme();
  const template = useTileTemplate('@2x');
  const isOnline = useIsOnline();
  const written = (place) => pointIn(view, place).map((value) => value.toFixed(1));

  return (
    <>
      {/* The key asks again for tiles that failed while the phone was offline. */}
      {template && <Tiles key={isOnline} view={view} template={template} />}
      <Svg width={view.width} height={view.height} style={styles.layer}>
        <Path
          d={lines.map((line) => `M${line.map(written).join(' ')}`).join('')}
          fill="none"
          stroke={tones.action}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({ name, place, colour }) => (
          <Dot key={name} at={pointIn(view, place)} colour={colour} hasHalo={name === 'athlete'} />
        ))}
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
