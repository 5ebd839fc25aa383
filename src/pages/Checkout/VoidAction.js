import { useState } from 'react'
import { Button } from '../../components/Button'
import { ConfirmDialog } from '../../components/Dialog'
import { useOnline } from '../../stores/connection'
import { useVoidInvoice } from '../../stores/invoices'
import { messageOf, NEEDS_CONNECTION } from '../../utils/errors.js'
import { dotted } from '../../utils/words.js'

/** @param {{ invoice: import('../../utils/invoices.js').Invoice }} props */
export function VoidAction({ invoice }) {
  const online = useOnline()
  const { mutate, reset, isPending, error } = useVoidInvoice()
  const [asking, setAsking] = useState(false)
  function close() {
    setAsking(false)
    reset()
  }
  return (
    <>
      <Button
        kind="danger"
        label={dotted('Void invoice', !online && NEEDS_CONNECTION)}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`Void invoice ${invoice.number}?`}
          message={`${invoice.clientName} can no longer pay it, and its bookings can go on a new invoice. This cannot be undone.`}
          keepLabel="Keep invoice"
          confirmLabel="Void invoice"
          busy={isPending}
          error={error ? messageOf(error) : undefined}
          onConfirm={() => mutate(invoice.id)}
          onClose={close}
        />
      )}
    </>
  )
}
