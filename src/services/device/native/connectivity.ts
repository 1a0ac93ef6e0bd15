import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, Connectivity } from '../connectivity';

function convertToConnection(state: NetInfoState): Connection {
  // The address distinguishes two Wi-Fi networks; their SSIDs require the location permission.
  const ipAddress = state.details && 'ipAddress' in state.details ? state.details.ipAddress : '';
  return {
    // null means that the check is pending, which must not show the offline banner.
    isOnline: state.isConnected !== false && state.isInternetReachable !== false,
    networkId: `${state.type}:${ipAddress}`,
  };
}

/** iOS polls reachabilityUrl. Android uses the operating system's own network validation. */
export function createNativeConnectivity(reachabilityUrl: string): Connectivity {
  NetInfo.configure({ reachabilityUrl });

  return {
    watchConnection(listener) {
      let previous: Connection | undefined;
      // NetInfo also emits for changes that are irrelevant here, such as signal strength.
      return NetInfo.addEventListener(state => {
        const connection = convertToConnection(state);
        if (
          connection.isOnline !== previous?.isOnline ||
          connection.networkId !== previous.networkId
        ) {
          previous = connection;
          listener(connection);
        }
      });
    },
  };
}
