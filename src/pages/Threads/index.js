import { FlashList } from '@shopify/flash-list'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Search from 'lucide-react-native/icons/search'
import { useDeferredValue, useMemo, useState } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Freshness } from '../../components/Freshness'
import { Icon } from '../../components/Icon'
import { Input } from '../../components/Input'
import { QueryState } from '../../components/QueryState'
import { Heading, Screen } from '../../components/Screen'
import { makeStyles, space, useWide } from '../../components/theme'
import { useThreads } from '../../stores/chat'
import { useClients } from '../../stores/clients'
import { useNow } from '../../stores/clock'
import { useOnline } from '../../stores/connection'
import { listThreads, searchThreads } from '../../utils/chatLines.js'
import { Conversation } from '../Conversation'
import { useParam } from '../useParam'
import { ThreadRow } from './ThreadRow'

/** Every client is listed, so any can be written to. At a desk the conversation opens alongside.
 * @param {import('../routes').TabProps} props */
export default function Threads({ navigation }) {
  const styles = useStyles()
  const threads = useThreads()
  const clients = useClients()
  const wide = useWide()
  const online = useOnline()
  const now = useNow()
  const [openId, setOpenId] = useParam('open')
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed)
  const listings = useMemo(
    () => threads.data && clients.data && listThreads(threads.data, clients.data),
    [threads.data, clients.data],
  )
  const found = useMemo(() => listings && searchThreads(listings, query), [listings, query])
  const open = wide ? listings?.find(({ thread }) => thread.id === openId) : undefined

  return (
    <Screen scroll={false}>
      <View style={styles.panes}>
        <View style={wide ? styles.side : styles.fill}>
          <View style={styles.top}>
            <Heading eyebrow="With your clients" title="Chat" />
            <Input
              label="Find a client to write to"
              labelHidden
              placeholder="Find a client to write to"
              inputMode="search"
              autoCorrect={false}
              before={<Icon icon={Search} size={18} tone="muted" />}
              value={typed}
              onChangeText={setTyped}
            />
            {!online && listings && (
              <Freshness online={false} saved now={now} updatedAt={threads.dataUpdatedAt} />
            )}
          </View>
          {!found ? (
            <QueryState query={threads.data ? clients : threads} />
          ) : !listings?.length ? (
            <EmptyState
              icon={MessageCircle}
              title="No clients yet"
              message="Add a client, and you can write to them here."
            >
              <Button
                kind="secondary"
                label="Add client"
                onPress={() => navigation.navigate('ClientEditor')}
              />
            </EmptyState>
          ) : !found.length ? (
            <EmptyState icon={Search} message={`No client matches “${query.trim()}”.`}>
              <Button kind="secondary" label="Clear search" onPress={() => setTyped('')} />
            </EmptyState>
          ) : (
            <FlashList
              key={query}
              data={found}
              keyExtractor={({ thread }) => thread.id}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <ThreadRow
                  {...item}
                  now={now}
                  selected={item === open}
                  onPress={() =>
                    wide
                      ? setOpenId(item.thread.id)
                      : navigation.navigate('Thread', { threadId: item.thread.id })
                  }
                />
              )}
            />
          )}
        </View>
        {wide && (
          <View style={[styles.fill, !open && styles.centred]}>
            {open ? (
              <Conversation key={openId} thread={open.thread} threads={threads} person={open.client} />
            ) : (
              <EmptyState icon={MessageCircle} message="Choose a client to read or start a conversation." />
            )}
          </View>
        )}
      </View>
    </Screen>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  centred: { justifyContent: 'center' },
  side: { width: '36%', maxWidth: 380, borderRightWidth: 1, borderColor: colors.hairline },
  top: { gap: space.md, paddingTop: space.xl, paddingBottom: space.md, paddingHorizontal: space.page },
}))
