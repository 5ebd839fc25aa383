// PENDING
export default function TripProposals() {
  return null
}
