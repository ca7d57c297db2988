import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const API_BASE_URL = 'https://scrapline.example/api';

function collectReportedStates(reachabilityValues) {
  const states = [];
  createConnectivity(API_BASE_URL).subscribe(isOnline => states.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  reachabilityValues.forEach(isInternetReachable => emitState({ isConnected: true, isInternetReachable }));
  return states;
}

test.each([API_BASE_URL, `${API_BASE_URL}/`])('checks the health route of %s', apiBaseUrl => {
  createConnectivity(apiBaseUrl);

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://scrapline.example/api/health',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [502, false],
])('maps health status %i to reachable=%s', async (status, expected) => {
  createConnectivity(API_BASE_URL);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status })).toBe(expected);
});

test('reports nothing while the first health request is pending', () => {
  expect(collectReportedStates([undefined, null])).toEqual([]);
});

test('reports each change of reachability once', () => {
  expect(collectReportedStates([true, true, false, null, false, true])).toEqual([true, false, true]);
});
