import assert from 'node:assert/strict'
import { generateKeyPairSync } from 'node:crypto'
import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { after, before, test } from 'node:test'
import { createServiceAccount } from '../../supabase/functions/api/google.js'
import { createAdvisor } from '../demo/people.js'
import { callAuth, startTestStack } from '../testing/harness.js'
import { PROJECT_ID } from './project.js'

const ADVISOR = { name: 'Ann', email: 'ann@example.com', password: 'first-secret' }
let stack

before(async () => {
  stack = await startTestStack()
  await createAdvisor(stack, ADVISOR)
})
after(() => stack.stop())

const controlPage = async () => (await fetch(`${stack.url}/demo`)).text()
const linksOn = (page) =>
  [...page.matchAll(/href="(http[^"]+)"/g)].map(([, href]) => href.replaceAll('&amp;', '&'))

const lookUp = (token) =>
  fetch(`${stack.env.FIREBASE_AUTH_URL}/v1/projects/${PROJECT_ID}/accounts:lookup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify({ email: [ADVISOR.email] }),
  })

test("administration needs the service account's token", async () => {
  const token = await createServiceAccount(stack.env.FIREBASE_SERVICE_ACCOUNT).accessToken()
  assert.equal((await (await lookUp(token)).json()).users[0].email, ADVISOR.email)
  const person = await stack.signIn(ADVISOR.email, ADVISOR.password)
  for (const other of ['owner', 'ya29.anything', person.token])
    assert.equal((await lookUp(other)).status, 401)
  assert.equal((await lookUp()).ok, false)
})

test('a call is answered although its connection is still sending the reply before', async () => {
  const { hostname, port, host } = new URL(stack.url)
  const body = JSON.stringify({ email: ADVISOR.email, password: ADVISOR.password })
  const signIn = (connection) =>
    [
      'POST /identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo HTTP/1.1',
      `Host: ${host}`,
      `Connection: ${connection}`,
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
      '',
      body,
    ].join('\r\n')
  const socket = connect(Number(port), hostname)
  socket.write(signIn('keep-alive') + signIn('close'))
  assert.deepEqual((await text(socket)).match(/(?<=HTTP\/1\.1 )\d+/g), ['200', '200'])
})

test('another key gets no token', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' })
  const forged = JSON.stringify({ ...JSON.parse(stack.env.FIREBASE_SERVICE_ACCOUNT), private_key })
  await assert.rejects(
    createServiceAccount(forged).accessToken(),
    ({ response }) => response.data.error === 'invalid_grant',
  )
})

test("the emulator's own routes are not served", async () => {
  const base = `${stack.url}/emulator/v1/projects/${PROJECT_ID}`
  const headers = { Authorization: 'Bearer owner' }
  assert.equal((await fetch(`${base}/oobCodes`, { headers })).status, 404)
  assert.equal((await fetch(`${base}/accounts`, { method: 'DELETE', headers })).status, 404)
})

test('a new client signs in with the link on the control page, once', async () => {
  const { token } = await stack.signIn(ADVISOR.email, ADVISOR.password)
  const added = await fetch(`${stack.url}/functions/v1/api/clients`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ name: 'Bob', email: 'bob@example.com', phone: null }),
  })
  const { client } = await added.json()
  const [url] = linksOn(await controlPage())
  assert.deepEqual(stack.sentLinks().at(-1), { email: 'bob@example.com', kind: 'signIn', url })

  const landing = new URL((await fetch(url, { redirect: 'manual' })).headers.get('Location'))
  assert.equal(landing.origin + landing.pathname, `${stack.url}/sign-in`)
  const signIn = () =>
    callAuth(stack, 'signInWithEmailLink', {
      email: client.email,
      oobCode: landing.searchParams.get('oobCode'),
    })
  const { idToken } = await signIn()
  assert.equal((await stack.withToken(idToken).rpc('my_account')).data.user.id, client.id)
  await assert.rejects(signIn(), /INVALID_OOB_CODE/)
  assert.ok(!linksOn(await controlPage()).includes(url))
})

test('a reset link opens a form that changes the password, once', async () => {
  const email = 'cy@example.com'
  await callAuth(stack, 'signUp', { email, password: 'forgotten' })
  await callAuth(stack, 'sendOobCode', { requestType: 'PASSWORD_RESET', email })
  const { kind, url } = stack.sentLinks().at(-1)
  assert.equal(kind, 'passwordReset')
  const submit = async (password) =>
    (await fetch(url, { method: 'POST', body: new URLSearchParams({ password }) })).text()

  assert.match(await (await fetch(url)).text(), /New password for cy@example.com/)
  assert.match(await submit('tiny'), /at least 6 characters/)
  assert.match(await submit('remembered'), /Password changed/)
  assert.match(await submit('once again'), /no longer works/)
  await assert.rejects(stack.signIn(email, 'forgotten'), /INVALID_PASSWORD/)
  assert.ok((await stack.signIn(email, 'remembered')).uid)
})

test('an address stays text on the control page', async () => {
  await callAuth(stack, 'sendOobCode', {
    requestType: 'EMAIL_SIGNIN',
    email: '"><b>@example.com',
    continueUrl: stack.url,
  })
  const page = await controlPage()
  assert.match(page, /&quot;&gt;&lt;b&gt;@example.com/)
  assert.doesNotMatch(page, /<b>/)
})

test('an account that could not be saved is not acknowledged', async () => {
  await stack.sql('alter table local.auth_accounts add constraint full_disk check (false) not valid')
  await assert.rejects(
    callAuth(stack, 'signUp', { email: 'di@example.com', password: 'secret' }),
    /Could not save/,
  )
  await stack.sql('alter table local.auth_accounts drop constraint full_disk')
  assert.ok((await stack.signIn(ADVISOR.email, ADVISOR.password)).uid)
})
