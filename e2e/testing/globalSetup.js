import { ensureWebBuild } from '../../scripts/web/build.js'

export default async function globalSetup() {
  process.env.E2E_WEB_DIR ??= await ensureWebBuild({ onProgress: console.log })
}
