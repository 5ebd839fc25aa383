import { FlashList } from '@shopify/flash-list'
import Bell from 'lucide-react-native/icons/bell'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Badge, badgedLabel } from '../../components/Badge'
import { Button, IconButton } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Freshness } from '../../components/Freshness'
import { Icon } from '../../components/Icon'
import { Input } from '../../components/Input'
import { QueryState } from '../../components/QueryState'
import { Column, Heading, Screen } from '../../components/Screen'
import { space, useWide } from '../../components/theme'
import { useUnreadAlerts } from '../../stores/alerts'
import { useClients } from '../../stores/clients'
import { useNow } from '../../stores/clock'
import { useOnline } from '../../stores/connection'
import { useTrips } from '../../stores/trips'
import { buildDirectory, searchDirectory } from '../../utils/directory.js'
import { greeting } from '../../utils/words.js'
import { ClientCard } from './ClientCard'

/** @param {import('../routes').TabProps} props */
export default function AdvisorHome({ navigation }) {
  const clients = useClients()
  const trips = useTrips()
  const unread = useUnreadAlerts()
  const now = useNow()
  const wide = useWide()
  const online = useOnline()
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed)
  const directory = useMemo(
    () => clients.data && trips.data && buildDirectory(clients.data, trips.data),
    [clients.data, trips.data],
  )
  const found = useMemo(() => directory && searchDirectory(directory, query), [directory, query])

  const actions = (
    <View style={styles.actions}>
      <Button
        kind="secondary"
        label="Add client"
        icon={UserPlus}
        onPress={() => navigation.navigate('ClientEditor')}
        style={!wide && styles.half}
      />
      <Button
        label="New trip"
        icon={Plus}
        onPress={() => navigation.navigate('TripEditor')}
        style={!wide && styles.half}
      />
    </View>
  )
  return (
    <Screen
      scroll={false}
      width="wide"
      footer={
        !online && directory && <Freshness online={false} saved now={now} updatedAt={trips.dataUpdatedAt} />
      }
    >
      <Column width="wide" style={styles.top}>
        <Heading
          eyebrow={greeting(new Date(now).getHours())}
          title="Home"
          aside={
            <View style={styles.aside}>
              <View>
                <IconButton
                  label={badgedLabel('Alerts', unread)}
                  icon={Bell}
                  onPress={() => navigation.navigate('AlertList')}
                />
                <Badge count={unread} style={styles.badge} />
              </View>
              {wide && actions}
            </View>
          }
        />
        {!wide && actions}
        <Input
          label="Search clients and trips"
          labelHidden
          placeholder="Search clients and trips"
          inputMode="search"
          autoCorrect={false}
          before={<Icon icon={Search} size={18} tone="muted" />}
          value={typed}
          onChangeText={setTyped}
        />
      </Column>
      {!found ? (
        <QueryState query={clients.data ? trips : clients} />
      ) : !directory?.length ? (
        <EmptyState
          icon={Users}
          title="No clients yet"
          message="Add your first client, then build their trip."
        />
      ) : !found.length ? (
        <EmptyState icon={Search} message={`No client or trip matches “${query.trim()}”.`}>
          <Button kind="secondary" label="Clear search" onPress={() => setTyped('')} />
        </EmptyState>
      ) : (
        <FlashList
          key={query}
          data={found}
          keyExtractor={({ client }) => client.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Column width="wide" style={styles.listing}>
              <ClientCard listing={item} now={now} wide={wide} navigation={navigation} />
            </Column>
          )}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingTop: space.xl, paddingBottom: space.md },
  actions: { flexDirection: 'row', gap: space.sm },
  aside: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: { top: 5, left: 23 },
  half: { flex: 1 },
  listing: { paddingBottom: space.md },
})
