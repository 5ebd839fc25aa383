import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { appSaved, button, heading, shown, signIn } from './testing/app.js'
import { expect, test as withoutKeys } from './testing/fixtures.js'
import { japan } from './testing/japan.js'

const SDK_FILE = /\/(sentry|bugsnag)-[^/]+\.js$/
const BOOKING = 'QX7L2M for Kenji Mori, +819012345678, 1-5-6 Otemachi'

/** One loopback server in place of both services. It keeps each request whole, headers too. */
async function startReceiver() {
  const receiver = { requests: [], down: false }
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request
    const body = await text(request)
    if (method === 'POST') receiver.requests.push({ url, headers, body })
    if (method === 'POST' && receiver.down) return request.socket.destroy()
    response
      .writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' })
      .end('{}')
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const bodies = (path) => receiver.requests.filter(({ url }) => url.startsWith(path)).map(({ body }) => body)
  return Object.assign(receiver, {
    host: `127.0.0.1:${server.address().port}`,
    sentry: () => bodies('/api/1/envelope').map((body) => JSON.parse(body.split('\n')[2])),
    bugsnag: () => bodies('/bugsnag').flatMap((body) => JSON.parse(body).events),
    stop: () => server.close().closeAllConnections(),
  })
}

const test = withoutKeys.extend({
  receiver: [
    async ({ playwright: _ }, provide) => {
      const receiver = await startReceiver()
      await provide(receiver)
      receiver.stop()
    },
    { scope: 'worker' },
  ],
  appSettings: [
    ({ receiver: { host } }, provide) =>
      provide({
        sentryDsn: `http://key@${host}/1`,
        bugsnagApiKey: '0123456789abcdef0123456789abcdef',
        bugsnagEndpoint: `http://${host}/bugsnag`,
      }),
    { scope: 'worker' },
  ],
  emptyReceiver: [
    ({ receiver }, provide) => provide(Object.assign(receiver, { requests: [], down: false })),
    { auto: true },
  ],
})

// Chromium hides errors that come from evaluated code, so these run as the page's own inline scripts,
// whose stack frames hold the page's address.
const run = (page, content) => page.addScriptTag({ content })
const throwUncaught = (page, message) => run(page, `throw new TypeError(${JSON.stringify(message)})`)
const rejectUnhandled = (page, message) =>
  run(page, `Promise.reject(new RangeError(${JSON.stringify(message)}))`)

/** Sends one last error behind the others, so that a duplicate would have arrived by the time it has. */
async function expectEachOnce(page, receiver, types) {
  const arrived = () => ({
    sentry: receiver
      .sentry()
      .map((event) => event.exception.values[0].type)
      .sort(),
    bugsnag: receiver
      .bugsnag()
      .map((event) => event.exceptions[0].errorClass)
      .sort(),
  })
  const atBoth = (list) => ({ sentry: list.toSorted(), bugsnag: list.toSorted() })
  await expect.poll(arrived).toEqual(atBoth(types))
  await run(page, 'throw new EvalError()')
  await expect.poll(arrived).toEqual(atBoth([...types, 'EvalError']))
}

function expectAnonymous(receiver, client, ...secrets) {
  const sent = JSON.stringify(receiver.requests)
  for (const secret of [
    client.id,
    client.email,
    client.name,
    'QX7L2M',
    'Kenji',
    '9012345678',
    'Otemachi',
    'eyJ',
    ...secrets,
  ]) {
    expect(sent).not.toContain(secret)
  }
  for (const event of receiver.sentry()) {
    expect(
      Object.keys(event).filter((key) => ['user', 'request', 'breadcrumbs', 'extra'].includes(key)),
    ).toEqual([])
    expect(event.sdk.settings.infer_ip).toBe('never')
  }
  for (const { user, request, breadcrumbs } of receiver.bugsnag()) {
    expect({ user, request, breadcrumbs }).toEqual({
      user: { id: '[REDACTED]' },
      request: { clientIp: '[REDACTED]' },
      breadcrumbs: [],
    })
  }
}

test('an uncaught error and an unhandled rejection arrive once at each service, with no personal data', async ({
  advisor,
  client,
  device,
  receiver,
}) => {
  const tripId = await advisor.addTrip(client, japan(10))
  const page = await device({ as: client, path: `/trips/${tripId}` })
  await expect(shown(page, 'Hotel Aoi').first()).toBeVisible()
  await page.evaluate((booking) => {
    history.replaceState(null, '', '?oobCode=ONE-TIME-CODE')
    console.error(booking)
  }, BOOKING)

  await throwUncaught(page, `${client.name} <${client.email}> ${BOOKING}`)
  await rejectUnhandled(page, `Bearer ${client.token}`)

  await expectEachOnce(page, receiver, ['TypeError', 'RangeError'])
  expectAnonymous(receiver, client, tripId, 'ONE-TIME-CODE', 'Japan')
  expect(receiver.sentry()[0].exception.values[0].mechanism.handled).toBe(false)
  expect(receiver.bugsnag()[0].unhandled).toBe(true)
})

test('a page that cannot be drawn is caught, and reported with its stack and release', async ({
  advisor,
  client,
  device,
  receiver,
}) => {
  const tripId = await advisor.addTrip(client, japan(10))
  const page = await device()
  // React cannot draw an object as text, and its error quotes the object's keys.
  await page.route('**/rpc/get_itinerary', async (route) => {
    const json = await (await route.fetch()).json()
    json.trip.title = { [BOOKING]: true }
    await route.fulfill({ json })
  })
  await signIn(page, client, `/trips/${tripId}`)

  await expect(shown(page, 'Something went wrong')).toBeVisible()
  await expect(button(page, 'Try again')).toBeVisible()
  await expectEachOnce(page, receiver, ['Error'])
  expectAnonymous(receiver, client, tripId)

  const [sentry] = receiver.sentry()
  const [bugsnag] = receiver.bugsnag()
  const script = expect.stringMatching(/\/_expo\/.+\.js$/)
  expect(sentry.release).toBe(`luxury-travel-itinerary@${bugsnag.app.version}`)
  expect(bugsnag.app.version).toMatch(/^\d+\.\d+\.\d+/)
  expect(sentry.exception.values[0].value).toBe('Minified React error #31')
  expect(sentry.exception.values[0].stacktrace.frames[0]).toMatchObject({
    filename: script,
    lineno: expect.any(Number),
  })
  expect(bugsnag.exceptions[0].errorMessage).toBe('Minified React error #31')
  expect(bugsnag.exceptions[0].stacktrace[0]).toMatchObject({ file: script, lineNumber: expect.any(Number) })
})

test('an error raised while the SDKs are still downloading is not lost', async ({ device, receiver }) => {
  const page = await device()
  const held = []
  await page.route(SDK_FILE, (route) => held.push(route))
  await page.goto('/', { waitUntil: 'commit' })
  await expect(heading(page, 'Sign in')).toBeVisible()
  await expect.poll(() => held.length).toBe(2)

  await throwUncaught(page, 'early')
  for (const route of held) await route.continue()

  await expectEachOnce(page, receiver, ['TypeError'])
})

test('services that cannot be reached disturb nothing', async ({ advisor, client, device, receiver }) => {
  receiver.down = true
  await advisor.addTrip(client, japan(10))
  const page = await device({ as: client })
  const uncaught = []
  page.on('pageerror', ({ message }) => uncaught.push(message))
  const failed = new Set()
  page.on('requestfailed', (request) => request.url().includes(receiver.host) && failed.add(request.url()))

  await throwUncaught(page, 'ours')
  await expect.poll(() => failed.size).toBe(2)

  await button(page, /Japan in blossom/)
    .last()
    .click()
  await expect(shown(page, 'Hotel Aoi').first()).toBeVisible()
  expect(uncaught).toEqual(['ours'])
  // A failure to send must not itself be reported.
  expect(new Set(receiver.sentry().map((event) => event.exception.values[0].type))).toEqual(
    new Set(['TypeError']),
  )
})

withoutKeys(
  'with no keys, neither SDK is downloaded, by the page or its service worker',
  async ({ client, device }) => {
    const page = await device({ serviceWorkers: 'allow' })
    const requested = []
    page.context().on('request', (request) => requested.push(request.url()))
    await signIn(page, client)
    await throwUncaught(page, 'unreported')
    await appSaved(page)

    const saved = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
      return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url)
    })
    const scripts = [...new Set([...requested, ...saved])].filter((url) => url.endsWith('.js'))
    expect(scripts).not.toEqual([])
    for (const url of scripts) {
      expect(url).not.toMatch(SDK_FILE)
      const code = await (await page.request.get(url)).text()
      expect(/sentry\.javascript|notify\.bugsnag/.test(code), `${url} holds an SDK`).toBe(false)
    }
  },
)
