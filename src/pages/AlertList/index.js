// PENDING
export default function AlertList() {
  return null
}
