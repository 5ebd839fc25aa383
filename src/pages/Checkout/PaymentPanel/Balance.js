import { Fragment } from 'react'
import { View } from 'react-native'
import { Divider } from '../../../components/Card'
import { issuedOn } from '../../../components/InvoiceRow'
import { Text } from '../../../components/Text'
import { space } from '../../../components/theme'
import { balanceOf, isDue, isZero } from '../../../utils/invoices.js'
import { formatAmount } from '../../../utils/money.js'
import { dotted } from '../../../utils/words.js'

/** @param {{ label: string, figure: string, large?: boolean, tone?: 'danger' }} props */
function Entry({ label, figure, large, tone }) {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'baseline', gap: space.md }}>
      <Text variant={large ? 'strong' : 'small'} tone={tone} style={{ flex: 1 }}>
        {label}
      </Text>
      <Text variant={large ? 'heading' : 'body'} tone={tone} figures>
        {figure}
      </Text>
    </View>
  )
}

/** What was paid and what is left. With no payment, the total says it all. @param {Omit<import('./index').WaysProps, 'children'>} props */
export function Balance({ invoice, payments }) {
  const paid = payments.filter(({ state }) => state === 'paid')
  if (invoice.state === 'void' || (!paid.length && isZero(invoice.amountPaid))) return null
  /** @param {string} amount */
  const written = (amount) => formatAmount(amount, invoice.currency)
  return (
    <>
      {!paid.length && <Entry label="Paid" figure={written(`-${invoice.amountPaid}`)} />}
      {paid.map(({ id, amount, method, paidAt, createdAt, amountChargedBack }) => (
        <Fragment key={id}>
          <Entry
            label={dotted(`Paid ${issuedOn({ ...invoice, createdAt: paidAt ?? createdAt })}`, method)}
            figure={written(`-${amount}`)}
          />
          {!isZero(amountChargedBack) && (
            <Entry label="Charged back" figure={written(amountChargedBack)} tone="danger" />
          )}
        </Fragment>
      ))}
      <Divider />
      <Entry
        large
        label={isDue(invoice) ? 'To pay' : 'Paid in full'}
        figure={written(isDue(invoice) ? balanceOf(invoice) : invoice.amountPaid)}
      />
      {!isZero(invoice.amountRefunded) && (
        <Entry label="Since refunded" figure={written(invoice.amountRefunded)} />
      )}
    </>
  )
}
