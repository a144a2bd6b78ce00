// The route on the native map view, with Mapbox's tiles in place of its own.
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../context/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import Attribution from './Attribution';
import DrawnMap from './DrawnMap';
import { regionOf, TILE_SIZE } from './projection';
import { fillIn, useTileTemplate } from './tileAddress';

const coordinateOf = ([longitude, latitude]) => ({ latitude, longitude });

// UrlTile never reports a failure, so one tile is tried first.
function useDoTilesLoad(template) {
  const isOnline = useIsOnline();
  const [hasLoaded, setHasLoaded] = useState(false);
  useEffect(() => {
    if (!template || !isOnline) return;
    Image.prefetch(fillIn(template, { z: 0, x: 0, y: 0 })).then(setHasLoaded, () =>
      setHasLoaded(false),
    );
  }, [template, isOnline]);
  return hasLoaded && isOnline;
}

export default function MapSurface({ view, lines, dots }) {
  const { tones, isDark } = useTheme();
  const template = useTileTemplate();
  if (!useDoTilesLoad(template)) return <DrawnMap view={view} lines={lines} dots={dots} />;

  return (
    <>
      {/* Overlays stack as they are added, so only a new map keeps new tiles under the route. */}
      <MapView
        key={template}
        region={regionOf(view)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <UrlTile urlTemplate={template} tileSize={TILE_SIZE} shouldReplaceMapContent />
        {lines.map((line, index) => (
          <Polyline
            key={index}
            coordinates={line.map(coordinateOf)}
            strokeColor={tones.action}
            strokeWidth={4}
          />
        ))}
        {dots.map(({ name, place, colour }) => (
          <Marker key={name} coordinate={coordinateOf(place)}>
            <View style={[styles.dot, { backgroundColor: colour, borderColor: tones.onFill }]} />
          </Marker>
        ))}
      </MapView>
      <Attribution />
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.round },
});
