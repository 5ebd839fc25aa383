// PENDING
export function registerWidgets() {}
