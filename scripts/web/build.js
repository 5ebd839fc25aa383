import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { finishBuild } from './finish.js'

const ROOT = fileURLToPath(new URL('../..', import.meta.url))
const BUILDS = join(ROOT, 'dist', 'web')
const SOURCE_FOLDERS = ['src', 'public', 'assets', 'scripts/web']
const SOURCE_FILES = [
  'index.js',
  'App.js',
  'app.config.js',
  'metro.config.cjs',
  'babel.config.cjs',
  'package-lock.json',
]
// A running stack may still be serving an earlier build.
const KEEP_FOR = 24 * 60 * 60 * 1000

async function sourceFingerprint() {
  const files = [...SOURCE_FILES]
  for (const folder of SOURCE_FOLDERS) {
    const names = await readdir(join(ROOT, folder), { recursive: true })
    files.push(
      ...names
        .filter((name) => /\.\w+$/.test(name) && !/\.test\.js$|testing/.test(name))
        .map((name) => join(folder, name)),
    )
  }
  const hash = createHash('sha256')
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)))
  return hash.digest('hex').slice(0, 12)
}

/** @param {string} folder */
const exportApp = (folder) =>
  promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_UNSTABLE_TREE_SHAKING: '1',
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
      },
    },
  )

async function removeOldBuilds() {
  for (const name of await readdir(BUILDS)) {
    const folder = join(BUILDS, name)
    if (Date.now() - (await stat(folder)).mtimeMs > KEEP_FOR)
      await rm(folder, { recursive: true, force: true })
  }
}

/**
 * Builds the web app, unless these sources have been built already.
 * @param {{ onProgress?: (message: string) => void }} [options]
 * @returns {Promise<string>} The build's folder.
 */
export async function ensureWebBuild({ onProgress } = {}) {
  const webDir = join(BUILDS, await sourceFingerprint())
  if (existsSync(webDir)) return webDir
  onProgress?.('Building the app, which takes a minute or two the first time')
  await mkdir(BUILDS, { recursive: true })
  await removeOldBuilds()
  const draft = await mkdtemp(join(BUILDS, 'unfinished-'))
  try {
    await exportApp(draft)
    await finishBuild(draft)
    // Another process may have finished the same build first.
    if (!existsSync(webDir)) await rename(draft, webDir)
  } finally {
    await rm(draft, { recursive: true, force: true })
  }
  return webDir
}

if (process.argv[1] === fileURLToPath(import.meta.url))
  console.log(await ensureWebBuild({ onProgress: console.error }))
