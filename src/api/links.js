import { Linking } from 'react-native'
import { signInLinkIn } from '../utils/signInLink.js'

// When a push or the watch started the app with no screen, the link that then opens it is only an event.
/** @type {string | null} */
let lastUrl = null
let forgotten = false

/** Calls back with each sign-in link that opens the app. @param {(link: string) => void} listener */
export async function watchSignInLinks(listener) {
  /** @param {string | null} url */
  const offer = (url) => {
    const link = url && signInLinkIn(url)
    if (link) listener(link)
  }
  Linking.addEventListener('url', ({ url }) => {
    lastUrl = url
    offer(url)
  })
  offer(await Linking.getInitialURL())
}

/** The address that opened the app. */
export function openingUrl() {
  const url = lastUrl ?? (forgotten ? null : Linking.getInitialURL())
  lastUrl = null
  return url
}

/** So that the next person to sign in does not start where the last one was. */
export function forgetPlace() {
  forgotten = true
  lastUrl = null
}

/** Opens the dialler, the messaging app or the maps app. @param {string} url */
export const openOutside = (url) => Linking.openURL(url)
