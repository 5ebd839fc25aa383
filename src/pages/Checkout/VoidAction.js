import { useState } from 'react'
import { ConfirmDialog } from '../../components/Dialog'
import { useVoidInvoice } from '../../stores/invoices'
import { messageOf } from '../../utils/errors.js'
import { OnlineButton } from '../OnlineButton'

/** @param {{ invoice: import('../../utils/invoices.js').Invoice }} props */
export function VoidAction({ invoice }) {
  const { mutate, reset, isPending, error } = useVoidInvoice()
  const [asking, setAsking] = useState(false)
  function close() {
    setAsking(false)
    reset()
  }
  return (
    <>
      <OnlineButton kind="danger" label="Void invoice" onPress={() => setAsking(true)} />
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
