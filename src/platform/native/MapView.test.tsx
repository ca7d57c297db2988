import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getMapView } from './MapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'NativeMap', Marker: 'Marker' }));

function renderMap() {
  const MapView = getMapView(true);
  render(<MapView marker={{ lat: 28.63, lng: 77.12 }} />);
}

test.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
])('on %s with hasGoogleMapsKey=%s, map availability is %s', (os, hasGoogleMapsKey, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(getMapView(hasGoogleMapsKey) !== null).toBe(expected);
});

test('centres the map on the marker', () => {
  renderMap();

  const expectedCoordinate = { latitude: 28.63, longitude: 77.12 };
  expect(screen.root.findByType('NativeMap').props.region).toMatchObject(expectedCoordinate);
  expect(screen.root.findByType('Marker').props.coordinate).toEqual(expectedCoordinate);
});

test('ignores touches', () => {
  renderMap();

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
