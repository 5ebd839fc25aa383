// As much of the Edge Runtime as the entry point uses.
declare const Deno: {
  env: { toObject(): import('./env.js').Env }
  serve(handler: (request: Request) => Response | Promise<Response>): void
}

/** Supabase's runtime has this, and plain Deno does not. */
declare var EdgeRuntime: { waitUntil(work: Promise<unknown>): void } | undefined // eslint-disable-line no-var
