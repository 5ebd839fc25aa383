import fc from 'fast-check'
import { formatAmount } from './money.js'
import { ceilingBelow, describeFailure, methodDetail, needsCheckout, readPaymentAmount } from './payments.js'

const failed = (changes) => ({ invoiceId: 'i', kind: 'saved', state: 'failed', inFlight: false, ...changes })

test('a typed amount is taken exactly when it is above 0 and within the balance', () => {
  const cents = fc.integer({ min: 0, max: 2_000_000 })
  const decimal = (figure) => (figure / 100).toFixed(2)
  fc.assert(
    fc.property(cents, cents, (typed, balance) => {
      const read = () => readPaymentAmount(formatAmount(decimal(typed), 'GBP'), decimal(balance), 'GBP')
      if (typed > 0 && typed <= balance) expect(read()).toBe(decimal(typed))
      else expect(read).toThrow(/more than/)
    }),
    {
      seed: 1,
      examples: [
        [0, 5],
        [5, 5],
        [6, 5],
      ],
    },
  )
})

test('a ceiling is suggested only for a euro balance above it', () => {
  expect(ceilingBelow('card', '10000.00', 'EUR')).toBeNull()
  expect(ceilingBelow('card', '10000.01', 'EUR')).toBe('10000.00')
  expect(ceilingBelow('mandate', '1000.01', 'EUR')).toBe('1000.00')
  expect(ceilingBelow('card', '184000', 'JPY')).toBeNull()
})

test('a card lasts to the end of its month', () => {
  expect(methodDetail({ expiry: '2029-08' }, Date.parse('2029-08-31T23:59Z'))).toBe('Expires 08/29')
  expect(methodDetail({ expiry: '2029-08' }, Date.parse('2029-09-01T00:00Z'))).toBe('Expired 08/29')
})

test('a failure gives the provider’s reason and the way forward that fits it', () => {
  const declined = failed({ reason: 'The card has expired.' })
  expect(describeFailure(declined)).toBe(
    'The last payment failed: The card has expired. Nothing was charged.',
  )
  expect(needsCheckout(declined)).toBe(true)

  const tooLarge = failed({ reason: 'The amount is higher than the maximum' })
  expect(describeFailure(tooLarge)).toMatch(/smaller part/)
  expect(needsCheckout(tooLarge)).toBe(false)

  expect(describeFailure(failed({ state: 'canceled', invoiceId: null }))).toMatch(
    /^Adding the card was cancelled/,
  )
  expect(describeFailure(failed({ state: 'starting', inFlight: true }))).toBeNull()
})
