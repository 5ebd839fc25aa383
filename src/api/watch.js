// PENDING
/** @param {object} _snapshot */
export async function sendToWatch(_snapshot) {}
