// Copies the help into the server function, which is deployed with no checkout around it.
import { writeFileSync } from 'node:fs'
import { readPassages } from './articles.js'

const passages = readPassages().map((passage) => `  ${JSON.stringify(passage)},\n`)

writeFileSync(
  new URL('../../supabase/functions/api/support/passages.js', import.meta.url),
  `// Generated from help/ by \`node scripts/help/bundle.js\`. Edit the articles, not this file.

/** @type {import('./search.js').Passage[]} */
// prettier-ignore
export const PASSAGES = [\n${passages.join('')}]
`,
)
