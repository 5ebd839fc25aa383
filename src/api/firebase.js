import { connectAuthEmulator, getAuth } from '@react-native-firebase/auth'
import { settings } from './settings'

const auth = getAuth()
if (settings.authEmulatorUrl) connectAuthEmulator(auth, settings.authEmulatorUrl, { disableWarnings: true })

export { auth }
export {
  getIdToken,
  onAuthStateChanged,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
  updatePassword,
} from '@react-native-firebase/auth'
