import { authError } from './authErrors'
import * as firebase from './firebase'
import { settings } from './settings'

const { auth } = firebase

/** @template T @param {Promise<T>} action */
const classified = (action) => action.catch((error) => Promise.reject(authError(error)))

/** Calls back with the signed-in id, or null, now and on each change. @param {(uid: string | null) => void} listener */
export const watchUser = (listener) =>
  firebase.onAuthStateChanged(auth, (user) => listener(user?.uid ?? null))

/** Settles once Firebase has read who was signed in. */
const restored = new Promise((resolve) => watchUser(resolve))

export const currentUid = () => auth.currentUser?.uid ?? null

export async function idToken() {
  await restored
  return auth.currentUser && classified(firebase.getIdToken(auth.currentUser))
}

/** @param {string} email @param {string} password */
export const signInWithPassword = (email, password) =>
  classified(firebase.signInWithEmailAndPassword(auth, email, password))

/** @param {string} email @param {string} link */
export const signInWithLink = (email, link) => classified(firebase.signInWithEmailLink(auth, email, link))

/** @param {string} email */
export const sendSignInLink = (email) =>
  classified(
    firebase.sendSignInLinkToEmail(auth, email, {
      url: `${settings.appUrl}/sign-in`,
      handleCodeInApp: true,
      ...(settings.appId && { iOS: { bundleId: settings.appId }, android: { packageName: settings.appId } }),
      ...(settings.firebase.linkDomain && { linkDomain: settings.firebase.linkDomain }),
    }),
  )

/** @param {string} email */
export const sendPasswordReset = (email) => classified(firebase.sendPasswordResetEmail(auth, email))

/** @param {string} password */
export async function setPassword(password) {
  await restored
  if (!auth.currentUser) throw authError({ code: 'auth/user-token-expired' })
  await classified(firebase.updatePassword(auth.currentUser, password))
}

export async function signOut() {
  await restored
  // The phone's SDK throws when nobody is signed in.
  if (auth.currentUser) await firebase.signOut(auth)
}
