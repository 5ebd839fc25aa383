import { connectAndroidWidget } from '../api/androidWidget'
import { AndroidWidget } from '../components/widgets/AndroidWidget'
import { WIDGET_COLORS } from '../components/widgets/colors'
import { startPublishing } from '../stores/snapshot'

export const registerWidgets = () =>
  startPublishing(connectAndroidWidget((props) => <AndroidWidget {...props} colors={WIDGET_COLORS} />))
