/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'watch-widget',
  name: 'ItineraryComplications',
  displayName: name,
  bundleIdentifier: '.watchkitapp.complications',
  deploymentTarget: '10.0',
  colors: { $accent: '#D3B983', $widgetBackground: '#17392F' },
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
})
