import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function collectReportedStates(connectionValues) {
  const states = [];
  createConnectivity().subscribe(isOnline => states.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionValues.forEach(isConnected => emitState({ isConnected, isInternetReachable: false }));
  return states;
}

test('disables the reachability requests of NetInfo', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports nothing while the network state is unknown', () => {
  expect(collectReportedStates([null])).toEqual([]);
});

test('reports each change of the network state once', () => {
  expect(collectReportedStates([true, true, false, null, false, true])).toEqual([true, false, true]);
});
