import { useState } from 'react'
import { messageOf } from '../../utils/errors.js'
import { Button } from '../Button'
import { ConfirmDialog } from '../Dialog'

/** @typedef {{ noun: string, message: string }} CancelWording */

/** Cancels the record being edited, once confirmed. @param {CancelWording & { onCancel: () => Promise<void> }} props */
export function CancelAction({ noun, message, onCancel }) {
  const [dialog, setDialog] = useState(/** @type {{ busy?: boolean, error?: string } | null} */ (null))
  function confirm() {
    setDialog({ busy: true })
    onCancel().then(
      () => setDialog(null),
      (error) => setDialog({ error: messageOf(error) }),
    )
  }
  return (
    <>
      <Button kind="danger" label={`Cancel ${noun}`} onPress={() => setDialog({})} />
      {dialog && (
        <ConfirmDialog
          {...dialog}
          title={`Cancel this ${noun}?`}
          message={message}
          keepLabel={`Keep ${noun}`}
          confirmLabel={`Cancel ${noun}`}
          onConfirm={confirm}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  )
}
