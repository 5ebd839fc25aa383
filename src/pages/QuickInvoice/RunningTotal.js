import { View } from 'react-native'
import { useValues } from '../../components/form/useFormField'
import { Text } from '../../components/Text'
import { space } from '../../components/theme'
import { formatAmount } from '../../utils/money.js'
import { count } from '../../utils/words.js'

/** @typedef {import('../../utils/invoiceForm.js').InvoiceValues} InvoiceValues */

/** @param {{ read: (values: InvoiceValues) => { total?: string, size: number } }} props */
export function RunningTotal({ read }) {
  const values = /** @type {InvoiceValues} */ (useValues())
  const { total, size } = read(values)
  if (!total || !size) return null
  return (
    <View
      style={{ flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md }}
    >
      <Text variant="small">Total of {count(size, 'line')}</Text>
      <Text variant="heading" figures>
        {formatAmount(total, values.currency)}
      </Text>
    </View>
  )
}
