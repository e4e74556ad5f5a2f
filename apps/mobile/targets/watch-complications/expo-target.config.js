/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch-widget',
  name: 'CyclingComplications',
  displayName: 'Cycling',
  bundleIdentifier: '.watchkitapp.complications',
  deploymentTarget: '10.0',
  colors: { $accent: '#FFD60A', $widgetBackground: '#0E0E0D' },
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
