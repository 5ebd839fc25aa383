import { Linking } from 'react-native'
import { forgetPlace, openingUrl, openInside, watchSignInLinks, watchUrls } from './links'

test('a link that arrives before the navigator opens with it, once, and later ones go straight to it', async () => {
  Linking.getInitialURL.mockResolvedValue(null)
  watchSignInLinks(() => {})
  const [, announce] = Linking.addEventListener.mock.calls.at(-1)
  announce({ url: 'itinerary://trips/japan' })

  const navigate = jest.fn()
  const stop = watchUrls(navigate)
  expect(await openingUrl()).toBe('itinerary://trips/japan')
  announce({ url: 'itinerary://alerts' })
  expect(navigate.mock.calls).toEqual([['itinerary://alerts']])
  expect(await openingUrl()).toBe(null)

  stop()
  openInside('itinerary://trips/japan')
  forgetPlace()
  expect(await openingUrl()).toBe(null)
})
