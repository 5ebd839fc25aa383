import { getStateFromPath } from '@react-navigation/native'
import { openingUrl, watchUrls } from '../api/links'
import { settings } from '../api/settings'

/** @param {{ name: string, path: string }[]} pages */
const pathsOf = (pages) => Object.fromEntries(pages.map(({ name, path }) => [name, path]))

/**
 * @param {ReturnType<typeof import('./pages').pagesFor>} pages
 * @returns {import('@react-navigation/native').LinkingOptions<import('../pages/routes').Routes>}
 */
export const linkingFor = ({ tabs, stack }) => ({
  prefixes: ['itinerary://', settings.appUrl],
  getInitialURL: openingUrl,
  subscribe: watchUrls,
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) } },
  // Back from a link into a trip leads to that trip.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options)
    const [home, page] = state?.routes ?? []
    const { tripId } = /** @type {{ tripId?: string }} */ (page?.params ?? {})
    if (!tripId || page.name === 'TripDetail') return state
    return { index: 2, routes: [home, { name: 'TripDetail', params: { tripId } }, page] }
  },
})
