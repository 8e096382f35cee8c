import NetInfo from '@react-native-community/netinfo';

// isConnected is null while the state is unknown; a request then finds out.
const isConnected = (state) => state.isConnected !== false;

/**
 * Online means attached to a network. Internet reachability is ignored, because the API may be on
 * a company network without internet access.
 */
export function createNetwork() {
  // NetInfo's reachability check would otherwise poll a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
    // fetch() returns a cached state, which is stale if it changed while iOS suspended the app.
    isOnline: async () => isConnected(await NetInfo.refresh()),
  };
}
