import { Linking } from 'react-native'
import { signInLinkIn } from '../utils/signInLink.js'

/** Calls back with each sign-in link that opens the app. @param {(link: string) => void} listener */
export async function watchSignInLinks(listener) {
  /** @param {string | null} url */
  const offer = (url) => {
    const link = url && signInLinkIn(url)
    if (link) listener(link)
  }
  Linking.addEventListener('url', ({ url }) => offer(url))
  offer(await Linking.getInitialURL())
}

let forgotten = false

/** The address that opened the app. */
export const openingUrl = () => (forgotten ? null : Linking.getInitialURL())

/** So that the next person to sign in does not start where the last one was. */
export function forgetPlace() {
  forgotten = true
}

/** Opens the dialler, the messaging app or the maps app. @param {string} url */
export const openOutside = (url) => Linking.openURL(url)
