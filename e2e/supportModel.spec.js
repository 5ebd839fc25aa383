import { startTestStack } from '../local/testing/harness.js'
import { startModel } from '../supabase/tests/support/model.js'
import { button, shown } from './testing/app.js'
import { test as base, expect } from './testing/fixtures.js'
import { ask, questionBox } from './testing/support.js'

const test = base.extend({
  stack: [
    async ({ appSettings }, provide) => {
      const model = await startModel()
      const stack = await startTestStack({
        webDir: process.env.E2E_WEB_DIR,
        settings: appSettings,
        providerEnv: model.env,
      })
      await provide({ ...stack, model })
      await Promise.all([model.stop(), stack.stop()])
    },
    { scope: 'worker', timeout: 120_000 },
  ],
})

const question = 'How do I pay an invoice?'
const says = [{ text: 'Tap **Pay**.', cites: [0] }]

test('after 20 seconds with no answer the question is kept, and Retry answers it', async ({
  stack,
  client,
  device,
}) => {
  await stack.model.script({ question, fault: 'silent' })
  const page = await device({ as: client, path: '/support' })
  await page.clock.install()
  const calls = (await stack.model.calls()).length
  await ask(page, question)
  await expect.poll(stack.model.calls).toHaveLength(calls + 1)
  await expect(shown(page, 'Looking in the help articles')).toBeVisible()
  await page.clock.fastForward(20_000)
  await expect(page.getByRole('alert')).toHaveText('The answer took too long. Please try again.')
  await expect(questionBox(page)).toHaveValue(question)

  await stack.model.script({ question, says })
  await button(page, 'Retry').click()
  await expect(button(page, '[1] Paying an invoice')).toBeVisible()
  await expect(questionBox(page)).toHaveValue('')
})

test('each failure of the model has its own message', async ({ stack, client, device }) => {
  const page = await device({ as: client, path: '/support' })
  for (const [failure, message] of [
    [{ status: 429 }, 'Support is busy'],
    [{ status: 500 }, 'Support is not available'],
    [{ stopReason: 'refusal' }, 'Support declined'],
    [{ stopReason: 'max_tokens' }, 'The answer was cut off'],
  ]) {
    await stack.model.script({ question, says, ...failure })
    await ask(page, question)
    await expect(page.getByRole('alert')).toContainText(message)
    await expect(questionBox(page)).toHaveValue(question)
  }
})

test('a model’s HTML and links stay text, and an uncited reply is not shown', async ({
  stack,
  client,
  device,
}) => {
  const text = 'Use <img src="/x.png"> or [this page](https://other.example).'
  await stack.model.script({ question, says: [{ text, cites: [0] }] })
  const page = await device({ as: client, path: '/support' })
  await ask(page, question)
  await expect(shown(page, 'Use <img src="/x.png"> or this page')).toBeVisible()
  expect(await page.content()).not.toContain('other.example')

  await stack.model.script({ question, says: [{ text: 'Trust me [1].' }] })
  await ask(page, question)
  await expect(button(page, 'Ask your advisor')).toBeVisible()
  await expect(shown(page, 'Trust me')).toHaveCount(0)
})
