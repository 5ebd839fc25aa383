export { searchAirports } from '../api/trips'
