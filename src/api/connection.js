import NetInfo from '@react-native-community/netinfo'

// Our own requests tell us whether the server is reachable, so no third party is pinged.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Calls back now and on each change. @param {(connected: boolean) => void} listener */
export const watchConnection = (listener) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false))
