import { connectIosWidget } from '../api/iosWidget'
import { WIDGET_COLORS } from '../components/widgets/colors'
import { IosWidget } from '../components/widgets/IosWidget'
import { startPublishing } from '../stores/snapshot'

export const registerWidgets = () => startPublishing(connectIosWidget(IosWidget, WIDGET_COLORS))
