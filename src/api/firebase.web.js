import { initializeApp } from 'firebase/app'
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth'
import { demo } from './demo'
import { settings } from './settings'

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
