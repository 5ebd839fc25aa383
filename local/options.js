import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseEnv } from 'node:util'
import { StartError } from './errors.js'

const DEFAULT_PORT = '4300'

/** The stack's options for a person's own use, from the shell's variables or else from .env. */
export function optionsFromEnv() {
  const dotEnv = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {}
  /** @param {string} name */
  const setting = (name) => (process.env[name] ?? dotEnv[name])?.trim() || undefined

  const port = setting('PORT') ?? DEFAULT_PORT
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new StartError(`PORT must be a number up to 65535, not "${port}".`)
  }

  return {
    port: Number(port),
    dataDir: resolve(setting('DATA_DIR') ?? '.data'),
    databaseUrl: setting('DATABASE_URL'),
    demo: true,
    settings: { sentryDsn: setting('SENTRY_DSN'), bugsnagApiKey: setting('BUGSNAG_API_KEY') },
    providerEnv: Object.fromEntries(Object.keys(dotEnv).map((name) => [name, setting(name) ?? ''])),
    onProgress: (/** @type {string} */ step) => console.log(`  ${step}`),
  }
}
