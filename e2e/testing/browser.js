import { findBrowser } from '../../scripts/browser.js'

export const PHONE = { width: 390, height: 844 }
export const DESK = { width: 1280, height: 860 }

export const launchOptions = () => ({
  executablePath: findBrowser(),
  // No name but our own resolves, so neither a page nor the browser reaches past this machine.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
})
