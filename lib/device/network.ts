import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address on iOS for as long as the app runs.
NetInfo.configure({ reachabilityShouldRun: () => false });

// An unknown state is not offline: the request gets its chance.
const meansOffline = (state: NetInfoState): boolean => state.isConnected === false;

/** Asks the system afresh, since its last event may date from before the app slept. */
export function isOffline(): Promise<boolean> {
  return NetInfo.refresh().then(meansOffline, () => false);
}

/** Calls back with whether the device is offline, at first and on each change. */
export function watchOffline(listener: (offline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(meansOffline(state)));
}
