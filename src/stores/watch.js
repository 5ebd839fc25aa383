// PENDING
export function listenToWatch() {}
