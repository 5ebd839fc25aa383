import assert from 'node:assert/strict'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { after, before, test } from 'node:test'
import { throwAwayDatabase } from '../testing/harness.js'
import { temporaryFolder } from '../testing/helpers.js'
import { openDatabase } from './index.js'
import { installPlatform, migrate } from './migrate.js'

let place, db

before(async () => {
  place = await throwAwayDatabase()
  db = await openDatabase(place)
  await installPlatform(db)
})
after(async () => {
  await db.close()
  await place.drop()
})

test('a table with no revoke is open to every role, as on hosted Supabase', async () => {
  await db.sql('create table forgotten (id serial)')
  for (const role of ['anon', 'authenticated', 'service_role']) {
    const rows = await db.asCaller({ role }, (sql) =>
      sql('insert into forgotten default values returning id'),
    )
    assert.equal(rows.length, 1)
  }
})

test('revoking a function from public alone leaves it open, as on hosted Supabase', async () => {
  await db.sql(
    'create function half_shut() returns int return 1; revoke all on function half_shut from public',
  )
  assert.deepEqual(await db.asCaller({ role: 'anon' }, (sql) => sql('select half_shut()')), [
    { half_shut: 1 },
  ])
})

test('extensions install into their schema, which is on the search path', async () => {
  await db.sql('create extension unaccent with schema extensions')
  const rows = await db.asCaller({ role: 'anon' }, (sql) =>
    sql(`select unaccent('Malé'), length(gen_random_bytes(2))`),
  )
  assert.deepEqual(rows, [{ unaccent: 'Male', length: 2 }])
})

test('transactions begun together stay apart', async () => {
  const subjectSeenBy = (sub) =>
    db.asCaller({ role: 'authenticated', sub }, async (sql) => (await sql('select auth.jwt()'))[0].jwt.sub)
  assert.deepEqual(await Promise.all(['ann', 'bob', 'cy'].map(subjectSeenBy)), ['ann', 'bob', 'cy'])
})

test('each migration runs once, in order, and one that fails leaves nothing', async () => {
  const folder = temporaryFolder()
  const write = (name, text) => writeFileSync(join(folder, name), text)
  const steps = async () => (await db.sql('select n from steps order by n')).map(({ n }) => n)

  write('2_fill.sql', 'insert into steps values (2)')
  write('1_make.sql', 'create table steps (n int)')
  await migrate(db, folder)
  write('3_later.sql', 'insert into steps values (3); select 1 / 0')
  await assert.rejects(migrate(db, folder), /3_later.sql failed and was rolled back: division by zero/)
  assert.deepEqual(await steps(), [2])

  write('3_later.sql', 'insert into steps values (3)')
  await installPlatform(db)
  await migrate(db, folder)
  assert.deepEqual(await steps(), [2, 3])
})

test('connections that the server drops are replaced', { skip: !process.env.TEST_DATABASE_URL }, async () => {
  const many = (work) => Promise.allSettled(Array.from({ length: 30 }, () => db.transaction(work)))
  const dropped = await many((sql) => sql('select pg_terminate_backend(pg_backend_pid())'))
  assert.ok(dropped.every(({ status }) => status === 'rejected'))
  for (const { reason } of dropped) assert.match(reason.message, /connection/i)
  const later = await many((sql) => sql('select 1'))
  assert.ok(later.every(({ status }) => status === 'fulfilled'))
})
