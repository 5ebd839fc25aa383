/**
 * @typedef {object} CoreEnv
 * @property {string} SUPABASE_URL
 * @property {string} SUPABASE_ANON_KEY
 * @property {string} SUPABASE_SERVICE_ROLE_KEY
 * @property {string} APP_URL
 * @property {string} JOB_SECRET What the database sends when it starts a job.
 * @property {string} [APP_ID] The phone app's bundle id and package name.
 * @property {string} FIREBASE_SERVICE_ACCOUNT Google's JSON key.
 * @property {string} [FIREBASE_AUTH_URL]
 * @property {string} [FIREBASE_LINK_DOMAIN]
 */

/** @typedef {CoreEnv & Record<string, string | undefined>} Env Each provider reads its own keys. */

const REQUIRED = [
  'SUPABASE_URL',
  'SUPABASE_ANON_KEY',
  'SUPABASE_SERVICE_ROLE_KEY',
  'APP_URL',
  'JOB_SECRET',
  'FIREBASE_SERVICE_ACCOUNT',
]

/** @param {Record<string, string | undefined>} variables */
export function readEnv(variables) {
  const missing = REQUIRED.filter((name) => !variables[name])
  if (missing.length) throw new Error(`These settings are missing: ${missing.join(', ')}.`)
  return /** @type {Env} */ (variables)
}
