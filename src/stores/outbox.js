// PENDING
export const useQueuedCount = () => 0

/** @type {import('./services').Service} */
export const runOutbox = () => ({ stop() {} })
