import { initializeApp } from 'firebase/app'
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth'
import { demo } from './demo'
import { settings } from './settings'

// At start the SDK looks its user up, and signs them out on any failure but the network's. An outage at
// Firebase would then remove the saved trips, so it is made to look like no signal.
const send = window.fetch.bind(window)
window.fetch = (input, init) =>
  String(input).includes('/accounts:lookup')
    ? send(input, init).then((reply) =>
        reply.status >= 500 || reply.status === 429
          ? Promise.reject(new TypeError('Firebase is unavailable'))
          : reply,
      )
    : send(input, init)

// React Native Firebase's own web fallback forgets the session on reload.
export const auth = initializeAuth(initializeApp(settings.firebase), { persistence: browserLocalPersistence })
if (demo) connectAuthEmulator(auth, demo.authEmulatorUrl, { disableWarnings: true })

export {
  getIdToken,
  onAuthStateChanged,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
  updatePassword,
} from 'firebase/auth'
