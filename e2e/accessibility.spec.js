import { heading } from './testing/app.js'
import { seriousFindings } from './testing/axe.js'
import { expect, test } from './testing/fixtures.js'
import { japan } from './testing/japan.js'

for (const [colorScheme, desk] of [
  ['light', false],
  ['dark', true],
]) {
  test(`pages have no serious accessibility finding, ${colorScheme} at ${desk ? 'desk' : 'phone'} width`, async ({
    device,
    advisor,
    client,
  }) => {
    const trip = japan(0)
    const path = `/trips/${await advisor.addTrip(client, trip)}`
    const visits = [
      [undefined, { '/': 'Sign in' }],
      [
        client,
        {
          '/': 'Trips',
          [path]: 'Japan in blossom',
          [`${path}/segments/${trip.segments[1].id}`]: 'Car to the hotel',
          '/account': 'Account',
        },
      ],
      [advisor, { '/': client.name, [`${path}/edit`]: 'New segment', '/edit/trip': 'New trip' }],
    ]
    for (const [as, pages] of visits) {
      const page = await device({ as, desk, colorScheme })
      for (const [address, title] of Object.entries(pages)) {
        await page.goto(address)
        await expect(heading(page, title).first()).toBeVisible()
        expect.soft(await seriousFindings(page), address).toEqual([])
      }
    }
  })
}
