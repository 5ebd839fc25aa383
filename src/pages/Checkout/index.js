import { View } from 'react-native'
import { Chip } from '../../components/Chip'
import { Freshness } from '../../components/Freshness'
import { issuedOn } from '../../components/InvoiceRow'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Heading, Screen } from '../../components/Screen'
import { useNow } from '../../stores/clock'
import { useOnline } from '../../stores/connection'
import { useInvoice } from '../../stores/invoices'
import { useAccount } from '../../stores/session'
import { canVoid, invoiceStatus, outdatedWarning } from '../../utils/invoices.js'
import { dotted } from '../../utils/words.js'
import { CheckoutScreen } from './CheckoutScreen'
import { CommissionPanel } from './CommissionPanel'
import { Lines } from './Lines'
import { VoidAction } from './VoidAction'

/** @param {import('../routes').PageProps<'Checkout'>} props */
export default function Checkout({ route, navigation }) {
  const { user } = useAccount()
  const query = useInvoice(route.params.invoiceId)
  const online = useOnline()
  const now = useNow()
  const invoice = query.data
  if (!invoice) {
    return (
      <Screen onBack={navigation.goBack}>
        <QueryState query={query} />
      </Screen>
    )
  }

  const isAdvisor = user.role === 'advisor'
  const isVoid = invoice.state === 'void'
  const warning = outdatedWarning(invoice, user.role)
  const voidAction = isAdvisor && canVoid(invoice) && <VoidAction invoice={invoice} />
  return (
    <CheckoutScreen key={invoice.id} onBack={navigation.goBack}>
      <Heading
        eyebrow={dotted(`Invoice ${invoice.number}`, invoice.tripTitle)}
        title="Checkout"
        subtitle={dotted(isAdvisor && invoice.clientName, `Issued ${issuedOn(invoice)}`, invoice.currency)}
      />
      <View style={{ alignItems: 'flex-start' }}>
        <Chip {...invoiceStatus(invoice)} />
      </View>
      {isVoid && <Notice tone="muted">This invoice is void. There is nothing to pay on it.</Notice>}
      {!!warning && <Notice tone="warning">{warning}</Notice>}
      {!!warning && voidAction}
      <Lines lines={invoice.lines} total={invoice.total} currency={invoice.currency} />
      {isAdvisor && !user.hideCommissions && <CommissionPanel invoice={invoice} />}
      {!warning && voidAction}
      {!online && <Freshness online={false} saved now={now} updatedAt={query.dataUpdatedAt} />}
    </CheckoutScreen>
  )
}
