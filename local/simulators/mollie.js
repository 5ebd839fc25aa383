// PENDING
/** @type {import('./index.js').Simulator} */
export const mollie = { start: () => ({}) }
