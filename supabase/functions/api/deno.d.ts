// As much of the Edge Runtime as the entry point uses.
declare const Deno: {
  env: { toObject(): import('./env.js').Env }
  serve(handler: (request: Request) => Response | Promise<Response>): void
}
