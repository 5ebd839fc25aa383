import { FlashList } from '@shopify/flash-list'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useEffect, useMemo, useState } from 'react'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { Freshness } from '../../components/Freshness'
import { InvoiceRow } from '../../components/InvoiceRow'
import { Failure, Loading, QueryState } from '../../components/QueryState'
import { Column } from '../../components/Screen'
import { space } from '../../components/theme'
import { useNow } from '../../stores/clock'
import { useOnline } from '../../stores/connection'
import { useInvoicePages } from '../../stores/invoices'

const WHEN_EMPTY = {
  open: 'No invoice is waiting to be paid.',
  paid: 'No invoice has been paid in full yet.',
  failed: 'No payment has been charged back.',
  void: 'No invoice has been voided.',
}

/** @param {{ state: keyof typeof WHEN_EMPTY | null, onOpen: (invoiceId: string) => void }} props */
export function InvoiceList({ state, onOpen }) {
  const query = useInvoicePages(state)
  const online = useOnline()
  const now = useNow()
  const invoices = useMemo(() => query.data?.pages.flatMap((page) => page.invoices), [query.data])
  const { hasNextPage, isFetching, isError, fetchNextPage } = query
  const loaded = query.data?.pages.length ?? 0
  const [wanted, setWanted] = useState(1)

  // A refresh and a further page would cancel each other, so the page waits its turn.
  useEffect(() => {
    if (wanted > loaded && hasNextPage && !isFetching && !isError) fetchNextPage()
  }, [wanted, loaded, hasNextPage, isFetching, isError, fetchNextPage])

  if (!invoices) return <QueryState query={query} />
  return (
    <>
      <FlashList
        data={invoices}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setWanted(loaded + 1)}
        onEndReachedThreshold={2}
        renderItem={({ item }) => (
          <Column style={{ paddingBottom: space.sm }}>
            <Card divided>
              <InvoiceRow forAdvisor invoice={item} onPress={() => onOpen(item.id)} />
            </Card>
          </Column>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ReceiptText}
            title={state ? undefined : 'No invoices yet'}
            message={
              state
                ? WHEN_EMPTY[state]
                : 'An approved proposal opens one. For anything else, tap New invoice.'
            }
          />
        }
        ListFooterComponent={
          !hasNextPage ? null : isError ? (
            <Failure error={query.error} onRetry={query.refetch} />
          ) : (
            <Loading />
          )
        }
      />
      {!online && (
        <Column style={{ paddingVertical: space.md }}>
          <Freshness online={false} saved now={now} updatedAt={query.dataUpdatedAt} />
        </Column>
      )}
    </>
  )
}
