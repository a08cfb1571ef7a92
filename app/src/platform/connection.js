import NetInfo from '@react-native-community/netinfo';
import { onBrowserConnectionChange } from './browserConnection';

/** "Online" means that our own server answers; the default check would call Google instead. */
export function watchConnection(address, onChange) {
  NetInfo.configure({
    reachabilityUrl: `${address}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // While a check is under way the answer is null, and the last one stands.
    const online = isConnected === false ? false : isInternetReachable;
    if (typeof online === 'boolean') onChange(online);
  });
  const stopBrowser = onBrowserConnectionChange(recheckConnection);
  return () => {
    stopNetInfo();
    stopBrowser();
  };
}

export function recheckConnection() {
  NetInfo.refresh();
}
