import { useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query'
import * as api from '../api/trips'
import { useIsSaved } from './savedQueries'
import { itineraryQuery, noteItinerary, tripsQuery } from './tripCache'

/** @import { Itinerary, Trip } from '../utils/types.js' */

export const useTrips = () => useQuery(tripsQuery)

/** @param {string | undefined} tripId */
export const useItinerary = (tripId) => useQuery({ ...itineraryQuery(tripId ?? ''), enabled: !!tripId })

/** @param {{ data?: Itinerary }[]} results */
const loaded = (results) => results.flatMap(({ data }) => data ?? [])

/** Those of these trips' itineraries that have arrived. @param {Trip[]} trips */
export const useItineraries = (trips) =>
  useQueries({ queries: trips.map(({ id }) => itineraryQuery(id)), combine: loaded })

/** When this device last knew the itinerary to be current, and whether it holds a copy. @param {string} tripId */
export function useFreshness(tripId) {
  const trips = useTrips()
  const itinerary = useItinerary(tripId)
  const listed = trips.data?.find(({ id }) => id === tripId)
  const confirmed = listed && listed.revision === itinerary.data?.revision
  return {
    updatedAt: Math.max(itinerary.dataUpdatedAt, confirmed ? trips.dataUpdatedAt : 0),
    saved: useIsSaved(itineraryQuery(tripId).queryKey),
  }
}

/** @template Args @param {(args: Args) => Promise<Itinerary>} action */
function useTripAction(action) {
  const client = useQueryClient()
  return useMutation({
    mutationFn: (/** @type {Args} */ args) => action(args),
    onSuccess: (itinerary) => noteItinerary(client, itinerary),
  })
}

export const useSaveTrip = () => useTripAction(api.saveTrip)
export const useCancelTrip = () => useTripAction(api.cancelTrip)
export const useSaveSegments = () => useTripAction(api.saveSegments)
export const useCancelSegment = () => useTripAction(api.cancelSegment)
