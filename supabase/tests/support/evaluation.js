import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { findPassages } from '../../functions/api/support/search.js'

const SEED = 20270105

export const readQuestions = (file) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split(' | '))
    .map(([role, articles, question]) => ({ role, articles: articles.split(' '), question }))

const isOffTopic = ({ articles }) => articles[0] === '-'

/** A seeded third of each kind is kept out of tuning. */
export function split(questions) {
  const parts = { tuning: [], kept: [] }
  for (const kind of [questions.filter((each) => !isOffTopic(each)), questions.filter(isOffTopic)]) {
    const [shuffled] = fc.sample(fc.shuffledSubarray(kind, { minLength: kind.length }), {
      seed: SEED,
      numRuns: 1,
    })
    shuffled.forEach((question, index) => parts[index % 3 ? 'tuning' : 'kept'].push(question))
  }
  return parts
}

export const QUESTION_SETS = ['questions.txt', 'looserQuestions.txt']

/** Without a model, source 1 is the best passage's article. */
export function evaluate(questions) {
  const marked = questions.map((asked) => {
    const got = findPassages(asked.question, asked.role)[0]?.passage.slug ?? '-'
    return { ...asked, got, right: asked.articles.includes(got) }
  })
  const tally = (list) => ({ right: list.filter(({ right }) => right).length, of: list.length })
  return {
    onTopic: tally(marked.filter((each) => !isOffTopic(each))),
    offTopic: tally(marked.filter(isOffTopic)),
    misses: marked.filter(({ right }) => !right),
  }
}
