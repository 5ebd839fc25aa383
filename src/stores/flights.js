import { setFlightStatus } from '../api/flights'
import { useTripAction } from './trips'

export const useSetFlightStatus = () => useTripAction(setFlightStatus)
