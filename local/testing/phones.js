import { randomUUID } from 'node:crypto'
import { until } from './helpers.js'

/** Gives a signed-in person (anything with `supabase`) a phone at the push simulator. */
export async function newPhone(stack, { supabase }) {
  const token = `phone:${randomUUID()}`
  const { error } = await supabase.rpc('register_push_token', { token })
  if (error) throw new Error(error.message)

  /** The FCM messages that have arrived, oldest first, each with its `receivedAt`. */
  async function pushes() {
    const rows = await (await fetch(`${stack.url}/demo/push/messages?token=${token}`)).json()
    return rows.map(({ message, received_at }) => ({ ...message, receivedAt: Date.parse(received_at) }))
  }

  return {
    token,
    pushes,
    /** Waits until this many have arrived, and returns all of them. */
    received: (count) => until(() => pushes().then((all) => all.length >= count && all)),
    /** What the next sends to this phone will meet, one fault each. */
    failWith: (...faults) =>
      fetch(`${stack.url}/demo/push/faults`, { method: 'POST', body: JSON.stringify({ token, faults }) }),
  }
}
