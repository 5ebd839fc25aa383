import fc from 'fast-check'
import * as time from './time.js'

// Loaded apart, since both builds would otherwise put their rules on the same moment.
let moment
jest.isolateModules(() => (moment = jest.requireActual('moment-timezone')))

const { DAY, HOUR, MINUTE } = time

describe('toInstant', () => {
  test.each([
    ['2027-06-15', '07:20', 'Asia/Tokyo', '2027-06-14T22:20:00.000Z'],
    ['2027-03-28', '00:59', 'Europe/London', '2027-03-28T00:59:00.000Z'],
    ['2027-03-28', '02:00', 'Europe/London', '2027-03-28T01:00:00.000Z'],
    ['2027-01-10', '12:00', 'Asia/Kathmandu', '2027-01-10T06:15:00.000Z'],
  ])('%s %s in %s', (date, clock, tz, instant) => expect(time.toInstant(date, clock, tz)).toBe(instant))

  test.each([
    ['2027-03-14', '02:30', 'America/New_York', /clocks go forward/],
    ['2027-11-07', '01:15', 'America/New_York', /happens twice/],
    ['2027-02-30', '09:00', 'Europe/Paris', /not a date/],
    ['2027-05-01', '09:00', 'Mars/Olympus', /not a time zone/],
    ['2207-05-01', '09:00', 'Europe/Paris', /Choose a date from/],
  ])('refuses %s %s in %s', (date, clock, tz, why) =>
    expect(() => time.toInstant(date, clock, tz)).toThrow(why),
  )

  test('takes either occurrence of a time that happens twice', () => {
    expect(time.toInstant('2027-10-31', '01:30', 'Europe/London', 'first')).toBe('2027-10-31T00:30:00.000Z')
    expect(time.toInstant('2027-10-31', '01:30', 'Europe/London', 'second')).toBe('2027-10-31T01:30:00.000Z')
  })
})

test('the bundled zone rules reach three years ahead', () => {
  expect(time.LAST_YEAR).toBeGreaterThanOrEqual(new Date().getFullYear() + 3)
  const lastChange = time.zoneOf('Europe/London').untils.at(-2)
  expect(new Date(lastChange).getUTCFullYear()).toBeGreaterThanOrEqual(time.LAST_YEAR)
})

test('wall times agree with the full zone database, and lead back to their instant', () => {
  const minutes = fc.integer({
    min: Date.UTC(time.FIRST_YEAR, 0, 2) / MINUTE,
    max: Date.UTC(time.LAST_YEAR, 11, 30) / MINUTE,
  })
  fc.assert(
    fc.property(minutes, fc.constantFrom(...time.zoneNames()), (minute, tz) => {
      const instant = new Date(minute * MINUTE).toISOString()
      const wall = time.wallTime(instant, tz)
      expect(`${wall.date} ${wall.time}`).toBe(moment.tz(instant, tz).format('YYYY-MM-DD HH:mm'))
      expect(time.instantsAt(wall.date, wall.time, tz)).toContain(instant)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test.each([
  [-5 * MINUTE, 'now'],
  [30_000, 'in 1 min'],
  [HOUR, 'in 1 h'],
  [2 * HOUR + 5 * MINUTE, 'in 2 h 05 min'],
  [DAY + 4 * HOUR, 'in 1 d 4 h'],
  [40 * DAY + HOUR, 'in 40 days'],
])('a countdown of %i ms reads "%s"', (ms, words) => expect(time.formatCountdown(ms, 0)).toBe(words))

test('an age does not depend on any zone', () => {
  expect(time.timeAgo('2027-03-29T03:00:00Z', '2027-03-29T12:01:00+09:00')).toBe('1 minute ago')
  expect(time.timeAgo(0, 13 * DAY + HOUR)).toBe('13 days ago')
})

test.each([
  ['2027-11-12', '2027-11-21', '12 – 21 Nov'],
  ['2027-03-27', '2027-04-09', '27 Mar – 9 Apr'],
  ['2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
  ['2026-06-01', '2026-06-01', '1 Jun 2026'],
])('%s to %s reads "%s"', (start, end, words) =>
  expect(time.formatDateRange(start, end, '2027-01-05')).toBe(words),
)
