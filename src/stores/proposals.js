// PENDING
export const useProposalsToAnswer = () => 0

/** @type {import('./services').Service} */
export const watchProposals = () => ({ stop() {} })
