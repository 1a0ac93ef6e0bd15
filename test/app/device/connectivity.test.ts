import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection } from '../../../src/services/device/connectivity';
import { createNativeConnectivity } from '../../../src/services/device/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const wifi = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { ipAddress: '10.0.0.2', strength: 90 },
};

function collectConnections(states: object[]): Connection[] {
  const connections: Connection[] = [];
  createNativeConnectivity('https://backend.test/ping').watchConnection(connection =>
    connections.push(connection),
  );
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  states.forEach(state => emitState?.(state as NetInfoState));
  return connections;
}

it('points the reachability check at reachabilityUrl', () => {
  createNativeConnectivity('https://backend.test/ping');
  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://backend.test/ping' });
});

it.each([
  [true, { ...wifi, isInternetReachable: null }],
  [false, { ...wifi, isInternetReachable: false }],
  [false, { type: 'none', isConnected: false, isInternetReachable: null, details: null }],
])('reports isOnline %s for %j', (isOnline, state) => {
  expect(collectConnections([state])).toMatchObject([{ isOnline }]);
});

it.each([
  ['mobile data', { ...wifi, type: 'cellular', details: {} }],
  ['another Wi-Fi network', { ...wifi, details: { ipAddress: '10.9.0.7' } }],
])('changes networkId on a switch to %s', (_label, nextState) => {
  const networkIds = collectConnections([wifi, nextState]).map(({ networkId }) => networkId);
  expect(new Set(networkIds).size).toBe(2);
});

it('ignores a change of signal strength', () => {
  expect(
    collectConnections([wifi, { ...wifi, details: { ...wifi.details, strength: 40 } }]),
  ).toHaveLength(1);
});
