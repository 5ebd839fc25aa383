import Plus from 'lucide-react-native/icons/plus'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useMemo } from 'react'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { InvoiceRow } from '../../components/InvoiceRow'
import { useInvoicePages } from '../../stores/invoices'
import { FilteredScreen } from '../FilteredScreen'
import { PagedList } from '../PagedList'

/** @type {{ label: string, state?: import('../../utils/invoices.js').Invoice['state'], empty: string }[]} */
const FILTERS = [
  { label: 'All', empty: 'An approved proposal opens one. For anything else, choose New invoice.' },
  { label: 'Open', state: 'open', empty: 'No invoice is waiting to be paid.' },
  { label: 'Paid', state: 'paid', empty: 'No invoice has been paid in full yet.' },
  { label: 'Failed', state: 'failed', empty: 'No payment has been charged back.' },
  { label: 'Void', state: 'void', empty: 'No invoice has been voided.' },
]

/** @param {{ filter: (typeof FILTERS)[number], showAll: () => void } & import('../routes').TabProps} props */
function List({ filter: { state, empty }, showAll, navigation }) {
  const query = useInvoicePages(state ?? null)
  const invoices = useMemo(() => query.data?.pages.flatMap((page) => page.invoices), [query.data])
  return (
    <PagedList
      query={query}
      items={invoices}
      render={(invoice) => (
        <Card divided>
          <InvoiceRow
            forAdvisor
            invoice={invoice}
            onPress={() => navigation.navigate('Checkout', { invoiceId: invoice.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState icon={ReceiptText} title={state ? undefined : 'No invoices yet'} message={empty}>
          {state && <Button kind="secondary" label="Show all" onPress={showAll} />}
        </EmptyState>
      }
    />
  )
}

/** @param {import('../routes').TabProps} props */
export default function Invoices({ navigation }) {
  return (
    <FilteredScreen
      eyebrow="To your clients"
      title="Invoices"
      filters={FILTERS}
      aside={<Button label="New invoice" icon={Plus} onPress={() => navigation.navigate('QuickInvoice')} />}
    >
      {(filter, showAll) => <List {...{ filter, showAll, navigation }} />}
    </FilteredScreen>
  )
}
