import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseEnv } from 'node:util'
import { StartError } from './errors.js'

const DEFAULT_PORT = 4300
const SHUTDOWN_DEADLINE_MS = 5000

const dotEnv = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {}
/** @param {string} name */
const setting = (name) => (process.env[name] ?? dotEnv[name])?.trim() || undefined

function readPort() {
  const text = setting('PORT') ?? `${DEFAULT_PORT}`
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text)
  throw new StartError(`PORT must be a number up to 65535, not "${text}".`)
}

/** @param {string} step */
const onProgress = (step) => console.log(`  ${step}`)

async function start() {
  const port = readPort()
  const { startStack } = await import('./stack.js')
  const { ensureWebBuild } = await import('../scripts/web/build.js')
  return startStack({
    port,
    dataDir: resolve(setting('DATA_DIR') ?? '.data'),
    databaseUrl: setting('DATABASE_URL'),
    demo: true,
    webDir: () => ensureWebBuild({ onProgress }),
    settings: { sentryDsn: setting('SENTRY_DSN'), bugsnagApiKey: setting('BUGSNAG_API_KEY') },
    providerEnv: Object.fromEntries(Object.keys(dotEnv).map((name) => [name, setting(name) ?? ''])),
    onProgress,
  })
}

/** @param {string} url */
async function welcome(url) {
  const { DEMO_ACCOUNTS, DEMO_PASSWORD } = await import('./demo/index.js')
  const width = Math.max(...DEMO_ACCOUNTS.map(({ email }) => email.length))
  const accounts = DEMO_ACCOUNTS.map(({ email, about }) => `  ${email.padEnd(width)}  ${about}`)
  console.log(`
Ready: ${url}

Demo accounts (password ${DEMO_PASSWORD}):
${accounts.join('\n')}

Sent links and simulators: ${url}/demo
Press Ctrl-C to stop.`)
}

/** @type {import('./stack.js').Stack | undefined} */
let stack
let stopping = false

// A start that is cut short needs no tidying: the next one recovers from it.
async function stop() {
  if (stopping) return
  stopping = true
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS)
  await stack?.stop()
  process.exit()
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop)

try {
  console.log('Starting the local stack')
  stack = await start()
  await welcome(stack.url)
} catch (error) {
  console.error(error instanceof StartError ? `\n${error.message}` : error)
  process.exit(1)
}
