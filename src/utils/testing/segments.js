import { toInstant } from '../time.js'

/** A booked segment. `at` and `until` are "DATE TIME" on the clocks of the place. */
export const booked = ({ at, until, tz = 'Asia/Tokyo', endTz = null, title, ...fields }) => ({
  id: title,
  tripId: 'trip',
  type: 'tour',
  state: 'booked',
  title,
  startAt: toInstant(...at.split(' '), tz),
  endAt: until ? toInstant(...until.split(' '), endTz ?? tz) : null,
  localTz: tz,
  endTz,
  supplier: null,
  contacts: [],
  confirmationNo: null,
  address: null,
  dropOffAddress: null,
  lat: null,
  lng: null,
  notes: null,
  price: null,
  currency: 'EUR',
  proposalId: null,
  version: 1,
  flight: null,
  driver: null,
  ...fields,
})

export function bookedFlight(origin, destination, fields) {
  const segment = booked({ type: 'flight', title: `${origin} to ${destination}`, ...fields })
  const flight = {
    id: `row ${segment.id}`,
    carrier: 'BA',
    number: '7',
    date: fields.at.slice(0, 10),
    origin,
    originCity: origin,
    originName: origin,
    destination,
    destinationCity: destination,
    destinationName: destination,
    cabin: 'first',
    fare: '0.00',
    departsAt: segment.startAt,
    arrivesAt: segment.endAt,
  }
  return { ...segment, flight }
}

export const tripOf = (segments, fields) => ({
  id: 'trip',
  title: 'Japan in blossom',
  status: 'active',
  startDate: '2027-03-27',
  endDate: '2027-04-09',
  destinationAirport: 'HND',
  destinationCity: 'Tokyo',
  destinationTz: 'Asia/Tokyo',
  segments,
  ...fields,
})
