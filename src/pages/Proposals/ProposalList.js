import { FlashList } from '@shopify/flash-list'
import FileText from 'lucide-react-native/icons/file-text'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Notice } from '../../components/Notice'
import { Loading, QueryState } from '../../components/QueryState'
import { Column } from '../../components/Screen'
import { space } from '../../components/theme'
import { useNow } from '../../stores/clock'
import { useOnline } from '../../stores/connection'
import { useAccount } from '../../stores/session'
import { messageOf } from '../../utils/errors.js'
import { timeAgo } from '../../utils/time.js'
import { ProposalCard } from './ProposalCard'

/** @typedef {ReturnType<typeof import('../../stores/proposalViews').useProposalList>} ListQuery */

/** @param {{ query: ListQuery }} props */
function ListEnd({ query }) {
  const online = useOnline()
  const now = useNow()
  if (query.isFetchingNextPage) return <Loading />
  if (online && !query.error) return null
  const age = query.dataUpdatedAt ? ` · Last updated ${timeAgo(query.dataUpdatedAt, now)}` : ''
  return (
    <Column style={{ gap: space.sm, paddingBottom: space.xl }}>
      <Notice tone="warning">{`${online ? messageOf(query.error) : 'Offline'}${age}`}</Notice>
      {online && (
        <Button
          kind="secondary"
          label="Try again"
          onPress={() => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
        />
      )}
    </Column>
  )
}

/**
 * Fills a page that does not scroll, and fetches more as its end comes near. Its children follow `empty`.
 * `header` scrolls with the list.
 * @param {{ query: ListQuery, proposals: ListQuery['data'], empty: string, header?: import('react').ReactElement,
 *   children?: import('react').ReactNode }
 *   & import('../routes').TabProps} props
 */
export function ProposalList({ query, proposals, empty, header, navigation, children }) {
  const forClient = useAccount().user.role === 'client'
  return (
    <FlashList
      data={proposals}
      keyExtractor={({ id }) => id}
      getItemType={({ state }) => (forClient && state === 'pending' ? 'whole' : 'brief')}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        proposals ? (
          <EmptyState icon={FileText} message={empty}>
            {children}
          </EmptyState>
        ) : (
          <QueryState query={query} />
        )
      }
      ListFooterComponent={proposals && <ListEnd query={query} />}
      renderItem={({ item }) => (
        <Column style={{ paddingBottom: space.md }}>
          <ProposalCard proposal={item} forClient={forClient} navigation={navigation} />
        </Column>
      )}
    />
  )
}
