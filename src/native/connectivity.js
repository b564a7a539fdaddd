import NetInfo from '@react-native-community/netinfo';

// The default probes a Google address. Only a request to our own server proves that it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isConnected` is null while unknown; a request is then worth trying. */
function hasNetwork(state) {
  return state.isConnected !== false;
}

export const connectivity = {
  isOnline: async () => hasNetwork(await NetInfo.fetch()),
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(hasNetwork(state))),
};
