import { Hono } from 'hono'
import { cors } from 'hono/cors'
import { clientRoutes } from './clients.js'
import { readEnv } from './env.js'
import { logFailure, Refusal } from './http.js'

/** @param {Record<string, string | undefined>} variables */
export function createApp(variables) {
  const env = readEnv(variables)
  const app = new Hono().basePath('/api')

  // Any origin may ask: a caller is known by a bearer token, never by a cookie.
  app.use(cors({ origin: '*', maxAge: 7200 }))
  app.route('/clients', clientRoutes(env))

  app.notFound((c) => c.json({ message: 'There is no such route.' }, 404))
  app.onError((error, c) => {
    const refusal =
      error instanceof Refusal
        ? error
        : new Refusal(500, 'Something went wrong on our side. Please try again.')
    if (refusal.status >= 500) logFailure(error)
    return c.json({ message: refusal.message, hint: refusal.hint }, refusal.status)
  })
  return app
}
