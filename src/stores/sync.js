import { watchConnection } from '../api/connection'
import { watchForeground } from '../api/foreground'
import { watchRows } from '../api/realtime'
import { kindOf } from '../utils/errors.js'
import { MINUTE } from '../utils/time.js'
import { useConnection } from './connection'
import { dropOldItineraries, noteTrip, refreshItinerary, tripsQuery } from './tripCache'

const CHECK_EVERY = 5 * MINUTE
const RETRY_AFTER = 10_000

/**
 * Keeps the cache current. One catch-up serves start, reconnection and return to the app; live events
 * only make a change arrive sooner.
 * @param {import('@tanstack/react-query').QueryClient} client
 * @param {import('../utils/types.js').User} user
 * @param {() => Promise<void>} refreshAccount
 */
export function startSync(client, user, refreshAccount) {
  /** @type {Promise<void> | null} */
  let running = null
  let again = false
  let stopped = false
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer

  async function refreshTrips() {
    const trips = await client.fetchQuery({ ...tripsQuery, staleTime: 0 })
    if (stopped) return
    useConnection.setState({ reachable: true })
    dropOldItineraries(client, user, trips)
    await Promise.all(trips.map((trip) => refreshItinerary(client, user, trip)))
  }

  /** @param {number} delay */
  function schedule(delay) {
    clearTimeout(timer)
    if (!stopped) timer = setTimeout(catchUp, delay)
  }

  /** @param {unknown} error */
  function failed(error) {
    if (!stopped && kindOf(error) === 'offline') useConnection.setState({ reachable: false })
    schedule(RETRY_AFTER)
  }

  async function run() {
    do {
      again = false
      const others = client.invalidateQueries(
        { predicate: ({ queryKey }) => queryKey[0] !== 'trips' && queryKey[0] !== 'itinerary' },
        { cancelRefetch: false },
      )
      await Promise.all([refreshTrips(), refreshAccount(), others]).then(() => schedule(CHECK_EVERY), failed)
    } while (again && !stopped)
    running = null
  }

  function catchUp() {
    again = true
    return (running ??= run())
  }

  const stops = [
    watchConnection((connected) => {
      useConnection.setState({ connected })
      if (connected) catchUp()
    }),
    watchForeground(catchUp),
    watchRows({
      table: 'trips',
      column: user.role === 'client' ? 'client_id' : 'advisor_id',
      value: user.id,
      onConnect: catchUp,
      onRow(/** @type {import('../utils/types.js').Trip} */ trip) {
        // A list that is already on its way may be older than this.
        if (running) again = true
        noteTrip(client, trip)
        refreshItinerary(client, user, trip).catch(failed)
      },
    }),
  ]

  return {
    catchUp,
    stop() {
      stopped = true
      clearTimeout(timer)
      for (const stop of stops) stop()
    },
  }
}
