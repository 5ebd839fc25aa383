import * as fcm from '@react-native-firebase/messaging'
import { PermissionsAndroid, Platform } from 'react-native'
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit'
import { ALERT_CHANNEL } from '../utils/alerts.js'

/** @import { PushData } from '../utils/alerts.js' */
/** @typedef {{ title?: string, body?: string, data: PushData }} Push */

const ANDROID_13 = 33
const messaging = fcm.getMessaging()

export async function askPermission() {
  // On Android, Firebase answers "authorised" without asking. Before 13 there is nothing to ask.
  if (Platform.OS !== 'android') await fcm.requestPermission(messaging)
  else if (Platform.Version >= ANDROID_13)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
}

/** @returns {Promise<boolean>} */
export const isPermitted = async () => (await fcm.hasPermission(messaging)) > fcm.AuthorizationStatus.DENIED

/** Readies the device for pushes. @returns {Promise<string>} Its token. */
export async function openDevice() {
  await notifee.createChannel({
    id: ALERT_CHANNEL,
    name: 'Alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  })
  await fcm.setAutoInitEnabled(messaging, true)
  return fcm.getToken(messaging)
}

/** Has Firebase cancel the device's token, whoever the server thinks it belongs to. */
export async function closeDevice() {
  await fcm.setAutoInitEnabled(messaging, false)
  await fcm.deleteToken(messaging)
}

/** The system draws a push only while the app is out of view. @param {Push} push */
export async function show({ title, body = '', data }) {
  await notifee.displayNotification({
    id: data.pushId,
    title,
    // Android reads the body as HTML.
    body: Platform.OS === 'android' ? body.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`) : body,
    data: /** @type {Record<string, string>} */ (data),
    android: { channelId: ALERT_CHANNEL, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  })
}

/** Takes a push that the system drew off the screen. Firebase posts it on Android as id 0. @param {string} pushId */
export async function withdraw(pushId) {
  if (Platform.OS === 'android') await notifee.cancelDisplayedNotification('0', pushId)
  else await notifee.cancelDisplayedNotification(pushId)
}

export async function withdrawAll() {
  await notifee.cancelDisplayedNotifications()
}

/** @type {(data: PushData) => void} */
let onTap = () => {}

/** @param {{ data?: object } | null | undefined} notification */
function tapped(notification) {
  if (notification?.data && 'alertId' in notification.data) onTap(/** @type {PushData} */ (notification.data))
}

/** For notify-kit's events. On Android its one background handler is the widgets', which passes them on.
 * @param {import('react-native-notify-kit').Event} event */
export async function handleNotificationEvent({ type, detail }) {
  if (type === EventType.PRESS) tapped(detail.notification)
}

/** Reports the tap that opened the screen, if one did. */
export async function readOpeningTap() {
  tapped(await fcm.getInitialNotification(messaging))
  tapped((await notifee.getInitialNotification())?.notification)
}

/** @param {fcm.RemoteMessage} message @returns {Push} */
const toPush = ({ notification, data = {} }) => ({
  title: notification?.title,
  body: notification?.body,
  data,
})

/**
 * Either library may report a tap, since on iOS both take the notification centre's delegate.
 * @param {{ onForeground: (push: Push) => unknown, onBackground: (push: Push) => Promise<unknown>,
 *   onTap: (data: PushData) => void, onNewToken: () => unknown }} handlers
 */
export function listen(handlers) {
  onTap = handlers.onTap
  fcm.onMessage(messaging, (message) => handlers.onForeground(toPush(message)))
  fcm.setBackgroundMessageHandler(messaging, (message) => handlers.onBackground(toPush(message)))
  fcm.onTokenRefresh(messaging, handlers.onNewToken)
  fcm.onNotificationOpenedApp(messaging, tapped)
  notifee.onForegroundEvent(handleNotificationEvent)
  if (Platform.OS === 'ios') notifee.onBackgroundEvent(handleNotificationEvent)
}
