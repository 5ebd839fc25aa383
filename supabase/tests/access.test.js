// Every table and function, as every kind of caller. The last tests fail if the database exposes anything
// that TABLES and FUNCTIONS do not list.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { callAuth } from '../../local/testing/harness.js'
import * as given from './fixtures.js'

const { flight, newAdvisor, newClient, newEmail, newTrip, ok, tour, transfer, withAgency } = given

const MEMBERS = ['client', 'otherClient', 'advisor', 'otherAdvisor']
const CALLERS = ['anon', 'selfRegistered', 'noUserRow', 'wrongProject', ...MEMBERS]
const DENIED = '42501'

/** A trip with a row in every table. */
async function fullTrip(owners) {
  const car = transfer()
  const trip = await newTrip(owners, [flight(), car])
  await ok(trip.save({ ...car, version: 1, driver: null }, transfer()))
  return trip
}

const world = withAgency(async (agency) => {
  const { stack, advisor } = agency
  const otherClient = await newClient(stack, advisor, 'Otto Other')
  const otherAdvisor = await newAdvisor(stack, 'Rita Rival')
  const noUserRow = await newClient(stack, advisor)
  await stack.sql('delete from public.users where id = $1', [noUserRow.id])
  const { idToken } = await callAuth(stack, 'signUp', { email: newEmail(), password: given.PASSWORD })

  await fullTrip({ stack, advisor, client: otherClient })
  await fullTrip({ stack, advisor: otherAdvisor, client: await newClient(stack, otherAdvisor) })
  Object.assign(agency, {
    otherClient,
    otherAdvisor,
    noUserRow,
    anon: { supabase: stack.anon },
    selfRegistered: { supabase: stack.withToken(idToken) },
    wrongProject: { supabase: advisor.supabase },
    trip: await fullTrip(agency),
    draft: await newTrip(agency),
  })
})

/** The gateway stops other projects' tokens, so for `wrongProject` it is the database's trust that moves. */
async function as(name, action) {
  if (name !== 'wrongProject') return action(world[name])
  const trust = (id) => ok(world.stack.service.rpc('set_firebase_project', { project_id: id }))
  await trust('another-project')
  try {
    return await action(world[name])
  } finally {
    await trust(world.stack.settings.firebase.projectId)
  }
}

const isOwner = (row, id) => row.client_id === id || row.advisor_id === id

/** Whether the member with this id may read a row. */
const TABLES = {
  airports: { key: 'iata', visible: () => true },
  alerts: { key: 'id', visible: (row, id) => row.user_id === id, readers: ['client', 'otherClient'] },
  currencies: { key: 'code', visible: () => true },
  drivers: { key: 'segment_id', visible: isOwner },
  flight_rows: { key: 'id', visible: isOwner },
  segments: { key: 'id', visible: isOwner },
  trips: {
    key: 'id',
    visible: (row, id) => row.advisor_id === id || (isOwner(row, id) && row.id !== world.draft.id),
  },
  users: { key: 'id', visible: (row, id) => row.id === id || row.advisor_id === id },
}

const idsOf = (rows) => rows.map(({ id }) => id).sort()
const rowsOf = (table) => ok(world.stack.service.from(table).select().order(TABLES[table].key).limit(200))
const everything = () => Promise.all(Object.keys(TABLES).map(rowsOf))
const person = () => ({ name: 'Eve', email: newEmail() })
const serverOnly = (args) => ({ args, grantees: ['service_role'], allowed: [] })

/** `allowed` callers must get what `expect` checks. All others get a refusal or nothing, and change nothing. */
const FUNCTIONS = {
  my_account: {
    grantees: ['anon', 'authenticated'],
    allowed: MEMBERS,
    expect: ({ user }, caller) => assert.equal(user.id, caller.id),
  },
  update_my_account: {
    args: () => ({ phone: '+442079460999', hide_commissions: false }),
    allowed: MEMBERS,
    expect: ({ user }, caller) => assert.deepEqual([user.id, user.phone], [caller.id, '+442079460999']),
  },
  list_clients: {
    allowed: ['advisor', 'otherAdvisor'],
    expect: async (clients, { id }) =>
      assert.deepEqual(idsOf(clients), idsOf((await rowsOf('users')).filter((row) => row.advisor_id === id))),
  },
  list_trips: {
    allowed: MEMBERS,
    expect: async (trips, { id }) =>
      assert.deepEqual(
        idsOf(trips),
        idsOf((await rowsOf('trips')).filter((row) => TABLES.trips.visible(row, id))),
      ),
  },
  search_airports: {
    args: () => ({ query: 'LHR' }),
    allowed: MEMBERS,
    expect: ([first]) => assert.equal(first.iata, 'LHR'),
  },
  get_itinerary: {
    args: () => ({ trip_id: world.trip.id }),
    allowed: ['client', 'advisor'],
    expect: ({ segments, flight_rows, drivers }) =>
      assert.deepEqual([segments.length, flight_rows.length, drivers.length], [3, 1, 1]),
  },
  save_trip: {
    args: async () => ({ trip: { ...(await newTrip(world, [tour()])).input, version: 1, title: 'Renamed' } }),
    allowed: ['advisor'],
    expect: ({ trip }) => assert.equal(trip.title, 'Renamed'),
  },
  cancel_trip: {
    args: async () => ({ trip_id: (await newTrip(world, [tour()])).id, version: 1 }),
    allowed: ['advisor'],
    expect: ({ trip }) => assert.equal(trip.status, 'cancelled'),
  },
  save_segments: {
    args: async () => ({ trip_id: (await newTrip(world, [tour()])).id, segments: [tour()] }),
    allowed: ['advisor'],
    expect: ({ segments }) => assert.equal(segments.length, 2),
  },
  cancel_segment: {
    async args() {
      const segment = tour()
      await newTrip(world, [segment])
      return { segment_id: segment.id, version: 1 }
    },
    allowed: ['advisor'],
    expect: ({ segments }) => assert.equal(segments[0].state, 'cancelled'),
  },
  set_firebase_project: serverOnly(() => ({ project_id: 'theirs' })),
  reserve_account: serverOnly(() => ({ person: person() })),
  save_account: serverOnly(() => ({ person: person(), account_id: 'mine' })),
  account_in_use: serverOnly(() => ({ account_id: world.advisor.id })),
}

/** Helpers that policies and read functions call as the user. The API does not serve their schema. */
const PRIVATE_GRANTS = [
  'caller_id EXECUTE',
  'refuse EXECUTE',
  'search_words EXECUTE',
  'trip_summaries SELECT',
]

for (const [table, { key, visible, readers = MEMBERS }] of Object.entries(TABLES)) {
  describe(`table ${table}`, () => {
    for (const name of CALLERS) {
      test(`${name} reads only what is theirs, and writes nothing`, async () => {
        const rows = await rowsOf(table)
        const expected = MEMBERS.includes(name) ? rows.filter((row) => visible(row, world[name].id)) : []
        assert.equal(expected.length > 0, readers.includes(name), 'the fixtures must cover this reader')
        const identity = { [key]: (expected[0] ?? rows[0])[key] }

        await as(name, async ({ supabase }) => {
          const { data, error } = await supabase.from(table).select().order(key).limit(200)
          if (error) assert.equal(error.code, DENIED)
          assert.deepEqual(data ?? [], expected)

          const writes = [
            supabase.from(table).insert(identity),
            supabase.from(table).update(identity).match(identity),
            supabase.from(table).delete().match(identity),
          ]
          for (const write of writes) assert.equal((await write).error?.code, DENIED)
        })
      })
    }
  })
}

for (const [fn, { args, allowed, expect, grantees }] of Object.entries(FUNCTIONS)) {
  describe(`function ${fn}`, () => {
    for (const name of CALLERS) {
      test(`${name} ${allowed.includes(name) ? 'may call it' : 'gets nothing'}`, async () => {
        const input = await args?.()
        const call = () => as(name, ({ supabase }) => supabase.rpc(fn, input))
        if (allowed.includes(name)) return expect(await ok(call()), world[name])

        const before = await everything()
        const { data, error } = await call()
        if (grantees?.includes('service_role')) assert.equal(error?.code, DENIED)
        if (error) assert.match(error.code, /^(42501|PT403|PT404)$/)
        assert.deepEqual(data ?? [], [])
        assert.deepEqual(await everything(), before)
      })
    }
  })
}

test('a token needs both our issuer and our audience', async () => {
  const aud = world.stack.settings.firebase.projectId
  const good = { sub: world.advisor.id, aud, iss: `https://securetoken.google.com/${aud}` }
  async function callerWith(claims) {
    const query = `select private.caller_id() as id from set_config('request.jwt.claims', $1, true)`
    return (await world.stack.sql(query, [JSON.stringify(claims)]))[0].id
  }
  assert.equal(await callerWith(good), world.advisor.id)
  assert.equal(await callerWith({ ...good, aud: 'another' }), null)
  assert.equal(await callerWith({ ...good, iss: 'https://securetoken.google.com/another' }), null)
  assert.equal(await callerWith({ sub: good.sub }), null)
})

test('a client cannot make themselves an advisor or take an advisor’s setting', async () => {
  const { client } = world
  const promotion = await client.supabase.from('users').update({ role: 'advisor' }).eq('id', client.id)
  assert.equal(promotion.error?.code, DENIED)
  const { user } = await ok(client.rpc('update_my_account', { phone: null, hide_commissions: true }))
  assert.deepEqual([user.role, user.hide_commissions], ['client', false])
})

test('the API does not serve the private schema', async () => {
  const { data, error } = await world.advisor.supabase.schema('private').from('trip_summaries').select()
  assert.ok(error)
  assert.equal(data, null)
})

test('nothing is granted that this file does not cover', async () => {
  const grants = await world.stack.sql(`
    with objects as (
      select relnamespace as namespace, relname as name, coalesce(relacl, acldefault('r', relowner)) as acl, relowner as owner
      from pg_class
      union all
      select relnamespace, relname || '.' || attname, attacl, relowner
      from pg_attribute join pg_class on attrelid = pg_class.oid where attacl is not null
      union all
      select pronamespace, proname, coalesce(proacl, acldefault('f', proowner)), proowner from pg_proc)
    select format('%s.%s %s to %s', namespace::regnamespace, name, privilege_type, grantee::regrole) as line
    from objects, aclexplode(acl)
    where namespace in ('public'::regnamespace, 'private'::regnamespace) and grantee <> owner`)
  const covered = [
    ...Object.keys(TABLES).flatMap((table) =>
      ['authenticated', 'service_role'].map((role) => `public.${table} SELECT to ${role}`),
    ),
    ...Object.entries(FUNCTIONS).flatMap(([name, { grantees = ['authenticated'] }]) =>
      grantees.map((role) => `public.${name} EXECUTE to ${role}`),
    ),
    ...PRIVATE_GRANTS.map((grant) => `private.${grant} to authenticated`),
  ]
  assert.deepEqual(grants.map(({ line }) => line).sort(), covered.sort())
})

test('every table has row-level security, every view obeys it, and every function fixes its search path', async () => {
  const lax = await world.stack.sql(`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relrowsecurity
    union all
    select relname from pg_class
    where relnamespace in ('public'::regnamespace, 'private'::regnamespace) and relkind = 'v'
      and not coalesce('security_invoker=true' = any (reloptions), false)
    union all
    select proname from pg_proc
    where pronamespace in ('public'::regnamespace, 'private'::regnamespace)
      and not coalesce('search_path=""' = any (proconfig), false)`)
  assert.deepEqual([...lax], [])
})

test('every reference to a User follows a change of id', async () => {
  const stuck = await world.stack.sql(`
    select conname from pg_constraint where confrelid = 'public.users'::regclass and confupdtype <> 'c'`)
  assert.deepEqual([...stuck], [])
})
