import { randomUUID } from 'node:crypto'
import { newTrip, ok, tour } from './fixtures.js'

export const line = (amount, changes) => ({ description: 'Water villa', amount, ...changes })

export const segmentLine = ({ id, price }) => ({ segment_id: id, amount: price })

export const invoiceInput = (trip, lines, changes) => ({
  id: randomUUID(),
  trip_id: trip.id,
  currency: 'EUR',
  lines,
  ...changes,
})

/** An open invoice on a trip of its own, as `get_invoice` gives it. */
export async function newInvoice(agency, lines = [line('1250.00')], changes = {}) {
  const trip = await newTrip(agency, [tour()])
  return ok(agency.advisor.rpc('create_invoice', { invoice: invoiceInput(trip, lines, changes) }))
}
