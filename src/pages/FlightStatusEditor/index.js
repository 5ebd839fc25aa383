// PENDING
export default function FlightStatusEditor() {
  return null
}
