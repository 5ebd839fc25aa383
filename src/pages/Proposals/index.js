// PENDING
export default function Proposals() {
  return null
}
