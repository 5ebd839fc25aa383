/* global Deno */
import { createApp } from './app.js'

Deno.serve(createApp(Deno.env.toObject(), globalThis.EdgeRuntime).fetch)
