import { useClients } from '../../stores/clients'
import { AlertsScreen } from '../Alerts/AlertsScreen'

/** The advisor's page, reached from Home. @param {import('../routes').PageProps<'AlertList'>} props */
export default function AlertList({ navigation }) {
  return (
    <AlertsScreen
      clients={useClients().data}
      onBack={navigation.goBack}
      emptyMessage="Answers to proposals, messages, payments and cancelled flights will appear here."
    />
  )
}
