// PENDING
/** @type {import('./index.js').Simulator} */
export const places = { start: () => ({}) }
