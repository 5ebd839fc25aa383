import { registerRootComponent } from 'expo'
import App from './App'
import { startCrashReports } from './src/api/crashReports'
import { startSession } from './src/stores/session'

startCrashReports()
startSession()
registerRootComponent(App)
