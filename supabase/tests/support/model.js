import { Hono } from 'hono'
import { getRequestListener } from '@hono/node-server'
import { listen } from '../../../local/server.js'
import { anthropic, SIMULATED_KEY } from '../../../local/simulators/anthropic.js'

/** The model's simulator on a port of its own. Give `env` to a stack as its `providerEnv`. */
export async function startModel() {
  const server = await listen(0)
  const app = new Hono().route('/', anthropic.start().routes)
  server.handle({ request: getRequestListener(app.fetch, { overrideGlobalObjects: false }), upgrade() {} })
  const url = `${server.url}/demo/anthropic`
  return {
    env: { ANTHROPIC_API_KEY: SIMULATED_KEY, ANTHROPIC_BASE_URL: url },
    script: (script) => fetch(`${url}/script`, { method: 'PUT', body: JSON.stringify(script) }),
    calls: async () => (await fetch(`${url}/calls`)).json(),
    stop: server.close,
  }
}
