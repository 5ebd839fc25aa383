import { reportError } from '../api/crashReports'
import { readOpeningTap } from '../api/push'
import { subjectOf } from '../utils/alerts.js'
import { markRead } from './alerts'
import { useSession } from './session'

/** @import { PushData, Subject } from '../utils/alerts.js' */
/** @typedef {{ open: (subject: Subject) => unknown, isShowing: (subject: Subject) => boolean }} Navigator */

/** @type {Navigator | null} */
let navigator = null
/** @type {PushData | null} */
let waiting = null
/** @type {string | undefined} */
let lastPushId

function openWaiting() {
  const { session } = useSession.getState()
  if (!waiting || !navigator || !session) return
  const data = waiting
  waiting = null
  if (data.userId !== session.account.user.id) return
  if (data.createdAt) markRead(session.queryClient, { alertId: data.alertId, upTo: data.createdAt })
  const subject = subjectOf(data)
  if (subject) navigator.open(subject)
}

/** A tap waits for the screen, and for sign-in. It opens only for the person it was sent to. @param {PushData} data */
export function noteTap(data) {
  // Two libraries can report one tap, and the opening tap is reported again to each new navigator.
  if (data.pushId === lastPushId) return
  lastPushId = data.pushId
  waiting = data
  openWaiting()
}

/** @param {Navigator} mounted @returns {() => void} */
export function followTaps(mounted) {
  navigator = mounted
  openWaiting()
  readOpeningTap().catch(reportError)
  return () => {
    navigator = null
  }
}

/** @param {PushData} data */
export function isOnScreen(data) {
  const subject = subjectOf(data)
  return !!subject && !!navigator?.isShowing(subject)
}
