// PENDING
/** @type {import('./services').Service} */
export const keepSnapshotPublished = () => ({ stop() {} })

export async function publishSnapshot() {}
