import { AlertsScreen } from './AlertsScreen'

/** The client's tab. */
export default function Alerts() {
  return (
    <AlertsScreen emptyMessage="Gate changes, changes to your trips, proposals, messages and payments will appear here." />
  )
}
