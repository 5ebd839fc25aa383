// PENDING
/** @type {import('./index.js').Simulator} */
export const flights = { start: () => ({}) }
