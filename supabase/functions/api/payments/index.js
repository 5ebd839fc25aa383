// PENDING
import { Hono } from 'hono'

/** @param {import('../env.js').Env} _env */
export const routes = (_env) => new Hono()
