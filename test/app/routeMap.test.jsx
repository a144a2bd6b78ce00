// The map uses tiles where they load, and always draws the route.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Image, Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import { Path } from 'react-native-svg';

import { pointIn, tilesOf, viewOf } from '../../src/components/map/projection';
import RouteMap from '../../src/components/map/RouteMap';
import { ServicesContext } from '../../src/context/services';

const mockOverlays = new Set();

// The native map stacks overlays in the order in which they are added, whatever their `zIndex`.
jest.mock('react-native-maps', () => {
  const { useEffect } = require('react');
  const overlay = (name) =>
    function Overlay() {
      useEffect(() => mockOverlays.add(name) && (() => mockOverlays.delete(name)), []);
      return null;
    };
  const overlays = { UrlTile: overlay('tiles'), Polyline: overlay('route') };
  return { __esModule: true, default: 'MapView', Marker: 'Marker', ...overlays };
});
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const SIZE = { width: 360, height: 220 };
const LINES = [
  [
    [-46.66, -23.59],
    [-46.65, -23.58],
  ],
];
const tileUrl = 'https://tiles.example/{theme}/{z}/{x}/{y}{density}';

const mapWith = (config) => (
  <ServicesContext value={{ config }}>
    <RouteMap lines={LINES} />
  </ServicesContext>
);

async function show(config) {
  render(mapWith(config));
  fireEvent(screen.getByLabelText('Map of the route'), 'layout', { nativeEvent: { layout: SIZE } });
  await act(async () => {});
}

test('tiles lie under the route, on iOS’s map view also after they change', async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await show({ tileUrl });
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_getByType(UrlTile).props).toEqual({
      urlTemplate: 'https://tiles.example/dark/{z}/{x}/{y}',
      tileSize: 256,
      shouldReplaceMapContent: true,
    });
    await act(async () => screen.rerender(mapWith({ tileUrl: `${tileUrl}?other` })));
    expect([...mockOverlays]).toEqual(['tiles', 'route']);
  } else {
    expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
    expect(screen.UNSAFE_getAllByType(Image)[0].props.source.uri).toMatch(/dark\/14\/\d+\/\d+@2x$/);
  }
});

test('Mapbox’s tiles come with its logo and its three links', async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await show({ tileUrl, mapLogoUrl: 'https://tiles.example/logo' });
  if (Platform.OS === 'android') fireEvent(screen.UNSAFE_getAllByType(Image)[0], 'load');

  expect(screen.getByLabelText('Mapbox').props.source.uri).toBe('https://tiles.example/logo');
  for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
    fireEvent.press(screen.getByRole('link', { name }));
  }
  expect(Linking.openURL.mock.calls.map(([url]) => new URL(url).pathname)).toEqual([
    '/about/maps/',
    '/copyright',
    '/map-feedback/',
  ]);
});

test.each([{}, { tileUrl }])(
  'with no token or failing tiles, the route is drawn: %j',
  async (config) => {
    jest.spyOn(Image, 'prefetch').mockRejectedValue(new Error('401'));
    await show(config);
    expect(screen.UNSAFE_getByType(Path).props.d).toMatch(/^M[\d.]+,194.0 [\d.]+,26.0$/);
    expect(screen.queryByText(/Mapbox/)).toBeNull();
  },
);

test('the four tiles around 0°, 0° meet in the middle of the view', () => {
  const tiles = tilesOf(viewOf({ position: { lat: 0, lon: 0 }, ...SIZE }));
  expect(tiles).toHaveLength(4);
  expect(tiles.at(-1)).toMatchObject({
    z: 15,
    x: 16_384,
    y: 16_384,
    frame: { left: 180, top: 110 },
  });
});

test('a route across the date line stays in one piece', () => {
  const line = [
    [179.99, -16.8],
    [-179.99, -16.8],
  ];
  const view = viewOf({ lines: [line], ...SIZE });
  expect(line.map((place) => Math.round(pointIn(view, place)[0]))).toEqual([26, 334]);
});
