// PENDING
export default function Thread() {
  return null
}
