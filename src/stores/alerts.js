// PENDING
export const useUnreadAlerts = () => 0

/** @type {import('./services').Service} */
export const watchAlerts = () => ({ stop() {} })
