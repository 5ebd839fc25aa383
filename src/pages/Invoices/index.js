import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { Choices } from '../../components/form/ChoiceField'
import { Column, Heading, Screen } from '../../components/Screen'
import { space } from '../../components/theme'
import { InvoiceList } from './InvoiceList'

/** @typedef {import('../../utils/invoices.js').Invoice['state']} State */

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'paid', label: 'Paid' },
  { value: 'failed', label: 'Failed' },
  { value: 'void', label: 'Void' },
]

/** @param {import('../routes').TabProps} props */
export default function Invoices({ navigation }) {
  const [filter, setFilter] = useState('all')
  return (
    <Screen scroll={false}>
      <Column style={{ gap: space.md, paddingTop: space.xl, paddingBottom: space.md }}>
        <Heading
          title="Invoices"
          aside={
            <Button label="New invoice" icon={Plus} onPress={() => navigation.navigate('QuickInvoice')} />
          }
        />
        <Choices label="Show" labelHidden choices={FILTERS} value={filter} onChange={setFilter} />
      </Column>
      <InvoiceList
        key={filter}
        state={filter === 'all' ? null : /** @type {State} */ (filter)}
        onOpen={(invoiceId) => navigation.navigate('Checkout', { invoiceId })}
      />
    </Screen>
  )
}
