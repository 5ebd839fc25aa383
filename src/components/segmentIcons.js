import BedDouble from 'lucide-react-native/icons/bed-double'
import CarFront from 'lucide-react-native/icons/car-front'
import Compass from 'lucide-react-native/icons/compass'
import Plane from 'lucide-react-native/icons/plane'
import Ship from 'lucide-react-native/icons/ship'
import Utensils from 'lucide-react-native/icons/utensils'

/** @type {Record<import('../utils/types.js').SegmentType, import('./Icon').Glyph>} */
export const SEGMENT_ICONS = {
  flight: Plane,
  hotel: BedDouble,
  cruise: Ship,
  transfer: CarFront,
  tour: Compass,
  dining: Utensils,
}
