// A stand-in for @react-native-firebase/messaging, written from its types. `device` is the test's handle on it.

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
  EPHEMERAL: 3,
}

export const device = {
  online: true,
  permission: AuthorizationStatus.NOT_DETERMINED,
  /** What the person will say when asked. */
  answer: AuthorizationStatus.AUTHORIZED,
  timesAsked: 0,
  token: null,
  tokensIssued: 0,
  autoInit: false,
  /** With Apple's push service, as the SDK has it at each launch. */
  registered: true,
  openedBy: null,
  ask() {
    device.timesAsked++
    return (device.permission = device.answer)
  },
}

function needSignal() {
  if (!device.online) throw new Error('[messaging/unknown] SERVICE_NOT_AVAILABLE')
}

const keepAs = (name) => (_messaging, listener) => {
  device[name] = listener
}

export const getMessaging = () => ({})
export const hasPermission = async () => device.permission
export const requestPermission = async () =>
  require('react-native').Platform.OS === 'android' ? AuthorizationStatus.AUTHORIZED : device.ask()

export async function setAutoInitEnabled(_messaging, enabled) {
  device.autoInit = enabled
}

export const isDeviceRegisteredForRemoteMessages = () => device.registered

export async function registerDeviceForRemoteMessages() {
  needSignal()
  device.registered = true
}

export async function unregisterDeviceForRemoteMessages() {
  device.registered = require('react-native').Platform.OS === 'android'
}

export async function getToken() {
  if (!device.registered) throw new Error('[messaging/unregistered] Not registered for remote messages')
  if (!device.token) needSignal()
  return (device.token ??= `token-${++device.tokensIssued}`)
}

export async function deleteToken() {
  needSignal()
  device.token = null
}

export async function getInitialNotification() {
  const message = device.openedBy
  device.openedBy = null
  return message
}

export const onMessage = keepAs('receiveInView')
export const setBackgroundMessageHandler = keepAs('receiveInBackground')
export const onNotificationOpenedApp = keepAs('tap')
export const onTokenRefresh = keepAs('announceToken')
