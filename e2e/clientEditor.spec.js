import { shown } from './testing/app.js'
import { expect, test } from './testing/fixtures.js'
import { field, fill, loseReply, press, save } from './testing/forms.js'

test('a client’s address is corrected, with a warning, and one in use is refused', async ({
  device,
  advisor,
  client,
}) => {
  const page = await device({ as: advisor, path: `/edit/client/${client.id}` })
  await press(page, 'Send the link again')
  await expect(shown(page, `A new sign-in link was sent to ${client.email}.`)).toBeVisible()

  await fill(page, { 'E-mail': advisor.email })
  await expect(shown(page, `shuts ${client.email} out`)).toBeVisible()
  await press(page, 'Save changes')
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/already/)

  await fill(page, { 'E-mail': `new.${client.email}` })
  await save(page, 'Save changes')
  await expect(shown(page, `A sign-in link was sent to new.${client.email}.`)).toBeVisible()
  expect(await advisor.call('list_clients')).toMatchObject([{ email: `new.${client.email}` }])
})

test('adding a client survives a lost reply', async ({ device, advisor }) => {
  const page = await device({ as: advisor, path: '/edit/client' })
  await fill(page, { Name: 'Omar Said', 'E-mail': `omar.${advisor.email}` })
  await page.route('**/api/clients', loseReply, { times: 1 })
  await press(page, 'Add client')
  await expect(shown(page, /Needs connection/)).toBeVisible()
  await fill(page, { Name: 'Omar Saïd' })
  await press(page, 'Add client')
  await expect(shown(page, 'Client added')).toBeVisible()
  expect(await advisor.call('list_clients')).toMatchObject([{ name: 'Omar Saïd' }])
})

test('a sign-in link that was not sent is reported, and can be sent again', async ({ device, advisor }) => {
  const page = await device({ as: advisor, path: '/edit/client' })
  await fill(page, { Name: 'Omar Said', 'E-mail': `omar.${advisor.email}` })
  await page.route('**/api/clients', async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), link_sent: false } })
  })
  await press(page, 'Add client')
  await expect(shown(page, /was not sent/)).toBeVisible()
  await press(page, 'Send the link again')
  await expect(shown(page, /A new sign-in link was sent/)).toBeVisible()
})
