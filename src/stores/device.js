import { reportError } from '../api/crashReports'
import * as deviceStore from '../api/deviceStore'

// What is kept on the device: JSON records, each stamped with the version of its format.
const FORMAT = 1

/** @type {Promise<unknown>} */
let lastChange = Promise.resolve()

/** In order, so that a write in flight cannot land after a sign-out's removal. @param {() => Promise<unknown>} change */
function inTurn(change) {
  const result = lastChange.then(change)
  lastChange = result.catch(() => {})
  return result
}

/** A damaged record is left out, and the next sync replaces it. @returns {Promise<Map<string, unknown>>} */
export async function readRecords() {
  await lastChange
  const records = new Map()
  for (const [key, text] of await deviceStore.readAll().catch((error) => (reportError(error), []))) {
    try {
      const { format, value } = JSON.parse(text)
      if (format === FORMAT) records.set(key, value)
    } catch (error) {
      reportError(error)
    }
  }
  return records
}

/** @param {string} key @param {unknown} value */
export const writeRecord = (key, value) =>
  inTurn(() => deviceStore.write(key, JSON.stringify({ format: FORMAT, value })))

/** @param {(key: string) => boolean} unwanted */
export const removeRecords = (unwanted) => inTurn(() => deviceStore.removeWhere(unwanted))

/** Settles once every change so far is on the device. */
export const recordsWritten = () => lastChange
