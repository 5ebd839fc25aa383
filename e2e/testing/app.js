import { PASSWORD } from './people.js'

export async function submitSignIn(page, email, password = PASSWORD) {
  await page.getByLabel('E-mail', { exact: true }).fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
}

/** Signs in, landing on `path`. */
export async function signIn(page, { email }, path = '/') {
  await page.goto(path)
  await submitSignIn(page, email)
  await page.getByRole('heading', { name: 'Sign in' }).waitFor({ state: 'detached' })
}

export const button = (page, name) => page.getByRole('button', { name })

export const heading = (page, name) => page.getByRole('heading', { name })

/** Pages beneath the top one stay in the document, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true })

/** Resolves once the service worker holds the whole app. */
export const appSaved = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')

/** Everything that the app has stored in this browser's database, as text. */
export const deviceContents = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('itinerary').onsuccess = ({ target: { result: database } }) => {
          const read = database.transaction('saved').objectStore('saved').getAll()
          read.onsuccess = () => resolve(read.result.join('\n'))
        }
      }),
  )
