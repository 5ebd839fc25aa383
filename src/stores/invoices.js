// PENDING
/** @type {import('./services').Service} */
export const watchInvoices = () => ({ stop() {} })
