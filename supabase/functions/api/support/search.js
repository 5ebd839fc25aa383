import MiniSearch from 'minisearch'
import { PASSAGES } from './passages.js'
import { createSpeller, termOf, wordsOf } from './terms.js'

/**
 * @typedef {'client' | 'advisor'} Role
 * @typedef {object} Passage One section of a help article.
 * @property {string} slug The article's.
 * @property {string} title The article's.
 * @property {string} audience The article's folder: everyone, clients or advisors.
 * @property {string} heading
 * @property {string} anchor
 * @property {string} asked Everyday words for its subject, which are searched and never shown.
 * @property {string} markdown
 * @typedef {{ passage: Passage, score: number }} Match
 */

const FIELDS = /** @type {const} */ (['title', 'heading', 'asked', 'markdown'])
const BOOST = { title: 1.5, heading: 2, asked: 2 }
/** How much an audience's articles count for a role. One that is not listed is never searched.
 * @type {Record<Role, Record<string, number>>} */
const READS = { client: { everyone: 1, clients: 1 }, advisor: { everyone: 0.9, advisors: 1, clients: 0.6 } }
/** The share of a question's information that a passage must hold to answer it. */
const LEAST_COVERAGE = 0.5
/** A word that is elsewhere in the passage's article, or elsewhere in the help, is partly covered. */
const CREDIT = { passage: 1, article: 0.6, help: 0.25 }
/** An unknown name, such as a person's or a city's, says less against a question than another unknown word. */
const NAME_WEIGHT = 0.3
/** A word that only a few passages use may be there by chance, so it weighs no more than if this many did. */
const FEWEST_HOLDERS = 3
const MOST_PASSAGES = 5

/** @param {Role} role */
function buildLibrary(role) {
  const passages = PASSAGES.filter(({ audience }) => audience in READS[role])
  const index = new MiniSearch({ fields: [...FIELDS], tokenize: wordsOf, processTerm: termOf })
  index.addAll(passages.map((passage, id) => ({ ...passage, id })))

  const words = passages.map((passage) => FIELDS.flatMap((field) => wordsOf(passage[field])))
  /** @type {Map<string, Passage[]>} */
  const holders = new Map()
  passages.forEach((passage, id) => {
    for (const term of new Set(words[id].map(termOf)))
      holders.set(term, [...(holders.get(term) ?? []), passage])
  })
  return { passages, index, holders, correct: createSpeller(words.flat()) }
}

/** @typedef {ReturnType<typeof buildLibrary>} Library */
/** @typedef {{ term: string, weight: number, holders: Passage[] }} Term */

/** Built on first use. @type {Partial<Record<Role, Library>>} */
const libraries = {}

/** A question's terms, each weighed by its rarity, so that one which the help never uses weighs most.
 * @param {string} question @param {Library} library @returns {Term[]} */
function readTerms(question, { passages, holders, correct }) {
  const names = wordsOf(question.match(/(?<=\p{Ll},? )\p{Lu}\p{L}+/gu)?.join(' ') ?? '')
  const words = wordsOf(question).flatMap((word) =>
    holders.has(termOf(word)) ? [word] : wordsOf(correct(word) ?? word),
  )
  return [...new Map(words.map((word) => [termOf(word), word]))].map(([term, word]) => {
    const found = holders.get(term) ?? []
    const rarity = Math.log(
      1 + passages.length / (found.length ? Math.max(found.length, FEWEST_HOLDERS) + 1 : 1),
    )
    return {
      term,
      holders: found,
      weight: rarity * (!found.length && names.includes(word) ? NAME_WEIGHT : 1),
    }
  })
}

/** @param {Term[]} terms @param {Passage} passage */
function coverage(terms, passage) {
  let [covered, total] = [0, 0]
  for (const { weight, holders } of terms) {
    total += weight
    if (holders.includes(passage)) covered += weight * CREDIT.passage
    else if (holders.some(({ slug }) => slug === passage.slug)) covered += weight * CREDIT.article
    else if (holders.length) covered += weight * CREDIT.help
  }
  return covered / total
}

/** From 1 to 2, as a question asks for more of what a heading names. @param {Term[]} terms @param {Passage} passage */
function headingFit(terms, { heading }) {
  const named = wordsOf(heading).map(termOf)
  return 1 + terms.filter(({ term }) => named.includes(term)).length / Math.max(named.length, 2)
}

/** The passages that answer a question, best first, or none if the help does not cover it.
 * @param {string} question @param {Role} role @returns {Match[]} */
export function findPassages(question, role) {
  const library = (libraries[role] ??= buildLibrary(role))
  const terms = readTerms(question, library)
  const results = library.index.search(terms.map(({ term }) => term).join(' '), {
    boost: BOOST,
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  })
  const matches = results.map(({ id, score, queryTerms }) => {
    const passage = library.passages[id]
    const covered = coverage(terms, passage)
    // MiniSearch multiplies by the number of terms found. Coverage does that job, and knows their weight.
    const relevance = (score / queryTerms.length) * covered ** 3 * headingFit(terms, passage)
    return { passage, covered, score: relevance * READS[role][passage.audience] }
  })
  const best = matches.sort((a, b) => b.score - a.score).slice(0, MOST_PASSAGES)
  return best[0]?.covered >= LEAST_COVERAGE ? best : []
}
