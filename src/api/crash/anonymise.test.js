import fc from 'fast-check'
import { AppError } from '../../utils/errors.js'
import { anonymise } from './anonymise'

const withStack = (stack, message = 'boom') => Object.assign(new TypeError(message), { stack })
const framesOf = (error) => anonymise(error).stack.split('\n').slice(1)

test.each([
  [
    'Chrome',
    '    at async Trips.load (https://app.example/js/entry-1a.js:4:17)',
    'Trips.load (https://app.example/js/entry-1a.js:4:17)',
  ],
  [
    'Chrome, with no name',
    '    at https://app.example/js/entry-1a.js:4:17',
    'anonymous (https://app.example/js/entry-1a.js:4:17)',
  ],
  [
    'Safari',
    'load@https://app.example/js/entry-1a.js?oobCode=SECRET:4:17',
    'load (https://app.example/js/entry-1a.js:4:17)',
  ],
  ['Android', '    at load (address at index.android.bundle:1:9120)', 'load (index.android.bundle:1:9120)'],
  [
    'iOS',
    '    at load (address at /var/containers/4F2A/Itinerary.app/main.jsbundle:1:9120)',
    'load (main.jsbundle:1:9120)',
  ],
])('keeps a frame from %s', (_engine, line, frame) => {
  expect(framesOf(withStack(`TypeError: boom\n${line}`))).toEqual([`    at ${frame}`])
})

test('drops a frame that is the address of a page', () => {
  const stack = [
    'TypeError: boom',
    '    at https://app.example/sign-in?oobCode=SECRET&next=/a.js:1:2',
    '    at open (https://app.example/trips/7c9e6679:1:2)',
  ].join('\n')
  expect(framesOf(withStack(stack))).toEqual([])
})

test('does not take a line of the message for a frame', () => {
  const message = 'Bad note:\n    at Tomas (https://hotel.example/QX7L2M.js:1:2)'
  expect(framesOf(withStack(`TypeError: ${message}`, message))).toEqual([])
})

test.each([
  [
    new TypeError("Cannot read properties of undefined (reading 'Tomas')"),
    'TypeError: Cannot read properties of undefined',
  ],
  [
    new Error('Minified React error #31; visit https://react.dev/errors/31?args[]=Tomas'),
    'Error: Minified React error #31',
  ],
  [
    new AppError('unexpected', 'Sorry', {
      status: 500,
      cause: { code: '23505', message: 'Key (email)=(a@b.c)' },
    }),
    'AppError: HTTP 500, 23505',
  ],
  [Object.assign(new Error('No room'), { name: 'Tomas', code: 'QX7L2M' }), 'Error: Message withheld'],
  ['+81 90 1234 5678', 'Error: Message withheld'],
  [null, 'Error: Message withheld'],
])('describes %s as "%s"', (thrown, description) => {
  expect(String(anonymise(thrown))).toBe(description)
})

test('nothing of the text around a known phrase survives, wherever the error carries it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (before, after) => {
      const text = `${before}QX7L2M is not a function QX7L2M${after}`
      const error = Object.assign(new Error(text, { cause: new Error(text) }), {
        name: text,
        code: text,
        status: text,
      })
      const copy = anonymise(error)
      expect(JSON.stringify(copy, Object.getOwnPropertyNames(copy))).not.toContain('QX7L2M')
    }),
    { seed: 1 },
  )
})
