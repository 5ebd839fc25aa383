import AxeBuilder from '@axe-core/playwright'
import { formatDate, toInstant, wallTime } from '../src/utils/time.js'
import { button, heading, shown } from './testing/app.js'
import { expect, test } from './testing/fixtures.js'
import { flight, inDays, segment } from './testing/people.js'

const day = (number) => inDays(9 + number)
const typed = (number) => formatDate(day(number), 'D MMM')

const field = (scope, label) =>
  scope.getByLabel(label, { exact: typeof label === 'string' }).filter({ visible: true })
const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click()
const choose = (page, name) => page.getByRole('radio', { name }).click()

async function fill(scope, fields) {
  for (const [label, text] of Object.entries(fields)) {
    // These two labels gain the city once the airport is known.
    await field(scope, /^(Departs|Arrives)$/.test(label) ? new RegExp(`^${label}`) : label).fill(text)
  }
}

async function save(page, label = 'Add to trip') {
  await press(page, label)
  await expect(heading(page, /^(New|Edit) /)).toBeHidden()
}

const loseReply = (route) => route.fetch().then(() => route.abort())
const segmentsOf = async (advisor, tripId) => (await advisor.call('get_itinerary', { tripId })).segments
const wall = (instant, tz) => Object.values(wallTime(instant, tz)).join(' ')

const TO_TOKYO = {
  Airline: 'BA7',
  Date: typed(1),
  From: 'LHR',
  To: 'hnd',
  Departs: '7pm',
  Arrives: '1750',
  Fare: '9,200',
}
const DINNER = { Title: 'Sushi counter', 'Reservation date': typed(4), 'Reservation time': '19h30' }

test('an advisor adds a client and builds a 14-day trip with all six types', async ({
  device,
  advisor,
  stack,
}) => {
  const page = await device({ as: advisor, desk: true })
  const email = `zoe.${advisor.id.toLowerCase()}@example.com`
  await press(page, 'Add client')
  await fill(page, { Name: 'Zoë Hartley', 'E-mail': `Zoë <${email.toUpperCase()}>`, Phone: '020 7946 0999' })
  await expect(shown(page, '+44 20 7946 0999')).toBeVisible()
  await press(page, 'Add client')
  await expect(shown(page, `A sign-in link was sent to ${email}.`)).toBeVisible()
  expect(await stack.sentLinks()).toContainEqual(expect.objectContaining({ email, kind: 'signIn' }))

  await press(page, 'New trip')
  await expect(field(page, 'Client')).toHaveValue('Zoë Hartley')
  await fill(page, {
    Title: 'Japan by sea',
    'First day': typed(1),
    'Last day': typed(14),
    'Destination airport': 'Tokyo',
  })
  await page.getByRole('option', { name: /HND/ }).click()
  await save(page, 'Create trip')

  async function add(type, fields) {
    await press(page, 'Add segment')
    await choose(page, type)
    await fill(page, fields)
  }
  await add('Flight', TO_TOKYO)
  await expect(shown(page, '+1 day')).toBeVisible()
  await save(page)

  const driver = { 'Driver’s name': 'Tomas', 'Driver’s phone': '07400 123456' }
  await add('Transfer', {
    Title: 'Car to Heathrow',
    'Pick-up date': typed(1),
    'Pick-up time': '15.30',
    ...driver,
  })
  await expect(field(page, 'Time zone')).toHaveValue('London')
  await save(page)

  const stay = {
    'Check-in date': typed(2),
    'Check-in time': '3pm',
    'Check-out date': typed(7),
    'Check-out time': '11:00',
  }
  await add('Hotel', { Title: 'Hotel Aoi', ...stay, Price: '¥620,000', Currency: 'yen' })
  await press(page, 'Add a contact')
  await fill(page, { 'Contact 1 name': 'Concierge', 'Contact 1 phone': '03-1234-5678' })
  await expect(shown(page, '5 nights')).toBeVisible()
  await expect(shown(page, /in the air: BA 7 lands/)).toBeVisible()
  await save(page)

  await add('Dining', DINNER)
  await save(page)
  const voyage = {
    'Embark date': typed(8),
    'Embark time': '1700',
    'Disembark date': typed(13),
    'Disembark time': '8am',
  }
  await add('Cruise', { Title: 'To Busan', ...voyage, 'Disembark time zone': 'Seoul' })
  await save(page)
  await add('Tour', {
    Title: 'Fish market',
    'Start date': typed(14),
    'Start time': '0600',
    'End time': '0900',
  })
  await save(page)

  const [trip] = await advisor.call('list_trips')
  const { segments, drivers } = await advisor.call('get_itinerary', { tripId: trip.id })
  expect(trip).toMatchObject({ startDate: day(1), endDate: day(14), status: 'active' })
  expect(
    segments.map(({ type, startAt, localTz }) => `${type} ${wall(startAt, localTz)} ${localTz}`),
  ).toEqual([
    `transfer ${day(1)} 15:30 Europe/London`,
    `flight ${day(1)} 19:00 Europe/London`,
    `hotel ${day(2)} 15:00 Asia/Tokyo`,
    `dining ${day(4)} 19:30 Asia/Tokyo`,
    `cruise ${day(8)} 17:00 Asia/Tokyo`,
    `tour ${day(14)} 06:00 Asia/Seoul`,
  ])
  expect(segments[2]).toMatchObject({
    price: '620000',
    currency: 'JPY',
    contacts: [{ phone: '+81312345678' }],
  })
  expect(drivers).toMatchObject([{ name: 'Tomas', phone: '+447400123456' }])
})

test('check 2: a flight saved as Already booked shows to the client as Booked, with no proposal', async ({
  device,
  advisor,
  client,
}) => {
  const car = segment({
    type: 'transfer',
    title: 'Car to Heathrow',
    at: `${day(1)} 15:30`,
    tz: 'Europe/London',
  })
  const tripId = await advisor.addTrip(client, { segments: [car] })
  const phone = await device({ as: client, path: `/trips/${tripId}`, timezoneId: 'Pacific/Auckland' })
  await expect(button(phone, /Car to Heathrow/)).toBeVisible()

  const desk = await device({ as: advisor, path: `/trips/${tripId}/edit`, desk: true })
  await expect(shown(desk, 'Already booked')).toBeVisible()
  await fill(desk, TO_TOKYO)
  await save(desk)

  await expect(button(phone, /19:00.*London to Tokyo.*Booked/)).toBeVisible()
  await expect(shown(phone, /Propos/)).toHaveCount(0)
  const [, booked] = await segmentsOf(client, tripId)
  expect([booked.type, booked.state, booked.proposalId ?? null]).toEqual(['flight', 'booked', null])
})

test('a flight and its connection are typed without the mouse', async ({ device, advisor, client }) => {
  const tripId = await advisor.addTrip(client)
  const page = await device({ as: advisor, path: `/trips/${tripId}/edit`, desk: true })
  await field(page, 'Airline').focus()
  await page.keyboard.type('ba117')
  for (const text of ['', typed(1), 'lhr', 'jfk', '0820', '1105']) {
    await page.keyboard.press('Tab')
    await page.keyboard.type(text)
  }
  await expect(field(page, 'Airline')).toHaveValue('BA')
  await expect(field(page, 'Number')).toHaveValue('117')
  await expect(field(page, 'Arrives, New York')).toBeVisible()
  await fill(page, { Fare: '4100' })

  await press(page, 'Add a connecting flight')
  const second = page.getByRole('group', { name: 'Flight 2' })
  await expect(field(second, 'From')).toHaveValue('JFK')
  await fill(second, { Airline: 'AA 3', To: 'los angeles' })
  await expect(page.getByRole('option', { name: /LAX/ })).toHaveAttribute('aria-selected', 'true')
  await page.keyboard.press('Enter')
  await fill(second, { Departs: '14:00', Arrives: '17:20', Fare: '0' })
  await page.keyboard.press('Enter')

  await expect(button(page, /14:00.*AA 3 · JFK to LAX/)).toBeVisible()
  expect(await segmentsOf(advisor, tripId)).toMatchObject([{ price: '4100.00' }, { price: '0.00' }])
})

test('bad input is named beside its field, and the form is kept', async ({ device, advisor, client }) => {
  const tripId = await advisor.addTrip(client)
  const page = await device({ as: advisor, path: `/trips/${tripId}/edit` })
  await fill(page, { ...TO_TOKYO, Date: '03/04/2027', To: 'LHR', Fare: '$9,200', Notes: 'Seats 1A and 2A' })
  await press(page, 'Add to trip')

  await expect(field(page, 'Date')).toBeFocused()
  await expect(field(page, 'Date')).toBeInViewport()
  await expect(field(page, 'Date')).toHaveAccessibleDescription(/3 Apr 2027 or 4 Mar 2027/)
  await expect(field(page, 'To')).toHaveAccessibleDescription(/must differ/)
  await expect(field(page, 'Fare')).toHaveAccessibleDescription(/not in GBP/)
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  await choose(page, 'Hotel')
  await choose(page, 'Flight')
  await press(page, 'Back')
  await press(page, 'Keep editing')
  await expect(field(page, 'Fare')).toHaveValue('$9,200')
  await fill(page, { Date: typed(1), To: 'HND' })
  await field(page, 'Currency').click()
  await page.keyboard.type('usd')
  await save(page)
  expect(await segmentsOf(advisor, tripId)).toMatchObject([{ currency: 'USD', notes: 'Seats 1A and 2A' }])
})

test('a time that happens twice is asked about', async ({ device, advisor, client }) => {
  const tripId = await advisor.addTrip(client, { destinationAirport: 'LHR' })
  const page = await device({ as: advisor, path: `/trips/${tripId}/edit` })
  await choose(page, 'Transfer')
  await fill(page, { Title: 'Night car', 'Pick-up date': '31 Oct 2027', 'Pick-up time': '01:30' })
  await press(page, 'Add to trip')
  await expect(shown(page, /happens twice/)).toBeVisible()
  await choose(page, /Second/)
  await save(page)
  const [{ startAt }] = await segmentsOf(advisor, tripId)
  expect(new Date(startAt).toISOString()).toBe('2027-10-31T01:30:00.000Z')
})

test('a stale edit is refused, and then keeps both people’s changes', async ({ device, advisor, client }) => {
  const dinner = segment({ type: 'dining', title: 'Kaiseki', at: `${day(3)} 19:00` })
  const tripId = await advisor.addTrip(client, { segments: [dinner] })
  const page = await device({ as: advisor, path: `/trips/${tripId}/edit/${dinner.id}` })
  await fill(page, { Notes: 'No shellfish' })

  const startAt = toInstant(day(3), '20:30', 'Asia/Tokyo')
  await advisor.call('save_segments', { tripId, segments: [{ ...dinner, version: 1, startAt }] })
  await press(page, 'Save changes')
  await expect(shown(page, /changed elsewhere/)).toBeVisible()
  await expect(field(page, 'Reservation time')).toHaveValue('19:00')
  await expect(field(page, 'Notes')).toHaveValue('No shellfish')

  await press(page, 'Get the latest, keep my changes')
  await expect(field(page, 'Reservation time')).toHaveValue('20:30')
  await save(page, 'Save changes')
  const [saved] = await segmentsOf(advisor, tripId)
  expect([saved.notes, wall(saved.startAt, saved.localTz)]).toEqual(['No shellfish', `${day(3)} 20:30`])
})

test('a retry after a lost reply, tapped twice, makes one segment', async ({ device, advisor, client }) => {
  const tripId = await advisor.addTrip(client)
  const page = await device({ as: advisor, path: `/trips/${tripId}/edit` })
  await choose(page, 'Dining')
  await fill(page, DINNER)
  await page.route('**/rpc/save_segments', loseReply, { times: 1 })
  await press(page, 'Add to trip')
  await expect(shown(page, /Needs connection/)).toBeVisible()
  expect(await segmentsOf(advisor, tripId)).toHaveLength(1)

  await fill(page, { 'Confirmation number': 'S-12' })
  await button(page, 'Add to trip').dblclick()
  await expect(heading(page, 'New segment')).toBeHidden()
  expect(await segmentsOf(advisor, tripId)).toMatchObject([
    { title: 'Sushi counter', confirmationNo: 'S-12' },
  ])
})

test('three saves on a device in London leave Tokyo’s times unchanged', async ({
  device,
  advisor,
  client,
}) => {
  const tour = segment({ title: 'Fish market', at: `${day(3)} 08:00` })
  const route = { code: 'NH 106', from: 'HND', to: 'LAX', endTz: 'America/Los_Angeles' }
  const home = flight({ ...route, at: `${day(14)} 00:50`, until: `${day(13)} 18:50` })
  const tripId = await advisor.addTrip(client, { segments: [tour, home] })
  const before = await segmentsOf(advisor, tripId)
  const page = await device({ as: advisor, timezoneId: 'Europe/London' })
  for (const { id } of [tour, home]) {
    await page.goto(`/trips/${tripId}/segments/${id}`)
    for (const Notes of ['One', 'Two', 'Three']) {
      await press(page, 'Edit segment')
      await fill(page, { Notes })
      await save(page, 'Save changes')
    }
  }
  expect(await segmentsOf(advisor, tripId)).toEqual(
    before.map((one) => ({ ...one, notes: 'Three', version: 4 })),
  )
})

test('a booking and a trip are cancelled once confirmed, and typing is discarded only on request', async ({
  device,
  advisor,
  client,
}) => {
  const tour = segment({ title: 'Temple walk', at: `${day(1)} 09:30` })
  const tripId = await advisor.addTrip(client, { segments: [tour] })
  const page = await device({ as: advisor, path: `/trips/${tripId}/edit/${tour.id}` })
  await press(page, 'Cancel booking')
  await expect(heading(page, 'Cancel this booking?')).toBeVisible()
  await press(page, 'Cancel booking')
  await expect(button(page, /Temple walk.*Cancelled/)).toBeVisible()

  await press(page, 'Edit trip')
  await fill(page, { Title: 'Never saved' })
  await press(page, 'Back')
  await press(page, 'Discard')
  await press(page, 'Edit trip')
  await press(page, 'Cancel trip')
  await expect(heading(page, 'Cancel this trip?')).toBeVisible()
  await save(page, 'Cancel trip')
  await expect(heading(page, 'Cancel this trip?')).toBeHidden()
  await expect
    .poll(() => advisor.call('list_trips'))
    .toMatchObject([{ title: 'Japan in blossom', status: 'cancelled' }])
})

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

test('the browser’s Back asks before typing is lost, and its calendar fills a date', async ({
  device,
  advisor,
  client,
}) => {
  const page = await device({ as: advisor })
  await press(page, 'New trip')
  await fill(page, { Client: 'whit', Title: 'Kyoto in autumn' })
  await field(page, 'Calendar').first().fill(day(1))
  await expect(field(page, 'First day')).toHaveValue(formatDate(day(1), 'D MMM YYYY'))

  await page.goBack()
  await press(page, 'Keep editing')
  await fill(page, { 'Last day': typed(5), 'Destination airport': 'kix' })
  await save(page, 'Create trip')
  await expect(heading(page, 'Kyoto in autumn')).toBeVisible()
  expect(await advisor.call('list_trips')).toMatchObject([{ clientId: client.id, destinationAirport: 'KIX' }])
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
