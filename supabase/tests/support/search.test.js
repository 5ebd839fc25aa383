import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { SUGGESTED_QUESTIONS } from '../../../src/utils/support.js'
import { PASSAGES } from '../../functions/api/support/passages.js'
import { findPassages } from '../../functions/api/support/search.js'
import { evaluate, readQuestions } from './evaluation.js'

const best = (question, role = 'client') => findPassages(question, role)[0]?.passage

for (const file of ['kept.txt', 'tuning.txt']) {
  test(`in ${file}, 9 in 10 questions get the right source 1, and 9 in 10 off-topic ones get none`, (t) => {
    for (const [kind, { right, of }] of Object.entries(evaluate(readQuestions(file)))) {
      t.diagnostic(`${kind}: ${right} of ${of}`)
      assert.ok(right / of >= 0.9, `${kind}: ${right} of ${of}`)
    }
  })
}

test('everyday words are understood, with typos and in any case', () => {
  for (const [slug, questions] of Object.entries({
    paying: ['bill', 'ＢＩＬＬ', 'paymnet', 'reciept'],
    bookings: ['chauffeur', 'chaufeur', 'my driver’s number'],
    offline: ['no signal', 'NO SINGAL!', 'airplane mode'],
  }))
    for (const question of questions) assert.equal(best(question)?.slug, slug, question)
})

test('each suggested question finds the section that was written for it', () => {
  const found = Object.entries(SUGGESTED_QUESTIONS).flatMap(([role, questions]) =>
    questions.map((question) => best(question, role).heading),
  )
  assert.deepEqual(found, [
    'What works with no signal',
    'Call or text your driver',
    'Pay an invoice',
    'See your trip on your watch',
    'Create and send a proposal',
    'Add a flight or a connecting flight',
    'Record a bank transfer',
    'Hide commissions',
  ])
})

test('every section is found by its own heading', () => {
  for (const passage of PASSAGES) {
    const matches = findPassages(passage.heading, passage.audience === 'advisors' ? 'advisor' : 'client')
    assert.ok(
      matches.some((match) => match.passage === passage),
      passage.heading,
    )
  }
})

test('no question, even in an advisor article’s own words, gives a client such an article', () => {
  const words = PASSAGES.filter(({ audience }) => audience === 'advisors').flatMap(({ heading, asked }) => [
    heading,
    ...asked.split(', '),
  ])
  const part = fc.oneof(
    fc.constantFrom(...words),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('constructor', '__proto__'),
  )
  const property = fc.property(fc.array(part, { maxLength: 4 }), (parts) =>
    findPassages(parts.join(', '), 'client').every(({ passage }) => passage.audience !== 'advisors'),
  )
  fc.assert(property, { seed: 6, numRuns: 500 })
})
