// PENDING
/** One compact line under the trip's title, or nothing. @param {{ tripId: string }} _props */
export function TripProposalsNote(_props) {
  return null
}
