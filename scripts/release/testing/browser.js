import { chromium } from '@playwright/test'
import { launchOptions } from '../../../e2e/testing/browser.js'

/** A page in a browser that closes when the test ends. */
export async function newPage(t, options) {
  const browser = await chromium.launch(launchOptions())
  t.after(() => browser.close())
  const page = await browser.newPage(options)
  page.setDefaultTimeout(90_000)
  return page
}
