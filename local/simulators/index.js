import { anthropic } from './anthropic.js'
import { fcm } from './fcm.js'
import { flights } from './flights.js'
import { googleOAuth } from './googleOAuth.js'
import { mailbox } from './mailbox.js'
import { mollie } from './mollie.js'
import { places } from './places.js'

/**
 * @typedef {object} Context
 * @property {string} url the stack's origin
 * @property {import('../database/index.js').Database} db
 * @property {import('../firebase/auth.js').AuthEmulator} auth
 * @property {import('../firebase/google.js').ServiceAccount} serviceAccount
 *
 * @typedef {object} Running
 * @property {import('hono').Hono} [routes] mounted at the stack's root
 * @property {Record<string, string>} [env] what points the server function's adapter at those routes
 * @property {() => import('../control/layout.js').Html} [section] its part of the control page
 *
 * @typedef {object} Simulator
 * @property {string} [realKey] the setting whose presence switches this service to the real thing
 * @property {(context: Context) => Running | Promise<Running>} start
 */

/** In the order of their sections on the control page. */
const SIMULATORS = [mailbox, flights, mollie, fcm, places, anthropic, googleOAuth]

/**
 * @param {Context} context
 * @param {Record<string, string>} providerEnv the real keys
 * @param {Simulator[]} simulators
 */
export function startSimulators(context, providerEnv, simulators = SIMULATORS) {
  const needed = simulators.filter(({ realKey }) => !(realKey && providerEnv[realKey]))
  return Promise.all(needed.map((simulator) => simulator.start(context)))
}
