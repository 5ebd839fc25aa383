// PENDING
/** @typedef {{ flightRowId: string }} FlightStatus */
export {}
