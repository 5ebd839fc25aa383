import { createClient } from '@supabase/supabase-js'
import { idToken } from './auth'
import { fromWire, toWire } from './naming'
import { replyError, REQUEST_TIMEOUT } from './replyErrors'
import { settings } from './settings'

export const supabase = createClient(settings.supabaseUrl, settings.supabaseAnonKey, {
  accessToken: idToken,
  db: { timeout: REQUEST_TIMEOUT },
})

/**
 * Calls a database function.
 * @template Result
 * @param {string} name @param {object} [args]
 * @returns {Promise<Result>}
 */
export async function call(name, args = {}) {
  const { data, error, status } = await supabase.rpc(name, toWire(args))
  if (error) throw replyError(status, error)
  return /** @type {Result} */ (fromWire(data))
}
