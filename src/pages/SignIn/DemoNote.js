import { openOutside } from '../../api/links'
import { settings } from '../../api/settings'
import { Card } from '../../components/Card'
import { LinkRow } from '../../components/LinkRow'

export function DemoNote() {
  return (
    <Card divided title="Demo">
      <LinkRow
        label="Open the demo page"
        detail="It lists the accounts, and the e-mails that would have been sent."
        onPress={() => openOutside(`${settings.supabaseUrl}/demo`)}
      />
    </Card>
  )
}
