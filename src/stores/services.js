import { watchAlerts } from './alerts'
import { watchChat } from './chat'
import { watchInvoices } from './invoices'
import { runOutbox } from './outbox'
import { watchProposals } from './proposals'
import { registerForPush } from './push'
import { keepSnapshotPublished } from './snapshot'

/**
 * @typedef {object} ServiceContext
 * @property {import('../utils/types.js').Account} account As it was when the session opened.
 * @property {import('@tanstack/react-query').QueryClient} queryClient
 * @property {Map<string, unknown>} records What the device held when the session opened.
 * @property {() => Promise<void>} catchUp
 */

/**
 * Work that runs for as long as somebody is signed in, with or without a screen. `beforeSignOut` is
 * its last chance to call the server as that person.
 * @typedef {(context: ServiceContext) => { stop: () => void, beforeSignOut?: () => Promise<unknown> }} Service
 */

/** @type {Service[]} */
export const SERVICES = [
  watchProposals,
  watchInvoices,
  watchAlerts,
  watchChat,
  runOutbox,
  registerForPush,
  keepSnapshotPublished,
]
