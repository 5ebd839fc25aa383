import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as pause } from 'node:timers/promises'
import { callServer, withAgency } from './fixtures.js'

const agency = withAgency()

test('only the job secret passes the job routes', async () => {
  const { stack, advisor } = agency
  const statusWith = async (token) => (await callServer(stack, token, 'POST', '/jobs/unknown')).status
  assert.equal(await statusWith(undefined), 401)
  assert.equal(await statusWith(advisor.token), 403)
  assert.equal(await statusWith(stack.env.SUPABASE_ANON_KEY), 403)
  assert.equal(await statusWith(stack.env.JOB_SECRET), 404)
})

test('the database reaches the job routes with that secret', async () => {
  const { stack } = agency
  await stack.sql(`select private.call_server('unknown')`)
  const answered = () => stack.sql(`select from net._http_response where content like '%no such route%'`)
  for (let tries = 0; tries < 200 && !(await answered()).length; tries++) await pause(100)
  assert.equal((await answered()).length, 1)
})
