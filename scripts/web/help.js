// PENDING
/** Writes the help pages into a web build, under /help. @param {string} _folder */
export async function addHelpPages(_folder) {}
