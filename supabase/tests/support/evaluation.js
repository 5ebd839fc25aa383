import { readFileSync } from 'node:fs'
import { findPassages } from '../../functions/api/support/search.js'

export const readQuestions = (file) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split(' | '))
    .map(([role, article, question]) => ({ role, article, question }))

/** Without a model, source 1 is the best passage's article. */
export function evaluate(questions) {
  const marked = questions.map((asked) => ({
    ...asked,
    got: findPassages(asked.question, asked.role)[0]?.passage.slug ?? '-',
  }))
  const tally = (list) => ({
    right: list.filter(({ got, article }) => got === article).length,
    unanswered: list.filter(({ got }) => got === '-').length,
    of: list.length,
  })
  return {
    onTopic: tally(marked.filter(({ article }) => article !== '-')),
    offTopic: tally(marked.filter(({ article }) => article === '-')),
  }
}
