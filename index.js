import { registerRootComponent } from 'expo'
import App from './App'
import { startCrashReports } from './src/api/crashReports'
import { registerWidgets } from './src/router/widgets'
import { registerPushHandlers } from './src/stores/push'
import { SERVICES } from './src/stores/services'
import { startSession } from './src/stores/session'
import { listenToWatch } from './src/stores/watch'

startCrashReports()
// A push, a widget or the watch can wake the app with no screen, so none of these waits for React.
registerWidgets()
registerPushHandlers()
listenToWatch()
startSession(SERVICES)
registerRootComponent(App)
