import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startSimulators } from './index.js'

test('a real key switches off its own simulator and no other', async () => {
  const simulator = (realKey) => ({ realKey, start: () => ({ env: { [realKey]: 'simulated' } }) })
  const all = ['PAY_KEY', 'MAP_KEY', 'FLIGHT_KEY'].map(simulator)
  assert.deepEqual(await startSimulators({}, { PAY_KEY: 'live', MAP_KEY: '' }, all), [
    { env: { MAP_KEY: 'simulated' } },
    { env: { FLIGHT_KEY: 'simulated' } },
  ])
})
