/**
 * @typedef {object} Env
 * @property {string} SUPABASE_URL
 * @property {string} SUPABASE_ANON_KEY
 * @property {string} SUPABASE_SERVICE_ROLE_KEY
 * @property {string} APP_URL
 * @property {string} [APP_ID] The phone app's bundle id and package name.
 * @property {string} FIREBASE_SERVICE_ACCOUNT Google's JSON key.
 * @property {string} [FIREBASE_AUTH_URL]
 * @property {string} [FIREBASE_LINK_DOMAIN]
 */

const REQUIRED = [
  'SUPABASE_URL',
  'SUPABASE_ANON_KEY',
  'SUPABASE_SERVICE_ROLE_KEY',
  'APP_URL',
  'FIREBASE_SERVICE_ACCOUNT',
]

/** @param {Record<string, string | undefined>} variables */
export function readEnv(variables) {
  const missing = REQUIRED.filter((name) => !variables[name])
  if (missing.length) throw new Error(`These settings are missing: ${missing.join(', ')}.`)
  return /** @type {Env} */ (variables)
}
