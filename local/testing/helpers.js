import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { UnsecuredJWT } from 'jose'
import { PROJECT_ID } from '../firebase/project.js'

/** A token as the Auth emulator would issue it. */
export const tokenFor = (sub, claims = {}) =>
  new UnsecuredJWT({
    sub,
    role: 'authenticated',
    iss: `https://securetoken.google.com/${PROJECT_ID}`,
    aud: PROJECT_ID,
    exp: Math.floor(Date.now() / 1000) + 3600,
    ...claims,
  }).encode()

/** Resolves to the first truthy answer. */
export async function until(ask) {
  const deadline = Date.now() + 90_000
  while (Date.now() < deadline) {
    const answer = await ask()
    if (answer) return answer
    await setTimeout(20)
  }
  throw new Error(`Gave up waiting for ${ask}`)
}

/** A folder that is removed when the test file ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'itinerary-'))
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }))
  return folder
}
