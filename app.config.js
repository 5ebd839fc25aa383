export default {
  name: 'Itinerary',
  slug: 'itinerary',
  scheme: 'itinerary',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
}
