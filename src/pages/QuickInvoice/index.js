// PENDING
export default function QuickInvoice() {
  return null
}
