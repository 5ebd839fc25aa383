import { ConfirmDialog } from '../../components/Dialog'
import { useAttempt } from '../useAttempt'

/** Asks, then acts, and stays open with the reason if that fails.
 * @param {{ title: string, message: string, confirmLabel: string, action: () => Promise<unknown>, onClose: () => void }} props */
export function Confirm({ action, onClose, ...wording }) {
  const { attempt, busy, errorFor } = useAttempt()
  return (
    <ConfirmDialog
      {...wording}
      keepLabel="Keep it"
      busy={!!busy}
      error={errorFor()}
      onConfirm={() => attempt('confirm', () => action().then(onClose))}
      onClose={onClose}
    />
  )
}
