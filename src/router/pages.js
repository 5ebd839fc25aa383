import House from 'lucide-react-native/icons/house'
import Luggage from 'lucide-react-native/icons/luggage'
import User from 'lucide-react-native/icons/user'
import AdvisorHome from '../pages/AdvisorHome'
import TripDetail from '../pages/TripDetail'
import Trips from '../pages/Trips'
import { later } from './later'

/** @import { Routes, TabRoutes } from '../pages/routes' */

/** @typedef {import('../utils/types.js').User['role']} Role */

/**
 * @template Name
 * @typedef {object} Page
 * @property {Name} name
 * @property {string} title
 * @property {string} path Its address in a browser, and under the app's scheme.
 * @property {import('react').ComponentType<any>} component
 * @property {Role} [only] Whose page it is, if not everybody's.
 */

/** @typedef {Page<keyof TabRoutes> & { icon: import('../components/Icon').Glyph }} Tab */

/** @type {Tab[]} */
const TABS = [
  { name: 'Trips', title: 'Trips', path: '', only: 'client', icon: Luggage, component: Trips },
  { name: 'Home', title: 'Home', path: '', only: 'advisor', icon: House, component: AdvisorHome },
  { name: 'Account', title: 'Account', path: 'account', icon: User, component: later('Account') },
]

/** @type {Page<keyof Routes>[]} */
const STACK = [
  { name: 'TripDetail', title: 'Trip', path: 'trips/:tripId', component: TripDetail },
  {
    name: 'SegmentDetail',
    title: 'Booking',
    path: 'trips/:tripId/segments/:segmentId',
    component: later('SegmentDetail'),
  },
  { name: 'SetPassword', title: 'Set password', path: 'account/password', component: later('SetPassword') },
  {
    name: 'TripEditor',
    title: 'Trip details',
    path: 'edit/trip/:tripId?',
    only: 'advisor',
    component: later('TripEditor'),
  },
  {
    name: 'SegmentEditor',
    title: 'Segment',
    path: 'trips/:tripId/edit/:segmentId?',
    only: 'advisor',
    component: later('SegmentEditor'),
  },
  {
    name: 'ClientEditor',
    title: 'Client',
    path: 'edit/client/:clientId?',
    only: 'advisor',
    component: later('ClientEditor'),
  },
]

/** The role gate: a page that is not listed for a role has no route and no address. @param {Role} role */
export function pagesFor(role) {
  /** @param {{ only?: Role }} page */
  const allowed = ({ only }) => !only || only === role
  return { tabs: TABS.filter(allowed), stack: STACK.filter(allowed) }
}
