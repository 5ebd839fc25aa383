// PENDING
/** @type {import('./index.js').Simulator} */
export const anthropic = { start: () => ({}) }
