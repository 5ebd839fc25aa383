import { View } from 'react-native'
import { useValues } from '../../components/form/useFormField'
import { Text } from '../../components/Text'
import { space } from '../../components/theme'
import { formatAmount } from '../../utils/money.js'
import { count } from '../../utils/words.js'

/** @typedef {import('../../utils/invoiceForm.js').InvoiceValues} InvoiceValues */

/** @param {{ read: (values: InvoiceValues) => { total?: string, summed: number } }} props */
export function RunningTotal({ read }) {
  const values = /** @type {InvoiceValues} */ (useValues())
  const { total, summed } = read(values)
  if (!total || !summed) return null
  return (
    <View
      style={{ flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md }}
    >
      <Text variant="small">Total of {count(summed, 'line')}</Text>
      <Text variant="heading" figures>
        {formatAmount(total, values.currency)}
      </Text>
    </View>
  )
}
