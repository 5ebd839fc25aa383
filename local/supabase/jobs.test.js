import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { after, before, test } from 'node:test'
import { startTestStack } from '../testing/harness.js'
import { until } from '../testing/helpers.js'

const received = []
const receiver = createServer(async (request, response) => {
  received.push({ url: request.url, headers: request.headers, body: await text(request) })
  if (request.url !== '/silent') response.writeHead(202).end('noted')
})
let stack, receiverUrl

before(async () => {
  stack = await startTestStack()
  await once(receiver.listen(0, '127.0.0.1'), 'listening')
  receiverUrl = `http://127.0.0.1:${receiver.address().port}`
  await stack.sql('create table ticks (job text)')
})
after(async () => {
  await stack.stop()
  receiver.close().closeAllConnections()
})

const schedule = (name, when, command) => stack.sql('select cron.schedule($1, $2, $3)', [name, when, command])
const tick = (name) => `insert into ticks values ('${name}')`
const ticks = async (name) => (await stack.sql('select 1 from ticks where job = $1', [name])).length

async function replyTo(call, params) {
  const [{ id }] = await stack.sql(`select ${call} as id`, params)
  return until(async () => (await stack.sql('select * from net._http_response where id = $1', [id]))[0])
}

test('a job runs again and again until it is unscheduled, and its name replaces it', async () => {
  await schedule('clock', '1 second', tick('clock'))
  await schedule('job', '0 0 1 1 *', tick('replaced'))
  await schedule('job', '1 seconds', tick('job'))
  await until(async () => (await ticks('job')) >= 2)
  await stack.sql(`select cron.unschedule('job')`)

  async function twoTicksLater() {
    const start = await ticks('clock')
    await until(async () => (await ticks('clock')) >= start + 2)
    return ticks('job')
  }
  assert.equal(await twoTicksLater(), await twoTicksLater())
  assert.equal(await ticks('replaced'), 0)
  await stack.sql(`select cron.unschedule('clock')`)
})

test('a failing job is reported and recorded', async (t) => {
  const logged = t.mock.method(console, 'error', () => {})
  await schedule('broken', '1 seconds', 'select 1 / 0')
  const failures = () => stack.sql(`select return_message from cron.job_run_details where status = 'failed'`)
  await until(async () => (await failures()).length >= 2)
  await stack.sql(`select cron.unschedule('broken')`)
  assert.equal((await failures())[0].return_message, 'division by zero')
  assert.match(logged.mock.calls[0].arguments[0], /broken failed: division by zero/)
})

test('schedules that pg_cron refuses are refused', async () => {
  for (const when of ['60 seconds', '0 seconds', '5 minutes', '* * *']) {
    await assert.rejects(schedule('bad', when, 'select 1'), /invalid schedule/)
  }
  await assert.rejects(stack.sql(`select cron.unschedule('missing')`), /could not find/)
})

test('http_post sends a secret from Vault, only once committed, and keeps the reply', async () => {
  const [{ id }] = await stack.sql(`select vault.create_secret('old', 'job key') as id`)
  await stack.sql(`select vault.update_secret($1, 'new')`, [id])
  await assert.rejects(stack.sql(`select net.http_post('${receiverUrl}/undone'); select 1 / 0`))
  const reply = await replyTo(
    `net.http_post(url := $1, body := '{"due": 3}', params := '{"q": "a&b"}', headers := jsonb_build_object(
       'Authorization', (select decrypted_secret from vault.decrypted_secrets where name = 'job key')))`,
    [`${receiverUrl}/poll`],
  )
  assert.deepEqual([reply.status_code, reply.content], [202, 'noted'])
  assert.deepEqual(
    received.map(({ url, headers, body }) => [url, headers.authorization, headers['content-type'], body]),
    [['/poll?q=a%26b', 'new', 'application/json', '{"due": 3}']],
  )
})

test('a request that gets no answer times out', async () => {
  const reply = await replyTo('net.http_get($1, timeout_milliseconds := 50)', [`${receiverUrl}/silent`])
  assert.deepEqual([reply.timed_out, reply.status_code], [true, null])
})

test('nothing is sent beyond this computer', async (t) => {
  const sent = t.mock.method(globalThis, 'fetch', async () => new Response())
  const reply = await replyTo(`net.http_get('https://provider.invalid/')`)
  assert.match(reply.error_msg, /this computer only/)
  assert.equal(sent.mock.callCount(), 0)
})

test('people cannot reach jobs, requests or secrets', async () => {
  const open = await stack.sql(`
    select role, schema from unnest('{anon,authenticated}'::text[]) role,
      unnest('{cron,net,vault,local,realtime}'::text[]) schema
    where has_schema_privilege(role, schema, 'usage')`)
  assert.deepEqual(open, [])
})

test('stopping lets a running job finish, and logs nothing', async (t) => {
  const other = await startTestStack()
  const logged = t.mock.method(console, 'error', () => {})
  const realFetch = fetch
  let stopping
  // Stopped just as the job asks the database for its work.
  await other.sql('select cron.unschedule(jobname) from cron.job')
  const job = realFetch(`${other.url}/functions/v1/api/jobs/payments`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${other.env.JOB_SECRET}` },
  })
  t.mock.method(globalThis, 'fetch', (...request) => {
    stopping ??= other.stop()
    return realFetch(...request)
  })
  assert.equal((await job).status, 200)
  assert.ok(stopping)
  await stopping
  assert.equal(logged.mock.callCount(), 0)
})
