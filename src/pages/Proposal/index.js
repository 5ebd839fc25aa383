// PENDING
export default function Proposal() {
  return null
}
