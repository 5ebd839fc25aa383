import FlaskConical from 'lucide-react-native/icons/flask-conical'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { openOutside } from '../../api/links'
import { settings } from '../../api/settings'
import { Button } from '../../components/Button'
import { Card, Row } from '../../components/Card'
import { ConfirmDialog } from '../../components/Dialog'
import { LinkRow } from '../../components/LinkRow'
import { Screen } from '../../components/Screen'
import { useOnline } from '../../stores/connection'
import { signOut, useAccount } from '../../stores/session'
import { ContactRow } from '../ContactRow'
import { PhoneForm } from './PhoneForm'

/** @param {import('../routes').TabProps} props */
export default function Account({ navigation }) {
  const { user, advisor } = useAccount()
  const online = useOnline()
  const [asking, setAsking] = useState(false)
  return (
    <Screen eyebrow={user.name} title="Account" subtitle={user.email}>
      {advisor && (
        <Card divided title="Your advisor">
          {advisor.phone && <ContactRow name={advisor.name} phone={advisor.phone} />}
          <Row stacked label={advisor.phone ? 'E-mail' : advisor.name} value={advisor.email} />
        </Card>
      )}
      <PhoneForm user={user} />
      <Card divided>
        <LinkRow label="Set password" icon={KeyRound} onPress={() => navigation.navigate('SetPassword')} />
        {settings.demo && (
          <LinkRow
            label="Demo"
            detail="This app runs on simulators. Open their page."
            icon={FlaskConical}
            onPress={() => openOutside(`${settings.supabaseUrl}/demo`)}
          />
        )}
      </Card>
      <Button
        kind="secondary"
        label="Sign out"
        icon={LogOut}
        onPress={() => (online ? signOut() : setAsking(true))}
      />
      {asking && (
        <ConfirmDialog
          title="Sign out with no connection?"
          message="Your saved trips will leave this device, and you cannot sign in again until you are back online."
          keepLabel="Stay signed in"
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  )
}
