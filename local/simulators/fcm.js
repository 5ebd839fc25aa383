// PENDING
/** @type {import('./index.js').Simulator} */
export const fcm = { start: () => ({}) }
