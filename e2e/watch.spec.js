// As far as the snapshot that the phone publishes. targets/WatchCore's tests go on from there.
import { randomUUID } from 'node:crypto'
import { expect, test } from './testing/fixtures.js'
import { inDays, segment } from './testing/people.js'

const published = (page) => () => page.evaluate(() => JSON.parse(localStorage.getItem('snapshot')))

test('check 11: the watch is given the number that Call dials, and then a new driver’s', async ({
  device,
  advisor,
  client,
}) => {
  const car = segment({
    type: 'transfer',
    title: 'Car to the hotel',
    at: `${inDays(10)} 18:45`,
    address: 'Haneda Terminal 3',
    dropOffAddress: 'Otemachi, Tokyo',
    driver: { name: 'Kenji Mori', phone: '+819012345678', vehicle: 'Black Alphard' },
  })
  const tripId = await advisor.addTrip(client, { segments: [car] })
  const page = await device({ as: client })

  await expect.poll(published(page)).toMatchObject({
    nextUp: [{ segmentId: car.id, time: '18:45' }],
    drivers: [
      {
        segmentId: car.id,
        name: 'Kenji Mori',
        callUrl: 'tel:+819012345678',
        textUrl: 'sms:+819012345678',
        place: { address: 'Haneda Terminal 3', dropOff: 'Otemachi, Tokyo' },
      },
    ],
    advisor: { name: 'Isabel Marchetti', callUrl: 'tel:+442079460123' },
  })

  const driver = { name: 'Aiko Sato', phone: '+818012345678' }
  await advisor.call('save_segments', { tripId, segments: [{ ...car, version: 1, driver }] })
  await expect
    .poll(published(page))
    .toMatchObject({ drivers: [{ name: 'Aiko Sato', callUrl: 'tel:+818012345678' }] })
})

test('a reply sent twice returns to the watch once, under its own id and account', async ({
  device,
  client,
}) => {
  const page = await device({ as: client })
  await expect.poll(published(page)).toMatchObject({ userId: client.id, messages: [] })

  const send = (id, body) =>
    client.call('send_message', { message: { id, senderId: client.id, threadId: null, body } })
  const [landed, thanks] = [randomUUID(), randomUUID()]
  await send(landed, 'I’ve landed')
  await send(landed, 'I’ve landed')
  await send(thanks, 'Thank you')

  await expect.poll(published(page)).toMatchObject({
    messages: [
      { id: landed, mine: true, text: 'I’ve landed' },
      { id: thanks, mine: true, text: 'Thank you' },
    ],
  })
})
