// PENDING
/** @type {import('./services').Service} */
export const registerForPush = () => ({ stop() {} })

export function registerPushHandlers() {}
