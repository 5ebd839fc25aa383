// PENDING
export const useUnreadMessages = () => 0

/** @type {import('./services').Service} */
export const watchChat = () => ({ stop() {} })
