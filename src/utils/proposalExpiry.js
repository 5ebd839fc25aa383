import { createReader, refuse, within } from './formReader.js'
import { blankMoment, readMoment } from './moments.js'
import { readZone } from './segmentSchedule.js'
import { DAY, localDate, toMs } from './time.js'

/** @typedef {{ lasts: string, until: import('./moments.js').MomentValues, zone: string }} ExpiryValues */

export const CHOSEN_TIME = 'until'

/** In days. */
export const LIFETIMES = [
  { value: '1', label: '24 hours' },
  { value: '3', label: '3 days' },
  { value: '7', label: '7 days' },
  { value: CHOSEN_TIME, label: 'Set a time' },
]

/** @param {string} zone @returns {ExpiryValues} */
export const blankExpiry = (zone) => ({ lasts: '3', until: blankMoment(), zone })

/**
 * @param {ExpiryValues} values @param {number} now
 * @returns {{ input: string | null, errors: import('./formReader.js').FieldErrors,
 *   moment?: import('./moments.js').Moment }}
 */
export function readExpiry({ lasts, until, zone }, now) {
  const { read, result } = createReader()
  if (lasts !== CHOSEN_TIME) return result(new Date(now + Number(lasts) * DAY).toISOString())
  const tz = read('zone', () => readZone(zone))
  const today = localDate(now, tz ?? 'UTC')
  const moment = readMoment(within(read, 'until'), until, { from: today, zoneAt: () => tz })
  if (moment.instant && toMs(moment.instant) <= now) {
    read(moment.date === today ? 'until.time' : 'until.date', () =>
      refuse('The expiry must be in the future.'),
    )
  }
  return { ...result(moment.instant), moment }
}
