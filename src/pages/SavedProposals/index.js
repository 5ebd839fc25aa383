// PENDING
export default function SavedProposals() {
  return null
}
