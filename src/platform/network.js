import NetInfo from '@react-native-community/netinfo';

// isConnected is null while the state is unknown; a request then finds out.
const isConnected = (state) => state.isConnected !== false;

/** Reports the current state, then each change. NetInfo also emits when only details change. */
function subscribe(listener) {
  let wasOnline;
  return NetInfo.addEventListener((state) => {
    if (isConnected(state) === wasOnline) return;
    wasOnline = isConnected(state);
    listener(wasOnline);
  });
}

/**
 * Online means attached to a network. Internet reachability is ignored, because the API may be on
 * a company network without internet access.
 */
export function createNetwork() {
  // NetInfo's reachability check would otherwise poll a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe,
    // fetch() returns a cached state, which is stale if it changed while iOS suspended the app.
    isOnline: async () => isConnected(await NetInfo.refresh()),
  };
}
