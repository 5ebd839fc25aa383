/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'watch',
  name: 'ItineraryWatch',
  displayName: name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#D3B983' },
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WidgetKit', 'MapKit', 'CoreLocation'],
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
})
