import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startTestStack } from '../testing/harness.js'
import { openGiven } from './given.js'

test('what a simulator was last given is there when it opens again, and is its own', async (t) => {
  const stack = await startTestStack()
  t.after(stack.stop)
  const open = (kind) => openGiven(stack, kind, ({ name }) => name)
  const { give } = await open('gate')
  await give([{ name: 'A', open: false }, { name: 'B' }])
  await give([{ name: 'A', open: true }])
  assert.deepEqual(Object.fromEntries((await open('gate')).items), {
    A: { name: 'A', open: true },
    B: { name: 'B' },
  })
  assert.equal((await open('place')).items.size, 0)
})
