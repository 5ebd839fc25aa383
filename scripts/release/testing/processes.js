import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

export const inCheckout = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url))

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

/** Runs a command to its end, and gives what it printed. */
export const run = async (command, args, options) =>
  (await promisify(execFile)(command, args, { maxBuffer: 1e8, ...options })).stdout.trim()

/** Starts a server, and resolves once its output matches `ready`. */
export async function serve(command, args, { ready, signal = 'SIGTERM', ...options }) {
  const child = spawn(command, args, options)
  const ended = once(child, 'exit')
  let output = ''
  const match = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text
        if (ready.test(output)) resolve(output.match(ready))
      })
    }
    ended.then(() => reject(new Error(`${command} ended before it was ready:\n${output}`)), reject)
  })
  return {
    match,
    output: () => output,
    stop() {
      child.kill(signal)
      return ended
    },
  }
}
