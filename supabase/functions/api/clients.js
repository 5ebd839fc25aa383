import { Hono } from 'hono'
import { createAccounts } from './accounts.js'
import { asCaller } from './database.js'
import { Refusal } from './http.js'

/** @typedef {import('hono').Context} Context */

/** The fields are checked by the database. @param {string} body */
function readClient(body) {
  try {
    const { name, email, phone } = JSON.parse(body)
    // Postgres cannot hold a NUL or half a surrogate pair, and would fail before it could say so.
    const fields = [name, email, phone]
    if (fields.every((value) => typeof (value ?? '') === 'string' && !/[\0\p{Cs}]/u.test(value))) {
      return { name, email, phone }
    }
  } catch {}
  throw new Refusal(400, 'Send the client’s name, e-mail address and phone number as text, in JSON.')
}

/** An advisor's routes for their own clients. @param {import('./env.js').Env} env */
export function clientRoutes(env) {
  const accounts = createAccounts(env)

  /** @param {Context} c */
  async function requireAdvisor(c) {
    const token = c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]
    if (!token) throw new Refusal(401, 'Please sign in.')
    const rpc = asCaller(env, token)
    /** @type {import('../../../src/utils/types.js').Account | null} */
    const account = await rpc('my_account')
    if (account?.user.role !== 'advisor') throw new Refusal(403, 'Only an advisor can do this.')
    return { advisorId: account.user.id, rpc }
  }

  /** @param {Context} c */
  async function saveClient(c) {
    const body = await c.req.text()
    const { advisorId } = await requireAdvisor(c)
    const input = { ...readClient(body), advisorId, id: c.req.param('id') }
    const { person, linkSent } = await accounts.saveAndInvite(input)
    return c.json({ client: person, link_sent: linkSent })
  }

  return new Hono()
    .post('/', saveClient)
    .put('/:id', saveClient)
    .post('/:id/sign-in-link', async (c) => {
      const { rpc } = await requireAdvisor(c)
      /** @type {import('./accounts.js').Person[]} */
      const clients = await rpc('list_clients')
      const client = clients.find(({ id }) => id === c.req.param('id'))
      if (!client) throw new Refusal(404, 'This client could not be found.')
      await accounts.inviteAgain(client)
      return c.json({ link_sent: true })
    })
}
